import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import RoundButton from "../common/RoundButton";

/** Arrows around children that call onStep with -1 or 1. unitName is 月 or 年. */
export default function PeriodStepper({ unitName, hasNext, onStep, style, children }) {
  return (
    <View style={[styles.stepper, style]}>
      <RoundButton
        icon={ChevronLeft}
        label={`前の${unitName}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      {children}
      <RoundButton
        icon={ChevronRight}
        label={`次の${unitName}`}
        variant="plain"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
});

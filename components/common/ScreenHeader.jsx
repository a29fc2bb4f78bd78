import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { maxFontScales, sizes, spacing } from "../../constants/theme";
import { closeScreen } from "../../utils/navigation";
import AppText from "./AppText";
import RoundButton from "./RoundButton";

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: "もどる" },
  close: { icon: X, label: "とじる" }
};

/** The bar of a stack route. leading is "back" or "close"; trailing holds the route's actions. */
export default function ScreenHeader({ title, leading = "back", trailing }) {
  return (
    <View style={styles.header}>
      <View style={[styles.side, trailing && styles.leadingBesideAction]}>
        <RoundButton {...LEADING_BUTTONS[leading]} onPress={closeScreen} />
      </View>
      {title && (
        <AppText
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={maxFontScales.screenTitle}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm
  },
  side: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget
  },
  // Keeps the title centered beside a short trailing button.
  leadingBesideAction: { minWidth: "20%" },
  trailing: { justifyContent: "flex-end" },
  title: { flex: 1 }
});

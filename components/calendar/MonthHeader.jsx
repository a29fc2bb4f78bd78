import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { formatJapaneseYearMonth } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";
import PeriodStepper from "./PeriodStepper";

export default function MonthHeader({ month, dayCount, hasNext, onStep, onOpenPicker }) {
  const title = formatJapaneseYearMonth(month);

  return (
    <PeriodStepper unitName="月" hasNext={hasNext} onStep={onStep} style={styles.header}>
      <CompactTextProvider>
        <PressableScale
          accessibilityLabel={`${title}、月をえらぶ`}
          style={styles.button}
          onPress={onOpenPicker}
        >
          <View style={styles.title}>
            <AppText variant="title2">{title}</AppText>
            <Icon icon={ChevronDown} />
          </View>
          {dayCount > 0 && (
            <AppText variant="caption" color="textSecondary">{`${dayCount}日分のひとこま`}</AppText>
          )}
        </PressableScale>
      </CompactTextProvider>
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingTop: spacing.xs },
  button: { flexShrink: 1, alignItems: "center", justifyContent: "center", minHeight: 48 },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingLeft: spacing.xl }
});

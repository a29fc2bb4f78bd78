import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useIsNarrow } from "../../hooks/layout";
import { formatDottedDate, formatJapaneseDate, formatTime } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import PressableScale from "../common/PressableScale";

const PARTS = {
  date: { name: "日付", formatText: formatDottedDate, formatLabel: formatJapaneseDate },
  time: { name: "時刻", formatText: formatTime, formatLabel: formatTime }
};

/** Shows the "date" or "time" part of value. */
export default function DateTimeButton({ part, value, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrow();
  const { name, formatText, formatLabel } = PARTS[part];

  return (
    <PressableScale
      accessibilityLabel={`${name} ${formatLabel(value)}`}
      aria-selected={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.pill, isNarrow && styles.narrowPill, isSelected && styles.selected]}>
        <AppText variant="numeralS" color={isSelected ? "onPrimaryContainer" : "textPrimary"}>
          {formatText(value)}
        </AppText>
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { justifyContent: "center", minHeight: sizes.touchTarget },
    pill: {
      justifyContent: "center",
      alignItems: "center",
      minWidth: sizes.touchTarget,
      minHeight: 34,
      paddingHorizontal: spacing.md,
      borderRadius: radii.small,
      backgroundColor: colors.surfaceMuted
    },
    narrowPill: { paddingHorizontal: 5 },
    selected: { backgroundColor: colors.primaryContainer }
  });

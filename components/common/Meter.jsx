import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";

const formatPercentage = (ratio) => `${Math.min(Math.max(ratio, 0), 1) * 100}%`;

/**
 * A bar filled to value of max. With label, a row above it shows label and valueText.
 * isSegmented draws one segment per unit, for a small max.
 */
export default function Meter({
  value,
  max,
  label,
  valueText = `${value}/${max}`,
  accessibilityLabel = label,
  isSegmented = false,
  style
}) {
  const styles = useThemedStyles(createStyles);
  const fillRatios = isSegmented
    ? Array.from({ length: max }, (_, index) => value - index)
    : [max > 0 ? value / max : 0];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      style={style}
    >
      {label && (
        <View style={styles.heading}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="numeralM">{valueText}</AppText>
        </View>
      )}
      <View style={styles.segments}>
        {fillRatios.map((ratio, index) => (
          <View key={index} style={styles.track}>
            <View style={[styles.fill, { width: formatPercentage(ratio) }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: 2 },
    label: { flex: 1 },
    segments: { flexDirection: "row", gap: spacing.xs },
    track: {
      flex: 1,
      overflow: "hidden",
      borderRadius: radii.full,
      backgroundColor: colors.border
    },
    fill: { height: 8, borderRadius: radii.full, backgroundColor: colors.primary }
  });

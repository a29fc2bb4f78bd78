import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** Small text after an inline icon: a place, a hint, a disclaimer or a field error. */
export default function IconLabel({
  icon,
  label,
  variant = "caption",
  color = "textSecondary",
  iconColor = color,
  numberOfLines,
  style,
  ...viewProps
}) {
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <Icon icon={icon} size={iconSizes.inline} color={iconColor} />
      <AppText variant={variant} color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 }
});

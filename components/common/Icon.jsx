import { StyleSheet } from "react-native";
import { iconSizes } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** A decorative Lucide icon. color is the name of a color token. */
export default function Icon({
  icon: LucideIcon,
  size = iconSizes.row,
  color = "textSecondary",
  isFilled = false
}) {
  const { colors } = useTheme();

  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : "none"}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 }
});

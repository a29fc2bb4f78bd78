import { StyleSheet, View } from "react-native";
import { iconSizes, radii, sizes, tones } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

function getColorTokens(variant, disabled) {
  if (variant === "plain") return { content: "textPrimary" };
  return disabled ? tones.neutral : tones[variant];
}

/**
 * An icon-only button that screen readers name by label. variant is "plain" or a key of `tones`.
 * size is the visible circle; the touch target is never smaller than 44 points.
 */
export default function RoundButton({
  icon,
  label,
  variant = "surface",
  size = sizes.touchTarget,
  iconSize = iconSizes.bar,
  color,
  isFilled = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors, shadows } = useTheme();
  const { fill, content } = getColorTokens(variant, disabled);
  const circle = { width: size, height: size, backgroundColor: colors[fill] };

  return (
    <PressableScale
      accessibilityLabel={label}
      disabled={disabled}
      style={[styles.centered, styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.centered,
          circle,
          variant === "surface" && shadows.card,
          disabled && !fill && styles.dimmed
        ]}
      >
        <Icon icon={icon} size={iconSize} color={color ?? content} isFilled={isFilled} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  dimmed: { opacity: 0.3 },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget }
});

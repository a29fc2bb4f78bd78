import { StyleSheet } from "react-native";
import { radii, sizes, spacing, tones } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Decoration from "./Decoration";
import Icon from "./Icon";
import PressableScale from "./PressableScale";
import Spinner from "./Spinner";

const ICON_SIZE = 19;
const VARIANTS = {
  filled: tones.filled,
  tonal: tones.tonal,
  surface: tones.surface,
  neutral: { fill: "surfaceMuted", content: "textPrimary" },
  destructive: { fill: "danger", content: "onDanger" },
  text: { content: "primary" },
  destructiveText: { content: "danger" }
};

/** size is "large" or "small"; text variants are always small. color overrides the label's token. */
export default function Button({
  label,
  icon,
  variant = "filled",
  size = "large",
  color = VARIANTS[variant].content,
  disabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const { colors, shadows } = useTheme();
  const { fill } = VARIANTS[variant];
  const contentColor = disabled ? tones.neutral.content : color;
  const isSmall = size === "small" || !fill;

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[disabled ? tones.neutral.fill : fill] },
        variant === "surface" && shadows.card,
        style
      ]}
      {...pressableProps}
    >
      {isLoading && <Spinner size={ICON_SIZE} color={contentColor} />}
      {!isLoading && icon && (
        <Decoration>
          <Icon icon={icon} size={ICON_SIZE} color={contentColor} />
        </Decoration>
      )}
      <AppText
        variant={isSmall ? "buttonSmall" : "button"}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full
  },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 }
});

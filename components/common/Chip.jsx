import { StyleSheet, View } from "react-native";
import { iconSizes, radii, sizes, spacing, tones } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

const VARIANTS = { ...tones, dashed: { content: "textSecondary" } };

/**
 * variant is "dashed" or a key of `tones`; size is "small" or "large".
 * With onPress the chip sits inside a 44-point button.
 */
export default function Chip({
  label,
  icon,
  trailingIcon,
  variant = "tonal",
  size = "small",
  onPress,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fill, content } = VARIANTS[variant];
  const surface = fill ? { backgroundColor: colors[fill] } : styles.dashed;

  const chip = (
    <View style={[styles.chip, styles[size], surface]}>
      {icon && <Icon icon={icon} size={iconSizes.inline} color={content} />}
      {Boolean(label) && (
        <AppText
          variant={size === "large" ? "label" : "chip"}
          color={content}
          numberOfLines={onPress ? 1 : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={iconSizes.inline} color={content} />}
    </View>
  );
  if (!onPress) return chip;

  return (
    <PressableScale
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.target}
      {...pressableProps}
    >
      {chip}
    </PressableScale>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: {
      justifyContent: "center",
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      maxWidth: "100%",
      paddingVertical: spacing.xs
    },
    chip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      maxWidth: "100%",
      borderRadius: radii.full
    },
    small: { minHeight: 28, paddingHorizontal: 10 },
    large: { minHeight: 34, paddingHorizontal: spacing.md },
    dashed: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.borderStrong },
    label: { flexShrink: 1 }
  });

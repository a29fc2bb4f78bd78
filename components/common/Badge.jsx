import { StyleSheet, View } from "react-native";
import { iconSizes, maxFontScales, radii, spacing, tones } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";

/** A status pill. tone is a key of `tones`; text over a photo uses "photo". */
export default function Badge({ label, icon, isIconFilled = false, tone = "neutral", style }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fill, content } = tones[tone];
  const hasLabel = label !== undefined;

  return (
    <View
      style={[
        styles.badge,
        hasLabel && styles.padded,
        tone === "photo" && styles.outlined,
        { backgroundColor: colors[fill] },
        style
      ]}
    >
      {icon && <Icon icon={icon} size={iconSizes.inline} color={content} isFilled={isIconFilled} />}
      {hasLabel && (
        <AppText variant="chip" color={content} maxFontSizeMultiplier={maxFontScales.compact}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      minWidth: 24,
      minHeight: 24,
      borderRadius: radii.full
    },
    padded: { paddingHorizontal: spacing.sm },
    outlined: { borderWidth: 1, borderColor: colors.photoBadgeBorder }
  });

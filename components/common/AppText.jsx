import { StyleSheet, Text } from "react-native";
import { maxFontScales, typography } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

const LARGE_FONT_SIZE = 20;

/** Text in a `typography` variant. color is the name of a color token. */
export default function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? maxFontScales.compact : maxFontScales.text}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);

import { StyleSheet, Text } from "react-native";
import { typography } from "../../constants/theme";
import { useMaxFontScale } from "../../contexts/FontScaleContext";
import { useTheme } from "../../contexts/ThemeContext";

/** Text in a `typography` variant. color is the name of a color token. */
export default function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);

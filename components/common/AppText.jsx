import { StyleSheet, Text } from "react-native";
import { typography } from "../../constants/theme";
import { useMaxFontScale } from "../../contexts/FontScaleContext";
import { useThemedStyles } from "../../contexts/ThemeContext";

/** Text in a `typography` variant. color is the name of a color token. */
export default function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}) {
  const colorStyles = useThemedStyles(createColorStyles);
  const maxFontScale = useMaxFontScale(variant);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], colorStyles[color], alignmentStyles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);

const alignmentStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" }
});

const createColorStyles = ({ colors }) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }]))
  );

import { StyleSheet, TextInput } from "react-native";

import { typography } from "../../constants/theme";
import { useMaxFontScale } from "../../contexts/FontScaleContext";
import { useTheme } from "../../contexts/ThemeContext";

/**
 * A borderless TextInput in the theme's type and colors. Its text style must not depend on its
 * value: on iOS, new text attributes interrupt Japanese IME composition.
 */
export default function AppTextInput({ style, ...inputProps }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale("note");

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: typography.note.fontFamily,
    fontSize: typography.note.fontSize
  }
});

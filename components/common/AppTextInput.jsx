import { StyleSheet, TextInput } from "react-native";

import { fontFamilies, maxFontScales, typography } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** A borderless TextInput in the theme's type and colors. */
export default function AppTextInput({ value, style, ...inputProps }) {
  const { colors } = useTheme();

  return (
    <TextInput
      value={value}
      maxFontSizeMultiplier={maxFontScales.text}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style, !value && styles.placeholder]}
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
  },
  placeholder: { fontFamily: fontFamilies.regular }
});

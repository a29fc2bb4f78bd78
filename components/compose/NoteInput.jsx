import { StyleSheet, TextInput } from "react-native";

import { fontFamilies, maxFontScales, typography } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";

/**
 * An unframed input for a note. It has no maxLength and its value is never rewritten: either would
 * interrupt Japanese IME conversion, whose unconverted text can exceed the limit.
 */
export default function NoteInput({ value, style, ...inputProps }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <TextInput
      value={value}
      maxFontSizeMultiplier={maxFontScales.text}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      style={[styles.input, !value && styles.placeholder, style]}
      {...inputProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    input: {
      padding: 0,
      outlineWidth: 0,
      outlineStyle: "solid",
      fontFamily: typography.note.fontFamily,
      fontSize: typography.note.fontSize,
      color: colors.textPrimary
    },
    placeholder: { fontFamily: fontFamilies.regular }
  });

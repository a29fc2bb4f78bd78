import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import AppTextInput from "./AppTextInput";
import FieldError from "./FieldError";

/**
 * Mirrors value in local state. Inside a portal, props arrive one commit late; TextInput would
 * restore the old text in between, which ends Japanese IME composition.
 */
function useMirroredText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** A single-line input with its label and error. trailing is an element inside the outline. */
export default function TextField({
  label,
  value,
  errorMessage,
  trailing,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const [text, setText] = useMirroredText(value);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      <View style={styles.box}>
        <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]} />
        <AppTextInput
          accessibilityLabel={label}
          value={text}
          style={styles.input}
          onChangeText={(newText) => {
            setText(newText);
            onChangeText(newText);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && <FieldError message={errorMessage} variant="footnote" />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      flexDirection: "row",
      alignItems: "center",
      borderRadius: radii.medium,
      backgroundColor: colors.surface
    },
    outline: {
      position: "absolute",
      inset: 0,
      pointerEvents: "none",
      borderWidth: 1,
      borderRadius: radii.medium,
      borderColor: colors.borderStrong
    },
    focused: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.danger },
    input: { flex: 1, minWidth: 0, minHeight: 54, paddingHorizontal: spacing.lg }
  });

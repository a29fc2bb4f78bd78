import ArrowUp from "lucide-react-native/icons/arrow-up";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { iconSizes, radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useIsNarrow } from "../../hooks/layout";
import AppTextInput from "../common/AppTextInput";
import Icon from "../common/Icon";
import RoundButton from "../common/RoundButton";

/** form is the result of useQuestionForm. */
export default function QuestionField({ form, inputRef }) {
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={iconSizes.bar} />
      <AppTextInput
        ref={inputRef}
        accessibilityLabel="質問"
        placeholder={isNarrow ? "きいてみよう" : "思い出について、きいてみよう"}
        enterKeyHint="search"
        readOnly={form.isPending}
        value={form.text}
        style={styles.input}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitText}
      />
      {form.text !== "" && (
        <RoundButton
          icon={X}
          label="質問を消す"
          variant="plain"
          color="textSecondary"
          iconSize={iconSizes.row}
          onPress={() => form.changeText("")}
        />
      )}
      <RoundButton
        icon={ArrowUp}
        label="AIにきく"
        variant="filled"
        disabled={!form.canSubmit}
        onPress={form.submitText}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: spacing.lg,
      paddingRight: 6,
      borderRadius: radii.full,
      backgroundColor: colors.surface
    },
    input: { flex: 1, minWidth: 0, minHeight: 56, paddingLeft: spacing.sm }
  });

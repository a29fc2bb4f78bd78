import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { spacing, typography } from "../../constants/theme";
import { countCodePoints } from "../../utils/text";
import AppText from "../common/AppText";
import AppTextInput from "../common/AppTextInput";
import Card from "../common/Card";
import NoteError from "./NoteError";

const { lineHeight } = typography.note;
const MIN_INPUT_HEIGHT = 2 * lineHeight;
// A longer note scrolls inside the input, so that the card fits above the keyboard.
const MAX_INPUT_HEIGHT = 6 * lineHeight;

/**
 * The input has no maxLength and its value is never rewritten: either would interrupt Japanese IME
 * conversion, whose unconverted text can exceed the limit.
 */
export default function NoteCard({ inputRef, note, onChange, onLayout }) {
  const [contentHeight, setContentHeight] = useState(0);
  const minHeight = Math.min(Math.max(contentHeight, MIN_INPUT_HEIGHT), MAX_INPUT_HEIGHT);
  const length = countCodePoints(note.trim());

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <AppTextInput
        ref={inputRef}
        multiline
        accessibilityLabel="ひとこと"
        placeholder="ひとこと、のこしておこう"
        value={note}
        style={[styles.input, { minHeight }]}
        onChangeText={onChange}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      />
      <View style={styles.footer}>
        <NoteError note={note} />
        <AppText
          variant="caption"
          color={length > MAX_NOTE_LENGTH ? "danger" : "textSecondary"}
          style={styles.counter}
        >
          {`${length}/${MAX_NOTE_LENGTH}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  input: { maxHeight: MAX_INPUT_HEIGHT, padding: 0, lineHeight, verticalAlign: "top" },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  counter: { marginLeft: "auto" }
});

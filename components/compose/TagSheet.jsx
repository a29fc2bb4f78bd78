import Plus from "lucide-react-native/icons/plus";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_TAGS_PER_ENTRY } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useEntries } from "../../hooks/entries";
import { countTags } from "../../utils/entryQueries";
import { validateTags } from "../../utils/entryRules";
import { FIELD_MESSAGES } from "../../utils/inputMessages";
import { addTypedTags } from "../../utils/tagInput";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";
import SectionHeading from "../common/SectionHeading";
import TextField from "../common/TextField";
import RemovableTags from "./RemovableTags";
import SheetHeader from "./SheetHeader";

const MAX_SUGGESTION_COUNT = 8;

function FrequentTags({ excludedTags, onSelect }) {
  const { entries } = useEntries();
  const frequentTags = useMemo(() => countTags(entries).map(({ tag }) => tag), [entries]);
  const suggestions = frequentTags
    .filter((tag) => !excludedTags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <SectionHeading>よく使うタグ</SectionHeading>
      <ChipGroup>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`タグ「${tag}」をつける`}
            icon={Plus}
            variant="neutral"
            size="large"
            onPress={() => onSelect(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export default function TagSheet({ isVisible, tags, onChange, onClose }) {
  const inputRef = useRef(null);
  const [text, setText] = useState("");
  const [errorCode, setErrorCode] = useState(null);

  function applyTags(newTags) {
    const newErrorCode = validateTags(newTags);
    setErrorCode(newErrorCode);
    if (!newErrorCode) onChange(newTags);
    return !newErrorCode;
  }

  function submitText() {
    const isApplied = applyTags(addTypedTags(tags, text));
    if (isApplied) setText("");
    return isApplied;
  }

  function changeText(newText) {
    setText(newText);
    setErrorCode(null);
  }

  // Text that is not a valid tag stays in the field for the next time that the sheet opens.
  function dismissSheet() {
    submitText();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      label="タグ"
      onClose={dismissSheet}
      onShown={() => inputRef.current?.focus()}
    >
      <SheetHeader
        title="タグ"
        countText={`${tags.length}/${MAX_TAGS_PER_ENTRY}`}
        onDone={() => submitText() && onClose()}
      />
      {tags.length > 0 && (
        <ChipGroup style={styles.tags}>
          <RemovableTags tags={tags} onChange={applyTags} />
        </ChipGroup>
      )}
      <TextField
        ref={inputRef}
        accessibilityLabel="新しいタグ"
        placeholder="タグを入力"
        value={text}
        errorMessage={FIELD_MESSAGES.tags[errorCode]}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        trailing={
          <Button label="追加" variant="text" disabled={!text.trim()} onPress={submitText} />
        }
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <FrequentTags excludedTags={tags} onSelect={(tag) => applyTags([...tags, tag])} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  suggestions: { gap: spacing.xs, marginTop: spacing.xs }
});

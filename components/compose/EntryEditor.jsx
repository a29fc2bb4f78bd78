import { useRef } from "react";

import { spacing } from "../../constants/theme";
import { useEntryEditor } from "../../hooks/entryEditor";
import { useKeyboardScroll } from "../../hooks/keyboard";
import Button from "../common/Button";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import DiscardDialog from "./DiscardDialog";
import EntryForm from "./EntryForm";

export default function EntryEditor({ entry, date, storedDraft }) {
  const editor = useEntryEditor({ entry, date, storedDraft });
  const scrollRef = useRef(null);
  const noteRef = useRef(null);
  const noteOffset = useRef(0);

  const handleScrollLayout = useKeyboardScroll(() => {
    if (noteRef.current?.isFocused())
      scrollRef.current.scrollTo({ y: noteOffset.current - spacing.sm });
  });

  const header = (
    <ScreenHeader
      title={editor.isNew ? "新しいひとこま" : "ひとこまを編集"}
      leading="close"
      trailing={
        <Button label="保存" size="small" disabled={!editor.canSave} onPress={editor.saveDraft} />
      }
    />
  );

  return (
    <Screen header={header} isScrollable scrollRef={scrollRef} onScrollLayout={handleScrollLayout}>
      <EntryForm
        editor={editor}
        noteRef={noteRef}
        onNoteLayout={({ nativeEvent }) => {
          noteOffset.current = nativeEvent.layout.y;
        }}
      />
      <DiscardDialog
        {...editor.discardDialog}
        message={editor.isNew ? undefined : "変更した内容は、\n日記にのこりません。"}
      />
    </Screen>
  );
}

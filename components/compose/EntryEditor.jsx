import Lock from "lucide-react-native/icons/lock";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useEntryEditor } from "../../hooks/entryEditor";
import { useKeyboardScroll } from "../../hooks/keyboard";
import IconLabel from "../common/IconLabel";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import DeleteEntryButton from "./DeleteEntryButton";
import DetailRows from "./DetailRows";
import DiscardDialog from "./DiscardDialog";
import DraftStorageBanner from "./DraftStorageBanner";
import NoteCard from "./NoteCard";
import PermissionSheet from "./PermissionSheet";
import PhotoLimitSheet from "./PhotoLimitSheet";
import PhotoSection from "./PhotoSection";
import SaveButton from "./SaveButton";

export default function EntryEditor({ entry, date, storedDraft }) {
  const editor = useEntryEditor({ entry, date, storedDraft });
  const { isNew, fields, photos, editFields } = editor;
  const scrollRef = useRef(null);
  const noteRef = useRef(null);
  const noteOffset = useRef(0);

  const handleScrollLayout = useKeyboardScroll(() => {
    if (noteRef.current?.isFocused())
      scrollRef.current.scrollTo({ y: noteOffset.current - spacing.sm });
  });

  const header = (
    <ScreenHeader
      title={isNew ? "新しいひとこま" : "ひとこまを編集"}
      leading="close"
      trailing={<SaveButton disabled={!editor.canSave} onSave={editor.saveDraft} />}
    />
  );

  return (
    <Screen header={header} isScrollable scrollRef={scrollRef} onScrollLayout={handleScrollLayout}>
      {editor.hasStorageError && <DraftStorageBanner />}
      <PhotoSection
        photoIds={fields.photoIds}
        time={fields.time}
        photos={photos}
        onReorder={(photoIds) => editFields({ photoIds })}
      />
      <NoteCard
        inputRef={noteRef}
        note={fields.note}
        onChange={(note) => editFields({ note })}
        onLayout={({ nativeEvent }) => {
          noteOffset.current = nativeEvent.layout.y;
        }}
      />
      <DetailRows
        fields={fields}
        captureTime={editor.captureTime}
        isNew={isNew}
        onChange={editFields}
      />
      {isNew ? (
        <IconLabel
          icon={Lock}
          label="写真の位置情報は、取りのぞいて保存します"
          style={styles.privacyNote}
        />
      ) : (
        <DeleteEntryButton fields={editor.savedFields} onDelete={editor.deleteEntry} />
      )}

      <PermissionSheet
        {...photos.permissionSheet}
        skipLabel="ひとことだけのこす"
        onSkip={() => noteRef.current.focus()}
      />
      <PhotoLimitSheet {...photos.limitSheet} />
      <DiscardDialog
        {...editor.discardDialog}
        message={isNew ? undefined : "変更した内容は、\n日記にのこりません。"}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { justifyContent: "center", paddingVertical: spacing.xs }
});

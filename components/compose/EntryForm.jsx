import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import IconLabel from "../common/IconLabel";
import DeleteEntryButton from "./DeleteEntryButton";
import DetailRows from "./DetailRows";
import DraftStorageBanner from "./DraftStorageBanner";
import NoteCard from "./NoteCard";
import PermissionSheet from "./PermissionSheet";
import PhotoLimitSheet from "./PhotoLimitSheet";
import PhotoSection from "./PhotoSection";

/** editor is the result of useEntryEditor. */
function EntryForm({ editor, noteRef, onNoteLayout }) {
  const { isNew, fields, photos, editFields } = editor;

  return (
    <>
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
        onLayout={onNoteLayout}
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
    </>
  );
}

// A save changes editor several times before Compose closes, and the form shows none of them.
export default memo(EntryForm, (_previousProps, { editor }) => editor.isSaving);

const styles = StyleSheet.create({
  privacyNote: { justifyContent: "center", paddingVertical: spacing.xs }
});

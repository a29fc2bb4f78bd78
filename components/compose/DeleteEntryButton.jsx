import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { formatDottedMonthDay } from "../../utils/dateFormat";
import { getLocalDate } from "../../utils/entryTime";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import EntryCover from "../entry/EntryCover";
import PhotoFrame from "../photo/PhotoFrame";

function describeContent({ photoIds, note }) {
  return [photoIds.length > 0 && `写真${photoIds.length}枚`, note && "ひとこと"]
    .filter(Boolean)
    .join("と");
}

/** Calls onDelete after a confirmation that shows the saved fields. */
export default function DeleteEntryButton({ fields, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function confirmDeletion() {
    closeDialog();
    onDelete();
  }

  return (
    <>
      <Button
        label="このひとこまを削除"
        icon={Trash2}
        variant="destructiveText"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        illustration={
          <PhotoFrame
            width={96}
            height={88}
            rotation={-5}
            caption={formatDottedMonthDay(getLocalDate(fields.time))}
          >
            <EntryCover entry={fields} tone="tonal" style={StyleSheet.absoluteFill} />
          </PhotoFrame>
        }
        title={"このひとこまを\n削除しますか？"}
        message={`${describeContent(fields)}が削除されます。\nもとには戻せません。`}
        onClose={closeDialog}
      >
        <Button label="削除する" variant="destructive" onPress={confirmDeletion} />
        <Button label="キャンセル" variant="neutral" onPress={closeDialog} />
      </Dialog>
    </>
  );
}

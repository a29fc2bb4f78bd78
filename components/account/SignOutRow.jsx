import CloudOff from "lucide-react-native/icons/cloud-off";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useSignOutMutation } from "../../hooks/accountActions";
import { useSyncStatus } from "../../hooks/sync";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import ListRow from "../common/ListRow";

export default function SignOutRow() {
  const { unsyncedEntryCount, requestSync } = useSyncStatus();
  const { mutate: signOut, isPending } = useSignOutMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  const hasUnsyncedEntries = unsyncedEntryCount > 0;

  function openDialog() {
    if (hasUnsyncedEntries) requestSync();
    setIsDialogVisible(true);
  }

  const dialogContent = hasUnsyncedEntries
    ? {
        badgeIcon: CloudOff,
        title: `同期していない\nひとこまが${unsyncedEntryCount}件あります`,
        message: "いまサインアウトすると、\n未同期の内容と写真は失われます。"
      }
    : {
        badgeIcon: LogOut,
        title: "サインアウトしますか？",
        message: "日記はこの端末から消えますが、\nサインインすれば戻ります。"
      };

  return (
    <>
      <ListRow icon={LogOut} label="サインアウト" hasChevron={false} onPress={openDialog} />
      <Dialog isVisible={isDialogVisible} pose="default" {...dialogContent} onClose={closeDialog}>
        <Button
          variant={hasUnsyncedEntries ? "destructive" : "filled"}
          label={hasUnsyncedEntries ? "削除してサインアウト" : "サインアウトする"}
          isLoading={isPending}
          onPress={() => signOut()}
        />
        <Button variant="neutral" label="キャンセル" disabled={isPending} onPress={closeDialog} />
      </Dialog>
    </>
  );
}

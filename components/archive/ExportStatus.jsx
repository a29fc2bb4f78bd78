import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import { useToast } from "../../contexts/ToastContext";
import { useAccountQuery } from "../../hooks/account";
import { useAnnouncement } from "../../hooks/announcement";
import { InsufficientStorageError, useSaveArchiveMutation } from "../../hooks/archives";
import { useSyncStatus } from "../../hooks/sync";
import Banner from "../common/Banner";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import TransferFailure from "./TransferFailure";
import TransferProgress from "./TransferProgress";

const RESULT_TITLE = "データがまとまりました";

export default function ExportStatus({ exportMutation, onClose }) {
  const { data: archive, error, percentage, mutate } = exportMutation;

  if (archive) return <ExportResult archive={archive} onClose={onClose} />;
  if (!error) return <ExportProgress percentage={percentage} onCancel={onClose} />;
  return (
    <TransferFailure
      title="書き出せませんでした"
      message={
        error instanceof InsufficientStorageError
          ? "端末の空き容量がたりません。\n空きをつくって、お試しください。"
          : "通信状況をたしかめて、\nもう一度お試しください。"
      }
      onRetry={() => mutate()}
      onClose={onClose}
    />
  );
}

function ExportProgress({ percentage, onCancel }) {
  const photoCount = useAccountQuery().data?.photoCount ?? 0;
  // Photos are nearly all of the archive's bytes, so the byte ratio estimates their count.
  const receivedCount = Math.floor((photoCount * percentage) / 100);
  const meterText =
    photoCount > 0
      ? { label: "写真", valueText: `${receivedCount}/${photoCount}` }
      : { label: "記録" };

  return (
    <>
      <MessageState
        pose="default"
        badgeIcon={Download}
        mascotSize={120}
        title="データをまとめています"
        message={"すべての記録と写真を、\nひとつのファイルに書き出します。"}
      />
      <TransferProgress percentage={percentage} {...meterText} />
      <EncryptionNotice />
      <Button variant="neutral" label="キャンセル" onPress={onCancel} />
    </>
  );
}

function ExportResult({ archive, onClose }) {
  const { showToast } = useToast();
  const { unsyncedEntryCount } = useSyncStatus();
  const saveMutation = useSaveArchiveMutation();
  useAnnouncement(RESULT_TITLE);

  function saveArchive() {
    saveMutation.mutate(archive, {
      onSuccess(outcome) {
        if (outcome !== "saved") return;
        showToast("データを保存しました", "success");
        onClose();
      },
      onError: () => showToast("保存できませんでした。ほかの保存先をえらんでください。", "error")
    });
  }

  return (
    <>
      <MessageState
        pose="celebrating"
        badgeIcon={Check}
        mascotSize={120}
        title={RESULT_TITLE}
        message={"ファイルの中の index.html をひらくと、\nアプリがなくても日記を読めます。"}
      />
      {unsyncedEntryCount > 0 && (
        <Banner
          icon={CloudOff}
          message={`同期がおわっていないひとこまが${unsyncedEntryCount}件あります。未同期の内容は、ふくまれません。`}
        />
      )}
      <EncryptionNotice />
      <Button label="保存先をえらぶ" isLoading={saveMutation.isPending} onPress={saveArchive} />
      <Button variant="text" label="とじる" onPress={onClose} />
    </>
  );
}

function EncryptionNotice() {
  return (
    <Banner
      icon={Info}
      isAnnounced={false}
      message={"書き出したファイルは暗号化されません。\n保存する場所にご注意ください。"}
    />
  );
}

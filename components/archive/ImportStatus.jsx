import Upload from "lucide-react-native/icons/upload";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../../hooks/network";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import OfflineNotice from "../common/OfflineNotice";
import { getImportErrorMessage } from "./importErrors";
import ImportReport from "./ImportReport";
import TransferFailure from "./TransferFailure";
import TransferProgress from "./TransferProgress";

const ILLUSTRATION = { pose: "default", badgeIcon: Upload, mascotSize: 120 };

export default function ImportStatus({ importMutation, onClose }) {
  const { archiveFiles } = useServices();
  const isOnline = useIsOnline();
  const { data: report, error, isPending, percentage, mutate } = importMutation;

  async function pickArchive() {
    const archive = await archiveFiles.pickArchive();
    if (archive !== null) mutate(archive);
  }

  if (report) return <ImportReport report={report} onClose={onClose} />;

  if (error) {
    return (
      <TransferFailure
        title="読み込めませんでした"
        message={getImportErrorMessage(error)}
        retryLabel="もう一度ファイルをえらぶ"
        onRetry={pickArchive}
        onClose={onClose}
      />
    );
  }

  if (isPending) {
    // Once the server has the whole file, cancelling no longer stops the import.
    const isUploading = percentage < 100;
    return (
      <>
        <MessageState
          {...ILLUSTRATION}
          title="データを読み込んでいます"
          message={"おわるまで、\nアプリをひらいたままお待ちください。"}
        />
        <TransferProgress
          label={isUploading ? "ファイルを送っています" : "日記に追加しています"}
          percentage={percentage}
        />
        <Button variant="neutral" label="キャンセル" disabled={!isUploading} onPress={onClose} />
      </>
    );
  }

  return (
    <MessageState
      {...ILLUSTRATION}
      title="データを読み込む"
      message={"書き出したZIPファイルから追加します。\nすでにあるひとこまは、そのままです。"}
    >
      <OfflineNotice message="つながると、読み込めます。" />
      <Button label="ファイルをえらぶ" disabled={!isOnline} onPress={pickArchive} />
      <Button variant="text" label="とじる" onPress={onClose} />
    </MessageState>
  );
}

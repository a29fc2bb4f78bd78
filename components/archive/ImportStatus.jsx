import Upload from "lucide-react-native/icons/upload";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../../hooks/network";
import OfflineNotice from "../account/OfflineNotice";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import { getArchiveRejectionMessage } from "./importErrors";
import ImportReport from "./ImportReport";
import TransferFailure from "./TransferFailure";
import TransferProgress from "./TransferProgress";

const ILLUSTRATION = { pose: "default", badgeIcon: Upload, mascotSize: 120 };

/** onClose is undefined while the import cannot be cancelled. */
export default function ImportStatus({ importMutation, onClose }) {
  const { archiveFiles } = useServices();
  const isOnline = useIsOnline();
  const { data: report, error, isPending, percentage, mutate, variables } = importMutation;

  async function pickArchive() {
    const archive = await archiveFiles.pickArchive();
    if (archive !== null) mutate(archive);
  }

  if (report) return <ImportReport report={report} onClose={onClose} />;

  if (error) {
    const rejectionMessage = getArchiveRejectionMessage(error);
    const failure = rejectionMessage
      ? {
          message: `${rejectionMessage}\nいまの日記は、そのままです。`,
          retryLabel: "ほかのファイルをえらぶ",
          onRetry: pickArchive
        }
      : {
          message: "通信状況をたしかめて、おためしください。\nやりなおしても、記録は重複しません。",
          onRetry: () => mutate(variables)
        };
    return <TransferFailure title="読み込めませんでした" {...failure} onClose={onClose} />;
  }

  if (isPending) {
    return (
      <>
        <MessageState
          {...ILLUSTRATION}
          title="データを読み込んでいます"
          message={"おわるまで、\nアプリをひらいたままお待ちください。"}
        />
        <TransferProgress
          label={percentage < 100 ? "ファイルを送っています" : "日記に追加しています"}
          percentage={percentage}
        />
        <Button variant="neutral" label="キャンセル" disabled={!onClose} onPress={onClose} />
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

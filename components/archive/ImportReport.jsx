import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useAnnouncement } from "../../hooks/announcement";
import Banner from "../common/Banner";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import StatRow from "../common/StatRow";
import PhotoUpgradeButton from "../paywall/PhotoUpgradeButton";

export default function ImportReport({ report, onClose }) {
  const { addedEntryCount, skippedEntryCount, addedPhotoCount, overLimitPhotoCount } = report;
  const hasAdditions = addedEntryCount + addedPhotoCount > 0;
  const isOverLimit = overLimitPhotoCount > 0;
  const title = hasAdditions ? "データを読み込みました" : "追加した記録はありません";
  useAnnouncement(title);

  return (
    <>
      <MessageState
        pose={hasAdditions ? "celebrating" : "default"}
        badgeIcon={Check}
        mascotSize={120}
        title={title}
        message={skippedEntryCount > 0 && "すでにあるひとこまは、スキップしました。"}
      />
      <StatRow
        stats={[
          { label: "追加した記録", value: addedEntryCount },
          { label: "追加した写真", value: addedPhotoCount },
          { label: "スキップ", value: skippedEntryCount }
        ]}
      />
      {isOverLimit && (
        <>
          <Banner
            icon={Lock}
            title={`写真${overLimitPhotoCount}枚は、無料プランの上限をこえました`}
            message="プラスで同じファイルを読み込むと、追加できます。"
          />
          <PhotoUpgradeButton onBeforeOpen={onClose} />
        </>
      )}
      <Button variant={isOverLimit ? "text" : "filled"} label="とじる" onPress={onClose} />
    </>
  );
}

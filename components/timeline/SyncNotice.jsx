import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/network";
import { useRestoreProgress } from "../../hooks/sync";
import Banner from "../common/Banner";
import Card from "../common/Card";
import Meter from "../common/Meter";

/** The offline banner, or the progress of restoring the diary on a new phone. */
export default function SyncNotice({ style }) {
  const isOnline = useIsOnline();
  const restoreProgress = useRestoreProgress();

  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        title="オフラインです"
        message="記録はできます。つながったら同期します。"
        style={style}
      />
    );
  }
  if (!restoreProgress?.totalCount) return null;

  return (
    <Card style={[styles.progress, style]}>
      <Meter
        label="日記を復元しています"
        value={restoreProgress.loadedCount}
        max={restoreProgress.totalCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.sm, borderRadius: radii.medium }
});

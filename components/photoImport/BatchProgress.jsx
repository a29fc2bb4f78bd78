import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import Button from "../common/Button";
import MessageScreen from "../common/MessageScreen";
import Meter from "../common/Meter";

const PHASES = {
  reading: { title: "写真をまとめています", pose: "searching", unit: "写真" },
  saving: { title: "日記にのこしています", pose: "default", unit: "ひとこま" }
};

export default function BatchProgress({ header, progress, onCancel }) {
  const { title, pose, unit } = PHASES[progress.phase];
  // A full batch takes longer than the screen timeout, and a sleeping phone suspends it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <MessageScreen header={header} pose={pose} title={title} message="このまま少しお待ちください。">
      <Meter
        label={unit}
        value={progress.completedCount}
        max={progress.totalCount}
        style={styles.meter}
      />
      <Button label="キャンセル" variant="neutral" onPress={onCancel} />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  meter: { marginBottom: spacing.lg }
});

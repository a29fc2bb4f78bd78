import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

export default function ReviewSummary({ days }) {
  const lineBreak = useIsNarrow() ? "\n" : "";
  if (days.length === 0) return null;
  const photoCount = days.flatMap((day) => day.photos).length;

  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <Mascot pose="celebrating" size={64} />
      <View style={styles.text}>
        <AppText variant="buttonSmall">{`${photoCount}枚の写真を、${lineBreak}${days.length}日分にまとめました`}</AppText>
        <AppText variant="footnote" color="textSecondary">
          のこしたい日をえらんでください。
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 }
});

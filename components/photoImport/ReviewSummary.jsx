import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/announcement";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Mascot from "../common/Mascot";

export default function ReviewSummary({ days }) {
  const lineBreak = useIsNarrow() ? "\n" : "";
  const photoCount = days.flatMap((day) => day.photos).length;
  const title = `${photoCount}枚の写真を、${lineBreak}${days.length}日分にまとめました`;
  useAnnouncement(days.length > 0 && title);
  if (days.length === 0) return null;

  return (
    <View accessible style={styles.summary}>
      <Decoration>
        <Mascot pose="celebrating" size={64} />
      </Decoration>
      <View style={styles.text}>
        <AppText variant="buttonSmall">{title}</AppText>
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

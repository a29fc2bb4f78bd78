import { StyleSheet, View } from "react-native";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/announcement";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Mascot from "../common/Mascot";

export default function ReviewSummary({ draft: { days, preselectedCount } }) {
  const lineBreak = useIsNarrow() ? "\n" : "";
  const photoCount = days.flatMap((day) => day.photos).length;
  const title = `${photoCount}枚の写真を、${lineBreak}${days.length}日分にまとめました`;
  const isPreselectionLimited =
    preselectedCount < MAX_PHOTOS_PER_ENTRY &&
    days.some((day) => day.photos.length > preselectedCount);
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
        {isPreselectionLimited && (
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`無料プランの枚数を節約するため、\n写真は1日${preselectedCount}枚ずつえらんでいます。`}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 }
});

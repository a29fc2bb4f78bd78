import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { formatTag } from "../../utils/entryFormat";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Mascot from "../common/Mascot";
import Meter from "../common/Meter";

/** frequentTags lists `{ tag, count }`, most frequent first. */
export default function FrequentTagsCard({ frequentTags }) {
  const isNarrow = useIsNarrow();

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <AppText role="heading" variant="footnote" color="textSecondary">
          よく登場したタグ
        </AppText>
        {frequentTags.map(({ tag, count }) => (
          <View key={tag} style={styles.row}>
            <AppText aria-hidden variant="label" numberOfLines={1} style={styles.tag}>
              {formatTag(tag)}
            </AppText>
            <Meter
              accessibilityLabel={formatTag(tag)}
              value={count}
              max={frequentTags[0].count}
              valueText={`${count}件`}
              style={isNarrow ? styles.narrowBar : styles.bar}
            />
            <AppText aria-hidden variant="numeralS" align="right" style={styles.count}>
              {count}
            </AppText>
          </View>
        ))}
      </View>
      {!isNarrow && <Mascot pose="celebrating" size={100} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.md },
  chart: { flex: 1, gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  tag: { flex: 2 },
  bar: { flex: 2.5 },
  narrowBar: { flex: 1 },
  count: { minWidth: 22 }
});

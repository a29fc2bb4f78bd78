import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { spacing } from "../../constants/theme";
import { formatDottedDate, formatJapaneseDate } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DayName from "./DayName";
import EntryFacts from "./EntryFacts";

/** The text of an entry that has photos. */
export default function PhotoCaptionCard({ entry }) {
  return (
    <Card style={styles.card}>
      <View style={styles.date}>
        <AppText role="heading" aria-label={formatJapaneseDate(entry.localDate)} variant="numeralL">
          {formatDottedDate(entry.localDate)}
        </AppText>
        <DayName date={entry.localDate} />
      </View>
      {Boolean(entry.note) && (
        <AppText variant="noteLarge" selectable>
          {entry.note}
        </AppText>
      )}
      <Divider bold style={styles.divider} />
      <EntryFacts entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: 14 },
  date: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  divider: { marginVertical: spacing.xs }
});

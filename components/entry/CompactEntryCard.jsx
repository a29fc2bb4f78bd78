import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { formatDottedDate } from "../../utils/dateFormat";
import { formatEntryLabel, formatEntryText, formatEntryTime } from "../../utils/entryFormat";
import { openEntry } from "../../utils/navigation";
import Card from "../common/Card";
import Decoration from "../common/Decoration";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import EntryCover from "./EntryCover";
import EntryMetadata from "./EntryMetadata";

/**
 * A row that opens entry. highlightRanges marks parts of the note (see HighlightedText).
 * Under a heading that already gives the date, showsTime replaces the date with the time.
 */
export default function CompactEntryCard({ entry, highlightRanges, showsTime = false, style }) {
  return (
    <Card
      accessibilityLabel={formatEntryLabel(entry)}
      style={[styles.card, style]}
      onPress={() => openEntry(entry.id)}
    >
      <EntryCover entry={entry} style={styles.cover} />
      <View style={styles.text}>
        <EntryMetadata
          timeText={showsTime ? formatEntryTime(entry) : formatDottedDate(entry.localDate)}
          placeName={entry.placeName}
        />
        <HighlightedText
          text={formatEntryText(entry)}
          ranges={highlightRanges}
          color={entry.note ? "textPrimary" : "textSecondary"}
          numberOfLines={2}
          style={styles.note}
        />
      </View>
      <Decoration>
        <Icon icon={ChevronRight} />
      </Decoration>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: 14
  },
  cover: { width: 72, height: 72, marginRight: spacing.xs, borderRadius: radii.medium },
  text: { flex: 1, gap: 2 },
  note: { lineHeight: 22 }
});

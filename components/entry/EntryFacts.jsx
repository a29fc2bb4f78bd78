import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { formatEntryTime } from "../../utils/entryFormat";
import { openFilteredTimeline } from "../../utils/navigation";
import EntryMetadata from "./EntryMetadata";
import SyncBadge from "./SyncBadge";
import TagList from "./TagList";

/** The entry's time, place, sync state and tags. A tag opens Timeline filtered by it. */
export default function EntryFacts({ entry, isCentered = false }) {
  return (
    <View>
      <View style={[styles.timeRow, isCentered && styles.centered]}>
        <EntryMetadata
          timeText={formatEntryTime(entry)}
          placeName={entry.placeName}
          isPlaceTruncated={false}
        />
        <SyncBadge syncState={entry.syncState} />
      </View>
      <TagList
        tags={entry.tags}
        size="large"
        isCentered={isCentered}
        onSelect={(tag) => openFilteredTimeline({ tag })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: 24,
    marginBottom: spacing.xs
  },
  centered: { justifyContent: "center" }
});

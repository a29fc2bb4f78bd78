import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/theme";
import { formatEntryLabel } from "../../utils/entryFormat";
import { openEntry } from "../../utils/navigation";
import { COLUMN_COUNT } from "../../utils/photoGrid";
import Badge from "../common/Badge";
import PressableScale from "../common/PressableScale";
import EntryCover from "../entry/EntryCover";

const GAP = spacing.xs;

/** A row from buildGridItems. In a featured row the first tile spans two rows and two columns. */
export default function GridRow({ row: { entries, isFirst, isLast, isFeatured } }) {
  const gridWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const tileSize = (gridWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
  const [firstEntry, ...otherEntries] = entries;

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.followingRow,
        isLast && styles.lastRow
      ]}
    >
      <GridTile entry={firstEntry} size={isFeatured ? 2 * tileSize + GAP : tileSize} />
      {otherEntries.length > 0 && (
        <View style={isFeatured ? styles.column : styles.row}>
          {otherEntries.map((entry, index) => (
            <GridTile key={index} entry={entry} size={tileSize} />
          ))}
        </View>
      )}
    </View>
  );
}

const GridTile = memo(function GridTile({ entry, size }) {
  const photoCount = entry.photoIds.length;

  return (
    <PressableScale
      accessibilityLabel={formatEntryLabel(entry)}
      onPress={() => openEntry(entry.id)}
    >
      <EntryCover entry={entry} style={{ width: size, height: size, borderRadius: GAP }} />
      {photoCount > 1 && (
        <Badge tone="photo" icon={Images} label={photoCount} style={styles.count} />
      )}
      {entry.isFavorite && <Badge tone="photo" icon={Heart} isIconFilled style={styles.favorite} />}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignSelf: "flex-start", gap: GAP, overflow: "hidden" },
  column: { gap: GAP },
  firstRow: { borderTopLeftRadius: radii.large, borderTopRightRadius: radii.large },
  followingRow: { marginTop: GAP },
  lastRow: { borderBottomLeftRadius: radii.large, borderBottomRightRadius: radii.large },
  count: { position: "absolute", top: spacing.sm, right: spacing.sm },
  favorite: { position: "absolute", bottom: spacing.sm, left: spacing.sm }
});

import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/theme";
import { formatEntryLabel } from "../../utils/entryFormat";
import { openEntry } from "../../utils/navigation";
import { listTileSizes } from "../../utils/photoGrid";
import Badge from "../common/Badge";
import PressableScale from "../common/PressableScale";
import EntryCover from "../entry/EntryCover";

const GAP = spacing.xs;

/** A row from buildGridItems. */
export default function GridRow({ row }) {
  const { entries, isFirst, isLast, isFeatured } = row;
  const gridWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const [firstSize, ...otherSizes] = listTileSizes(row, gridWidth, GAP);
  const [firstEntry, ...otherEntries] = entries;

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.followingRow,
        isLast && styles.lastRow
      ]}
    >
      <GridTile entry={firstEntry} {...firstSize} />
      {otherEntries.length > 0 && (
        <View style={isFeatured ? styles.column : styles.row}>
          {otherEntries.map((entry, index) => (
            <GridTile key={index} entry={entry} {...otherSizes[index]} />
          ))}
        </View>
      )}
    </View>
  );
}

const GridTile = memo(function GridTile({ entry, width, height }) {
  const photoCount = entry.photoIds.length;

  return (
    <PressableScale
      accessibilityLabel={formatEntryLabel(entry)}
      onPress={() => openEntry(entry.id)}
    >
      <EntryCover entry={entry} style={{ width, height, borderRadius: GAP }} />
      {photoCount > 1 && (
        <Badge tone="photo" icon={Images} label={photoCount} style={styles.count} />
      )}
      {entry.isFavorite && <Badge tone="photo" icon={Heart} isIconFilled style={styles.favorite} />}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, overflow: "hidden" },
  column: { gap: GAP },
  firstRow: { borderTopLeftRadius: radii.large, borderTopRightRadius: radii.large },
  followingRow: { marginTop: GAP },
  lastRow: { borderBottomLeftRadius: radii.large, borderBottomRightRadius: radii.large },
  count: { position: "absolute", top: spacing.sm, right: spacing.sm },
  favorite: { position: "absolute", bottom: spacing.sm, left: spacing.sm }
});

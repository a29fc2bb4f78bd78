import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import EntryPhoto from "../photo/EntryPhoto";

export const COLLAGE_HEIGHT = 196;
export const COLLAGE_INSET = 6;
export const COLLAGE_RADIUS = 18;

/** A card's photos: the cover, with the others stacked in a column beside it. */
export default function PhotoCollage({ photoIds: [coverId, ...otherIds] }) {
  return (
    <View style={styles.collage}>
      <EntryPhoto photoId={coverId} hasStatusText style={styles.photo} />
      {otherIds.length > 0 && (
        <View style={styles.column}>
          {otherIds.map((photoId, index) => (
            <EntryPhoto key={index} photoId={photoId} style={styles.photo} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: "row",
    gap: spacing.xs,
    height: COLLAGE_HEIGHT,
    margin: COLLAGE_INSET,
    marginBottom: 0,
    overflow: "hidden",
    borderRadius: COLLAGE_RADIUS
  },
  column: { width: 84, gap: spacing.xs },
  photo: { flex: 1 }
});

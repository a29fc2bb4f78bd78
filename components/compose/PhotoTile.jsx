import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import Badge from "../common/Badge";
import PressableScale from "../common/PressableScale";
import EntryPhoto from "../photo/EntryPhoto";

const RING_OFFSET = 4;

/** A pressable thumbnail with an optional position number. style sets its size. */
export default function PhotoTile({ photoId, number, isHighlighted = false, ...pressableProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableScale {...pressableProps}>
      {isHighlighted && <View style={styles.ring} />}
      <EntryPhoto photoId={photoId} style={styles.photo} />
      {number > 0 && <Badge label={number} tone="photo" style={styles.number} />}
    </PressableScale>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    photo: { flex: 1, pointerEvents: "none", borderRadius: radii.medium },
    ring: {
      position: "absolute",
      inset: -RING_OFFSET,
      borderWidth: 2,
      borderRadius: radii.medium + RING_OFFSET,
      borderColor: colors.primary
    },
    number: { position: "absolute", bottom: spacing.xs, left: spacing.xs, paddingHorizontal: 0 }
  });

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { useExtraPhotoRefusal } from "../../hooks/photoCapture";
import { formatEntryTime } from "../../utils/entryFormat";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import PhotoTile from "../compose/PhotoTile";
import SheetHeader from "../compose/SheetHeader";

const CELL_PADDING = 6;

/** onChange runs on closing. An empty selection keeps selectedIds. */
export default function PhotoSelectionSheet({ isVisible, photos, selectedIds, onChange, onClose }) {
  const refuseExtraPhoto = useExtraPhotoRefusal();
  const [pendingIds, setPendingIds] = useState(null);
  const photoIds = pendingIds ?? selectedIds;

  function togglePhoto(photoId) {
    if (photoIds.includes(photoId)) setPendingIds(photoIds.filter((id) => id !== photoId));
    else if (photoIds.length < MAX_PHOTOS_PER_ENTRY) setPendingIds([...photoIds, photoId]);
    else refuseExtraPhoto();
  }

  function closeSheet() {
    if (photoIds.length > 0) onChange(photoIds);
    setPendingIds(null);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} label="使う写真" onClose={closeSheet}>
      <SheetHeader
        title="使う写真"
        countText={`${photoIds.length}/${MAX_PHOTOS_PER_ENTRY}`}
        onDone={closeSheet}
      />
      <View style={styles.grid}>
        {photos.map(({ id, time }) => (
          <View key={id} style={styles.cell}>
            <PhotoTile
              photoId={id}
              number={photoIds.indexOf(id) + 1}
              isHighlighted={photoIds.includes(id)}
              role="checkbox"
              aria-checked={photoIds.includes(id)}
              accessibilityLabel={`${formatEntryTime(time)}の写真`}
              style={styles.tile}
              onPress={() => togglePhoto(id)}
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        えらんだ順に並び、1枚目が表紙になります
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { width: "33.33%", padding: CELL_PADDING },
  tile: { aspectRatio: 1 }
});

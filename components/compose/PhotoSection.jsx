import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import PhotoCounter from "./PhotoCounter";
import PhotoPreview from "./PhotoPreview";
import PhotoPrompt from "./PhotoPrompt";
import PhotoStrip from "./PhotoStrip";
import { usePhotoSourceSheet } from "./photoSourceSheet";

const PREVIEW_HEIGHT = 204;

/** photos is the result of useDraftPhotos. */
export default function PhotoSection({ photoIds, time, photos, onReorder }) {
  const showSourceSheet = usePhotoSourceSheet();
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = Math.max(photoIds.indexOf(selectedId), 0);

  function requestPhotos() {
    if (photos.freeSlotCount > 0) showSourceSheet(photos.freeSlotCount, photos.addPhotosFrom);
    else photos.refuseExtraPhoto();
  }

  return (
    <View style={styles.section}>
      {photoIds.length > 0 ? (
        <PhotoPreview
          photoIds={photoIds}
          index={selectedIndex}
          style={styles.preview}
          onRemove={photos.removePhoto}
        />
      ) : (
        <PhotoPrompt
          time={time}
          isLoading={photos.loadingCount > 0}
          style={styles.preview}
          onSelectSource={photos.addPhotosFrom}
        />
      )}
      <PhotoStrip
        photoIds={photoIds}
        selectedIndex={selectedIndex}
        loadingCount={photos.loadingCount}
        onAdd={requestPhotos}
        onRemove={photos.removePhoto}
        onReorder={onReorder}
        onSelect={setSelectedId}
      />
      <PhotoCounter photoCount={photoIds.length} onAdd={requestPhotos} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: -spacing.xs },
  preview: { minHeight: PREVIEW_HEIGHT }
});

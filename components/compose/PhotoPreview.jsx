import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { iconSizes, radii, spacing } from "../../constants/theme";
import Badge from "../common/Badge";
import PressableScale from "../common/PressableScale";
import RoundButton from "../common/RoundButton";
import EntryPhoto from "../photo/EntryPhoto";
import PhotoViewer from "../photo/PhotoViewer";

export default function PhotoPreview({ photoIds, index, style, onRemove }) {
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const photoId = photoIds[index];

  return (
    <View style={style}>
      <PressableScale
        accessibilityLabel="写真を大きく表示"
        style={StyleSheet.absoluteFill}
        onPress={() => setIsViewerVisible(true)}
      >
        <EntryPhoto photoId={photoId} resolution="full" hasStatusText style={styles.photo} />
        {index === 0 && <Badge label="表紙" tone="photo" style={styles.coverBadge} />}
      </PressableScale>
      <RoundButton
        icon={X}
        label="この写真をはずす"
        variant="photo"
        size={30}
        iconSize={iconSizes.row}
        style={styles.removeButton}
        onPress={() => onRemove(photoId)}
      />
      <PhotoViewer
        photoIds={photoIds}
        initialIndex={index}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.large },
  coverBadge: { position: "absolute", top: 14, left: spacing.md },
  removeButton: { position: "absolute", top: spacing.xs, right: spacing.xs }
});

import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import Badge from "../common/Badge";
import Overlay from "../common/Overlay";
import RoundButton from "../common/RoundButton";
import EntryPhoto from "./EntryPhoto";

const DISMISS_DISTANCE = 120;
// The gallery's long press, which the viewer does not use, cancels any later pan or pinch.
const LONG_PRESS_DURATION_MS = 3_600_000;

/** Shows photos full screen. Swipe to page, pinch or double-tap to zoom, pull to close. */
export default function PhotoViewer({ isVisible, onClose, ...galleryProps }) {
  return (
    <Overlay isVisible={isVisible} label="写真の拡大表示" onClose={onClose}>
      <PhotoGallery onClose={onClose} {...galleryProps} />
    </Overlay>
  );
}

function PhotoGallery({ photoIds, initialIndex = 0, onClose }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  const handleVerticalPull = ({ translateY, released }) => {
    "worklet";
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  };

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <Gallery
        data={photoIds}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        gap={spacing.lg}
        longPressDuration={LONG_PRESS_DURATION_MS}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
      />
      <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <RoundButton icon={X} label="とじる" variant="photo" onPress={onClose} />
        {photoIds.length > 1 && <Badge tone="photo" label={`${index + 1}/${photoIds.length}`} />}
      </View>
    </View>
  );
}

const renderPhoto = (photoId, index) => (
  <FittedPhoto photoId={photoId} label={`${index + 1}枚目の写真`} />
);

/** Sized to the picture itself, because the gallery limits panning to its item's bounds. */
function FittedPhoto({ photoId, label }) {
  const { width, height } = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <EntryPhoto
      photoId={photoId}
      resolution="full"
      hasStatusText
      accessible
      accessibilityLabel={label}
      allowDownscaling={false}
      style={fitContainer(aspectRatio, { width, height })}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.photoViewer },
    bar: {
      position: "absolute",
      right: sizes.screenMargin,
      left: sizes.screenMargin,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      pointerEvents: "box-none"
    }
  });

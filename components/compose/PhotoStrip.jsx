import { AccessibilityInfo, StyleSheet, View } from "react-native";
import DraggableFlatList, { ScaleDecorator } from "react-native-draggable-flatlist";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import EmptyPhotoSlot from "./EmptyPhotoSlot";
import PhotoTile from "./PhotoTile";

const SLOT_GAP = spacing.sm;
const DRAG_SCALE = 1.06;
// Below this horizontal distance the screen's vertical scroll keeps the gesture.
const DRAG_ACTIVATION_DISTANCE = 4;

function listMoveActions(index, photoCount) {
  return [
    { name: "moveEarlier", label: "ひとつ前へ", targetIndex: index - 1 },
    { name: "moveLater", label: "ひとつ後ろへ", targetIndex: index + 1 }
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < photoCount);
}

/** Four slots: the photos, loadingCount placeholders, an add button, then numbered blanks. */
export default function PhotoStrip({
  photoIds,
  selectedIndex,
  loadingCount,
  onAdd,
  onRemove,
  onReorder,
  onSelect
}) {
  const { haptics } = useServices();
  const { isMotionReduced } = useTheme();
  const stripWidth = useSafeAreaFrame().width - 2 * sizes.screenMargin + SLOT_GAP;
  const slotSize = stripWidth / MAX_PHOTOS_PER_ENTRY - SLOT_GAP;
  const slotStyle = [styles.slot, { width: slotSize, height: slotSize }];

  function movePhoto(photoId, targetIndex) {
    const reorderedIds = photoIds.filter((id) => id !== photoId);
    reorderedIds.splice(targetIndex, 0, photoId);
    onReorder(reorderedIds);
    AccessibilityInfo.announceForAccessibility(`${targetIndex + 1}枚目に移動しました`);
  }

  function renderPhoto({ item: photoId, drag }) {
    const index = photoIds.indexOf(photoId);
    const moveActions = listMoveActions(index, photoIds.length);

    function performAction({ nativeEvent: { actionName } }) {
      const moveAction = moveActions.find(({ name }) => name === actionName);
      if (moveAction) movePhoto(photoId, moveAction.targetIndex);
      if (actionName === "remove") onRemove(photoId);
    }

    return (
      <ScaleDecorator activeScale={isMotionReduced ? 1 : DRAG_SCALE}>
        <PhotoTile
          photoId={photoId}
          number={index + 1}
          isHighlighted={index === selectedIndex}
          aria-selected={index === selectedIndex}
          accessibilityLabel={`${index + 1}枚目の写真`}
          accessibilityActions={[...moveActions, { name: "remove", label: "はずす" }]}
          style={slotStyle}
          onAccessibilityAction={performAction}
          onLongPress={drag}
          onPress={() => onSelect(photoId)}
        />
      </ScaleDecorator>
    );
  }

  const emptySlots = Array.from({ length: MAX_PHOTOS_PER_ENTRY - photoIds.length }, (_, offset) => (
    <EmptyPhotoSlot
      key={offset}
      number={photoIds.length + offset + 1}
      isLoading={offset < loadingCount}
      style={slotStyle}
      onAdd={offset === loadingCount ? onAdd : undefined}
    />
  ));

  return (
    <DraggableFlatList
      horizontal
      data={photoIds}
      keyExtractor={(photoId) => photoId}
      renderItem={renderPhoto}
      ListFooterComponent={<View style={styles.emptySlots}>{emptySlots}</View>}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.strip}
      onDragBegin={() => haptics.playLightImpact()}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: spacing.xs, marginHorizontal: -SLOT_GAP / 2 },
  emptySlots: { flexDirection: "row" },
  slot: { marginHorizontal: SLOT_GAP / 2, marginVertical: spacing.sm }
});

import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import Meter from "../common/Meter";
import PhotoUpgradeButton from "../paywall/PhotoUpgradeButton";
import EntryPhoto from "../photo/EntryPhoto";

const MAX_LABELLED_PHOTO_COUNT = 2;

function PickedPhotos({ addedPhotoIds, refusedPhotos }) {
  const hasLabels = addedPhotoIds.length + refusedPhotos.length <= MAX_LABELLED_PHOTO_COUNT;
  const renderBadge = (icon, label) => (
    <Badge tone="photo" icon={icon} label={hasLabels ? label : undefined} style={styles.badge} />
  );

  return (
    <View aria-hidden style={styles.photos}>
      {addedPhotoIds.map((photoId) => (
        <View key={photoId} style={styles.photo}>
          <EntryPhoto photoId={photoId} style={StyleSheet.absoluteFill} />
          {renderBadge(Check, "追加ずみ")}
        </View>
      ))}
      {refusedPhotos.map(({ uri }) => (
        <View key={uri} style={styles.photo}>
          <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          {renderBadge(Lock, "未追加")}
        </View>
      ))}
    </View>
  );
}

export default function PhotoLimitSheet({
  isVisible,
  addedPhotoIds,
  refusedPhotos,
  draftPhotoCount,
  netAddedCount,
  photoLimit,
  usedCount,
  onClose
}) {
  if (photoLimit === null) return null;

  const title = `写真が${photoLimit}枚になりました`;
  const addedCount = addedPhotoIds.length;
  const outcome =
    addedCount > 0
      ? `${addedCount + refusedPhotos.length}枚のうち${addedCount}枚だけ追加しました。`
      : "写真を追加できませんでした。";

  return (
    <BottomSheet isVisible={isVisible} label={title} onClose={onClose}>
      <MessageState
        illustration={<PickedPhotos addedPhotoIds={addedPhotoIds} refusedPhotos={refusedPhotos} />}
        title={title}
        message={`無料プランの上限のため、\n${outcome}`}
      />
      <View style={styles.usage}>
        <Meter label="保存している写真" value={usedCount} max={photoLimit} />
        <AppText variant="caption" color="textSecondary">
          写真を削除すると、そのぶん空きができます。
        </AppText>
      </View>
      <PhotoUpgradeButton draftPhotoCount={netAddedCount} onBeforeOpen={onClose} />
      <Button
        label={draftPhotoCount > 0 ? `${draftPhotoCount}枚のまま続ける` : "写真なしで続ける"}
        variant="text"
        onPress={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photos: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.md,
    paddingTop: spacing.sm
  },
  photo: { flexShrink: 1, width: 104, height: 104, overflow: "hidden", borderRadius: radii.medium },
  badge: { position: "absolute", bottom: 6, left: 6 },
  usage: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm }
});

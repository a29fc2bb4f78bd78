import { Image } from "expo-image";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { durations, iconSizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { usePhotoSource } from "../../hooks/photos";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Icon from "../common/Icon";

const NOTICES = {
  notUploaded: { icon: CloudUpload, label: "写真の同期を待っています" },
  blocked: { icon: Lock, label: "写真の上限のため未同期" },
  unavailable: { icon: ImageOff, label: "写真を読み込めません" }
};

/**
 * A stored photo, or the reason why it is missing. style sets its size and radius.
 * resolution is "thumbnail" or "full"; hasStatusText spells the reason out where there is room.
 */
function EntryPhoto({
  photoId,
  resolution = "thumbnail",
  hasStatusText = false,
  style,
  ...imageProps
}) {
  const styles = useThemedStyles(createStyles);
  const { status, source } = usePhotoSource(photoId, resolution);
  const [failedSource, setFailedSource] = useState(null);
  const hasFailed = Boolean(source) && source === failedSource;
  const hasImage = Boolean(source) && !hasFailed;
  const notice = NOTICES[hasFailed ? "unavailable" : status];

  return (
    <View style={[styles.photo, style]}>
      {hasImage && (
        <Image
          testID={`photo-${photoId}`}
          source={source}
          // source is a local file. A copy in the disk cache would outlive the photo's deletion.
          cachePolicy="memory"
          recyclingKey={photoId}
          transition={durations.reducedMotion}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedSource(source)}
          {...imageProps}
        />
      )}
      {notice && (
        <View
          accessible
          role="img"
          aria-label={notice.label}
          style={hasImage ? styles.badge : styles.placeholder}
        >
          {hasImage ? (
            <Badge
              tone="photo"
              icon={notice.icon}
              label={hasStatusText ? notice.label : undefined}
            />
          ) : (
            <Icon icon={notice.icon} size={iconSizes.bar} />
          )}
          {!hasImage && hasStatusText && (
            <AppText variant="caption" color="textSecondary" align="center">
              {notice.label}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

export default memo(EntryPhoto);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    photo: { overflow: "hidden", backgroundColor: colors.surfaceMuted },
    placeholder: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      backgroundColor: colors.surfaceMuted
    },
    badge: { position: "absolute", right: spacing.sm, bottom: spacing.sm }
  });

import { Image } from "expo-image";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Icon from "../common/Icon";

const NOTICES = {
  notUploaded: { icon: CloudUpload, label: "写真の同期を待っています" },
  blocked: { icon: Lock, label: "写真の上限のため未同期" },
  unavailable: { icon: ImageOff, label: "写真を読み込めません" }
};

/**
 * Fills its parent with the file at uri, if there is one, and with the notice for status, if it has
 * one. hasStatusText spells the notice out where there is room.
 */
export default function PhotoContent({
  photoId,
  uri,
  status,
  hasStatusText = false,
  onError,
  ...imageProps
}) {
  const styles = useThemedStyles(createStyles);
  const [failedUri, setFailedUri] = useState(null);
  const hasFailed = Boolean(uri) && uri === failedUri;
  const hasImage = Boolean(uri) && !hasFailed;
  const notice = NOTICES[hasFailed ? "unavailable" : status];

  function handleError() {
    setFailedUri(uri);
    onError?.();
  }

  return (
    <>
      {hasImage && (
        <Image
          testID={`photo-${photoId}`}
          source={{ uri }}
          // uri is a local file. A copy in the disk cache would outlive the photo's deletion.
          cachePolicy="memory"
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
          onError={handleError}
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
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    placeholder: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      backgroundColor: colors.surfaceMuted
    },
    badge: { position: "absolute", right: spacing.sm, bottom: spacing.sm }
  });

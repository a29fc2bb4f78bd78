import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { durations } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useIsPhotoLimitReached, usePhotoDownload, useStoredPhoto } from "../../hooks/photos";
import PhotoContent from "./PhotoContent";

/**
 * A photo of an entry or a draft, or the reason why it is missing. style sets its size and radius,
 * and resolution is "thumbnail" or "full". See PhotoContent for contentProps.
 */
export default function EntryPhoto({ photoId, resolution = "thumbnail", style, ...contentProps }) {
  const styles = useThemedStyles(createStyles);
  const { photo, repeatLookup } = useStoredPhoto(photoId, resolution);
  const MissingPhoto = photo.state === "uploaded" ? DownloadedPhoto : UnsyncedPhoto;
  // A screen can need dozens of downloads. Starting them must not delay its first frame.
  const isAfterFirstFrame = useDeferredValue(photoId, null) === photoId;

  return (
    <View style={[styles.photo, style]}>
      {photo.uri ? (
        <PhotoContent
          photoId={photoId}
          uri={photo.uri}
          status={photo.state}
          onError={repeatLookup}
          {...contentProps}
        />
      ) : (
        isAfterFirstFrame && <MissingPhoto photo={photo} {...contentProps} />
      )}
    </View>
  );
}

function DownloadedPhoto({ photo, ...contentProps }) {
  const download = usePhotoDownload(photo);

  return (
    <PhotoContent
      photoId={photo.id}
      transition={durations.reducedMotion}
      {...download}
      {...contentProps}
    />
  );
}

/** A photo that neither this phone nor the server has. */
function UnsyncedPhoto({ photo, hasStatusText }) {
  const isLimitReached = useIsPhotoLimitReached();
  const uploadStatus = isLimitReached ? "blocked" : photo.state;
  // A pending photo is this phone's own, so its file is lost.
  const status = photo.state === "pending" ? "unavailable" : uploadStatus;

  return <PhotoContent status={status} hasStatusText={hasStatusText} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    photo: { overflow: "hidden", backgroundColor: colors.surfaceMuted }
  });

import { useQuery } from "@tanstack/react-query";
import { useState, useSyncExternalStore } from "react";

import { useDiaryData } from "../contexts/SessionContext";
import { getAccountQueryOptions } from "../sync/accountQuery";

function isPhotoLimitReached({ photoCount, photoLimit }) {
  return photoLimit !== null && photoCount >= photoLimit;
}

/** The call is memoized, so the files are looked up again only when a field of photo changes. */
function addFileUris(photoStorage, photo) {
  return {
    ...photo,
    uri: photoStorage.getPhotoUri(photo.id, photo.size),
    thumbnailUri: photo.size === "full" ? photoStorage.getPhotoUri(photo.id, "thumbnail") : null
  };
}

/**
 * Returns what this phone holds of a photo. uri is null without a file of that size. state is
 * "uploaded", "pending", "blocked" (the free plan's limit holds the upload) or "notUploaded"
 * (another phone has the only copy). Call repeatLookup when uri fails to load: an upload moves the
 * file, and the system can evict it.
 *
 * @param {"thumbnail" | "full"} size
 */
export function useStoredPhoto(photoId, size) {
  const { entryStore, photoStorage } = useDiaryData();
  const state = useSyncExternalStore(entryStore.subscribe, () => entryStore.getPhotoState(photoId));
  const [failureCount, setFailureCount] = useState(0);

  return {
    photo: addFileUris(photoStorage, { id: photoId, size, state, failureCount }),
    repeatLookup: () => setFailureCount((count) => count + 1)
  };
}

/**
 * Downloads an uploaded photo, a result of useStoredPhoto. A cached thumbnail stands in for a
 * full-size photo meanwhile. "unavailable" means that the phone is offline or the download failed.
 *
 * @returns {{ uri: string | null, status: "ready" | "loading" | "unavailable" }}
 */
export function usePhotoDownload({ id, size, thumbnailUri }) {
  const { photoDownloader } = useDiaryData();
  const { data: uri = thumbnailUri, isFetching } = useQuery({
    queryKey: ["photo", id, size],
    queryFn: ({ signal }) => photoDownloader.cachePhoto(id, size, { signal }),
    staleTime: Infinity,
    gcTime: 0
  });

  if (uri) return { uri, status: "ready" };
  return { uri, status: isFetching ? "loading" : "unavailable" };
}

/** Reads the cached account without refetching it. */
export function useIsPhotoLimitReached() {
  const { apiClient } = useDiaryData();
  const options = getAccountQueryOptions(apiClient);
  return useQuery({ ...options, select: isPhotoLimitReached, enabled: false }).data;
}

/** The account's durable storage for photos that are not uploaded yet. */
export function usePhotoFiles() {
  const { entryStore, photoStorage } = useDiaryData();
  return {
    storePhoto: photoStorage.storePhoto,
    getPhotoUri: (photoId) => photoStorage.getPhotoUri(photoId),
    deletePhoto: entryStore.discardPhoto
  };
}

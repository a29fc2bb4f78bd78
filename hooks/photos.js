import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useDiaryData } from "../contexts/SessionContext";
import { getAccountQueryOptions } from "../sync/accountQuery";

function isPhotoLimitReached({ photoCount, photoLimit }) {
  return photoLimit !== null && photoCount >= photoLimit;
}

/** state is a parameter so that each change repeats the lookup: an upload moves the file. */
function findStoredPhoto(photoStorage, id, size, state) {
  return {
    id,
    size,
    state,
    uri: photoStorage.getPhotoUri(id, size),
    thumbnailUri: size === "full" ? photoStorage.getPhotoUri(id, "thumbnail") : null
  };
}

/**
 * Returns what this phone holds of a photo. uri is null without a file of that size. state is
 * "uploaded", "pending", "blocked" (the free plan's limit holds the upload) or "notUploaded"
 * (another phone has the only copy).
 *
 * @param {"thumbnail" | "full"} size
 */
export function useStoredPhoto(photoId, size) {
  const { entryStore, photoStorage } = useDiaryData();
  const state = useSyncExternalStore(entryStore.subscribe, () => entryStore.getPhotoState(photoId));
  return findStoredPhoto(photoStorage, photoId, size, state);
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

import { useQueries } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";

import { useDiaryData } from "../contexts/SessionContext";
import { getAccountQueryOptions } from "../sync/accountQuery";

function isPhotoLimitReached({ photoCount, photoLimit }) {
  return photoLimit !== null && photoCount >= photoLimit;
}

/** Unlike a disabled useQuery, creates no query or observer: a screen mounts dozens of photos. */
function useOptionalQuery(isNeeded, options) {
  return useQueries({ queries: isNeeded ? [options] : [] })[0] ?? {};
}

/**
 * Returns an image source for a photo of an entry or a draft, downloading it on first use.
 *
 * "notUploaded": another phone holds the only copy. "blocked": the free plan's limit holds the
 * upload; source is set on the phone that has the file. "unavailable": offline, or the download
 * failed. A cached thumbnail stands in for a full-size photo until that is downloaded.
 *
 * @param {"thumbnail" | "full"} size
 * @returns {{ status: "ready" | "loading" | "notUploaded" | "blocked" | "unavailable",
 *   source: { uri: string } | null }}
 */
export function usePhotoSource(photoId, size) {
  const { apiClient, entryStore, photoStorage, photoDownloader } = useDiaryData();
  const photoState = useSyncExternalStore(entryStore.subscribe, () =>
    entryStore.getPhotoState(photoId)
  );
  const { data: isAtLimit } = useOptionalQuery(photoState === "notUploaded", {
    ...getAccountQueryOptions(apiClient),
    select: isPhotoLimitReached,
    enabled: false
  });

  // The file moves when its upload completes, so the lookup is repeated for each photoState.
  const { storedUri, thumbnailUri, needsDownload } = useMemo(() => {
    const uri = photoStorage.getPhotoUri(photoId, size);
    return {
      storedUri: uri,
      thumbnailUri: size === "full" ? photoStorage.getPhotoUri(photoId, "thumbnail") : null,
      needsDownload: uri === null && photoState === "uploaded"
    };
  }, [photoStorage, photoId, size, photoState]);

  const download = useOptionalQuery(needsDownload, {
    queryKey: ["photo", photoId, size],
    queryFn: ({ signal }) => photoDownloader.cachePhoto(photoId, size, { signal }),
    staleTime: Infinity,
    gcTime: 0
  });

  const uri = storedUri ?? download.data ?? thumbnailUri;
  const source = useMemo(() => (uri ? { uri } : null), [uri]);

  if (photoState === "blocked") return { status: "blocked", source };
  if (source) return { status: "ready", source };
  if (photoState === "notUploaded") return { status: isAtLimit ? "blocked" : photoState, source };
  return { status: download.isFetching ? "loading" : "unavailable", source };
}

/** The account's durable storage for photos that are not uploaded yet. */
export function usePhotoFiles() {
  const { entryStore, photoStorage } = useDiaryData();
  return useMemo(
    () => ({
      storePhoto: photoStorage.storePhoto,
      getPhotoUri: (photoId) => photoStorage.getPhotoUri(photoId),
      deletePhoto: entryStore.discardPhoto
    }),
    [entryStore, photoStorage]
  );
}

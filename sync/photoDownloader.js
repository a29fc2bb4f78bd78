import { Semaphore } from "async-mutex";
import DataLoader from "dataloader";

import { downloadPhoto, listPhotoUrls, MAX_PHOTO_URLS_PER_REQUEST } from "../api/photos";

// A list mounts one screen of photos over several frames. They share one request for their URLs.
const BATCH_WINDOW_MS = 60;
const MAX_CONCURRENT_DOWNLOADS = 4;

export function createPhotoDownloader({ apiClient, photoStorage }) {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);

  async function loadUrlBatch(photoIds) {
    const photos = await listPhotoUrls(apiClient, [...new Set(photoIds)]);
    return photoIds.map(
      (photoId) =>
        photos.find((photo) => photo.id === photoId) ??
        new Error(`The server has no photo with photoId=${photoId}`)
    );
  }

  const urlLoader = new DataLoader(loadUrlBatch, {
    cache: false,
    maxBatchSize: MAX_PHOTO_URLS_PER_REQUEST,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, BATCH_WINDOW_MS)
  });

  return {
    /** Downloads a photo into the image cache and resolves its file URI. */
    async cachePhoto(photoId, size, { signal }) {
      const { url, thumbnailUrl } = await urlLoader.load(photoId);
      const bytes = await semaphore.runExclusive(() =>
        downloadPhoto(apiClient, size === "full" ? url : thumbnailUrl, { signal })
      );
      await photoStorage.cacheDownload(photoId, size, bytes);
      return photoStorage.getPhotoUri(photoId, size);
    }
  };
}

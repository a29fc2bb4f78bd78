import { isTruncatedJpeg } from "../utils/jpeg";
import { ApiError, HTTP_STATUS } from "./client";

const DOWNLOAD_TIMEOUT_MS = 90_000;

export const MAX_PHOTO_URLS_PER_REQUEST = 100;

export function uploadPhoto(apiClient, { entryId, photo, bytes }, { signal, timeoutMs }) {
  const { id: photoId, width, height, takenAt } = photo;
  return apiClient.sendRequest("post", "/photos", {
    params: { query: { photoId, entryId, width, height, takenAt, bytes: bytes.length } },
    headers: { "Content-Type": "image/jpeg" },
    body: bytes,
    bodySerializer: (body) => body,
    signal,
    timeoutMs
  });
}

/** Returns the signed URLs of photoIds, omitting ids that the server does not hold. */
export async function listPhotoUrls(apiClient, photoIds) {
  const { photos } = await apiClient.sendRequest("post", "/photos/urls", { body: { photoIds } });
  return photos;
}

export async function downloadPhoto(apiClient, signedUrl, { signal }) {
  const { origin, pathname, search } = new URL(signedUrl);
  const buffer = await apiClient.sendRequest("get", pathname + search, {
    baseUrl: origin,
    parseAs: "arrayBuffer",
    signal,
    timeoutMs: DOWNLOAD_TIMEOUT_MS
  });
  const bytes = new Uint8Array(buffer);
  // On Android, expo/fetch resolves with the bytes received so far when the connection is lost.
  if (isTruncatedJpeg(bytes)) {
    throw new ApiError({
      status: HTTP_STATUS.noResponse,
      code: "network_error",
      message: `The photo download ended at byteCount=${bytes.length}`
    });
  }
  return bytes;
}

import { MAX_ARCHIVE_BYTES } from "../constants/limits";
import { ApiError, HTTP_STATUS } from "./client";

/** Resolves when the response headers arrive. byteStream then delivers the ZIP. */
export async function openArchiveDownload(apiClient, { signal }) {
  const { data, response } = await apiClient.fetchResponse("get", "/archive", {
    parseAs: "stream",
    signal
  });
  return {
    byteStream: data,
    estimatedByteCount: Number(response.headers.get("X-Estimated-Bytes"))
  };
}

// A proxy's error page is not JSON.
function parseErrorBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * Imports a ZIP and resolves to the server's report. uploadFile({ url, headers }) sends the file
 * from disk, which fetch cannot do, and resolves to { status, body }.
 */
export async function importArchive(apiClient, byteCount, uploadFile) {
  // The server would close the connection mid-upload, which looks like a network failure.
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new ApiError({
      status: HTTP_STATUS.contentTooLarge,
      code: "archive_too_large",
      message: `byteCount=${byteCount} exceeds ${MAX_ARCHIVE_BYTES}`
    });
  }
  const { status, body } = await uploadFile({
    url: `${apiClient.baseUrl}/archive`,
    headers: { ...apiClient.authorizationHeaders, "Content-Type": "application/zip" }
  });
  if (status >= 300) apiClient.throwResponseError(status, parseErrorBody(body));
  // The server sends status 200 early to keep the connection of a long import open.
  const result = JSON.parse(body);
  if (result.error) apiClient.throwResponseError(status, result);
  return result;
}

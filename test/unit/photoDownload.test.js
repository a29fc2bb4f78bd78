import { createApiClient } from "../../api/client";
import { downloadPhoto } from "../../api/photos";
import { API_BASE_URL } from "../fakes/api";
import { PHOTO_BYTES } from "../fakes/photoFiles";

function downloadBody(bytes) {
  const fetch = async () => new Response(bytes);
  const apiClient = createApiClient({ baseUrl: API_BASE_URL, fetch });
  return downloadPhoto(apiClient, `${API_BASE_URL}/files/photo/full`, {});
}

test("a complete download resolves the photo's bytes", async () => {
  expect(await downloadBody(PHOTO_BYTES)).toEqual(PHOTO_BYTES);
});

test.each([0, 1, 7])("a download that ends after %i bytes is retryable", async (byteCount) => {
  const download = downloadBody(PHOTO_BYTES.slice(0, byteCount));

  await expect(download).rejects.toMatchObject({ isRetryable: true });
});

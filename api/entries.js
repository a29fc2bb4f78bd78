/** @typedef {import("./schema").components["schemas"]["Entry"]} Entry */

const PAGE_TIMEOUT_MS = 90_000;

/** Returns the page of changes after cursor; a null cursor starts from the first change. */
export function listEntryChanges(apiClient, cursor, { signal }) {
  return apiClient.sendRequest("get", "/entries", {
    params: { query: { cursor } },
    signal,
    timeoutMs: PAGE_TIMEOUT_MS
  });
}

/**
 * @param {Entry} entry the phone's whole copy.
 * @returns {Promise<Entry>} the merged entry.
 */
export function putEntry(apiClient, entry, { signal }) {
  const { note, occurredAt, utcOffsetMinutes, placeName, isFavorite } = entry;
  const photos = { photoIds: entry.photoIds, removedPhotoIds: entry.removedPhotoIds };
  const stamps = { ...entry.stamps, deletion: undefined };
  const tags = stamps.tags ? entry.tags : undefined;
  return apiClient.sendRequest("put", "/entries/{entry_id}", {
    params: { path: { entry_id: entry.id } },
    body: { note, occurredAt, utcOffsetMinutes, placeName, ...photos, isFavorite, tags, stamps },
    signal
  });
}

/** @returns {Promise<Entry>} the tombstone, or the entry if a later edit outranks the deletion. */
export function deleteEntry(apiClient, entry, { signal }) {
  return apiClient.sendRequest("delete", "/entries/{entry_id}", {
    params: { path: { entry_id: entry.id }, query: entry.stamps.deletion },
    signal
  });
}

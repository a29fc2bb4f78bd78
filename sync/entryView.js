import { getLocalDate } from "../utils/entryTime";
import { createObservableState } from "../utils/observableState";
import { isPhotoUploaded } from "./photoLists";

/** The local date comes first, so that a day stays contiguous when the user crosses time zones. */
function compareNewestFirst(first, second) {
  if (first.localDate !== second.localDate) return first.localDate > second.localDate ? -1 : 1;
  if (first.occurredAt !== second.occurredAt) return first.occurredAt > second.occurredAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function mergeSortedEntries(firstEntries, secondEntries) {
  const mergedEntries = [];
  let index = 0;
  for (const entry of secondEntries) {
    while (index < firstEntries.length && compareNewestFirst(firstEntries[index], entry) < 0) {
      mergedEntries.push(firstEntries[index++]);
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(firstEntries.slice(index));
}

/**
 * Derives what screens show: the cached entries overlaid with the outbox, newest first, without
 * deleted entries. An entry keeps its object identity until its id is passed to refreshEntries.
 */
export function createEntryView({ cache, outbox, transfers }) {
  const entriesById = new Map();
  const removedEntriesById = new Map();
  /** @type {Map<string, "pending" | "blocked" | "notUploaded">} photos that the server lacks. */
  const photoStatesById = new Map();
  let listedPhotoCount = 0;
  const { getState, updateState, subscribe } = createObservableState({
    entries: [],
    isCacheLoaded: false,
    unsyncedEntryCount: 0,
    photoCount: 0,
    blockedPhotoCount: 0
  });

  function buildEntry(entryId) {
    const outboxItem = outbox.getItem(entryId);
    const cachedEntry = cache.getEntry(entryId);
    const entry = outboxItem?.change?.entry ?? cachedEntry;
    if (!entry || entry.deletedAt) return null;
    return {
      ...entry,
      // One timestamp format makes string order chronological.
      occurredAt: new Date(entry.occurredAt).toISOString(),
      uploadedPhotos: (cachedEntry ?? entry).uploadedPhotos,
      localDate: getLocalDate(entry),
      syncState: transfers.getSyncState(outboxItem)
    };
  }

  function addEntry(entry) {
    entriesById.set(entry.id, entry);
    removedEntriesById.delete(entry.id);
    listedPhotoCount += entry.photoIds.length;
    for (const photoId of entry.photoIds.filter((id) => !isPhotoUploaded(entry, id))) {
      const photo = outbox.getItem(entry.id)?.photos.find(({ id }) => id === photoId);
      if (photo) photoStatesById.set(photoId, photo.isBlocked ? "blocked" : "pending");
      else photoStatesById.set(photoId, "notUploaded");
    }
  }

  function removeEntry(entry) {
    entriesById.delete(entry.id);
    removedEntriesById.set(entry.id, entry);
    listedPhotoCount -= entry.photoIds.length;
    entry.photoIds.forEach((photoId) => photoStatesById.delete(photoId));
  }

  function countPhotos(photoState) {
    return [...photoStatesById.values()].filter((state) => state === photoState).length;
  }

  function refreshEntries(entryIds) {
    const uniqueIds = [...new Set(entryIds)];
    if (uniqueIds.length === 0) return;
    const outdatedEntries = new Set(uniqueIds.flatMap((id) => entriesById.get(id) ?? []));
    const currentEntries = uniqueIds.flatMap((id) => buildEntry(id) ?? []);
    outdatedEntries.forEach(removeEntry);
    currentEntries.forEach(addEntry);

    const unchangedEntries = getState().entries.filter((entry) => !outdatedEntries.has(entry));
    updateState({
      entries: mergeSortedEntries(unchangedEntries, currentEntries.sort(compareNewestFirst)),
      unsyncedEntryCount: outbox.listItems().length,
      photoCount: listedPhotoCount - countPhotos("notUploaded"),
      blockedPhotoCount: countPhotos("blocked")
    });
  }

  return {
    getState,
    subscribe,
    refreshEntries,
    markCacheLoaded: () => updateState({ isCacheLoaded: true }),
    getEntry: (entryId) => entriesById.get(entryId) ?? null,
    /** Also returns an entry that was deleted since launch. */
    getLastShownEntry: (entryId) => entriesById.get(entryId) ?? removedEntriesById.get(entryId),
    getPhotoState: (photoId) => photoStatesById.get(photoId) ?? "uploaded"
  };
}

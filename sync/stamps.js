// The server keeps the value with the latest stamp, per field. These functions stamp local changes.

import { MAX_PHOTOS_PER_ENTRY } from "../constants/limits";

/** The entry properties that each stamp covers. */
const PROPERTIES_BY_STAMP = {
  note: ["note"],
  occurredAt: ["occurredAt", "utcOffsetMinutes"],
  placeName: ["placeName"],
  photoIds: ["photoIds", "removedPhotoIds"],
  isFavorite: ["isFavorite"],
  tags: ["tags"]
};
const EDITABLE_PROPERTIES = Object.values(PROPERTIES_BY_STAMP).flat();
// The server's stamp of an overflow entry, so that a phone's copy of one replaces no field.
const OVERFLOW_MUTATION = { now: 1, mutationId: "00000000-0000-0000-0000-000000000000" };

/** Outranks previousStamps even when the phone's clock is behind. */
function createStamp({ now, mutationId }, previousStamps) {
  const lowerBounds = previousStamps.filter(Boolean).map((stamp) => stamp.updatedAt + 1);
  return { updatedAt: Math.max(now, ...lowerBounds), mutationId };
}

function createBlankEntry(id, timestamp) {
  return {
    id,
    note: "",
    occurredAt: timestamp,
    utcOffsetMinutes: 0,
    placeName: null,
    photoIds: [],
    removedPhotoIds: [],
    photoDestinations: {},
    uploadedPhotos: [],
    tags: [],
    tagSource: "ai",
    isTaggingPending: false,
    isFavorite: false,
    stamps: {},
    createdAt: timestamp
  };
}

function isPropertyChanged(property, previousEntry, entry) {
  const serializeValue = property === "occurredAt" ? Date.parse : JSON.stringify;
  return serializeValue(previousEntry[property]) !== serializeValue(entry[property]);
}

/**
 * A photo of entry that is in neither list came from another phone during the edit, and stays. If it
 * exceeds MAX_PHOTOS_PER_ENTRY, only this copy omits it, and the server's merge keeps it.
 */
function applyPhotoEdit(entry, { photoIds = entry.photoIds, removedPhotoIds = [] }) {
  return {
    photoIds: [...new Set([...photoIds, ...entry.photoIds])]
      .filter((photoId) => !removedPhotoIds.includes(photoId))
      .slice(0, MAX_PHOTOS_PER_ENTRY),
    removedPhotoIds: [...new Set([...entry.removedPhotoIds, ...removedPhotoIds])]
  };
}

/**
 * Applies fields to currentEntry and stamps those whose value differs. A new or restored entry
 * gets every stamp except the one for tags, which marks tags as edited by the user.
 *
 * @returns the edited entry, or null when nothing differs.
 */
export function stampEdit(currentEntry, fields, mutation) {
  const timestamp = new Date(mutation.now).toISOString();
  const previousEntry = currentEntry ?? createBlankEntry(fields.id, timestamp);
  const stamps = { ...previousEntry.stamps };
  const entry = { ...previousEntry, stamps, updatedAt: timestamp, deletedAt: null };
  for (const property of EDITABLE_PROPERTIES) {
    if (fields[property] !== undefined) entry[property] = fields[property];
  }
  Object.assign(entry, applyPhotoEdit(previousEntry, fields));

  const isCreated = !currentEntry || Boolean(currentEntry.deletedAt);
  const stampNames = Object.keys(PROPERTIES_BY_STAMP).filter(
    (name) =>
      (isCreated && name !== "tags") ||
      PROPERTIES_BY_STAMP[name].some((property) =>
        isPropertyChanged(property, previousEntry, entry)
      )
  );
  for (const name of stampNames) {
    stamps[name] = createStamp(mutation, [stamps[name], stamps.deletion]);
  }
  return stampNames.length > 0 ? entry : null;
}

/** Marks entry as deleted, with a stamp that outranks every edit that this phone has seen. */
export function stampDeletion(entry, mutation) {
  const deletion = createStamp(mutation, Object.values(entry.stamps));
  const deletedAt = new Date(mutation.now).toISOString();
  return { ...entry, deletedAt, stamps: { ...entry.stamps, deletion } };
}

/** Returns a copy of the entry with entryId, to which a merge moved photos of sourceEntry. */
export function stampOverflowEntry(sourceEntry, entryId) {
  const { occurredAt, utcOffsetMinutes, placeName, photoDestinations } = sourceEntry;
  const photoIds = Object.keys(photoDestinations).filter((id) => photoDestinations[id] === entryId);
  const fields = { id: entryId, occurredAt, utcOffsetMinutes, placeName, photoIds };
  return stampEdit(null, fields, OVERFLOW_MUTATION);
}

/** Changes no stamp, so that it neither restores a deleted entry nor outranks a user's order. */
export function removePhoto(entry, photoId) {
  return { ...entry, ...applyPhotoEdit(entry, { removedPhotoIds: [photoId] }) };
}

/** False for the tombstone of an entry that the server has purged or never received. */
export function hasServerContent(serverEntry) {
  return serverEntry.stamps.note.updatedAt > 0;
}

import { parseISO, set } from "date-fns";

import { getDeviceEntryTime, getLocalDate } from "./entryTime";

/**
 * @typedef {object} DraftPhoto A processed photo on the phone that no saved entry lists yet.
 * @property {string} id
 * @property {number} width
 * @property {number} height
 * @property {number} bytes
 * @property {import("./entryTime").EntryTime | null} time
 * @property {string} [placeName]
 */

/**
 * A field's value is the user's edit, else a default from the photos, else the base value.
 *
 * @typedef {object} Draft
 * @property {string} entryId Generated once, so that a repeated save writes the same entry.
 * @property {boolean} isNew
 * @property {string} [requestedDate] The calendar day that the user started the entry on.
 * @property {object} baseFields
 * @property {object} edits
 * @property {DraftPhoto[]} newPhotos
 */

function getEditableFields({ note, occurredAt, utcOffsetMinutes, placeName, photoIds, tags }) {
  return { note, time: { occurredAt, utcOffsetMinutes }, placeName, photoIds, tags };
}

function omitUnchangedFields(fields, baseFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseFields[name])
    )
  );
}

/** A `date` ("yyyy-MM-dd") that is invalid or in the future is ignored. */
export function createNewDraft({ entryId, now, date = "" }) {
  const start = set(parseISO(date), { hours: now.getHours(), minutes: now.getMinutes() });
  const hasRequestedDate = start <= now;
  const time = getDeviceEntryTime(hasRequestedDate ? start : now);
  return {
    entryId,
    isNew: true,
    requestedDate: hasRequestedDate ? date : undefined,
    baseFields: { note: "", time, placeName: null, photoIds: [], tags: [] },
    edits: {},
    newPhotos: []
  };
}

export function createEditDraft(entry) {
  return rebaseDraft({ entryId: entry.id, isNew: false, edits: {}, newPhotos: [] }, entry);
}

/** Shows the entry's current values, such as tags that arrived meanwhile, in unedited fields. */
export function rebaseDraft(draft, entry) {
  return entry ? { ...draft, baseFields: getEditableFields(entry) } : draft;
}

/** Edited photos keep their base list, so that another phone's addition is not read as a removal. */
export function rebaseUneditedFields(draft, entry) {
  if (!entry || !draft.edits.photoIds) return rebaseDraft(draft, entry);
  return rebaseDraft(draft, { ...entry, photoIds: draft.baseFields.photoIds });
}

function getPhotoIds(draft) {
  return draft.edits.photoIds ?? draft.baseFields.photoIds;
}

export function listRemovedPhotoIds(draft) {
  const photoIds = getPhotoIds(draft);
  return draft.baseFields.photoIds.filter((photoId) => !photoIds.includes(photoId));
}

function findPhotoValue(draft, name) {
  return getPhotoIds(draft)
    .map((photoId) => draft.newPhotos.find(({ id }) => id === photoId)?.[name])
    .find(Boolean);
}

/** Returns the capture time of the first new photo that has one. */
export function findCaptureTime(draft) {
  return findPhotoValue(draft, "time");
}

function getDefaultTime(draft) {
  const captureTime = draft.isNew && findCaptureTime(draft);
  const isApplicable =
    captureTime && (!draft.requestedDate || getLocalDate(captureTime) === draft.requestedDate);
  return isApplicable ? captureTime : draft.baseFields.time;
}

export function getDraftFields(draft) {
  return {
    ...draft.baseFields,
    time: getDefaultTime(draft),
    placeName: draft.baseFields.placeName ?? findPhotoValue(draft, "placeName") ?? null,
    ...draft.edits
  };
}

export function getChangedFields(draft) {
  return omitUnchangedFields(getDraftFields(draft), draft.baseFields);
}

/** Returns the fields that create the entry. Tags that the user did not edit are left to the AI. */
export function getInitialFields(draft) {
  const { note, time, placeName, photoIds } = draft.baseFields;
  return { note, time, placeName, photoIds, ...getChangedFields(draft) };
}

export function hasChanges(draft) {
  return Object.keys(getChangedFields(draft)).length > 0;
}

/** Whether entry already holds the draft, as after a crash between Save and the draft's removal. */
export function isDraftSaved(draft, entry) {
  if (!entry) return false;
  return draft.isNew || (hasChanges(draft) && !hasChanges(rebaseDraft(draft, entry)));
}

export function editDraft(draft, changes) {
  // A chosen time or place stays an edit even when it equals the base value: it blocks the default.
  const { time, placeName, ...otherEdits } = { ...draft.edits, ...changes };
  const edits = {
    ...omitUnchangedFields(otherEdits, draft.baseFields),
    ...omitUnchangedFields({ time, placeName }, {})
  };
  return { ...draft, edits };
}

export function addDraftPhoto(draft, photo) {
  const photoIds = [...getPhotoIds(draft), photo.id];
  return { ...editDraft(draft, { photoIds }), newPhotos: [...draft.newPhotos, photo] };
}

export function removeDraftPhoto(draft, photoId) {
  const photoIds = getPhotoIds(draft).filter((id) => id !== photoId);
  const newPhotos = draft.newPhotos.filter(({ id }) => id !== photoId);
  return { ...editDraft(draft, { photoIds }), newPhotos };
}

export function setDraftPhotoPlace(draft, photoId, placeName) {
  const newPhotos = draft.newPhotos.map((photo) =>
    photo.id === photoId ? { ...photo, placeName } : photo
  );
  return { ...draft, newPhotos };
}

/** Converts all or some draft fields to the fields of an entry. */
export function buildEntryFields({ time, ...fields }) {
  const entryFields = { ...fields, ...time };
  if (fields.note) entryFields.note = fields.note.trim();
  if (fields.placeName) entryFields.placeName = fields.placeName.trim() || null;
  return entryFields;
}

export function buildPhotoRecord({ id, width, height, bytes, time }) {
  return { id, width, height, bytes, takenAt: time?.occurredAt ?? null };
}

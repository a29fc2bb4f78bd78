import { MAX_PHOTOS_PER_ENTRY } from "../constants/limits";
import { getLocalDate } from "./entryTime";

export const MAX_IMPORT_PHOTO_COUNT = 100;

/**
 * @typedef {object} ImportDay The draft entry for the photos of one capture day.
 * @property {string} entryId
 * @property {string} localDate
 * @property {import("./draft").DraftPhoto[]} photos In capture order.
 * @property {string | null} defaultPlaceName
 * @property {object} edits The fields that the user set.
 * @property {boolean} isIncluded
 * @property {boolean} isRecorded An entry already has the capture time of one of the photos.
 */

/**
 * @typedef {object} ImportDraft
 * @property {number} preselectedCount The number of photos that a day starts with.
 * @property {ImportDay[]} days Newest first.
 * @property {import("./draft").DraftPhoto[]} undatedPhotos
 * @property {number} unreadableCount
 */

/** @returns {ImportDraft} */
export function createImportDraft({ hasPhotoLimit }) {
  const preselectedCount = hasPhotoLimit ? 1 : MAX_PHOTOS_PER_ENTRY;
  return { preselectedCount, days: [], undatedPhotos: [], unreadableCount: 0 };
}

/** Orders picked photos by wall-clock capture time, those without one first. */
export function sortByCaptureTime(pickedPhotos) {
  const getSortKey = ({ captureTime }) => (captureTime ? Date.parse(captureTime.localDateTime) : 0);
  return [...pickedPhotos].sort((left, right) => getSortKey(left) - getSortKey(right));
}

function getTimestamp(time) {
  return Date.parse(time.occurredAt);
}

/** Adds `photo` to its capture day. `entryId` is used when that day is new. */
export function addImportPhoto(draft, photo, entryId) {
  if (!photo.time) return { ...draft, undatedPhotos: [...draft.undatedPhotos, photo] };
  const localDate = getLocalDate(photo.time);
  const day = draft.days.find((candidate) => candidate.localDate === localDate) ?? {
    entryId,
    localDate,
    photos: [],
    defaultPlaceName: null,
    edits: {},
    isIncluded: true,
    isRecorded: false
  };
  const photos = [...day.photos, photo].sort(
    (left, right) => getTimestamp(left.time) - getTimestamp(right.time)
  );
  const days = [...draft.days.filter((other) => other !== day), { ...day, photos }].sort(
    (left, right) => (left.localDate < right.localDate ? 1 : -1)
  );
  return { ...draft, days };
}

export function setUndatedPhotoTime(draft, photo, time, entryId) {
  const undatedPhotos = draft.undatedPhotos.filter(({ id }) => id !== photo.id);
  if (undatedPhotos.length === draft.undatedPhotos.length) return draft;
  return addImportPhoto({ ...draft, undatedPhotos }, { ...photo, time }, entryId);
}

export function updateImportDay(draft, localDate, { edits, ...changes }) {
  const days = draft.days.map((day) =>
    day.localDate === localDate ? { ...day, ...changes, edits: { ...day.edits, ...edits } } : day
  );
  return { ...draft, days };
}

export function removeImportDay(draft, localDate) {
  return { ...draft, days: draft.days.filter((day) => day.localDate !== localDate) };
}

// Evenly spaced photos show more of a day than the first few, which are often one burst.
function selectEvenlySpacedIds(photos, maxCount) {
  const count = Math.min(photos.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => photos[Math.floor((index * photos.length) / count)].id
  );
}

export function getDayFields(day, preselectedCount) {
  const photoIds = day.edits.photoIds ?? selectEvenlySpacedIds(day.photos, preselectedCount);
  const { time } = day.photos.find(({ id }) => id === photoIds[0]);
  return { note: "", time, placeName: day.defaultPlaceName, photoIds, ...day.edits };
}

/** Includes the newest days that are not in `entries` yet and fit in `remainingPhotoCount`. */
export function preselectDays(draft, { entries, remainingPhotoCount }) {
  const recordedTimestamps = new Set(entries.map(getTimestamp));
  let photoCount = 0;
  const days = draft.days.map((day) => {
    const isRecorded = day.photos.some(({ time }) => recordedTimestamps.has(getTimestamp(time)));
    if (!isRecorded) photoCount += getDayFields(day, draft.preselectedCount).photoIds.length;
    return { ...day, isRecorded, isIncluded: !isRecorded && photoCount <= remainingPhotoCount };
  });
  return { ...draft, days };
}

export function getIncludedDays(draft) {
  return draft.days.filter((day) => day.isIncluded);
}

export function countIncludedPhotos(draft) {
  return getIncludedDays(draft).flatMap((day) => getDayFields(day, draft.preselectedCount).photoIds)
    .length;
}

export function listImportPhotos(draft) {
  return [...draft.days.flatMap((day) => day.photos), ...draft.undatedPhotos];
}

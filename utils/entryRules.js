import {
  CLOCK_TOLERANCE_MS,
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_ENTRY,
  MAX_PLACE_NAME_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_ENTRY
} from "../constants/limits";
import { countCodePoints, hasInvalidCharacters } from "./text";

export function isEntryEmpty({ note, photoIds }) {
  return photoIds.length === 0 && note.trim() === "";
}

/** @returns {"tooLong" | "invalidCharacters" | null} */
export function validateText(text, maxLength) {
  if (countCodePoints(text) > maxLength) return "tooLong";
  return hasInvalidCharacters(text) ? "invalidCharacters" : null;
}

export function validateTags(tags) {
  if (tags.length > MAX_TAGS_PER_ENTRY) return "tooMany";
  return tags.map((tag) => validateText(tag, MAX_TAG_LENGTH)).find(Boolean) ?? null;
}

/** Returns an error code for each invalid field; the result is empty for a valid entry. */
export function validateEntry({ note, placeName, tags = [], photoIds, occurredAt }, now) {
  const errorCodes = {
    content: isEntryEmpty({ note, photoIds }) ? "empty" : null,
    note: validateText(note, MAX_NOTE_LENGTH),
    placeName: validateText(placeName ?? "", MAX_PLACE_NAME_LENGTH),
    tags: validateTags(tags),
    photoIds: photoIds.length > MAX_PHOTOS_PER_ENTRY ? "tooMany" : null,
    occurredAt: Date.parse(occurredAt) - now > CLOCK_TOLERANCE_MS ? "future" : null
  };
  return Object.fromEntries(Object.entries(errorCodes).filter(([, code]) => code !== null));
}

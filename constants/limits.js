// Text lengths are in code points. The server enforces the same limits.
export const MAX_NOTE_LENGTH = 200;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_PLACE_NAME_LENGTH = 100;
export const MAX_TAG_LENGTH = 30;

export const MAX_TAGS_PER_ENTRY = 8;
export const MAX_PHOTOS_PER_ENTRY = 4;

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_ARCHIVE_BYTES = 64 * 1024 ** 3;

export const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

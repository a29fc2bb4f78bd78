import { formatJapaneseDate, formatTime } from "./dateFormat";
import { toWallClockDate } from "./entryTime";

/** The time on the clock where the entry happened, such as 5:34. */
export const formatEntryTime = (entry) => formatTime(toWallClockDate(entry));

export const formatTag = (tag) => `#${tag}`;

/** The note without blank lines or, for an entry without a note, its photo count. */
export const formatEntryText = (entry) =>
  entry.note.replace(/\n\s*\n/g, "\n") || `写真${entry.photoIds.length}枚`;

/** What a screen reader says for a control that opens entry, followed by any details. */
export function formatEntryLabel(entry, ...details) {
  const dateTime = `${formatJapaneseDate(entry.localDate)} ${formatEntryTime(entry)}`;

  return [
    dateTime,
    entry.placeName,
    formatEntryText(entry),
    entry.isFavorite && "お気に入り",
    ...details
  ]
    .filter(Boolean)
    .join("、");
}

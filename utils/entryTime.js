/**
 * An instant and the UTC offset at which it happened. An entry's date and time of day come from
 * this pair, never from the device's current time zone.
 *
 * @typedef {{ occurredAt: string, utcOffsetMinutes: number }} EntryTime
 */

const MS_PER_MINUTE = 60 * 1000;

/** Returns "yyyy-MM-ddTHH:mm:ss.SSS" at the entry's own offset. */
function formatWallClock({ occurredAt, utcOffsetMinutes }) {
  const shiftedDate = new Date(Date.parse(occurredAt) + utcOffsetMinutes * MS_PER_MINUTE);
  return shiftedDate.toISOString().slice(0, -1);
}

/** Returns "yyyy-MM-dd". */
export function getLocalDate(entryTime) {
  return formatWallClock(entryTime).slice(0, 10);
}

/** @returns {EntryTime} the instant date with the device's offset at that instant. */
export function getDeviceEntryTime(date) {
  // Subtraction avoids the negative zero that negation produces in UTC.
  return { occurredAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** Returns a Date whose device-local fields show the entry's wall clock, for pickers. */
export function toWallClockDate(entryTime) {
  return new Date(formatWallClock(entryTime));
}

/** @returns {EntryTime} the device-local fields of date, read at utcOffsetMinutes. */
export function fromWallClockDate(date, utcOffsetMinutes) {
  const shiftMinutes = date.getTimezoneOffset() + utcOffsetMinutes;
  const occurredAt = new Date(date.getTime() - shiftMinutes * MS_PER_MINUTE).toISOString();
  return { occurredAt, utcOffsetMinutes };
}

import { formatEntryTime } from "../../utils/entryFormat";
import {
  fromWallClockDate,
  getDeviceEntryTime,
  getLocalDate,
  toWallClockDate
} from "../../utils/entryTime";

// Jest runs in Asia/Tokyo, so this entry was saved in another zone than the device's.
const HONOLULU_TIME = { occurredAt: "2026-05-05T18:00:00.000Z", utcOffsetMinutes: -600 };

const formatDateTime = (entryTime) => `${getLocalDate(entryTime)} ${formatEntryTime(entryTime)}`;

test("an entry at 07:30 JST belongs to its JST day, not its UTC day", () => {
  const entryTime = getDeviceEntryTime(new Date("2026-03-01T07:30:00+09:00"));

  expect(formatDateTime(entryTime)).toBe("2026-03-01 7:30");
});

test("an entry keeps its date and time in another device zone", () => {
  expect(formatDateTime(HONOLULU_TIME)).toBe("2026-05-05 8:00");
});

test("a picker shows the entry's own wall clock", () => {
  expect(toWallClockDate(HONOLULU_TIME)).toEqual(new Date(2026, 4, 5, 8, 0));
});

test("an unchanged picker value gives the same entry time", () => {
  expect(fromWallClockDate(toWallClockDate(HONOLULU_TIME), -600)).toEqual(HONOLULU_TIME);
});

import { parseISO } from "date-fns";
import { millisecondsInMinute } from "date-fns/constants";
import { getTimezoneOffset } from "date-fns-tz";

import { fromWallClockDate, getDeviceEntryTime } from "./entryTime";

/**
 * Converts a photo's wall-clock capture time to an entry time. The offset comes from EXIF, else
 * from the device zone, else from `homeTimeZone` when the device zone puts the photo in the future.
 *
 * @param {import("./exif").CaptureTime | null} captureTime
 * @returns {import("./entryTime").EntryTime | null} Null without a past time.
 */
export function resolveCaptureTime(captureTime, { now, homeTimeZone = "Asia/Tokyo" }) {
  if (!captureTime) return null;
  const wallClockDate = parseISO(captureTime.localDateTime);
  const homeOffsetMinutes = getTimezoneOffset(homeTimeZone, wallClockDate) / millisecondsInMinute;
  const candidates =
    captureTime.utcOffsetMinutes === null
      ? [getDeviceEntryTime(wallClockDate), fromWallClockDate(wallClockDate, homeOffsetMinutes)]
      : [fromWallClockDate(wallClockDate, captureTime.utcOffsetMinutes)];
  return candidates.find((time) => new Date(time.occurredAt) <= now) ?? null;
}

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
  const getPastTime = (time) => (new Date(time.occurredAt) <= now ? time : null);
  if (captureTime.utcOffsetMinutes !== null) {
    return getPastTime(fromWallClockDate(wallClockDate, captureTime.utcOffsetMinutes));
  }

  const deviceTime = getPastTime(getDeviceEntryTime(wallClockDate));
  if (deviceTime) return deviceTime;
  const homeOffsetMinutes = getTimezoneOffset(homeTimeZone, wallClockDate) / millisecondsInMinute;
  // The offset is NaN for a zone name that the phone's Intl does not know.
  if (Number.isNaN(homeOffsetMinutes)) return null;
  return getPastTime(fromWallClockDate(wallClockDate, homeOffsetMinutes));
}

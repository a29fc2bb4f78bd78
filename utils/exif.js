import { isValid, parseISO } from "date-fns";

const DATE_TIME_PATTERN = /^((?:19|20)\d\d)[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^([+-])(\d\d):([0-5]\d)/;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/**
 * @typedef {object} CaptureTime
 * @property {string} localDateTime The camera's wall-clock time, "yyyy-MM-ddTHH:mm:ss".
 * @property {number | null} utcOffsetMinutes Null when the file or the platform omits it.
 */

function parseLocalDateTime(text) {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const localDateTime = `${year}-${month}-${day}T${time}`;
  return isValid(parseISO(localDateTime)) ? localDateTime : null;
}

function parseUtcOffset(text) {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) return null;
  return sign === "-" ? -magnitude : magnitude;
}

/**
 * The DateTime tag is ignored because editors overwrite it with the time of the edit.
 *
 * @returns {CaptureTime | null}
 */
export function readCaptureTime(exif) {
  for (const suffix of ["Original", "Digitized"]) {
    const localDateTime = parseLocalDateTime(exif[`DateTime${suffix}`]);
    if (localDateTime) {
      return { localDateTime, utcOffsetMinutes: parseUtcOffset(exif[`OffsetTime${suffix}`]) };
    }
  }
  return null;
}

// iOS reports unsigned degrees and Android signed degrees; both keep the reference tag.
function applyHemisphere(degrees, reference) {
  return reference === "S" || reference === "W" ? -Math.abs(degrees) : degrees;
}

/** Returns null for missing values and for (0, 0), which is what a redacted location reads as. */
export function validateCoordinates({ latitude, longitude }) {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude || longitude) ? { latitude, longitude } : null;
}

export function readCoordinates(exif) {
  return validateCoordinates({
    latitude: applyHemisphere(exif.GPSLatitude, exif.GPSLatitudeRef),
    longitude: applyHemisphere(exif.GPSLongitude, exif.GPSLongitudeRef)
  });
}

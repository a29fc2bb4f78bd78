import { resolveCaptureTime } from "../../utils/captureTime";

const localDateTime = "2026-08-15T19:30:00";
const LATER = new Date("2026-09-01T00:00:00Z");

test("uses the EXIF offset", () => {
  const time = resolveCaptureTime({ localDateTime, utcOffsetMinutes: -600 }, { now: LATER });

  expect(time).toEqual({ occurredAt: "2026-08-16T05:30:00.000Z", utcOffsetMinutes: -600 });
});

test("uses the device zone without an EXIF offset", () => {
  const time = resolveCaptureTime(
    { localDateTime, utcOffsetMinutes: null },
    { now: LATER, homeTimeZone: "Pacific/Auckland" }
  );

  expect(time).toEqual({ occurredAt: "2026-08-15T10:30:00.000Z", utcOffsetMinutes: 540 });
});

test("uses the home zone when the device zone puts the photo in the future", () => {
  const now = new Date("2026-08-15T09:00:00Z");

  const time = resolveCaptureTime(
    { localDateTime, utcOffsetMinutes: null },
    { now, homeTimeZone: "Pacific/Auckland" }
  );

  expect(time).toEqual({ occurredAt: "2026-08-15T07:30:00.000Z", utcOffsetMinutes: 720 });
});

test("ignores a camera clock that is in the future in every zone", () => {
  const now = new Date("2026-01-01T00:00:00Z");

  expect(resolveCaptureTime({ localDateTime, utcOffsetMinutes: null }, { now })).toBeNull();
});

test("ignores a home zone that the phone does not know", () => {
  const options = { now: new Date("2026-01-01T00:00:00Z"), homeTimeZone: "Asia/Unknown" };

  expect(resolveCaptureTime({ localDateTime, utcOffsetMinutes: null }, options)).toBeNull();
});

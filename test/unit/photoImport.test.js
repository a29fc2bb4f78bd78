import {
  addImportPhoto,
  createImportDraft,
  getDayFields,
  getIncludedDays,
  preselectDays,
  setUndatedPhotoTime,
  updateImportDay
} from "../../utils/photoImport";

function buildPhoto(instant, utcOffsetMinutes = 540) {
  return { id: instant, time: { occurredAt: new Date(instant).toISOString(), utcOffsetMinutes } };
}

function buildDraft(photos, { hasPhotoLimit = true } = {}) {
  return photos.reduce(
    (draft, photo) => addImportPhoto(draft, photo, `entry-${photo.id}`),
    createImportDraft({ hasPhotoLimit })
  );
}

const listDates = (days) => days.map((day) => day.localDate);
const THREE_DAYS = ["01", "03", "02"].map((day) => buildPhoto(`2026-08-${day}T12:00+09:00`));

test("days split at local midnight and are listed newest first", () => {
  const instants = ["2026-08-15T23:59+09:00", "2026-08-16T00:01+09:00", "2026-08-15T00:01+09:00"];

  const { days } = buildDraft(instants.map((instant) => buildPhoto(instant)));

  expect(days.map((day) => [day.localDate, day.photos.length])).toEqual([
    ["2026-08-16", 1],
    ["2026-08-15", 2]
  ]);
});

test("a photo taken abroad belongs to the day where it was taken", () => {
  const { days } = buildDraft([buildPhoto("2026-05-05T20:00-10:00", -600)]);

  expect(listDates(days)).toEqual(["2026-05-05"]);
});

test.each([
  [true, [0]],
  [false, [0, 2, 4, 6]]
])("hasPhotoLimit=%s preselects the photos at %j of eight", (hasPhotoLimit, indexes) => {
  const photos = Array.from({ length: 8 }, (_, hour) => buildPhoto(`2026-08-15T1${hour}:00+09:00`));

  const { days, preselectedCount } = buildDraft(photos, { hasPhotoLimit });

  expect(getDayFields(days[0], preselectedCount).photoIds).toEqual(
    indexes.map((index) => photos[index].id)
  );
});

test("only the newest days that fit in the limit are preselected", () => {
  const draft = preselectDays(buildDraft(THREE_DAYS), { entries: [], remainingPhotoCount: 2 });

  expect(listDates(getIncludedDays(draft))).toEqual(["2026-08-03", "2026-08-02"]);
});

test("a day that was imported before is not preselected", () => {
  const entries = [{ occurredAt: "2026-08-03T03:00:00+00:00" }];

  const draft = preselectDays(buildDraft(THREE_DAYS), { entries, remainingPhotoCount: 2 });

  expect(listDates(getIncludedDays(draft))).toEqual(["2026-08-02", "2026-08-01"]);
});

test("an undated photo joins the day that the user gives it", () => {
  const undatedPhoto = { id: "undated", time: null };
  const [datedPhoto] = THREE_DAYS;

  const draft = setUndatedPhotoTime(
    buildDraft([datedPhoto, undatedPhoto]),
    undatedPhoto,
    datedPhoto.time,
    "unused"
  );

  expect(draft).toMatchObject({
    undatedPhotos: [],
    days: [{ photos: [datedPhoto, { id: "undated" }] }]
  });
});

test("editing one day keeps the identity of the others, so their cards do not render", () => {
  const draft = buildDraft(THREE_DAYS);

  const { days } = updateImportDay(draft, "2026-08-03", { edits: { note: "海" } });

  expect(days[1]).toBe(draft.days[1]);
});

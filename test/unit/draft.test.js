import {
  addDraftPhoto,
  buildEntryFields,
  createEditDraft,
  createNewDraft,
  editDraft,
  getChangedFields,
  getDraftFields,
  getInitialFields,
  rebaseDraft,
  removeDraftPhoto,
  setDraftPhotoPlace
} from "../../utils/draft";
import { getDeviceEntryTime, getLocalDate } from "../../utils/entryTime";
import { buildEntry } from "../support/factories";

const NOW = new Date("2026-09-26T21:04:00+09:00");
const CURRENT_TIME = getDeviceEntryTime(NOW);
const CAPTURE_TIME = getDeviceEntryTime(new Date("2026-08-15T19:30:00+09:00"));
const PHOTO = { id: "photo", time: CAPTURE_TIME, placeName: "江の島" };

const buildDraft = (date) => createNewDraft({ entryId: "entry", now: NOW, date });

test("the time comes from the first photo that has one", () => {
  const photos = [{ id: "undated", time: null }, PHOTO, { id: "later", time: CURRENT_TIME }];

  const draft = photos.reduce(addDraftPhoto, buildDraft());

  expect(getDraftFields(draft).time).toEqual(CAPTURE_TIME);
});

test("removing a photo removes its time and place", () => {
  const draft = removeDraftPhoto(addDraftPhoto(buildDraft(), PHOTO), PHOTO.id);

  expect(getChangedFields(draft)).toEqual({});
});

test("a photo does not overwrite a time that the user confirmed", () => {
  const draft = addDraftPhoto(editDraft(buildDraft(), { time: CURRENT_TIME }), PHOTO);

  expect(getDraftFields(draft).time).toEqual(CURRENT_TIME);
});

test.each(["自宅", null])("a late geocoder result does not overwrite placeName=%s", (placeName) => {
  const draft = editDraft(addDraftPhoto(buildDraft(), { id: "photo" }), { placeName });

  expect(getDraftFields(setDraftPhotoPlace(draft, "photo", "江の島")).placeName).toBe(placeName);
});

test("a photo added to a saved entry keeps its time and place", () => {
  const draft = addDraftPhoto(createEditDraft(buildEntry({ placeName: "鎌倉" })), PHOTO);

  expect(getChangedFields(draft)).toEqual({ photoIds: [PHOTO.id] });
});

test("an entry started on a calendar day stays on it with a photo from another day", () => {
  const draft = addDraftPhoto(buildDraft("2026-09-01"), PHOTO);

  expect(getLocalDate(getDraftFields(draft).time)).toBe("2026-09-01");
});

test("an entry started on a calendar day takes the time of a photo from that day", () => {
  const draft = addDraftPhoto(buildDraft("2026-08-15"), PHOTO);

  expect(getDraftFields(draft).time).toEqual(CAPTURE_TIME);
});

test.each(["2026-09-27", "2026-02-30", "yesterday"])("date=%s starts the entry now", (date) => {
  expect(getDraftFields(buildDraft(date)).time).toEqual(CURRENT_TIME);
});

test("an undone edit does not revert a change from another phone", () => {
  const entry = buildEntry({ note: "ランチ" });
  const draft = [{ note: "ランチは" }, { note: "ランチ" }].reduce(
    editDraft,
    createEditDraft(entry)
  );

  expect(getChangedFields(rebaseDraft(draft, { ...entry, note: "ランチは蕎麦" }))).toEqual({});
});

test("a new entry has no tags field unless the user edited its tags", () => {
  expect(getInitialFields(editDraft(buildDraft(), { note: "海" }))).not.toHaveProperty("tags");
});

test("stray spaces are not saved", () => {
  expect(buildEntryFields({ note: "　海\n", placeName: "　" })).toEqual({
    note: "海",
    placeName: null
  });
});

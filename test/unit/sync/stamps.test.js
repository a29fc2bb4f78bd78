import { stampDeletion, stampEdit } from "../../../sync/stamps";
import { buildEntry } from "../../support/factories";

const entry = buildEntry({ occurredAt: "2026-08-10T03:00:00Z" });
const STORED_TIME = entry.stamps.note.updatedAt;
const LATER = { now: STORED_TIME + 5_000, mutationId: "later" };
const CLOCK_BEHIND = { now: STORED_TIME - 5_000, mutationId: "clock-behind" };

test("an edit stamps only the field whose value differs", () => {
  const { stamps } = stampEdit(entry, { note: entry.note, isFavorite: true }, LATER);

  expect(stamps).toEqual({
    ...entry.stamps,
    isFavorite: { updatedAt: LATER.now, mutationId: "later" }
  });
});

test("the same instant in another notation is no edit", () => {
  expect(stampEdit(entry, { occurredAt: "2026-08-10T12:00:00.000+09:00" }, LATER)).toBeNull();
});

test("a changed UTC offset stamps occurredAt", () => {
  const { stamps } = stampEdit(entry, { utcOffsetMinutes: -600 }, LATER);

  expect(stamps.occurredAt.mutationId).toBe("later");
});

test("an edit outranks the previous one when the clock is behind", () => {
  const { stamps } = stampEdit(entry, { note: "雨の鎌倉" }, CLOCK_BEHIND);

  expect(stamps.note.updatedAt).toBe(STORED_TIME + 1);
});

test("a deletion outranks every edit when the clock is behind", () => {
  const editedEntry = stampEdit(entry, { placeName: "長谷寺" }, LATER);

  expect(stampDeletion(editedEntry, CLOCK_BEHIND).stamps.deletion.updatedAt).toBe(LATER.now + 1);
});

test("an edit of a deleted entry outranks the deletion when the clock is behind", () => {
  const { stamps } = stampEdit(stampDeletion(entry, LATER), { note: "雨の鎌倉" }, CLOCK_BEHIND);

  expect(stamps.note.updatedAt).toBe(LATER.now + 1);
});

test.each([
  [[], false],
  [["海"], true]
])("a new entry with tags %j has a tags stamp: %s", (tags, expectedHasStamp) => {
  const { stamps } = stampEdit(undefined, { id: entry.id, note: "海でかき氷", tags }, LATER);

  expect("tags" in stamps).toBe(expectedHasStamp);
});

test("a photo edit keeps a photo that it neither lists nor removes", () => {
  const fields = { photoIds: ["added"], removedPhotoIds: ["removed"] };

  const { photoIds } = stampEdit({ ...entry, photoIds: ["removed", "pulled"] }, fields, LATER);

  expect(photoIds).toEqual(["added", "pulled"]);
});

test("a photo that does not fit in a photo edit is not recorded as removed", () => {
  const photoIds = ["first", "second", "third", "fourth"];

  const editedEntry = stampEdit({ ...entry, photoIds: ["pulled"] }, { photoIds }, LATER);

  expect(editedEntry).toMatchObject({ photoIds, removedPhotoIds: [] });
});

test("a removal keeps the earlier removals", () => {
  const currentEntry = { ...entry, photoIds: ["second"], removedPhotoIds: ["first"] };

  const { removedPhotoIds } = stampEdit(currentEntry, { removedPhotoIds: ["second"] }, LATER);

  expect(removedPhotoIds).toEqual(["first", "second"]);
});

import { disableBackoffTimers } from "./phone";
import { createAccount, startServer } from "./server";
import { runSimulation } from "./simulation";

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server;
let outdatedCursor;

const listPhotoIds = (entries) => entries.flatMap((entry) => entry.photoIds);

/** A sorted list, so that a duplicated entry is a difference. */
function listCopies(entries) {
  return entries
    .map(({ localDate, syncState, ...entry }) => entry)
    .sort((first, second) => first.id.localeCompare(second.id));
}

beforeAll(async () => {
  disableBackoffTimers();
  server = await startServer();
  // Another account's cursor has a different epoch, as every cursor does after a restore.
  const otherAccount = await createAccount(server.baseUrl);
  outdatedCursor = (await otherAccount.getFirstPage()).cursor;
});

afterAll(() => server?.stopServer());

describe.each(SEEDS)("seed %i:", (seed) => {
  const isNearPhotoLimit = seed % 5 === 0;
  let result;

  beforeAll(async () => {
    result = await runSimulation({
      baseUrl: server.baseUrl,
      seed,
      outdatedCursor,
      isNearPhotoLimit
    });
  });

  test("the server holds each undeleted entry that has a note", () => {
    const expectedEntries = result.oracle.predictEntries().filter((entry) => entry.note);

    expect(result.serverEntries.map(({ id }) => id)).toEqual(
      expect.arrayContaining(expectedEntries.map(({ id }) => id))
    );
  });

  test("no deleted entry returns", () => {
    expect(result.serverEntries.filter(({ id }) => result.oracle.isEntryDeleted(id))).toEqual([]);
  });

  test("each entry has its latest time, place name and favorite state", () => {
    for (const entry of result.serverEntries) {
      const { note, photoIds, tags, ...expectedFields } = result.oracle.predictEntry(entry.id);
      expect(entry).toMatchObject(expectedFields);
    }
  });

  test("each entry has its latest note, unless that left it empty", () => {
    for (const entry of result.serverEntries) {
      expect(result.oracle.listAllowedNotes(entry)).toContain(entry.note);
    }
  });

  test("no unremoved photo of a live entry is lost", () => {
    const keptIds = result.oracle.predictKeptPhotoIds({ isNearPhotoLimit });

    expect(keptIds.filter((photoId) => !result.storedPhotoIds.includes(photoId))).toEqual([]);
  });

  test("no removed photo returns", () => {
    expect(listPhotoIds(result.serverEntries).filter(result.oracle.isPhotoRemoved)).toEqual([]);
  });

  test("each entry starts with the photos of its latest photo edit, in that order", () => {
    for (const { id, photoIds } of result.serverEntries) {
      const { photoIds: editedIds = [] } = result.oracle.predictEntry(id);
      const expectedIds = editedIds.filter((photoId) => photoIds.includes(photoId));
      expect(photoIds.slice(0, expectedIds.length)).toEqual(expectedIds);
    }
  });

  test("each entry has a note or a photo", () => {
    const isEmpty = ({ note, photoIds }) => note === "" && photoIds.length === 0;

    expect(result.serverEntries.filter(isEmpty)).toEqual([]);
  });

  test("no entry has more than four photos", () => {
    expect(result.serverEntries.filter(({ photoIds }) => photoIds.length > 4)).toEqual([]);
  });

  test("tagging never removes the user's latest tags", () => {
    for (const { id, tags } of result.serverEntries) {
      expect(tags).toEqual(expect.arrayContaining(result.oracle.predictEntry(id).tags ?? []));
    }
  });

  test("every phone shows and stores the server's entries", () => {
    for (const { shownEntries, storedEntries } of result.phoneStates) {
      expect(listCopies(shownEntries)).toEqual(listCopies(result.serverEntries));
      expect(listCopies(storedEntries)).toEqual(listCopies(result.serverEntries));
    }
  });

  test("every outbox is empty", () => {
    expect(result.phoneStates.flatMap((state) => state.outboxItems)).toEqual([]);
  });

  test("exactly the photos that an entry lists are stored", () => {
    const listedPhotoIds = listPhotoIds(result.serverEntries);

    expect(result.storedPhotoIds.toSorted()).toEqual(listedPhotoIds.toSorted());
  });

  test("photoCount equals the stored photos, all of which belong to an entry", () => {
    const uploadedPhotos = result.serverEntries.flatMap((entry) => entry.uploadedPhotos);

    expect(result.storedPhotoIds).toHaveLength(result.photoCount);
    expect(uploadedPhotos).toHaveLength(result.photoCount);
  });

  test("no request causes a server error", () => {
    expect(result.serverErrors).toEqual([]);
  });
});

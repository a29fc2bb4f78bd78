import { disableBackoffTimers } from "./phone";
import { createAccount, startServer } from "./server";
import { runSimulation } from "./simulation";

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server;
let outdatedCursor;

function indexEntries(entries, selectValues) {
  return Object.fromEntries(entries.map((entry) => [entry.id, selectValues(entry)]));
}

function selectScalarFields({ note, occurredAt, placeName, isFavorite }) {
  return { note, occurredAt: Date.parse(occurredAt), placeName, isFavorite };
}

/** A sorted list, so that a duplicated entry is a difference. */
function listCopies(entries) {
  return entries
    .map(({ localDate, syncState, ...entry }) => ({ ...entry, ...selectScalarFields(entry) }))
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

  test("the server holds each undeleted entry with each field's latest edit", () => {
    expect(indexEntries(result.serverEntries, selectScalarFields)).toEqual(
      indexEntries(result.oracle.predictEntries(), selectScalarFields)
    );
  });

  test("each entry lists the photos of its latest photo edit", () => {
    // At the limit, the server does not restore a photo that was removed in between.
    const isDropped = (entryId, photoId) =>
      isNearPhotoLimit &&
      result.oracle.wasPhotoRemoved(entryId, photoId) &&
      !result.storedPhotoIds.includes(photoId);

    expect(indexEntries(result.serverEntries, ({ photoIds }) => photoIds)).toEqual(
      indexEntries(result.oracle.predictEntries(), ({ id, photoIds }) =>
        photoIds.filter((photoId) => !isDropped(id, photoId))
      )
    );
  });

  test("tagging never removes the user's latest tags", () => {
    const taggedEntries = result.oracle.predictEntries().filter((entry) => entry.tags);

    expect(indexEntries(result.serverEntries, ({ tags }) => tags)).toMatchObject(
      indexEntries(taggedEntries, ({ tags }) => expect.arrayContaining(tags))
    );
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
    const listedPhotoIds = result.serverEntries.flatMap((entry) => entry.photoIds);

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

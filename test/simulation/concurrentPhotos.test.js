import { randomUUID } from "node:crypto";

import { disableBackoffTimers } from "./phone";
import { createAccount, startServer } from "./server";
import { addPhotos, startReliablePhones, syncUntilUnchanged } from "./simulation";

const ENTRY_ID = randomUUID();

let server;
let account;
let phones;

const editEntry = (phone, fields) => phone.diary.entryStore.saveEntry({ id: ENTRY_ID, ...fields });

/** Both phones hold the entry afterwards. Resolves its photo ids. */
async function createSharedEntry(photoCount, note) {
  const photoIds = await addPhotos(phones[0], photoCount, { id: ENTRY_ID, note });
  await syncUntilUnchanged(phones, account);
  return photoIds;
}

beforeAll(async () => {
  disableBackoffTimers();
  server = await startServer();
});

beforeEach(async () => {
  account = await createAccount(server.baseUrl);
  phones = await startReliablePhones(server.baseUrl, account.session);
});

afterEach(() => Promise.all(phones.map((phone) => phone.diary.closeDiary())));

afterAll(() => server?.stopServer());

describe.each([0, 1])("when the phone with index=%i syncs first", (firstIndex) => {
  /** Resolves the note and the uploaded photo ids of each phone's entries, most photos first. */
  async function syncPhones() {
    await phones[firstIndex].requestSync();
    await syncUntilUnchanged(phones, account);
    return phones.map((phone) =>
      phone
        .listEntries()
        .map(({ note, uploadedPhotos }) => [note, new Set(uploadedPhotos.map(({ id }) => id))])
        .sort(([, firstIds], [, secondIds]) => secondIds.size - firstIds.size)
    );
  }

  test("a reordering keeps the other phone's addition", async () => {
    const photoIds = await createSharedEntry(2, "雨の鎌倉");
    const addedIds = await addPhotos(phones[0], 1, { id: ENTRY_ID });
    await editEntry(phones[1], { photoIds: photoIds.toReversed() });

    const expectedEntries = [["雨の鎌倉", new Set([...photoIds, ...addedIds])]];
    expect(await syncPhones()).toEqual([expectedEntries, expectedEntries]);
  });

  test("the other phone's additions above four photos move to a new entry", async () => {
    const photoIds = await createSharedEntry(2, "雨の鎌倉");
    const additions = [
      await addPhotos(phones[0], 2, { id: ENTRY_ID }),
      await addPhotos(phones[1], 2, { id: ENTRY_ID })
    ];

    const expectedEntries = [
      ["雨の鎌倉", new Set([...photoIds, ...additions[firstIndex]])],
      ["", new Set(additions[1 - firstIndex])]
    ];
    expect(await syncPhones()).toEqual([expectedEntries, expectedEntries]);
  });

  test("a cleared note stays if the other phone removed the photos", async () => {
    const removedPhotoIds = await createSharedEntry(1, "雨の鎌倉");
    await editEntry(phones[0], { note: "" });
    await editEntry(phones[1], { removedPhotoIds });

    const expectedEntries = [["雨の鎌倉", new Set()]];
    expect(await syncPhones()).toEqual([expectedEntries, expectedEntries]);
  });

  test("an entry without a note is deleted if each phone removed one of its two photos", async () => {
    const [firstId, secondId] = await createSharedEntry(2, "");
    await editEntry(phones[0], { removedPhotoIds: [firstId] });
    await editEntry(phones[1], { removedPhotoIds: [secondId] });

    expect(await syncPhones()).toEqual([[], []]);
  });
});

import { randomUUID } from "node:crypto";

import { disableBackoffTimers } from "./phone";
import { createAccount, startServer } from "./server";
import { startReliablePhones, syncUntilTagged } from "./simulation";

const [unchangedId, editedId, deletedId, createdId, unsentId] = Array.from({ length: 5 }, () =>
  randomUUID()
);
const EXPECTED_NOTES = {
  [unchangedId]: "海でかき氷",
  [editedId]: "ランチは蕎麦",
  [createdId]: "雨の鎌倉",
  [unsentId]: "スタバで新作ラテ"
};

let server;
let account;
let phones;
let serverEntries;

const indexNotes = (entries) => Object.fromEntries(entries.map(({ id, note }) => [id, note]));

async function createEntryWithPhoto(phone, id, note) {
  const photo = await phone.takePhoto(randomUUID());
  await phone.diary.entryStore.saveEntry({ id, note, photoIds: [photo.id] }, [photo]);
}

beforeAll(async () => {
  disableBackoffTimers();
  server = await startServer();
  account = await createAccount(server.baseUrl);
  phones = await startReliablePhones(server.baseUrl, account.session);
  const [firstPhone, secondPhone] = phones;
  await createEntryWithPhoto(firstPhone, unchangedId, EXPECTED_NOTES[unchangedId]);
  await createEntryWithPhoto(firstPhone, editedId, "ランチ");
  await createEntryWithPhoto(firstPhone, deletedId, "まちがい");
  await syncUntilTagged(phones, account);
  await server.createBackup();

  await secondPhone.diary.entryStore.saveEntry({ id: editedId, note: EXPECTED_NOTES[editedId] });
  await secondPhone.diary.entryStore.deleteEntry(deletedId);
  await createEntryWithPhoto(secondPhone, createdId, EXPECTED_NOTES[createdId]);
  await syncUntilTagged(phones, account);
  await Promise.all(phones.map((phone) => phone.diary.closeDiary()));
  await createEntryWithPhoto(firstPhone, unsentId, EXPECTED_NOTES[unsentId]);

  await server.restoreBackup();
  await account.renewSession();
  const { entries: restoredEntries } = await account.getFirstPage();
  expect(Object.values(indexNotes(restoredEntries)).sort()).toEqual([
    "まちがい",
    "ランチ",
    "海でかき氷"
  ]);
  for (const phone of phones) await phone.launchApp(account.session);
  serverEntries = (await syncUntilTagged(phones, account)).filter((entry) => !entry.deletedAt);
});

afterAll(async () => {
  await Promise.all(phones?.map((phone) => phone.diary.closeDiary()) ?? []);
  await server?.stopServer();
});

describe("after the server is restored from a backup", () => {
  test("it recovers the creations, edits and deletions made since", () => {
    expect(indexNotes(serverEntries)).toEqual(EXPECTED_NOTES);
  });

  test("it recovers the photos uploaded since", async () => {
    const photoIds = serverEntries.flatMap((entry) => entry.photoIds);

    expect(await account.listStoredPhotoIds(photoIds)).toHaveLength(4);
    expect(await account.getPhotoCount()).toBe(4);
  });

  test("every phone shows the recovered diary", () => {
    expect(phones.map((phone) => indexNotes(phone.listEntries()))).toEqual([
      EXPECTED_NOTES,
      EXPECTED_NOTES
    ]);
  });

  test("every outbox is empty", () => {
    expect(phones.flatMap((phone) => phone.diary.entryStore.listOutboxItems())).toEqual([]);
  });
});

import { buildEntry, buildPhoto } from "../../support/factories";
import { runPendingWork, startSync } from "../../support/startSync";

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const EIGHT_HOURS_MS = 8 * 60 * 60 * 1000;

/** Builds entries eight hours apart, newest first. */
function buildEntrySeries(entryCount, overrides) {
  return Array.from({ length: entryCount }, (_, index) => {
    const occurredAt = new Date(Date.parse("2026-08-31") - index * EIGHT_HOURS_MS).toISOString();
    return buildEntry({ occurredAt, ...overrides });
  });
}

function findKey({ keyValueStore }, suffix) {
  return [...keyValueStore.values.keys()].find((key) => key.endsWith(suffix));
}

/** Makes every write after the next writeCount fail, as when the process ends. */
function failWritesAfter({ keyValueStore }, writeCount) {
  let remainingCount = writeCount;
  for (const methodName of ["setItem", "removeItem"]) {
    const writeValue = keyValueStore[methodName];
    jest.spyOn(keyValueStore, methodName).mockImplementation(async (...values) => {
      if (remainingCount-- <= 0) throw new Error("database or disk is full");
      await writeValue(...values);
    });
  }
}

test("offline creations, edits and deletions survive a relaunch", async () => {
  const [editedEntry, deletedEntry] = buildEntrySeries(2);
  const phone = await startSync({ entries: [editedEntry, deletedEntry], isConnected: false });
  await phone.saveEntry({ note: "雨の鎌倉", occurredAt: "2026-09-01T00:00:00Z" });
  await phone.saveEntry({ id: editedEntry.id, note: "ランチは蕎麦" });
  await phone.getDiary().entryStore.deleteEntry(deletedEntry.id);

  await phone.relaunchApp();

  expect(phone.listNotes()).toEqual(["雨の鎌倉", "ランチは蕎麦"]);
});

test("a failed local write rejects and leaves no partial entry", async () => {
  const phone = await startSync();
  failWritesAfter(phone.services, 0);

  await expect(phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 })).rejects.toThrow(
    "disk is full"
  );

  expect(phone.getDiary().entryStore.getState()).toMatchObject({
    entries: [],
    unsyncedEntryCount: 0
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  "an edit that moves an entry to another month survives a crash after %i writes of its sync",
  async (writeCount) => {
    const { id } = buildEntry();
    const phone = await startSync({ entries: [buildEntry({ id })], isConnected: false });
    const occurredAt = "2026-01-05T00:00:00.000Z";
    await phone.saveEntry({ id, occurredAt, photoCount: 1 });
    failWritesAfter(phone.services, writeCount);
    await phone.setConnected(true);
    await phone.setConnected(false);

    jest.restoreAllMocks();
    await phone.relaunchApp();
    const offlineEntries = phone.listEntries();
    await phone.setConnected(true);

    expect(offlineEntries).toMatchObject([{ id, occurredAt }]);
    expect(phone.listEntries()).toMatchObject([{ id, occurredAt, syncState: "synced" }]);
  }
);

test("3,000 entries of 200 characters and the outbox load after a relaunch", async () => {
  const entries = buildEntrySeries(3000, { note: "あ".repeat(200) });
  const phone = await startSync({ entries, isConnected: false });
  await phone.saveEntry({ note: "雨の鎌倉" });

  await phone.relaunchApp();

  expect(phone.listEntries()).toHaveLength(3001);
});

test("3,000 entries of one month are stored in values that Android can read", async () => {
  const entries = Array.from({ length: 3000 }, () =>
    buildEntry({
      note: "🍣".repeat(200),
      placeName: "𠮷".repeat(100),
      tags: Array(8).fill("𠮷".repeat(30)),
      photoIds: Array.from({ length: 4 }, () => buildPhoto().id)
    })
  );
  const phone = await startSync();
  entries.forEach(phone.api.updateEntry);

  await phone.runSync();

  const valueSizes = [...phone.services.keyValueStore.values.values()].map(({ length }) => length);
  expect(phone.listEntries()).toHaveLength(3000);
  expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test("an edit does not overwrite an outbox value that was unreadable at launch", async () => {
  const { id } = buildEntry();
  const phone = await startSync({ entries: [buildEntry({ id })], isConnected: false });
  await phone.saveEntry({ id, note: "雨の鎌倉" });
  const { values } = phone.services.keyValueStore;
  const key = findKey(phone.services, id);
  const readableValue = values.get(key);
  values.set(key, "damaged");
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await phone.relaunchApp();
  values.set(key, readableValue);

  const entry = await phone.saveEntry({ id, isFavorite: true });

  expect(entry).toMatchObject({ note: "雨の鎌倉", isFavorite: true });
});

test("the newest month is shown while older months are still loading", async () => {
  const phone = await startSync({ entries: buildEntrySeries(200) });
  const { keyValueStore } = phone.services;
  const { getItem } = keyValueStore;
  const julyRead = new Promise((resolve) => setTimeout(resolve, 1000));
  keyValueStore.getItem = (key) =>
    key.endsWith("2026-07/0") ? julyRead.then(() => getItem(key)) : getItem(key);

  await phone.relaunchApp();
  const firstMonths = new Set(phone.listEntries().map((entry) => entry.occurredAt.slice(0, 7)));
  await runPendingWork(1000);

  expect([...firstMonths]).toEqual(["2026-08"]);
  expect(phone.listEntries()).toHaveLength(200);
});

test.each([
  ["unreadable", (values, key) => values.set(key, "damaged")],
  ["missing", (values, key) => values.delete(key)]
])("a month that is %s is downloaded again", async (_, damageValue) => {
  const phone = await startSync({ entries: buildEntrySeries(200) });
  damageValue(phone.services.keyValueStore.values, findKey(phone.services, "2026-07/0"));
  jest.spyOn(console, "warn").mockImplementation(() => {});

  await phone.relaunchApp();

  expect(phone.listEntries()).toHaveLength(200);
});

test("stored values contain no diary text", async () => {
  const phone = await startSync({ entries: [buildEntry({ note: "かき氷" })], isConnected: false });

  await phone.saveEntry({ note: "雨の鎌倉", placeName: "長谷寺" });

  const storedText = JSON.stringify([...phone.services.keyValueStore.values]);
  expect(storedText).not.toMatch(/かき氷|雨の鎌倉|長谷寺|haru@/);
});

test("a change to one entry keeps the identity of the others", async () => {
  const phone = await startSync({ entries: buildEntrySeries(2) });
  const [changedEntry, otherEntry] = phone.listEntries();

  await phone.saveEntry({ id: changedEntry.id, isFavorite: true });

  expect(phone.listEntries()[1]).toBe(otherEntry);
});

test("a local day stays contiguous after a flight across the date line", async () => {
  const entries = [
    buildEntry({ note: "5/4 東京", occurredAt: "2026-05-04T12:00:00+09:00" }),
    buildEntry({ note: "5/5 東京", occurredAt: "2026-05-05T08:00:00+09:00" }),
    buildEntry({
      note: "5/4 ハワイ",
      occurredAt: "2026-05-04T20:00:00-10:00",
      utcOffsetMinutes: -600
    })
  ];

  const phone = await startSync({ entries });

  expect(phone.listNotes()).toEqual(["5/5 東京", "5/4 ハワイ", "5/4 東京"]);
});

test("edits that the server acknowledges at the same time all survive a relaunch", async () => {
  const entries = buildEntrySeries(3);
  const phone = await startSync({ entries, isConnected: false });
  for (const { id } of entries) await phone.saveEntry({ id, isFavorite: true });
  await phone.setConnected(true);

  await phone.relaunchApp();

  expect(phone.listEntries().map((entry) => entry.isFavorite)).toEqual([true, true, true]);
});

import { randomUUID } from "node:crypto";

import { RETENTION_MS } from "../../sync/photoRetention";
import { disableBackoffTimers } from "./phone";
import { createAccount, startServer } from "./server";
import { addPhotos, startReliablePhones, syncUntilTagged } from "./simulation";

const ENTRY_ID = randomUUID();

let server;
let account;
let phones;
let photoIds;

/** Returns a function that ends the fault. */
function dropRequests({ network }, methods) {
  const { sendRequest } = network;
  network.sendRequest = async (request) => {
    if (methods.includes(request.method)) throw new Error("Simulated dropped request");
    return sendRequest(request);
  };
  return () => Object.assign(network, { sendRequest });
}

/** The second phone syncs with the restored server first. */
async function restoreBackup() {
  await syncUntilTagged([], account);
  await Promise.all(phones.map((phone) => phone.diary.closeDiary()));
  await server.restoreBackup();
  await account.renewSession();
  for (const phone of phones.toReversed()) {
    await phone.launchApp(account.session);
    await phone.requestSync();
  }
}

async function listPhotoIdsAfterSync() {
  await syncUntilTagged(phones, account);
  return new Set(await account.listStoredPhotoIds(photoIds));
}

beforeAll(async () => {
  disableBackoffTimers();
  server = await startServer();
});

// The backup has two photos. Each phone then adds two, and only the first one syncs.
beforeEach(async () => {
  account = await createAccount(server.baseUrl);
  phones = await startReliablePhones(server.baseUrl, account.session);
  photoIds = await addPhotos(phones[0], 2, { id: ENTRY_ID });
  await syncUntilTagged(phones, account);
  await server.createBackup();
  for (const phone of phones) photoIds.push(...(await addPhotos(phone, 2, { id: ENTRY_ID })));
  await syncUntilTagged([phones[0]], account);
});

afterEach(() => Promise.all(phones.map((phone) => phone.diary.closeDiary())));

afterAll(() => server?.stopServer());

describe("a server that is restored from a backup receives the moved photos", () => {
  test("whose overflow entry no phone has pulled", async () => {
    const endFault = dropRequests(phones[1], ["GET", "POST"]);
    await phones[1].requestSync();
    endFault();

    await restoreBackup();

    expect(await listPhotoIdsAfterSync()).toEqual(new Set(photoIds));
  });

  test("whose upload fails for longer than RETENTION_MS", async () => {
    const endFault = dropRequests(phones[1], ["POST"]);
    await phones[1].requestSync();

    await restoreBackup();
    phones[1].clockOffsetMs = RETENTION_MS;
    await phones[1].requestSync();
    endFault();

    expect(await listPhotoIdsAfterSync()).toEqual(new Set(photoIds));
  });

  test("of a change that is sent before the phone detects the restoration", async () => {
    await phones[0].diary.entryStore.toggleFavorite(ENTRY_ID);

    await restoreBackup();

    expect(await listPhotoIdsAfterSync()).toEqual(new Set(photoIds));
  });
});

test("a merge that is repeated in the other order lists each photo once", async () => {
  const { network } = phones[1];
  const { sendRequest } = network;
  network.sendRequest = async (request) => {
    await sendRequest(request);
    throw new Error("Simulated dropped response");
  };
  await phones[1].requestSync();
  network.sendRequest = sendRequest;
  await phones[0].requestSync();

  await restoreBackup();

  const entries = await syncUntilTagged(phones, account);
  expect(entries.flatMap((entry) => entry.photoIds).sort()).toEqual(photoIds.toSorted());
});

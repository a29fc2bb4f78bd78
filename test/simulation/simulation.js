import { randomUUID } from "node:crypto";

import { createEntry, runRandomAction } from "./actions";
import { createFaultyNetwork } from "./network";
import { createOracle } from "./oracle";
import { startPhone } from "./phone";
import { createRandom } from "./random";
import { createAccount } from "./server";

const PHONE_NAMES = ["A", "B", "C"];
const STEP_COUNT = 120;
const START_TIME = Date.parse("2025-01-01T00:00:00Z");
// 96 photos, four below the free plan's limit.
const NEAR_LIMIT_ENTRY_COUNT = 24;

/** Starts two phones of one account, with correct clocks and without faults. */
export function startReliablePhones(baseUrl, session) {
  return Promise.all(
    ["A", "B"].map((name) => {
      const random = createRandom(name);
      const network = createFaultyNetwork({ random });
      return startPhone({ name, baseUrl, session, network, random, getTrueTime: Date.now });
    })
  );
}

/** Saves fields with addedCount further photos. Resolves the ids of those photos. */
export async function addPhotos(phone, addedCount, fields) {
  const { entryStore } = phone.diary;
  const addedIds = Array.from({ length: addedCount }, () => randomUUID());
  const photoIds = [...(entryStore.getEntry(fields.id)?.photoIds ?? []), ...addedIds];
  const photos = await Promise.all(addedIds.map(phone.takePhoto));
  await entryStore.saveEntry({ photoIds, ...fields }, photos);
  return addedIds;
}

/** Syncs without faults. Each pass lets every phone react to the changes of the previous pass. */
async function drainOutboxes(phones) {
  for (const { network } of phones) Object.assign(network, { isConnected: true, hasFaults: false });
  await Promise.all(phones.map((phone) => phone.requestSync()));
  await Promise.all(phones.map((phone) => phone.network.deliverDelayedRequests()));
  for (const phone of [...phones, ...phones]) await phone.requestSync();
}

/** Syncs until the server, whose tagging job may still run, did not change during a whole pass. */
export async function syncUntilUnchanged(phones, account) {
  const { cursor } = await account.getFirstPage();
  await Promise.all(phones.map((phone) => phone.requestSync()));
  const page = await account.getFirstPage();
  return page.cursor === cursor ? page.entries : syncUntilUnchanged(phones, account);
}

/** Also waits for tagging, so that no job runs during a backup or its restoration. */
export async function syncUntilTagged(phones, account) {
  const entries = await syncUntilUnchanged(phones, account);
  const isTagging = entries.some((entry) => entry.isTaggingPending);
  return isTagging ? syncUntilTagged(phones, account) : entries;
}

/** Reads a phone's state as it is shown, and as a launch without a connection loads it. */
async function readFinalState(phone) {
  const shownEntries = phone.listEntries();
  phone.network.isConnected = false;
  await phone.restartApp(Infinity);
  const outboxItems = phone.diary.entryStore.listOutboxItems();
  await phone.diary.closeDiary();
  return { shownEntries, storedEntries: phone.listEntries(), outboxItems };
}

/**
 * Runs random actions and faults on three phones of one account, then lets them sync. The seed fixes
 * the random choices; the order of concurrent responses is the real server's.
 */
export async function runSimulation({ baseUrl, seed, outdatedCursor, isNearPhotoLimit }) {
  const account = await createAccount(baseUrl);
  const oracle = createOracle();
  const context = { oracle, random: createRandom(seed), fixedEntryIds: new Set() };
  let trueTime = START_TIME;

  const phones = await Promise.all(
    PHONE_NAMES.map((name) =>
      startPhone({
        name,
        baseUrl,
        session: account.session,
        random: createRandom(`${seed}/${name}`),
        getTrueTime: () => trueTime,
        network: createFaultyNetwork({
          random: createRandom(`${seed}/${name}/network`),
          outdatedCursor
        })
      })
    )
  );
  while (isNearPhotoLimit && context.fixedEntryIds.size < NEAR_LIMIT_ENTRY_COUNT) {
    context.fixedEntryIds.add(await createEntry({ ...context, phone: phones[0] }, 4));
  }
  await phones[0].requestSync();

  phones.forEach((phone) => Object.assign(phone.network, { hasFaults: true }));
  for (let step = 0; step < STEP_COUNT; step += 1) {
    // Steps often share a time, so that stamps tie.
    trueTime += context.random.drawItem([0, 1_000]);
    await runRandomAction({ ...context, phone: context.random.drawItem(phones) });
  }

  if (isNearPhotoLimit) await account.purchaseSubscription();
  await drainOutboxes(phones);
  const serverEntries = await syncUntilUnchanged(phones, account);
  return {
    oracle,
    serverEntries: serverEntries.filter((entry) => !entry.deletedAt),
    serverErrors: phones.flatMap((phone) => phone.network.serverErrors),
    phoneStates: await Promise.all(phones.map(readFinalState)),
    photoCount: await account.getPhotoCount(),
    storedPhotoIds: await account.listStoredPhotoIds(oracle.listPhotoIds())
  };
}

import { timeoutManager } from "@tanstack/react-query";
import { readFileSync } from "node:fs";
import path from "node:path";
import { scheduler } from "node:timers/promises";

import { openDiary } from "../../sync/diary";
import { createFakeSyncServices } from "../fakes/syncServices";

const JPEG_BYTES = readFileSync(path.join(__dirname, "photo.jpg"));
const WRITE_FAILURE_PROBABILITY = 0.02;
// Long enough for responses to arrive during a write, as they do on a device.
const WRITE_DURATION_MS = 2;

export class SimulatedWriteError extends Error {}

/** Afterwards only the test decides when a phone syncs. */
export function disableBackoffTimers() {
  const ignoreTimer = () => 0;
  timeoutManager.setTimeoutProvider({
    setTimeout: ignoreTimer,
    clearTimeout: ignoreTimer,
    setInterval: ignoreTimer,
    clearInterval: ignoreTimer
  });
}

/** Runs the real storage and sync code on a disk whose writes can fail, and a process that can end. */
export async function startPhone({ name, baseUrl, session, network, random, getTrueTime }) {
  const services = createFakeSyncServices({ apiBaseUrl: baseUrl, fetch: sendRequest });
  const pendingWrites = new Set();
  let remainingWriteCount = Infinity;

  async function sendRequest(request) {
    if (remainingWriteCount < 0) throw new Error("The simulated process has ended");
    return network.sendRequest(request);
  }

  const { setItem } = services.keyValueStore;
  services.keyValueStore.setItem = async (key, value) => {
    const pendingWrite = scheduler.wait(WRITE_DURATION_MS);
    pendingWrites.add(pendingWrite);
    await pendingWrite;
    pendingWrites.delete(pendingWrite);
    await setItem(key, value);
  };

  function injectWriteFaults(store, ...methodNames) {
    for (const methodName of methodNames) {
      const writeValue = store[methodName];
      store[methodName] = async (...values) => {
        remainingWriteCount -= 1;
        const isDiskFull = network.hasFaults && random.drawBoolean(WRITE_FAILURE_PROBABILITY);
        if (remainingWriteCount < 0 || isDiskFull) throw new SimulatedWriteError();
        return writeValue(...values);
      };
    }
  }
  injectWriteFaults(services.keyValueStore, "setItem", "removeItem");
  injectWriteFaults(services.photoFiles, "writeFile", "deleteFile");
  injectWriteFaults(services.imageCache, "writeFile", "deleteFile");

  services.clock.getNow = () => getTrueTime() + phone.clockOffsetMs;
  services.crypto.generateId = random.drawUuid;

  async function launchApp(launchSession = session) {
    remainingWriteCount = Infinity;
    phone.diary = await openDiary(services, launchSession, () => {
      throw new Error(`The session of phone name=${name} was refused`);
    });
    await phone.diary.entryStore.waitUntilLoaded();
  }

  const phone = {
    name,
    network,
    clockOffsetMs: 0,
    diary: null,
    getNow: services.clock.getNow,
    listEntries: () => phone.diary.entryStore.getState().entries,
    requestSync: () => phone.diary.syncScheduler.requestSync(),
    launchApp,

    async waitForWrites() {
      do {
        await Promise.all(pendingWrites);
        await scheduler.yield();
      } while (pendingWrites.size > 0);
    },

    async takePhoto(photoId) {
      const temporaryUri = `file:///camera/${photoId}.jpg`;
      services.photoFiles.files.set(temporaryUri, JPEG_BYTES);
      await phone.diary.photoStorage.storePhoto(temporaryUri, photoId);
      return { id: photoId, width: 16, height: 12 };
    },

    /** Syncs, ends the process after at most writeCount further writes, and launches it again. */
    async restartApp(writeCount) {
      remainingWriteCount = writeCount;
      await phone.requestSync();
      remainingWriteCount = -1;
      await phone.diary.closeDiary();
      await launchApp();
    }
  };
  await launchApp();
  return phone;
}

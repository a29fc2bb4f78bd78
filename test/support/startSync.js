import { onlineManager } from "@tanstack/react-query";

import { createSessionManager } from "../../sync/sessionManager";
import { buildPhoto } from "./factories";
import { createPhone } from "./phone";

const runningManagers = [];

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await Promise.all(runningManagers.splice(0).map((manager) => manager.suspendSession()));
  jest.restoreAllMocks();
});

/** Runs the promises and timers that are due within durationMs. */
export function runPendingWork(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts storage and sync without any screen. options are those of createPhone. */
export async function startSync(options) {
  const { api, services } = await createPhone(options);
  const manager = createSessionManager(services);
  runningManagers.push(manager);
  services.network.subscribeToConnection((isConnected) => onlineManager.setOnline(isConnected));

  const getDiary = () => manager.getState().diary;

  async function runSync() {
    getDiary().syncScheduler.requestSync();
    await runPendingWork();
  }

  async function relaunchApp() {
    await manager.suspendSession();
    await manager.restoreSession();
    await runPendingWork();
  }

  /** Saves an entry with photoCount new photos, requests a sync, and returns the entry. */
  async function saveEntry({ photoCount = 0, id = services.crypto.generateId(), ...fields }) {
    const { entryStore, photoStorage } = getDiary();
    const photos = Array.from({ length: photoCount }, () => buildPhoto());
    for (const photo of photos) await photoStorage.storePhoto("file:///camera.jpg", photo.id);
    const photoIds = photoCount > 0 ? photos.map((photo) => photo.id) : undefined;
    await entryStore.saveEntry({ id, photoIds, ...fields }, photos);
    await runSync();
    return entryStore.getEntry(id);
  }

  await relaunchApp();
  return {
    api,
    services,
    manager,
    getDiary,
    runSync,
    relaunchApp,
    saveEntry,
    getEntry: (entryId) => getDiary().entryStore.getEntry(entryId),
    listEntries: () => getDiary().entryStore.getState().entries,
    listNotes: () =>
      getDiary()
        .entryStore.getState()
        .entries.map((entry) => entry.note),
    async setConnected(isConnected) {
      services.network.setConnected(isConnected);
      await runPendingWork();
    }
  };
}

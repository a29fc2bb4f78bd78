import { createQueryClient } from "../../api/queryClient";
import { createFakeCrypto } from "./crypto";
import { createFakeKeyValueStore } from "./keyValueStore";
import { createFakeLiveUpdates } from "./liveUpdates";
import { createFakePhotoFiles } from "./photoFiles";

/** Garbage-collection timers would keep Jest's process alive. */
export function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity }
  });
  return queryClient;
}

/** The services that storage/ and sync/ use. They need no React Native module. */
export function createFakeSyncServices({ apiBaseUrl, fetch }) {
  const files = new Map();
  return {
    config: { apiBaseUrl, appVersion: "1.0.0" },
    queryClient: createTestQueryClient(),
    fetch,
    clock: { getNow: () => Date.now() },
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    crypto: createFakeCrypto(),
    photoFiles: createFakePhotoFiles("file:///documents", files),
    imageCache: createFakePhotoFiles("file:///cache", files),
    liveUpdates: createFakeLiveUpdates()
  };
}

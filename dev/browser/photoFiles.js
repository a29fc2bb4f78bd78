import { clear, createStore, del, entries, set } from "idb-keyval";

/** Keeps photos as blobs in IndexedDB, so that they survive a reload, and shows object URLs. */
export function createBrowserPhotoFiles(databasePrefix) {
  async function openDirectory(userId) {
    const store = createStore(`${databasePrefix}-${userId}`, "photos");
    const blobsByName = new Map(await entries(store));
    const urisByBlob = new WeakMap();

    async function putBlob(blob, name) {
      await set(name, blob, store);
      blobsByName.set(name, blob);
    }

    return {
      async storePhoto(sourceUri, name) {
        const response = await fetch(sourceUri);
        await putBlob(await response.blob(), name);
      },

      writePhoto: (bytes, name) => putBlob(new Blob([bytes], { type: "image/jpeg" }), name),

      getPhotoUri(name) {
        const blob = blobsByName.get(name);
        if (!blob) return null;
        if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob));
        return urisByBlob.get(blob);
      },

      readPhoto: async (name) => new Uint8Array(await blobsByName.get(name).arrayBuffer()),

      async deletePhoto(name) {
        blobsByName.delete(name);
        await del(name, store);
      },

      async deleteAll() {
        blobsByName.clear();
        await clear(store);
      }
    };
  }

  return { openDirectory };
}

import { Mutex } from "async-mutex";

const OUTBOX_PREFIX = "outbox/";
const FORMAT_VERSION = 2;

/**
 * Everything about one entry that the server has not acknowledged. It is a single stored value, so
 * a save either persists completely or not at all.
 *
 * @typedef {object} OutboxItem
 * @property {string} entryId
 * @property {OutboxChange | null} change null once the server has merged it.
 * @property {PendingPhoto[]} photos
 *
 * @typedef {object} OutboxChange
 * @property {string} mutationId
 * @property {object} entry the phone's whole copy.
 * @property {boolean} [includesEarlierEdit] whether it replaced an unacknowledged change.
 *
 * @typedef {{ id: string, width: number, height: number, takenAt?: string, isBlocked?: boolean }}
 *   PendingPhoto
 */

/**
 * A change stored without formatVersion removed each photo that it holds but does not list. Its
 * entry has removedPhotoIds only if it was copied from a server response that had them.
 */
function upgradeItem({ formatVersion, ...item }) {
  if (formatVersion || !item.change) return item;
  const entry = { removedPhotoIds: [], photoDestinations: {}, ...item.change.entry };
  const unlistedIds = [...entry.uploadedPhotos, ...item.photos]
    .map((photo) => photo.id)
    .filter((photoId) => !entry.photoIds.includes(photoId));
  const removedPhotoIds = [...new Set([...entry.removedPhotoIds, ...unlistedIds])];
  return { ...item, change: { ...item.change, entry: { ...entry, removedPhotoIds } } };
}

export async function openOutbox(userStorage) {
  /** @type {Map<string, OutboxItem>} */
  const itemsByEntryId = new Map();
  const unreadableEntryIds = new Set();
  const mutex = new Mutex();

  const listItems = () => [...itemsByEntryId.values()];

  async function loadItem(entryId) {
    try {
      const item = await userStorage.getValue(OUTBOX_PREFIX + entryId);
      itemsByEntryId.set(item.entryId, upgradeItem(item));
    } catch (error) {
      // The value stays stored. The next launch, or a change of the entry, reads it again.
      unreadableEntryIds.add(entryId);
      console.warn(`Skipped the unreadable outbox value of entryId=${entryId}: ${error.name}`);
    }
  }
  const storedNames = await userStorage.listNames(OUTBOX_PREFIX);
  await Promise.all(storedNames.map((name) => loadItem(name.slice(OUTBOX_PREFIX.length))));

  async function readItem(entryId) {
    if (unreadableEntryIds.delete(entryId)) await loadItem(entryId);
    return itemsByEntryId.get(entryId) ?? { entryId, change: null, photos: [] };
  }

  return {
    getItem: (entryId) => itemsByEntryId.get(entryId),
    listItems,
    listEntryIds: () => [...itemsByEntryId.keys()],

    /** Runs callback with the entry's item, or an empty one, while no other callback runs. */
    lockItem: (entryId, callback) =>
      mutex.runExclusive(async () => callback(await readItem(entryId))),

    /** Resolves another entry's item, or an empty one. Call inside lockItem. */
    readItem,

    /** Runs callback with all items, while no other callback runs. */
    lockItems: (callback) => mutex.runExclusive(() => callback(listItems())),

    /** Stores item, or removes it when nothing is left to send. Call inside lockItem. */
    async putItem(item) {
      const name = OUTBOX_PREFIX + item.entryId;
      if (item.change === null && item.photos.length === 0) {
        await userStorage.removeValue(name);
        itemsByEntryId.delete(item.entryId);
      } else {
        await userStorage.setValue(name, { ...item, formatVersion: FORMAT_VERSION });
        itemsByEntryId.set(item.entryId, item);
      }
    }
  };
}

const OUTBOX_PREFIX = "outbox/";

/**
 * Everything about one entry that the server has not acknowledged. It is a single stored value, so
 * a save either persists completely or not at all.
 *
 * @typedef {object} OutboxItem
 * @property {string} entryId
 * @property {{ mutationId: string, entry: object } | null} change the phone's copy of the entry;
 *   null once the server has merged it.
 * @property {PendingPhoto[]} photos
 *
 * @typedef {{ id: string, width: number, height: number, takenAt?: string, isBlocked?: boolean }}
 *   PendingPhoto
 */

export async function openOutbox(userStorage) {
  /** @type {Map<string, OutboxItem>} */
  const itemsByEntryId = new Map();

  async function loadItem(name) {
    try {
      const item = await userStorage.getValue(name);
      itemsByEntryId.set(item.entryId, item);
    } catch (error) {
      // The value stays stored, and the next launch reads it again.
      console.warn(`Skipped the unreadable outbox value name=${name}: ${error.name}`);
    }
  }
  await Promise.all((await userStorage.listNames(OUTBOX_PREFIX)).map(loadItem));

  return {
    getItem: (entryId) => itemsByEntryId.get(entryId),

    listItems: () => [...itemsByEntryId.values()],

    /** Stores item, or removes it when nothing is left to send. */
    async putItem(item) {
      const name = OUTBOX_PREFIX + item.entryId;
      if (item.change === null && item.photos.length === 0) {
        await userStorage.removeValue(name);
        itemsByEntryId.delete(item.entryId);
      } else {
        await userStorage.setValue(name, item);
        itemsByEntryId.set(item.entryId, item);
      }
    }
  };
}

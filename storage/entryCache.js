import { CACHE_PREFIX } from "./userStorage";

const CHECKPOINT_NAME = `${CACHE_PREFIX}checkpoint`;
const PARTITION_PREFIX = `${CACHE_PREFIX}entries/`;

/**
 * Android cannot read a value above 2 MB, so entries are partitioned by UTC month and tombstones
 * by the first digit of their id. In descending name order the newest month is first.
 */
function getPartitionName(entry) {
  return entry.deletedAt
    ? `${PARTITION_PREFIX}deleted/${entry.id[0]}`
    : `${PARTITION_PREFIX}month/${entry.occurredAt.slice(0, 7)}`;
}

/** Opens the phone's copy of the server's entries. Callers run one write at a time. */
export async function openEntryCache(userStorage) {
  const entriesById = new Map();
  const partitions = new Map();
  // Partitions that are unreadable or hold a superseded copy. The next write replaces them.
  const outdatedNames = new Set();

  const storedNames = await userStorage.listNames(PARTITION_PREFIX);
  const checkpoint = await userStorage.getValue(CHECKPOINT_NAME).catch(() => null);
  // A cursor is valid only with all the partitions that existed when it was saved.
  const isComplete = checkpoint?.partitionNames.every((name) => storedNames.includes(name));
  let cursor = isComplete ? checkpoint.cursor : null;

  async function readPartition(name) {
    try {
      return await userStorage.getValue(name);
    } catch (error) {
      console.warn(`Downloading all entries: unreadable partition name=${name}: ${error.name}`);
      cursor = null;
      outdatedNames.add(name);
      return [];
    }
  }

  /** An interrupted move between partitions leaves two copies of an entry. */
  function indexEntry(entry) {
    const otherCopy = entriesById.get(entry.id);
    const isLatest = !otherCopy || otherCopy.revision < entry.revision;
    if (isLatest) entriesById.set(entry.id, entry);
    if (otherCopy) outdatedNames.add(getPartitionName(isLatest ? otherCopy : entry));
  }

  /** Reads the partitions newest first and passes the entry ids of each to onPartitionLoaded. */
  async function loadEntries(onPartitionLoaded) {
    for (const name of storedNames.sort().reverse()) {
      const entries = (await readPartition(name)) ?? [];
      partitions.set(name, entries);
      entries.forEach(indexEntry);
      onPartitionLoaded(entries.map((entry) => entry.id));
    }
  }

  async function putEntries(entries) {
    const changedIds = new Set(entries.map((entry) => entry.id));
    const previousEntries = entries.flatMap((entry) => entriesById.get(entry.id) ?? []);
    const isKept = (entry) => !changedIds.has(entry.id) && entriesById.get(entry.id) === entry;

    // Destinations precede sources, so that an interrupted move duplicates rather than drops.
    const names = [...[...entries, ...previousEntries].map(getPartitionName), ...outdatedNames];
    const changedPartitions = new Map(
      [...new Set(names)].map((name) => [name, (partitions.get(name) ?? []).filter(isKept)])
    );
    entries.forEach((entry) => changedPartitions.get(getPartitionName(entry)).push(entry));

    if (cursor === null) await userStorage.removeValue(CHECKPOINT_NAME);
    for (const [name, partition] of changedPartitions) await userStorage.setValue(name, partition);
    changedPartitions.forEach((partition, name) => partitions.set(name, partition));
    entries.forEach((entry) => entriesById.set(entry.id, entry));
    outdatedNames.clear();
  }

  /** Call after the entries of the page are stored. */
  async function saveCursor(nextCursor) {
    if (nextCursor === cursor) return;
    const partitionNames = [...partitions.keys()];
    await userStorage.setValue(CHECKPOINT_NAME, { cursor: nextCursor, partitionNames });
    cursor = nextCursor;
  }

  /** Empties the partitions and keeps the cursor. */
  async function clearEntries() {
    for (const name of partitions.keys()) await userStorage.setValue(name, []);
    partitions.forEach((_, name) => partitions.set(name, []));
    entriesById.clear();
  }

  return {
    getEntry: (entryId) => entriesById.get(entryId),
    listEntries: () => [...entriesById.values()],
    getCursor: () => cursor,
    loadEntries,
    putEntries,
    saveCursor,
    clearEntries
  };
}

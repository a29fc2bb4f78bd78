import { Mutex } from "async-mutex";

import { CACHE_PREFIX } from "./userStorage";

const CHECKPOINT_NAME = `${CACHE_PREFIX}checkpoint`;
const PARTITION_PREFIX = `${CACHE_PREFIX}entries/`;

// Android cannot read a value above 2 MB. An encrypted entry takes less than 8 KB.
const MAX_PARTITION_ENTRY_COUNT = 250;

/** Partitions are numbered within a UTC month. In descending name order the newest month is first. */
function getPartitionPrefix(entry) {
  return entry.deletedAt
    ? `${PARTITION_PREFIX}deleted/`
    : `${PARTITION_PREFIX}month/${entry.occurredAt.slice(0, 7)}/`;
}

/** Adds the properties that a stored entry can lack. */
function upgradeEntry(entry) {
  entry.removedPhotoIds ??= [];
  entry.photoDestinations ??= {};
}

/** Opens the phone's copy of the server's entries. */
export async function openEntryCache(userStorage) {
  const mutex = new Mutex();
  const entriesById = new Map();
  const partitionNamesById = new Map();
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
  function indexEntry(entry, partitionName) {
    const otherCopy = entriesById.get(entry.id);
    const isLatest = !otherCopy || otherCopy.revision < entry.revision;
    if (otherCopy) outdatedNames.add(isLatest ? partitionNamesById.get(entry.id) : partitionName);
    if (!isLatest) return;
    entriesById.set(entry.id, entry);
    partitionNamesById.set(entry.id, partitionName);
  }

  /** Reads the partitions newest first and passes the entry ids of each to onPartitionLoaded. */
  async function loadEntries(onPartitionLoaded) {
    for (const name of storedNames.sort().reverse()) {
      const entries = (await readPartition(name)) ?? [];
      entries.forEach(upgradeEntry);
      partitions.set(name, entries);
      entries.forEach((entry) => indexEntry(entry, name));
      onPartitionLoaded(entries.map((entry) => entry.id));
    }
  }

  /** Returns each entry's current partition, or the first one of its month that is not full. */
  function selectPartitionNames(entries) {
    const entryCounts = new Map([...partitions].map(([name, { length }]) => [name, length]));
    return entries.map((entry) => {
      const prefix = getPartitionPrefix(entry);
      const currentName = partitionNamesById.get(entry.id);
      if (currentName?.startsWith(prefix)) return currentName;
      let index = 0;
      while (entryCounts.get(prefix + index) >= MAX_PARTITION_ENTRY_COUNT) index += 1;
      const name = prefix + index;
      entryCounts.set(name, (entryCounts.get(name) ?? 0) + 1);
      return name;
    });
  }

  async function putEntries(entries) {
    const changedIds = new Set(entries.map((entry) => entry.id));
    const isKept = (entry) => !changedIds.has(entry.id) && entriesById.get(entry.id) === entry;
    const destinationNames = selectPartitionNames(entries);
    const sourceNames = entries.flatMap((entry) => partitionNamesById.get(entry.id) ?? []);

    // Destinations precede sources, so that an interrupted move duplicates rather than drops.
    const names = new Set([...destinationNames, ...sourceNames, ...outdatedNames]);
    const changedPartitions = new Map(
      [...names].map((name) => [name, (partitions.get(name) ?? []).filter(isKept)])
    );
    entries.forEach((entry, index) => changedPartitions.get(destinationNames[index]).push(entry));

    if (cursor === null) await userStorage.removeValue(CHECKPOINT_NAME);
    // If a write fails, the partitions written before it differ from those in memory.
    names.forEach((name) => outdatedNames.add(name));
    for (const [name, partition] of changedPartitions) await userStorage.setValue(name, partition);
    changedPartitions.forEach((partition, name) => partitions.set(name, partition));
    entries.forEach((entry, index) => {
      entriesById.set(entry.id, entry);
      partitionNamesById.set(entry.id, destinationNames[index]);
    });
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
    partitionNamesById.clear();
  }

  return {
    getEntry: (entryId) => entriesById.get(entryId),
    listEntries: () => [...entriesById.values()],
    getCursor: () => cursor,
    loadEntries,
    // A write replaces whole partitions, so concurrent writes would undo each other.
    putEntries: (entries) => mutex.runExclusive(() => putEntries(entries)),
    saveCursor: (nextCursor) => mutex.runExclusive(() => saveCursor(nextCursor)),
    clearEntries: () => mutex.runExclusive(clearEntries)
  };
}

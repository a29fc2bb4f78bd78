import { hasPhotos, listEntriesInPeriod, rankCoverEntries } from "./entryQueries";

const FREQUENT_TAG_COUNT = 3;
const COVER_COUNT = 3;

function listFrequentTags(entries) {
  const counts = new Map();
  for (const tag of entries.flatMap((entry) => entry.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return Array.from(counts, ([tag, count]) => ({ tag, count }))
    .sort((left, right) => right.count - left.count)
    .slice(0, FREQUENT_TAG_COUNT);
}

/** Summarizes the entries of month ("yyyy-MM"). */
export function buildRecap(entries, month) {
  const monthEntries = listEntriesInPeriod(entries, month);
  const rankedEntries = rankCoverEntries(monthEntries);

  return {
    dayCount: new Set(monthEntries.map((entry) => entry.localDate)).size,
    entryCount: monthEntries.length,
    photoCount: monthEntries.flatMap((entry) => entry.photoIds).length,
    frequentTags: listFrequentTags(monthEntries),
    coverEntries: rankedEntries.filter(hasPhotos).slice(0, COVER_COUNT),
    favoriteEntry: rankedEntries.find((entry) => entry.isFavorite) ?? null
  };
}

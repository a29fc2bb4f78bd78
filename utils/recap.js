import { countTags, hasPhotos, listEntriesInPeriod, rankCoverEntries } from "./entryQueries";

const FREQUENT_TAG_COUNT = 3;
const MIN_FREQUENT_TAG_USES = 2;
const COVER_COUNT = 3;

/** Summarizes the entries of month ("yyyy-MM"). */
export function buildRecap(entries, month) {
  const monthEntries = listEntriesInPeriod(entries, month);
  const rankedEntries = rankCoverEntries(monthEntries);
  const [centerEntry, ...sideEntries] = rankedEntries.filter(hasPhotos).slice(0, COVER_COUNT);
  sideEntries.sort((left, right) => left.localDate.localeCompare(right.localDate));

  return {
    dayCount: new Set(monthEntries.map((entry) => entry.localDate)).size,
    entryCount: monthEntries.length,
    photoCount: monthEntries.flatMap((entry) => entry.photoIds).length,
    frequentTags: countTags(monthEntries)
      .filter(({ count }) => count >= MIN_FREQUENT_TAG_USES)
      .slice(0, FREQUENT_TAG_COUNT),
    coverEntries: centerEntry ? [centerEntry, ...sideEntries] : [],
    featuredEntry: rankedEntries.find((entry) => entry.isFavorite) ?? rankedEntries[0]
  };
}

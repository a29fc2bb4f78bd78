/** Selections from a list of entries that is ordered newest first. None parses a date per entry. */
import { getDayOfMonth, getYear, shiftDate } from "./calendar";

const RELATED_ENTRY_COUNT = 3;

export const hasPhotos = (entry) => entry.photoIds.length > 0;

/** Returns the first index that satisfies isReached, which must hold for all later entries too. */
function bisectEntries(entries, isReached) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isReached(entries[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** period is a year ("2026"), a month ("2026-09") or a day ("2026-09-26"). */
export function listEntriesInPeriod(entries, period) {
  const getPeriod = (entry) => entry.localDate.slice(0, period.length);
  return entries.slice(
    bisectEntries(entries, (entry) => getPeriod(entry) <= period),
    bisectEntries(entries, (entry) => getPeriod(entry) < period)
  );
}

export function filterEntries(entries, { tag, month, isFavoriteOnly }) {
  let matches = month ? listEntriesInPeriod(entries, month) : entries;
  if (isFavoriteOnly) matches = matches.filter((entry) => entry.isFavorite);
  if (tag) matches = matches.filter((entry) => entry.tags.includes(tag));
  return matches;
}

/** Returns a Map from each `getKey(entry)` to its entries, both in their original order. */
export function groupEntries(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return groups;
}

export function groupEntriesByDate(entries, month) {
  return groupEntries(listEntriesInPeriod(entries, month), (entry) => entry.localDate);
}

/** Orders entries by how well they represent a period: photos first, then favorites. */
export function rankCoverEntries(entries) {
  return [...entries].sort(
    (left, right) => hasPhotos(right) - hasPhotos(left) || right.isFavorite - left.isFavorite
  );
}

export const findCoverEntry = (entries) => rankCoverEntries(entries)[0] ?? null;

/**
 * Returns `{ entry, label }` for the latest earlier year with an entry on today's date, else for
 * the date one month earlier, else for one week earlier, else null.
 */
export function findOnThisDay(entries, today) {
  for (const { date, label } of listOnThisDayCandidates(entries, today)) {
    const entry = findCoverEntry(listEntriesInPeriod(entries, date));
    if (entry) return { entry, label };
  }
  return null;
}

function listOnThisDayCandidates(entries, today) {
  const monthAndDay = today.slice(4);
  const anniversary = entries.find(
    ({ localDate }) => localDate < today && localDate.endsWith(monthAndDay)
  );
  if (anniversary) {
    const date = anniversary.localDate;
    return [{ date, label: `${getYear(today) - getYear(date)}年前の今日` }];
  }

  const monthAgo = { date: shiftDate(today, { months: -1 }), label: "1か月前の今日" };
  const weekAgo = { date: shiftDate(today, { weeks: -1 }), label: "1週間前の今日" };
  const hasSameDayLastMonth = getDayOfMonth(monthAgo.date) === getDayOfMonth(today);
  return hasSameDayLastMonth ? [monthAgo, weekAgo] : [weekAgo];
}

/** Returns the entries just before and after entryId in time; either is undefined at an end. */
export function findAdjacentEntries(entries, entryId) {
  const index = entries.findIndex(({ id }) => id === entryId);
  return { previousEntry: entries[index + 1], nextEntry: entries[index - 1] };
}

/** Returns `{ tag, entries }` for the first tag of entry that other entries share, or null. */
export function findRelatedEntries(entries, entry) {
  for (const tag of entry.tags) {
    const matches = filterEntries(entries, { tag }).filter(({ id }) => id !== entry.id);
    if (matches.length > 0) return { tag, entries: matches.slice(0, RELATED_ENTRY_COUNT) };
  }
  return null;
}

/** Returns `{ tag, count }` for every tag in entries, most frequent first. */
export function countTags(entries) {
  const counts = new Map();
  for (const tag of entries.flatMap((entry) => entry.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return Array.from(counts, ([tag, count]) => ({ tag, count })).sort(
    (left, right) => right.count - left.count
  );
}

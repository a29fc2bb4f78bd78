import { getMonth } from "./calendar";
import { groupEntries, hasPhotos } from "./entryQueries";

export const COLUMN_COUNT = 3;

/**
 * Returns the photo grid's list items: for each month a `{ type: "heading", month }`, then its
 * `{ type: "row", entries, isFirst, isLast, isFeatured }` rows. Only the newest row is featured.
 */
export function buildGridItems(entries) {
  const entriesByMonth = groupEntries(entries.filter(hasPhotos), (entry) =>
    getMonth(entry.localDate)
  );

  return [...entriesByMonth].flatMap(([month, monthEntries], monthIndex) => {
    const rowCount = Math.ceil(monthEntries.length / COLUMN_COUNT);
    const rows = Array.from({ length: rowCount }, (_, rowIndex) => ({
      type: "row",
      key: `${month}/${rowIndex}`,
      entries: monthEntries.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
      isFirst: rowIndex === 0,
      isLast: rowIndex === rowCount - 1,
      isFeatured: monthIndex === 0 && rowIndex === 0
    }));
    return [{ type: "heading", key: month, month }, ...rows];
  });
}

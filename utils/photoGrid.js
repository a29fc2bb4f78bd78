import { getMonth } from "./calendar";
import { groupEntries, hasPhotos } from "./entryQueries";

const COLUMN_COUNT = 3;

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

/**
 * Returns `{ width, height }` for each entry of a row, so that the row fills gridWidth. In a
 * featured row the first tile spans two rows and two columns, and the others share the last column.
 */
export function listTileSizes({ entries, isFeatured }, gridWidth, gap) {
  const divideLength = (length, tileCount) => (length - (tileCount - 1) * gap) / tileCount;

  if (!isFeatured) {
    const width = divideLength(gridWidth, entries.length);
    const height = Math.min(width, divideLength(gridWidth, 2));
    return entries.map(() => ({ width, height }));
  }

  const columnWidth = divideLength(gridWidth, COLUMN_COUNT);
  const rowHeight = 2 * columnWidth + gap;
  const sideEntries = entries.slice(1);
  return [
    { width: sideEntries.length > 0 ? rowHeight : gridWidth, height: rowHeight },
    ...sideEntries.map(() => ({
      width: columnWidth,
      height: divideLength(rowHeight, sideEntries.length)
    }))
  ];
}

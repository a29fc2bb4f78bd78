import { buildGridItems, listTileSizes } from "../../utils/photoGrid";
import { buildEntryOn } from "../support/factories";

const entries = ["2026-09-04", "2026-09-03", "2026-09-02", "2026-09-01", "2026-08-31"].map((date) =>
  buildEntryOn(date, { photoIds: [date] })
);

test("divides each month into a heading and rows of three", () => {
  const shape = buildGridItems(entries).map((item) => item.month ?? item.entries.length);

  expect(shape).toEqual(["2026-09", 3, 1, "2026-08", 1]);
});

test("features only the newest row", () => {
  const rows = buildGridItems(entries).filter((item) => item.type === "row");

  expect(rows.map((row) => row.isFeatured)).toEqual([true, false, false]);
});

test("omits a month without photos", () => {
  expect(buildGridItems([buildEntryOn("2026-09-01")])).toEqual([]);
});

test.each([
  [1, false, ["350x173"]],
  [2, false, ["173x173", "173x173"]],
  [3, false, ["114x114", "114x114", "114x114"]],
  [1, true, ["350x232"]],
  [2, true, ["232x232", "114x232"]],
  [3, true, ["232x232", "114x114", "114x114"]]
])("%i tiles fill a row with isFeatured=%s", (tileCount, isFeatured, expected) => {
  const tileSizes = listTileSizes({ entries: entries.slice(0, tileCount), isFeatured }, 350, 4);

  expect(tileSizes.map(({ width, height }) => `${width}x${height}`)).toEqual(expected);
});

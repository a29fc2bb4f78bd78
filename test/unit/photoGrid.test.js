import { buildGridItems } from "../../utils/photoGrid";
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

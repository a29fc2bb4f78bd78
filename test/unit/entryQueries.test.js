import {
  filterEntries,
  findCoverEntry,
  findOnThisDay,
  findRelatedEntries,
  listEntriesInPeriod
} from "../../utils/entryQueries";
import { buildEntry, buildEntryOn } from "../support/factories";

const buildDiary = (dates) => dates.map((date) => buildEntryOn(date));

describe("findOnThisDay", () => {
  test.each([
    ["the latest earlier year", ["2024-09-26", "2021-09-26"], "2年前の今日"],
    ["a year over a month", ["2026-08-26", "2025-09-26"], "1年前の今日"],
    ["a month over a week", ["2026-09-19", "2026-08-26"], "1か月前の今日"],
    ["a week", ["2026-09-19"], "1週間前の今日"],
    ["a month in a diary older than a year", ["2026-08-26", "2024-01-01"], "1か月前の今日"],
    ["a week in a diary older than a year", ["2026-09-19", "2024-01-01"], "1週間前の今日"]
  ])("picks %s", (_, dates, expectedLabel) => {
    expect(findOnThisDay(buildDiary(dates), "2026-09-26").label).toBe(expectedLabel);
  });

  test.each([
    ["an empty diary", [], "2026-09-26"],
    ["today's own entry", ["2026-09-26"], "2026-09-26"],
    ["the last day of a shorter month", ["2026-02-28"], "2026-03-31"],
    ["28 February on a leap day", ["2027-02-28"], "2028-02-29"]
  ])("ignores %s", (_, dates, today) => {
    expect(findOnThisDay(buildDiary(dates), today)).toBeNull();
  });
});

test.each([
  ["2026", ["2026-10-01", "2026-09-30", "2026-09-30", "2026-09-01"]],
  ["2026-09", ["2026-09-30", "2026-09-30", "2026-09-01"]],
  ["2025-12-31", ["2025-12-31"]],
  ["2026-08", []],
  ["2027", []]
])("listEntriesInPeriod(%s) has the dates %j", (period, expectedDates) => {
  const dates = ["2026-10-01", "2026-09-30", "2026-09-30", "2026-09-01", "2025-12-31"];
  const entries = dates.map((localDate) => ({ localDate }));

  expect(listEntriesInPeriod(entries, period).map(({ localDate }) => localDate)).toEqual(
    expectedDates
  );
});

test("filterEntries requires every active condition", () => {
  const match = buildEntryOn("2026-08-10", { tags: ["海"], isFavorite: true });
  const entries = [
    { ...match, localDate: "2026-09-10" },
    { ...match, tags: ["海外"] },
    { ...match, isFavorite: false },
    match
  ];

  expect(filterEntries(entries, { tag: "海", month: "2026-08", isFavoriteOnly: true })).toEqual([
    match
  ]);
});

test("findCoverEntry prefers a favorite with a photo", () => {
  const expected = buildEntry({ photoIds: ["b"], isFavorite: true });
  const entries = [buildEntry({ isFavorite: true }), buildEntry({ photoIds: ["a"] }), expected];

  expect(findCoverEntry(entries)).toBe(expected);
});

describe("findRelatedEntries", () => {
  test("skips a tag that no other entry has", () => {
    const entry = buildEntry({ tags: ["散歩", "秋"] });
    const other = buildEntry({ tags: ["秋"] });

    expect(findRelatedEntries([entry, other], entry)).toEqual({ tag: "秋", entries: [other] });
  });

  test("returns at most three entries", () => {
    const entries = Array.from({ length: 6 }, () => buildEntry({ tags: ["秋"] }));

    expect(findRelatedEntries(entries, entries[0]).entries).toEqual(entries.slice(1, 4));
  });
});

import {
  getDateColor,
  getHolidayName,
  isValidMonth,
  listWeeks,
  shiftMonth
} from "../../utils/calendar";

test("listWeeks starts a month on its weekday", () => {
  expect(listWeeks("2026-09")[0].slice(0, 3)).toEqual([null, null, "2026-09-01"]);
});

test.each([
  ["2026-02", 4],
  ["2026-09", 5],
  ["2026-08", 6]
])("listWeeks(%s) has %i complete rows", (month, expectedRowCount) => {
  expect(listWeeks(month).map((week) => week.length)).toEqual(Array(expectedRowCount).fill(7));
});

test("listWeeks includes a leap day", () => {
  expect(listWeeks("2028-02").flat()).toContain("2028-02-29");
});

test("shiftMonth crosses a year boundary", () => {
  expect(shiftMonth("2026-01", -1)).toBe("2025-12");
});

test.each([
  ["2026-09-23", "秋分の日"],
  ["2026-09-22", "国民の休日"],
  ["2026-05-06", "振替休日"],
  ["2026-09-24", null]
])("getHolidayName(%s) is %s", (date, expectedName) => {
  expect(getHolidayName(date)).toBe(expectedName);
});

test.each([
  ["a Sunday", "2026-09-27", "calendarHoliday"],
  ["a Saturday", "2026-09-26", "calendarSaturday"],
  ["a holiday on a Saturday", "2025-05-03", "calendarHoliday"],
  ["a Thursday", "2026-09-24", "textPrimary"]
])("getDateColor colors %s", (_, date, expectedColor) => {
  expect(getDateColor(date, "textPrimary")).toBe(expectedColor);
});

test.each(["2026-13", "2026-9", "0000-01", "2026-09-26", "", undefined])(
  "isValidMonth rejects %p",
  (text) => {
    expect(isValidMonth(text)).toBe(false);
  }
);

import {
  getDateColor,
  getHolidayName,
  getWeekday,
  isValidMonth,
  listDates,
  shiftMonth
} from "../../utils/calendar";

test.each([
  ["2026-09", 2],
  ["2026-09-27", 0]
])("getWeekday(%s) is %i", (dateOrMonth, expectedWeekday) => {
  expect(getWeekday(dateOrMonth)).toBe(expectedWeekday);
});

test.each([
  ["2026-02", "2026-02-28"],
  ["2028-02", "2028-02-29"],
  ["2026-08", "2026-08-31"]
])("listDates(%s) ends on %s", (month, expectedDate) => {
  expect(listDates(month).at(-1)).toBe(expectedDate);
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

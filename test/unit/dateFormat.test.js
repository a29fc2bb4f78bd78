import { formatDottedDate, formatJapaneseDate } from "../../utils/dateFormat";

test("a calendar day is formatted without leading zeros", () => {
  expect(formatDottedDate("2026-03-01")).toBe("2026.3.1");
});

test("an instant is formatted in the device's time zone", () => {
  expect(formatJapaneseDate("2026-02-28T22:30:00Z")).toBe("2026年3月1日");
});

import { formatDateRange, formatQuestionDate } from "../../utils/searchFormat";

test.each([
  ["2025-06-01", "2025-08-31", "2025年6月1日〜8月31日"],
  ["2025-12-29", "2026-01-03", "2025年12月29日〜2026年1月3日"],
  ["2025-06-01", "2025-06-01", "2025年6月1日"],
  ["1900-01-01", "2025-12-31", "2025年12月31日まで"]
])("formats the range from %s to %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});

test.each([
  ["2027-01-14T16:00:00Z", "今日"],
  ["2027-01-14T14:00:00Z", "きのう"],
  ["2027-01-02T03:00:00Z", "1月2日"],
  ["2026-09-20T03:00:00Z", "2026年9月20日"]
])("labels a question asked at %s", (createdAt, expectedText) => {
  expect(formatQuestionDate(createdAt, "2027-01-15")).toBe(expectedText);
});

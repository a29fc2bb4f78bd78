import { getRelativeDayName, getYear } from "./calendar";
import { formatIsoDate, formatJapaneseDate, formatJapaneseMonthDay } from "./dateFormat";

// The API's startDate for a range without a start.
const OPEN_START_DATE = "1900-01-01";

function formatDateNear(date, referenceDate) {
  const isSameYear = getYear(date) === getYear(referenceDate);
  return isSameYear ? formatJapaneseMonthDay(date) : formatJapaneseDate(date);
}

/** 2025年6月1日〜8月31日 */
export function formatDateRange({ startDate, endDate }) {
  if (startDate === OPEN_START_DATE) return `${formatJapaneseDate(endDate)}まで`;
  if (startDate === endDate) return formatJapaneseDate(startDate);
  return `${formatJapaneseDate(startDate)}〜${formatDateNear(endDate, startDate)}`;
}

/** 今日, きのう, 9月20日 or 2025年9月20日 */
export function formatQuestionDate(createdAt, today) {
  const date = formatIsoDate(createdAt);
  return getRelativeDayName(date, today) ?? formatDateNear(date, today);
}

export function formatSearchQuota({ searchesLeftToday, dailySearchLimit }) {
  return `今日の検索 残り ${searchesLeftToday}/${dailySearchLimit}`;
}

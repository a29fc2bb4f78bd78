/**
 * Display formats. A `date` parameter is a Date or an ISO string: a calendar day ("2026-09-26"),
 * a month ("2026-09"), or an instant, which is shown in the device's time zone.
 */
import { format } from "date-fns/format";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";

function formatDate(date, pattern, options) {
  return format(typeof date === "string" ? parseISO(date) : date, pattern, options);
}

/** 2026-09-26 */
export const formatIsoDate = (date) => formatDate(date, "yyyy-MM-dd");

/** 2026.9.26 */
export const formatDottedDate = (date) => formatDate(date, "y.M.d");

/** 9.26 */
export const formatDottedMonthDay = (date) => formatDate(date, "M.d");

/** 2026年9月26日 */
export const formatJapaneseDate = (date) => formatDate(date, "y年M月d日");

/** 9月26日 */
export const formatJapaneseMonthDay = (date) => formatDate(date, "M月d日");

/** 2026年9月 */
export const formatJapaneseYearMonth = (date) => formatDate(date, "y年M月");

/** 9月 */
export const formatJapaneseMonth = (date) => formatDate(date, "M月");

/** 土曜日 */
export const formatWeekday = (date) => formatDate(date, "EEEE", { locale: ja });

/** 土 */
export const formatShortWeekday = (date) => formatDate(date, "E", { locale: ja });

/** September */
export const formatLatinMonth = (date) => formatDate(date, "MMMM");

/** Saturday */
export const formatLatinWeekday = (date) => formatDate(date, "EEEE");

/** 5:34, 19:30 */
export const formatTime = (date) => formatDate(date, "H:mm");

/** 9.26 in the year of today, otherwise 2025.9.26. Both parameters are calendar days. */
export function formatDayNumeral(date, today) {
  return date.startsWith(today.slice(0, 4)) ? formatDottedMonthDay(date) : formatDottedDate(date);
}

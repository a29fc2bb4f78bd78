/** Arithmetic on calendar days ("yyyy-MM-dd") and months ("yyyy-MM"). Both sort as strings. */
import holidayJp from "@holiday-jp/holiday_jp";
import { add } from "date-fns/add";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { formatIsoDate, formatWeekday } from "./dateFormat";

const SUNDAY = 0;
const SATURDAY = 6;

export const getYear = (dateOrMonth) => Number(dateOrMonth.slice(0, 4));

export const getMonth = (date) => date.slice(0, 7);

export const getDayOfMonth = (date) => Number(date.slice(8));

export const isValidMonth = (text) => /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(text);

/** Adds a date-fns duration, such as `{ days: -1 }`, to date. */
export const shiftDate = (date, duration) => formatIsoDate(add(parseISO(date), duration));

export const shiftMonth = (month, monthCount) => getMonth(shiftDate(month, { months: monthCount }));

function listNumberedKeys(prefix, length) {
  return Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(2, "0")}`);
}

export const listMonths = (year) => listNumberedKeys(year, 12);

export const listDates = (month) => listNumberedKeys(month, getDaysInMonth(parseISO(month)));

/** Returns 0 for Sunday. A month has the weekday of its first day. */
export const getWeekday = (dateOrMonth) => new Date(dateOrMonth).getUTCDay();

/** Returns the name that Japanese calendars print for the national holiday on date, or null. */
export function getHolidayName(date) {
  const name = holidayJp.holidays[date]?.name;
  if (!name) return null;
  if (name.endsWith("振替休日")) return "振替休日";
  return name === "休日" ? "国民の休日" : name;
}

export function getRelativeDayName(date, today) {
  if (date === today) return "今日";
  return date === shiftDate(today, { days: -1 }) ? "きのう" : undefined;
}

/** 水曜日・秋分の日. relativeName, such as 今日, replaces the weekday. */
export function formatDayName(date, relativeName) {
  return [relativeName ?? formatWeekday(date), getHolidayName(date)].filter(Boolean).join("・");
}

/** Returns the color token for weekday (0 is Sunday), or defaultColor from Monday to Friday. */
export function getWeekdayColor(weekday, defaultColor) {
  if (weekday === SUNDAY) return "calendarHoliday";
  return weekday === SATURDAY ? "calendarSaturday" : defaultColor;
}

/** Returns the color token for date. A national holiday has the color of Sunday. */
export function getDateColor(date, defaultColor) {
  return getWeekdayColor(getHolidayName(date) ? SUNDAY : getWeekday(date), defaultColor);
}

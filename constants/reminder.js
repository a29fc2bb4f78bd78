export const DEFAULT_REMINDER_TIME = "21:00";
export const REMINDER_TITLE = "ひとこま";
export const REMINDER_BODY = "今日のひとこまを、のこしませんか？";
export const REMINDER_ROUTE = "/compose";

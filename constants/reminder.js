export const TIME_PATTERN = "HH:mm";
export const DEFAULT_REMINDER_TIME = "21:00";
export const REMINDER_TITLE = "ひとこま";
export const REMINDER_BODY = "今日のひとこまを、のこしませんか？";
export const REMINDER_ROUTE = "/compose";
export const PERMISSION_DENIED_MESSAGE = "設定で通知を許可してください";
export const SCHEDULING_FAILED_MESSAGE = "お知らせを設定できませんでした。もう一度お試しください。";

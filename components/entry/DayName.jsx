import { StyleSheet } from "react-native";
import { getDateColor, getHolidayName } from "../../utils/calendar";
import { formatWeekday } from "../../utils/dateFormat";
import AppText from "../common/AppText";

/** 水曜日・秋分の日. relativeName, such as 今日, replaces the weekday. */
export function formatDayName(date, relativeName) {
  return [relativeName ?? formatWeekday(date), getHolidayName(date)].filter(Boolean).join("・");
}

export default function DayName({ date, relativeName }) {
  const isPlain = Boolean(relativeName) && !getHolidayName(date);

  return (
    <AppText
      variant="label"
      color={isPlain ? "textSecondary" : getDateColor(date, "textSecondary")}
      style={styles.name}
    >
      {formatDayName(date, relativeName)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingTop: 2 }
});

import { StyleSheet, View } from "react-native";
import { useIsNarrow } from "../../hooks/layout";
import { formatDayName, getDateColor, getWeekday, listDates } from "../../utils/calendar";
import { formatJapaneseDate } from "../../utils/dateFormat";
import PeriodCell from "./PeriodCell";

// A seventh, rounded down so that Saturday does not wrap.
const COLUMN_PERCENTAGE = 14.28;

/** A month's days in weeks that start on Sunday. */
export default function MonthDays({ month, today, selectedDate, entriesByDate, onPressDate }) {
  const size = useIsNarrow() ? "narrowDay" : "day";

  return (
    <View style={styles.days}>
      <View style={{ width: `${getWeekday(month) * COLUMN_PERCENTAGE}%` }} />
      {listDates(month).map((date, index) => {
        const entries = entriesByDate.get(date);
        const isFuture = date > today;
        return (
          <PeriodCell
            key={date}
            name={`${formatJapaneseDate(date)} ${formatDayName(date)}`}
            size={size}
            caption={index + 1}
            captionVariant="numeralS"
            captionColor={getDateColor(date, isFuture ? "textSecondary" : "textPrimary")}
            entries={entries}
            isToday={date === today}
            isSelected={date === selectedDate}
            disabled={isFuture && !entries}
            accessibilityHint={entries || isFuture ? undefined : "この日のひとこまをのこします"}
            style={styles.day}
            onPress={() => onPressDate(date)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap" },
  day: { width: `${COLUMN_PERCENTAGE}%` }
});

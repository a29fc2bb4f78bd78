import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";
import { maxFontScales, spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { useCrossFadeStyle } from "../../hooks/motion";
import {
  formatDayName,
  getDateColor,
  getDayOfMonth,
  getWeekdayColor,
  listWeeks
} from "../../utils/calendar";
import { formatJapaneseDate } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Card from "../common/Card";
import PeriodCell from "./PeriodCell";

const WEEKDAY_NAMES = [..."日月火水木金土"];
const SWIPE_DISTANCE = 48;

/** A month's days. A horizontal swipe calls onStep with -1 or 1. */
export default function MonthCard({
  month,
  today,
  selectedDate,
  entriesByDate,
  onSelectDate,
  onStep
}) {
  const isNarrow = useIsNarrow();
  const crossFade = useCrossFadeStyle(month);
  const isSwiping = useSharedValue(false);

  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .runOnJS(true)
    .onStart(() => isSwiping.set(true))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onStep(-Math.sign(translationX));
      // The release that ends a swipe must not also press the day on which it began.
      setTimeout(() => isSwiping.set(false));
    });
  const pressDate = (date) => {
    if (!isSwiping.get()) onSelectDate(date);
  };

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Card style={[styles.card, isNarrow && styles.narrowCard]}>
        <View aria-hidden style={styles.week}>
          {WEEKDAY_NAMES.map((name, weekday) => (
            <AppText
              key={name}
              variant="label"
              color={getWeekdayColor(weekday, "textSecondary")}
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
              style={[styles.column, styles.weekdayName]}
            >
              {name}
            </AppText>
          ))}
        </View>
        <Animated.View style={crossFade}>
          {listWeeks(month).map((dates, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {dates.map((date, weekday) => (
                <View key={weekday} style={styles.column}>
                  {date && (
                    <DayCell
                      date={date}
                      entries={entriesByDate.get(date)}
                      coverHeight={isNarrow ? 36 : 48}
                      isFuture={date > today}
                      isToday={date === today}
                      isSelected={date === selectedDate}
                      onPress={() => pressDate(date)}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </Animated.View>
      </Card>
    </GestureDetector>
  );
}

function DayCell({ date, entries, isFuture, ...cellProps }) {
  return (
    <PeriodCell
      name={`${formatJapaneseDate(date)} ${formatDayName(date)}`}
      caption={getDayOfMonth(date)}
      captionVariant="numeralS"
      captionColor={getDateColor(date, isFuture ? "textSecondary" : "textPrimary")}
      entries={entries}
      disabled={isFuture && !entries}
      accessibilityHint={entries || isFuture ? undefined : "この日のひとこまをのこします"}
      {...cellProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  // Seven 44-point columns need 308 of a 320-point screen.
  narrowCard: { marginHorizontal: -spacing.sm, paddingHorizontal: 2 },
  week: { flexDirection: "row" },
  column: { flex: 1 },
  weekdayName: { paddingTop: spacing.xs, paddingBottom: spacing.sm }
});

import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { maxFontScales, spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { getWeekdayColor, shiftMonth } from "../../utils/calendar";
import AppText from "../common/AppText";
import Card from "../common/Card";
import MonthDays from "./MonthDays";

const WEEKDAY_NAMES = [..."日月火水木金土"];
const SWIPE_DISTANCE = 48;

/** A month's days. A horizontal swipe selects the adjacent month. */
export default function MonthCard({ month, onPressDate, onSelectMonth, ...daysProps }) {
  const isNarrow = useIsNarrow();
  const isSwiping = useSharedValue(false);

  const swipeGesture = Gesture.Pan()
    .withTestId(`month-swipe-${month}`)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .runOnJS(true)
    .onStart(() => isSwiping.set(true))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        onSelectMonth(shiftMonth(month, -Math.sign(translationX)));
      }
      // The release that ends a swipe must not also press the day on which it began.
      setTimeout(() => isSwiping.set(false));
    });
  const pressDate = (date) => {
    if (!isSwiping.get()) onPressDate(date);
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
              style={styles.weekdayName}
            >
              {name}
            </AppText>
          ))}
        </View>
        <MonthDays month={month} onPressDate={pressDate} {...daysProps} />
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  // Seven 44-point columns need 308 of a 320-point screen.
  narrowCard: { marginHorizontal: -spacing.sm, paddingHorizontal: 2 },
  week: { flexDirection: "row" },
  weekdayName: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm }
});

import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { spacing } from "../../constants/theme";
import { useCrossFadeStyle } from "../../hooks/motion";
import { formatJapaneseMonth } from "../../utils/dateFormat";
import { groupEntriesByDate, listEntriesInPeriod } from "../../utils/entryQueries";
import { openRecap } from "../../utils/navigation";
import Banner from "../common/Banner";
import Button from "../common/Button";
import CompactEntryCard from "../entry/CompactEntryCard";
import DayHeader from "../timeline/DayHeader";
import MonthCard from "./MonthCard";

/** A month's days above the entries of pressedDate, or else of its newest day with entries. */
function MonthPage({ month, entries, today, pressedDate, onPressDate, onSelectMonth }) {
  const entriesByDate = useMemo(() => groupEntriesByDate(entries, month), [entries, month]);
  const newestDate = listEntriesInPeriod(entries, month)[0]?.localDate;
  const selectedDate = entriesByDate.has(pressedDate) ? pressedDate : newestDate;
  const crossFade = useCrossFadeStyle(selectedDate);

  return (
    <>
      <MonthCard
        month={month}
        today={today}
        selectedDate={selectedDate}
        entriesByDate={entriesByDate}
        onPressDate={onPressDate}
        onSelectMonth={onSelectMonth}
      />
      {selectedDate ? (
        <Animated.View style={[styles.details, crossFade]}>
          <DayHeader date={selectedDate} today={today} />
          <View style={styles.entries}>
            {entriesByDate.get(selectedDate).map((entry, index) => (
              // Index keys let another day reuse the cards.
              <CompactEntryCard key={index} entry={entry} showsTime />
            ))}
            <Button
              label={`${formatJapaneseMonth(month)}のふりかえりを見る`}
              variant="tonal"
              size="small"
              style={styles.recapButton}
              onPress={() => openRecap(month)}
            />
          </View>
        </Animated.View>
      ) : (
        <Banner
          pose="default"
          tone="neutral"
          title="この月のひとこまはありません"
          message="日付をえらんで、のこせます。"
          style={styles.details}
        />
      )}
    </>
  );
}

export default memo(MonthPage);

const styles = StyleSheet.create({
  details: { marginTop: 10, marginHorizontal: spacing.sm },
  entries: { gap: spacing.sm },
  recapButton: { marginTop: spacing.lg }
});

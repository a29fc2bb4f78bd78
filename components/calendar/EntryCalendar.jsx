import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useToday } from "../../hooks/clock";
import { useCrossFadeStyle } from "../../hooks/motion";
import { getMonth, shiftMonth } from "../../utils/calendar";
import { formatJapaneseMonth } from "../../utils/dateFormat";
import { groupEntries, listEntriesInPeriod } from "../../utils/entryQueries";
import { openCompose, openRecap } from "../../utils/navigation";
import Banner from "../common/Banner";
import Button from "../common/Button";
import CompactEntryCard from "../entry/CompactEntryCard";
import { COMPOSE_BUTTON_CLEARANCE } from "../timeline/ComposeButton";
import DayHeader from "../timeline/DayHeader";
import SyncRefreshControl from "../timeline/SyncRefreshControl";
import MonthCard from "./MonthCard";
import MonthHeader from "./MonthHeader";
import MonthPickerSheet from "./MonthPickerSheet";

export default function EntryCalendar({ entries, savedEntry }) {
  const { haptics } = useServices();
  const today = useToday();
  // A day, or a month whose newest day with entries is then selected.
  const [selection, setSelection] = useState(today);
  const [revealedEntry, setRevealedEntry] = useState(savedEntry);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  if (savedEntry !== revealedEntry) {
    setRevealedEntry(savedEntry);
    setSelection(savedEntry.localDate);
  }

  const month = getMonth(selection);
  // After travel across time zones, the newest entry's own date can be later than today.
  const lastMonth = getMonth(entries[0].localDate > today ? entries[0].localDate : today);
  const entriesByDate = useMemo(
    () => groupEntries(listEntriesInPeriod(entries, month), (entry) => entry.localDate),
    [entries, month]
  );
  const [newestDate] = entriesByDate.keys();
  const selectedDate = entriesByDate.has(selection) ? selection : newestDate;
  const crossFade = useCrossFadeStyle(selectedDate);

  const selectMonth = (newMonth) => {
    if (newMonth > lastMonth) return;
    haptics.playSelection();
    setSelection(newMonth);
    setIsPickerVisible(false);
  };
  const stepMonth = (monthCount) => selectMonth(shiftMonth(month, monthCount));
  const selectDate = (date) => {
    haptics.playSelection();
    if (entriesByDate.has(date)) setSelection(date);
    else openCompose({ date });
  };

  return (
    <ScrollView refreshControl={<SyncRefreshControl />} contentContainerStyle={styles.content}>
      <MonthHeader
        month={month}
        dayCount={entriesByDate.size}
        hasNext={month < lastMonth}
        onStep={stepMonth}
        onOpenPicker={() => setIsPickerVisible(true)}
      />
      <MonthCard
        month={month}
        today={today}
        selectedDate={selectedDate}
        entriesByDate={entriesByDate}
        onSelectDate={selectDate}
        onStep={stepMonth}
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
      <MonthPickerSheet
        isVisible={isPickerVisible}
        entries={entries}
        selectedMonth={month}
        lastMonth={lastMonth}
        onSelect={selectMonth}
        onClose={() => setIsPickerVisible(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: COMPOSE_BUTTON_CLEARANCE },
  details: { marginTop: 10, marginHorizontal: spacing.sm },
  entries: { gap: spacing.sm },
  recapButton: { marginTop: spacing.lg }
});

import { useDeferredValue, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useToday } from "../../hooks/clock";
import { useCrossFadeStyle } from "../../hooks/motion";
import { useTimelineParams } from "../../hooks/timeline";
import { getMonth, shiftMonth } from "../../utils/calendar";
import { groupEntriesByDate, listEntriesInPeriod } from "../../utils/entryQueries";
import { openCompose } from "../../utils/navigation";
import { COMPOSE_BUTTON_CLEARANCE } from "../timeline/ComposeButton";
import SyncRefreshControl from "../timeline/SyncRefreshControl";
import MonthHeader from "./MonthHeader";
import MonthPage from "./MonthPage";
import MonthPickerSheet from "./MonthPickerSheet";

// A shorter window has to scroll to show the selected day's first entry.
const REQUIRED_WINDOW_HEIGHT = 800;

/**
 * Returns month and, after a deferred render, its adjacent months, which a step then only reveals.
 * Their photos are downloaded in this order.
 */
function useMountedMonths(month) {
  const centerMonth = useDeferredValue(month, null);
  const months = centerMonth ? [0, -1, 1].map((count) => shiftMonth(centerMonth, count)) : [];
  return months.includes(month) ? months : [month];
}

/** scrollToEntries scrolls down to the selected day's first entry, and never up. */
function useEntriesScroll() {
  const { isMotionReduced } = useTheme();
  const minOffset = REQUIRED_WINDOW_HEIGHT - useWindowDimensions().height;
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  function trackScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  function scrollToEntries() {
    if (offsetRef.current >= minOffset) return;
    scrollRef.current.scrollTo({ y: minOffset, animated: !isMotionReduced });
  }

  return { scrollRef, trackScroll, scrollToEntries };
}

export default function EntryCalendar({ entries, header, savedEntry, isCelebrating }) {
  const { haptics } = useServices();
  const today = useToday();
  const { scrollRef, trackScroll, scrollToEntries } = useEntriesScroll();
  // The matches of a filter can all be in earlier months.
  const initialDate = useTimelineParams().isFiltered ? entries[0].localDate : today;
  // A day, or a month whose newest day with entries is then selected.
  const [selection, setSelection] = useState(isCelebrating ? savedEntry.localDate : initialDate);
  const [revealedEntry, setRevealedEntry] = useState(savedEntry);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  if (savedEntry !== revealedEntry) {
    setRevealedEntry(savedEntry);
    setSelection(savedEntry.localDate);
  }

  const month = getMonth(selection);
  // After travel across time zones, the newest entry's own date can be later than today.
  const lastMonth = getMonth(entries[0].localDate > today ? entries[0].localDate : today);
  const mountedMonths = useMountedMonths(month).filter(
    (pageMonth) => pageMonth <= lastMonth || pageMonth === month
  );
  const crossFade = useCrossFadeStyle(month);

  const selectMonth = (newMonth) => {
    if (newMonth > lastMonth) return;
    haptics.playSelection();
    setSelection(newMonth);
    setIsPickerVisible(false);
  };
  const pressDate = (date) => {
    haptics.playSelection();
    if (listEntriesInPeriod(entries, date).length === 0) return openCompose({ date });
    setSelection(date);
    scrollToEntries();
  };

  return (
    <ScrollView
      ref={scrollRef}
      testID="entry-calendar"
      refreshControl={<SyncRefreshControl />}
      scrollEventThrottle={32}
      contentContainerStyle={styles.content}
      onScroll={trackScroll}
    >
      {header && <View style={styles.header}>{header}</View>}
      <MonthHeader
        month={month}
        dayCount={groupEntriesByDate(entries, month).size}
        hasNext={month < lastMonth}
        onStep={(monthCount) => selectMonth(shiftMonth(month, monthCount))}
        onOpenPicker={() => setIsPickerVisible(true)}
      />
      <Animated.View style={crossFade}>
        {mountedMonths.map((pageMonth) => (
          <View
            key={pageMonth}
            aria-hidden={pageMonth !== month}
            collapsable={false}
            style={pageMonth !== month && styles.hiddenPage}
          >
            <MonthPage
              month={pageMonth}
              entries={entries}
              today={today}
              pressedDate={selection.startsWith(`${pageMonth}-`) ? selection : undefined}
              onPressDate={pressDate}
              onSelectMonth={selectMonth}
            />
          </View>
        ))}
      </Animated.View>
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
  header: { marginTop: spacing.xs, marginHorizontal: sizes.screenMargin - spacing.md },
  // Unlike `display: none`, this keeps the page's native views mounted.
  hiddenPage: { height: 0, overflow: "hidden", opacity: 0 }
});

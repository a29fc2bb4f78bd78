import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useCrossFadeStyle } from "../../hooks/motion";
import { useReminderOffer } from "../../hooks/reminderOffer";
import { useTimelineParams } from "../../hooks/timeline";
import { filterEntries } from "../../utils/entryQueries";
import EntryCalendar from "../calendar/EntryCalendar";
import PhotoGrid from "../grid/PhotoGrid";
import ReminderOfferCard from "../reminder/ReminderOfferCard";
import EntryList from "./EntryList";
import FilterBar from "./FilterBar";
import NoFilterMatches from "./NoFilterMatches";

const VIEWS_BY_MODE = { list: EntryList, calendar: EntryCalendar, grid: PhotoGrid };

/** The entries that match the filter, in the selected mode. */
export default function TimelineContent({ entries, savedEntry, isCelebrating }) {
  const { mode, filter, isFiltered } = useTimelineParams();
  const crossFade = useCrossFadeStyle(JSON.stringify([mode, filter]));
  const matches = useMemo(() => filterEntries(entries, filter), [entries, filter]);
  const { isOffered, dismissOffer } = useReminderOffer({ hasSavedEntry: savedEntry !== null });
  const ModeView = VIEWS_BY_MODE[mode];

  return (
    <>
      {isFiltered && <FilterBar matchCount={matches.length} />}
      <Animated.View style={[styles.view, crossFade]}>
        {matches.length > 0 ? (
          <ModeView
            entries={matches}
            header={isOffered ? <ReminderOfferCard onDismiss={dismissOffer} /> : null}
            savedEntry={savedEntry}
            isCelebrating={isCelebrating}
          />
        ) : (
          <NoFilterMatches />
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 }
});

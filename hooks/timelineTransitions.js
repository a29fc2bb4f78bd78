import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { durations } from "../constants/theme";
import { useDiaryData } from "../contexts/SessionContext";
import { useStoreValue } from "./storeValue";

/**
 * Returns savedEntry, the entry that an editor saved last (or null), and isCelebrating, which is
 * true once per save: for durations.celebration, or until the screen loses the focus.
 */
export function useSavedEntry() {
  const isFocused = useIsFocused();
  const savedEntry = useStoreValue(useDiaryData().lastSave, "entry");
  const [celebratedEntry, setCelebratedEntry] = useState(null);

  const isCelebrating = isFocused && savedEntry !== celebratedEntry;
  useEffect(() => {
    if (!isCelebrating) return;
    const endCelebration = () => setCelebratedEntry(savedEntry);
    const timeoutId = setTimeout(endCelebration, durations.celebration);
    return () => {
      clearTimeout(timeoutId);
      endCelebration();
    };
  }, [isCelebrating, savedEntry]);

  return { savedEntry, isCelebrating };
}

/**
 * Returns entries with a just-deleted entry still at its index, marked isCollapsing, until its
 * card has collapsed on the visible screen. A change of filter is not a deletion.
 */
export function useEntriesWithRemoval(entries, filter) {
  const [previous, setPrevious] = useState({ entries, filter });
  const [removal, setRemoval] = useState(null);

  if (entries !== previous.entries) {
    setPrevious({ entries, filter });
    const removedCount =
      filter === previous.filter ? previous.entries.length - entries.length : null;
    if (removedCount === 1) {
      const index = previous.entries.findIndex(({ id }, index) => id !== entries[index]?.id);
      setRemoval({ index, entry: { ...previous.entries[index], isCollapsing: true } });
    } else if (removedCount !== 0) {
      setRemoval(null);
    }
  }

  useFocusEffect(
    useCallback(() => {
      if (!removal) return;
      const timeoutId = setTimeout(
        () => setRemoval(null),
        durations.sheet + durations.cardCollapse
      );
      return () => clearTimeout(timeoutId);
    }, [removal])
  );

  return useMemo(
    () =>
      removal
        ? [...entries.slice(0, removal.index), removal.entry, ...entries.slice(removal.index)]
        : entries,
    [entries, removal]
  );
}

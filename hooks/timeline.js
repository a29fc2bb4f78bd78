import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { durations } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import { isValidMonth } from "../utils/calendar";

const MODES = ["list", "calendar", "grid"];

/** Timeline's mode and filter. They are route parameters, so other screens can link to them. */
export function useTimelineParams() {
  const { mode, tag, month, favorites } = useLocalSearchParams();
  const navigation = useNavigation();
  const { haptics } = useServices();

  const filter = useMemo(
    () => ({
      tag,
      month: isValidMonth(month) ? month : undefined,
      isFavoriteOnly: favorites === "only"
    }),
    [favorites, month, tag]
  );

  const actions = useMemo(() => {
    const selectParams = (params) => {
      haptics.playSelection();
      navigation.setParams(params);
    };
    return {
      // The calendar and the grid are already divided by month.
      selectMode: (mode) => selectParams({ mode, month: undefined }),
      selectTag: (tag) => selectParams({ tag }),
      selectMonth: (month) => selectParams({ month }),
      setFavoriteOnly: (isEnabled) => selectParams({ favorites: isEnabled ? "only" : undefined }),
      clearFilter: () =>
        navigation.setParams({ tag: undefined, month: undefined, favorites: undefined })
    };
  }, [haptics, navigation]);

  return {
    mode: MODES.includes(mode) ? mode : "list",
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    ...actions
  };
}

/**
 * Returns savedEntry, the last entry created on this phone since the screen mounted (or null),
 * and isCelebrating, which stays true until the screen has been visible for a moment.
 */
export function useSavedEntry(entries) {
  const isFocused = useIsFocused();
  const [mountedAt] = useState(() => new Date().toISOString());
  const [savedEntry, setSavedEntry] = useState(null);
  const [celebratedEntry, setCelebratedEntry] = useState(null);

  const lastCreatedAt = savedEntry?.createdAt ?? mountedAt;
  const newEntry = useMemo(
    () => entries.find((entry) => entry.syncState !== "synced" && entry.createdAt > lastCreatedAt),
    [entries, lastCreatedAt]
  );
  if (newEntry) setSavedEntry(newEntry);

  const isCelebrating = isFocused && savedEntry !== celebratedEntry;
  useEffect(() => {
    if (!isCelebrating) return;
    const timeoutId = setTimeout(() => setCelebratedEntry(savedEntry), durations.celebration);
    return () => clearTimeout(timeoutId);
  }, [isCelebrating, savedEntry]);

  return { savedEntry, isCelebrating };
}

/**
 * Returns entries with a just-deleted entry still at its index, marked isCollapsing, until its
 * card has collapsed on the visible screen.
 */
export function useEntriesWithRemoval(entries) {
  const isFocused = useIsFocused();
  const [previousEntries, setPreviousEntries] = useState(entries);
  const [removal, setRemoval] = useState(null);

  if (entries !== previousEntries) {
    setPreviousEntries(entries);
    if (entries.length === previousEntries.length - 1) {
      const index = previousEntries.findIndex(({ id }, index) => id !== entries[index]?.id);
      setRemoval({ index, entry: { ...previousEntries[index], isCollapsing: true } });
    } else if (entries.length !== previousEntries.length) {
      setRemoval(null);
    }
  }

  useEffect(() => {
    if (!removal || !isFocused) return;
    const timeoutId = setTimeout(() => setRemoval(null), durations.sheet + durations.cardCollapse);
    return () => clearTimeout(timeoutId);
  }, [isFocused, removal]);

  return useMemo(
    () =>
      removal
        ? [...entries.slice(0, removal.index), removal.entry, ...entries.slice(removal.index)]
        : entries,
    [entries, removal]
  );
}

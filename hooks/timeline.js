import { useLocalSearchParams, useNavigation, useScrollToTop } from "expo-router";
import { useLayoutEffect, useMemo, useRef } from "react";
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

/** Returns a FlashList ref that scrolls to the top on a change of filter or a press on the tab. */
export function useTimelineListRef() {
  const listRef = useRef(null);
  const { filter } = useTimelineParams();
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  return listRef;
}

import { FlashList } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useToday } from "../../hooks/clock";
import { useIsCacheLoaded } from "../../hooks/entries";
import { useNextFrameValue } from "../../hooks/nextFrame";
import { useTimelineListRef, useTimelineParams } from "../../hooks/timeline";
import { useEntriesWithRemoval } from "../../hooks/timelineTransitions";
import { findOnThisDay, hasPhotos } from "../../utils/entryQueries";
import { COMPOSE_BUTTON_CLEARANCE } from "./ComposeButton";
import EntryListItem from "./EntryListItem";
import OnThisDayCard from "./OnThisDayCard";
import SyncRefreshControl from "./SyncRefreshControl";

const FIRST_SCREEN_CARD_COUNT = 3;

const getEntryKey = (entry) => entry.id;
const getEntryType = (entry) => (hasPhotos(entry) ? "photo" : "note");

export default function EntryList({ entries, header, savedEntry, isCelebrating }) {
  const listRef = useTimelineListRef();
  const today = useToday();
  const { filter, isFiltered, selectTag } = useTimelineParams();
  const items = useEntriesWithRemoval(entries, filter);
  const isFilterNew = useNextFrameValue(filter) !== filter;
  const isSaveNew = useNextFrameValue(savedEntry) !== savedEntry;
  // A new filter and a saved first entry show the top, so their first frame omits later cards.
  const isFirstFrame = isFilterNew || (isSaveNew && savedEntry.id === items[0].id);
  const hasFavorites = useMemo(() => entries.some((entry) => entry.isFavorite), [entries]);
  // The newest months alone lack the earlier years, so they could select another entry.
  const isCacheLoaded = useIsCacheLoaded();
  const onThisDay = useMemo(
    () => (isFiltered || !isCacheLoaded ? null : findOnThisDay(entries, today)),
    [entries, isCacheLoaded, isFiltered, today]
  );

  const scrollToSavedEntry = useEffectEvent(() => {
    const index = items.findIndex(({ id }) => id === savedEntry.id);
    if (index > 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    if (index === 0) listRef.current.scrollToTop();
  });
  // A header that mounts after the scroll would push the saved entry off screen.
  const hasHeader = Boolean(header);
  useEffect(() => {
    if (isCelebrating && !isFilterNew) scrollToSavedEntry();
  }, [hasHeader, isCelebrating, isFilterNew]);

  const renderItem = ({ item: entry, index }) => (
    <EntryListItem
      entry={entry}
      today={today}
      activeTag={filter.tag}
      hasDayHeader={entry.localDate !== items[index - 1]?.localDate}
      hasFavoriteFilter={index === 0 && hasFavorites}
      hasAnimatedTags={entry.id === savedEntry?.id}
      isEntering={isCelebrating && entry.id === savedEntry.id}
      onSelectTag={selectTag}
    />
  );

  return (
    <FlashList
      ref={listRef}
      testID="entry-list"
      data={isFirstFrame ? items.slice(0, FIRST_SCREEN_CARD_COUNT) : items}
      renderItem={renderItem}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      drawDistance={sizes.listDrawDistance}
      // Keeping the position would leave a new first entry above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {onThisDay && <OnThisDayCard {...onThisDay} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: COMPOSE_BUTTON_CLEARANCE },
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs }
});

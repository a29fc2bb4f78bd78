import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { durations, sizes, spacing } from "../../constants/theme";
import { useCollapseStyle, useFadeInStyle } from "../../hooks/motion";
import DayHeader from "./DayHeader";
import EntryCard from "./EntryCard";
import FavoriteFilterButton from "./FavoriteFilterButton";

const TYPICAL_HEIGHT = 420;

/** One card, under its day's header when it is the first of that day. */
function EntryListItem({
  entry,
  today,
  hasDayHeader,
  hasFavoriteFilter,
  isEntering,
  ...cardProps
}) {
  const fadeIn = useFadeInStyle({ duration: durations.cardEnter, distance: spacing.lg });
  const collapse = useCollapseStyle(TYPICAL_HEIGHT);

  return (
    <Animated.View
      aria-hidden={entry.isCollapsing}
      style={[styles.item, isEntering && fadeIn, entry.isCollapsing && collapse]}
    >
      {hasDayHeader && (
        <DayHeader
          date={entry.localDate}
          today={today}
          trailing={hasFavoriteFilter && <FavoriteFilterButton />}
        />
      )}
      <EntryCard entry={entry} style={!hasDayHeader && styles.followingCard} {...cardProps} />
    </Animated.View>
  );
}

export default memo(EntryListItem);

const styles = StyleSheet.create({
  item: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  followingCard: { marginTop: spacing.xs }
});

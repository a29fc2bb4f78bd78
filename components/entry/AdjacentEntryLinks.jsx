import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useEntries } from "../../hooks/entries";
import { useIsNarrow } from "../../hooks/layout";
import { getYear } from "../../utils/calendar";
import { formatDayNumeral, formatJapaneseDate } from "../../utils/dateFormat";
import { findAdjacentEntries } from "../../utils/entryQueries";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";

/** Links that replace the shown entry, so that Back still returns to the list in one step. */
export default function AdjacentEntryLinks({ entry: { id, localDate } }) {
  const { colors } = useTheme();
  const { entries } = useEntries();
  const { previousEntry, nextEntry } = useMemo(
    () => findAdjacentEntries(entries, id),
    [entries, id]
  );
  if (!previousEntry && !nextEntry) return null;

  return (
    <View style={[styles.links, { borderColor: colors.border }]}>
      {previousEntry && (
        <EntryLink entry={previousEntry} shownDate={localDate} direction="前" icon={ChevronLeft} />
      )}
      {nextEntry && (
        <EntryLink
          entry={nextEntry}
          shownDate={localDate}
          direction="次"
          icon={ChevronRight}
          style={styles.nextLink}
        />
      )}
    </View>
  );
}

/** The date has its year when that differs from the year of shownDate. */
function EntryLink({ entry, shownDate, direction, icon, style }) {
  const { haptics } = useServices();
  const isNarrow = useIsNarrow();
  const label = `${direction}のひとこま`;
  const hasShortLabel = isNarrow || getYear(entry.localDate) !== getYear(shownDate);

  const showEntry = () => {
    haptics.playSelection();
    router.setParams({ entryId: entry.id });
  };

  return (
    <PressableScale
      accessibilityLabel={`${label}、${formatJapaneseDate(entry.localDate)}`}
      style={[styles.link, style]}
      onPress={showEntry}
    >
      <Icon icon={icon} />
      <AppText variant="numeralS" color="textSecondary">
        {formatDayNumeral(entry.localDate, shownDate)}
      </AppText>
      <Decoration>
        <AppText variant="footnote" color="textSecondary" style={styles.label}>
          {hasShortLabel ? `${direction}へ` : label}
        </AppText>
      </Decoration>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", paddingHorizontal: spacing.lg, borderTopWidth: 1 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget
  },
  nextLink: { flexDirection: "row-reverse", marginLeft: "auto" },
  label: { flexShrink: 1 }
});

import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { maxFontScales, sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useEntries } from "../../hooks/entries";
import { formatDottedMonthDay, formatJapaneseDate } from "../../utils/dateFormat";
import { findAdjacentEntries } from "../../utils/entryQueries";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";

/** Links that replace the shown entry, so that Back still returns to the list in one step. */
export default function AdjacentEntryLinks({ entryId }) {
  const { entries } = useEntries();
  const { previousEntry, nextEntry } = useMemo(
    () => findAdjacentEntries(entries, entryId),
    [entries, entryId]
  );

  return (
    <View style={styles.links}>
      {previousEntry && <EntryLink entry={previousEntry} label="前のひとこま" icon={ChevronLeft} />}
      {nextEntry && (
        <EntryLink
          entry={nextEntry}
          label="次のひとこま"
          icon={ChevronRight}
          style={styles.nextLink}
        />
      )}
    </View>
  );
}

function EntryLink({ entry, label, icon, style }) {
  const { haptics } = useServices();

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
        {formatDottedMonthDay(entry.localDate)}
      </AppText>
      <AppText
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", paddingHorizontal: spacing.lg },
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

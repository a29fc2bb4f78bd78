import { useIsFocused, usePathname } from "expo-router";
import { StyleSheet, View } from "react-native";
import Screen from "../../components/common/Screen";
import ComposeButton from "../../components/timeline/ComposeButton";
import EmptyTimeline from "../../components/timeline/EmptyTimeline";
import RefreshIndicator from "../../components/timeline/RefreshIndicator";
import SyncNotice from "../../components/timeline/SyncNotice";
import TimelineContent from "../../components/timeline/TimelineContent";
import TimelineHeader from "../../components/timeline/TimelineHeader";
import TimelineSkeleton from "../../components/timeline/TimelineSkeleton";
import { sizes, spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useEntries } from "../../hooks/entries";
import { useTimelineParams } from "../../hooks/timeline";
import { useSavedEntry } from "../../hooks/timelineTransitions";

export default function TimelineScreen() {
  const isFocused = useIsFocused();
  const pathname = usePathname();
  // Compose has no back gesture that could reveal outdated cards.
  const { entries, isLoading } = useEntries({ isPaused: !isFocused && pathname === "/compose" });
  const { mode, selectMode } = useTimelineParams();
  const { savedEntry, isCelebrating } = useSavedEntry();
  const hasEntries = entries.length > 0;
  const isEmpty = !hasEntries && !isLoading;

  return (
    <Screen
      edges={["top"]}
      header={
        <TimelineHeader
          mode={mode}
          hasModeControl={!isEmpty}
          isCelebrating={isCelebrating}
          onSelectMode={selectMode}
        />
      }
    >
      <CompactTextProvider>
        <SyncNotice style={styles.notice} />
      </CompactTextProvider>
      <View style={styles.content}>
        {isLoading && <TimelineSkeleton />}
        {hasEntries && (
          <TimelineContent
            entries={entries}
            savedEntry={savedEntry}
            isCelebrating={isCelebrating}
          />
        )}
        {isEmpty ? <EmptyTimeline /> : <ComposeButton />}
        <RefreshIndicator />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs }
});

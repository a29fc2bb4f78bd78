import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/network";
import { findKeywordRanges } from "../../utils/keywordSearch";
import Banner from "../common/Banner";
import SectionHeading from "../common/SectionHeading";
import CompactEntryCard from "../entry/CompactEntryCard";
import SearchOfflineBanner from "./SearchOfflineBanner";

const SCREEN_ROW_COUNT = 7;

/** matches is the result of useKeywordMatches for text. */
export default function KeywordMatches({ text, matches: { keywords, entries } }) {
  const isOnline = useIsOnline();
  const isQuestion = isOnline && entries.length === 0;
  // Each keystroke replaces the rows, so those below the screen wait for the first scroll.
  const [hasScrolled, setHasScrolled] = useState(false);

  return (
    <FlashList
      data={entries}
      extraData={keywords}
      keyExtractor={(entry) => entry.id}
      drawDistance={hasScrolled ? sizes.listDrawDistance : 0}
      onScroll={() => setHasScrolled(true)}
      overrideProps={{ initialDrawBatchSize: SCREEN_ROW_COUNT }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <SearchOfflineBanner />}
          {isQuestion ? (
            <Banner
              pose="searching"
              tone="tonal"
              title="AIにきいてみましょう"
              message="同じことばの記録がなくても、意味の近いひとこまから答えます。"
            />
          ) : (
            <SectionHeading>{`「${text.trim()}」をふくむひとこま　${entries.length}件`}</SectionHeading>
          )}
        </View>
      }
      renderItem={({ item: entry }) => (
        <CompactEntryCard
          entry={entry}
          highlightRanges={findKeywordRanges(entry.note, keywords)}
          style={styles.card}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  card: { marginBottom: spacing.sm }
});

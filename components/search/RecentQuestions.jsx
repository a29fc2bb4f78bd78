import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import { useSearchHistoryQuery } from "../../hooks/searchHistory";
import AppText from "../common/AppText";
import ListSection from "../common/ListSection";
import PressableScale from "../common/PressableScale";
import SectionHeading from "../common/SectionHeading";
import HistoryRow from "./HistoryRow";

const RECENT_QUESTION_COUNT = 3;

export default function RecentQuestions() {
  const { data: searchQueries = [] } = useSearchHistoryQuery();
  if (searchQueries.length === 0) return null;

  return (
    <View>
      <View style={styles.headingRow}>
        <SectionHeading>これまでの質問</SectionHeading>
        <PressableScale style={styles.link} onPress={() => router.navigate("/search-history")}>
          <AppText variant="label" color="primary">
            すべて見る
          </AppText>
        </PressableScale>
      </View>
      <ListSection>
        {searchQueries.slice(0, RECENT_QUESTION_COUNT).map((searchQuery) => (
          <HistoryRow key={searchQuery.id} searchQuery={searchQuery} />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between"
  },
  link: { justifyContent: "center", minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs }
});

import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useToday } from "../../hooks/clock";
import { formatQuestionDate } from "../../utils/searchFormat";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";

export default function HistoryRow({ searchQuery, style }) {
  const dateText = formatQuestionDate(searchQuery.createdAt, useToday());
  const openAnswer = () =>
    router.navigate({ pathname: "/answer/[queryId]", params: { queryId: searchQuery.id } });

  return (
    <PressableScale
      accessibilityLabel={`${dateText}の質問、${searchQuery.question}`}
      style={[styles.row, style]}
      onPress={openAnswer}
    >
      <Icon icon={History} />
      <AppText numberOfLines={1} style={styles.question}>
        {searchQuery.question}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {dateText}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 55 },
  question: { flex: 1 }
});

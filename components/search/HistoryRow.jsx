import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { StyleSheet } from "react-native";

import { maxFontScales, spacing } from "../../constants/theme";
import { useToday } from "../../hooks/clock";
import { useIsNarrow } from "../../hooks/layout";
import { formatQuestionDate } from "../../utils/searchFormat";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";

export default function HistoryRow({ searchQuery, style }) {
  const isNarrow = useIsNarrow();
  const dateText = formatQuestionDate(searchQuery.createdAt, useToday());
  const openAnswer = () =>
    router.navigate({ pathname: "/answer/[queryId]", params: { queryId: searchQuery.id } });

  return (
    <PressableScale
      accessibilityLabel={`${dateText}の質問、${searchQuery.question}`}
      style={[styles.row, style]}
      onPress={openAnswer}
    >
      <Decoration>
        <Icon icon={History} />
      </Decoration>
      <AppText numberOfLines={isNarrow ? 3 : 1} style={styles.question}>
        {searchQuery.question}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {dateText}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 55 },
  question: { flex: 1, marginVertical: spacing.sm }
});

import CalendarRange from "lucide-react-native/icons/calendar-range";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/network";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import MessageState from "../common/MessageState";
import AnswerCard from "./AnswerCard";
import DateRangeBadge from "./DateRangeBadge";

export default function NoMatchAnswer({
  searchQuery,
  keywordMatchCount = 0,
  onShowKeywordMatches,
  onRemoveDateRange,
  onRewrite
}) {
  const { dateRange, canRetryWithoutDateRange } = searchQuery;
  const canRetry = useIsOnline() && canRetryWithoutDateRange;
  const hasSuggestion = keywordMatchCount > 0 || canRetry;

  return (
    <>
      <AnswerCard>
        <View style={styles.message}>
          <MessageState pose="searching" title={"該当する記録が\n見つかりませんでした"} />
          <DateRangeBadge dateRange={dateRange} />
          <AppText color="textSecondary" align="center">
            時期やことばを変えてみてください。
          </AppText>
        </View>
      </AnswerCard>
      {(canRetry || onRewrite) && (
        <ListSection title={hasSuggestion ? "こんなきき方はどうですか？" : undefined}>
          {keywordMatchCount > 0 && (
            <ListRow
              icon={Search}
              label="キーワードでさがす"
              description={`同じことばの記録が${keywordMatchCount}件あります`}
              onPress={onShowKeywordMatches}
            />
          )}
          {canRetry && (
            <ListRow
              icon={CalendarRange}
              label="期間をしぼらずにさがす"
              description="検索の回数には数えません"
              onPress={onRemoveDateRange}
            />
          )}
          {onRewrite && <ListRow icon={Pencil} label="質問を書きなおす" onPress={onRewrite} />}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm }
});

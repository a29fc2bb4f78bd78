import { useLocalSearchParams } from "expo-router";

import AppText from "../../../components/common/AppText";
import OfflineNotice from "../../../components/common/OfflineNotice";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import AnswerFailure from "../../../components/search/AnswerFailure";
import AnswerLoading from "../../../components/search/AnswerLoading";
import HistoryPlaceholder from "../../../components/search/HistoryPlaceholder";
import SearchAnswer from "../../../components/search/SearchAnswer";
import { useSearchMutation } from "../../../hooks/search";
import { useSearchHistoryQuery } from "../../../hooks/searchHistory";
import { formatJapaneseDate } from "../../../utils/dateFormat";

export default function StoredAnswerScreen() {
  const { queryId } = useLocalSearchParams();
  const history = useSearchHistoryQuery();
  const retry = useSearchMutation();
  const searchQuery = retry.data ?? history.data?.find(({ id }) => id === queryId);
  const removeDateRange = () => retry.mutate({ queryId });

  if (!searchQuery) {
    return (
      <Screen header={<ScreenHeader />}>
        <HistoryPlaceholder
          history={history}
          emptyTitle="この回答は見つかりません"
          emptyMessage="もとになったひとこまを削除すると、回答も削除されます。"
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={`${formatJapaneseDate(searchQuery.createdAt)}の質問`} />}
    >
      <AppText variant="title2">{searchQuery.question}</AppText>
      {searchQuery.canRetryWithoutDateRange && (
        <OfflineNotice message="つながると、期間をしぼらずにさがせます。" />
      )}
      {retry.isPending && <AnswerLoading />}
      {retry.isError && <AnswerFailure error={retry.error} onRetry={removeDateRange} />}
      {(retry.isIdle || retry.isSuccess) && (
        <SearchAnswer searchQuery={searchQuery} onRemoveDateRange={removeDateRange} />
      )}
    </Screen>
  );
}

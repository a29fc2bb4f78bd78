import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import HistoryList from "../../components/search/HistoryList";
import HistoryPlaceholder from "../../components/search/HistoryPlaceholder";
import { useSearchHistoryQuery } from "../../hooks/searchHistory";

export default function SearchHistoryScreen() {
  const history = useSearchHistoryQuery();
  const loadNextPage = () => history.hasNextPage && !history.isFetching && history.fetchNextPage();

  return (
    <Screen header={<ScreenHeader title="これまでの質問" />}>
      {history.data?.length > 0 ? (
        <HistoryList searchQueries={history.data} onEndReached={loadNextPage} />
      ) : (
        <HistoryPlaceholder
          history={history}
          emptyTitle="質問の履歴はありません"
          emptyMessage="きいたことは、ここで読みかえせます。"
        />
      )}
    </Screen>
  );
}

import { ScrollView, StyleSheet } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import { useKeywordMatches } from "../../hooks/keywordSearch";
import { useIsOnline } from "../../hooks/network";
import AnswerFailure from "./AnswerFailure";
import AnswerLoading from "./AnswerLoading";
import EmptyDiaryBanner from "./EmptyDiaryBanner";
import ExampleQuestions from "./ExampleQuestions";
import KeywordMatches from "./KeywordMatches";
import RecentQuestions from "./RecentQuestions";
import SearchAnswer from "./SearchAnswer";
import SearchOfflineBanner from "./SearchOfflineBanner";

/** Shows the state of form, the result of useQuestionForm. */
export default function SearchBody({ form, onFocusField }) {
  const isOnline = useIsOnline();
  const matches = useKeywordMatches(form.text);
  const offlineBanner = !isOnline && <SearchOfflineBanner />;

  if (form.isPending) {
    return (
      <Page key="loading">
        {offlineBanner}
        <AnswerLoading />
      </Page>
    );
  }
  if (form.error) {
    return (
      <Page key="failure">
        {offlineBanner}
        <AnswerFailure
          error={form.error}
          onRetry={form.repeatRequest}
          onShowKeywordMatches={form.dismissResult}
        />
      </Page>
    );
  }
  if (form.searchQuery) {
    return (
      <Page key="answer">
        {offlineBanner}
        <SearchAnswer
          searchQuery={form.searchQuery}
          keywordMatchCount={matches.entries.length}
          onShowKeywordMatches={form.dismissResult}
          onRemoveDateRange={form.removeDateRange}
          onAskAnother={() => form.changeText("")}
          onRewrite={onFocusField}
        />
      </Page>
    );
  }
  if (matches.keywords.length > 0 && !form.isDiaryEmpty) {
    return <KeywordMatches text={form.text} matches={matches} />;
  }

  return (
    <Page key="idle">
      {form.isDiaryEmpty && <EmptyDiaryBanner />}
      {offlineBanner}
      {isOnline && <ExampleQuestions onSubmit={form.submitQuestion} onFill={form.changeText} />}
      <RecentQuestions />
    </Page>
  );
}

/** Each state gives its Page a key, so that it starts scrolled to the top. */
function Page({ children }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.lg }
});

import { useMutation } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { askQuestion, retryWithoutDateRange } from "../api/search";
import { MAX_QUESTION_LENGTH } from "../constants/limits";
import { useServices } from "../contexts/ServicesContext";
import { useApiClient, useDiaryData } from "../contexts/SessionContext";
import { validateText } from "../utils/entryRules";
import { openPaywall } from "../utils/navigation";
import { useAccountQuery } from "./account";
import { useEntries } from "./entries";
import { useIsOnline } from "./network";
import { useSearchInvalidation } from "./searchHistory";

// Entries are pushed before photos, so a question need not wait for the whole sync.
const SYNC_TIMEOUT_MS = 3000;

const isDailyLimitError = (error) => error?.code === "daily_search_limit_reached";

/** Takes { question }, or { queryId } to repeat a no-match without its date range. */
export function useSearchMutation() {
  const apiClient = useApiClient();
  const { haptics } = useServices();
  const { entryStore, syncScheduler } = useDiaryData();

  return useMutation({
    async mutationFn({ question, queryId }) {
      if (entryStore.getState().unsyncedEntryCount > 0) {
        const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
        await Promise.race([syncScheduler.requestSync(), timeout]);
      }
      const { timeZone } = getCalendars()[0];
      return queryId
        ? retryWithoutDateRange(apiClient, { queryId, timeZone })
        : askQuestion(apiClient, { question, timeZone });
    },
    onError(error) {
      if (!isDailyLimitError(error)) return;
      haptics.playWarning();
      openPaywall("search");
    },
    onSettled: useSearchInvalidation()
  });
}

/** Calls onDeleted when an entry that searchQuery cites leaves this phone's diary. */
function useCitedEntryDeletion(searchQuery, onDeleted) {
  const { entryStore } = useDiaryData();

  useEffect(() => {
    if (!searchQuery) return;
    const hasEntry = (entryId) => entryStore.getEntry(entryId) !== null;
    const shownEntryIds = searchQuery.citedEntryIds.filter(hasEntry);
    return entryStore.subscribe(() => {
      if (!shownEntryIds.every(hasEntry)) onDeleted();
    });
  }, [entryStore, onDeleted, searchQuery]);
}

/** The state of the Search tab: the typed question and its answer. */
export function useQuestionForm() {
  const [text, setText] = useState("");
  const { data, error, variables, isPending, mutate, reset } = useSearchMutation();
  const isOnline = useIsOnline();
  const isPro = useAccountQuery().data?.plan === "pro";
  const { entries, isLoading } = useEntries({ isPaused: !useIsFocused() });
  const isDiaryEmpty = entries.length === 0 && !isLoading;
  const isBlocked = isDailyLimitError(error);
  const question = text.trim();
  const textError = validateText(question, MAX_QUESTION_LENGTH);
  const canSubmit = question !== "" && !textError && isOnline && !isPending && !isDiaryEmpty;

  // An answer quotes its entries, so it must not outlive them.
  useCitedEntryDeletion(data, reset);

  useEffect(() => {
    if (isBlocked && isPro) mutate(variables);
  }, [isBlocked, isPro, mutate, variables]);

  function changeText(newText) {
    setText(newText);
    reset();
  }

  function submitQuestion(newQuestion) {
    Keyboard.dismiss();
    setText(newQuestion);
    mutate({ question: newQuestion });
  }

  return {
    text,
    textError,
    canSubmit,
    isDiaryEmpty,
    isPending,
    searchQuery: data,
    error: isBlocked ? null : error,
    changeText,
    submitQuestion,
    submitText: () => canSubmit && submitQuestion(question),
    repeatRequest: () => mutate(variables),
    removeDateRange: () => mutate({ queryId: data.id }),
    dismissResult: reset
  };
}

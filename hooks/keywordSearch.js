import { useIsFocused } from "expo-router";
import { useMemo } from "react";

import { getSearchableText, matchesKeywords, parseKeywords } from "../utils/keywordSearch";
import { useEntries } from "./entries";
import { useNextFrameValue } from "./nextFrame";

/** Returns the entries on this phone that contain every word of text, newest first. */
export function useKeywordMatches(text) {
  const entries = useNextFrameValue(useEntries({ isPaused: !useIsFocused() }).entries, []);
  // Computed between the tab's first frame and the first keystroke, so typing only compares strings.
  const searchableTexts = useMemo(() => entries.map(getSearchableText), [entries]);

  return useMemo(() => {
    const keywords = parseKeywords(text);
    const isMatch = (_entry, index) => matchesKeywords(searchableTexts[index], keywords);
    return { keywords, entries: keywords.length > 0 ? entries.filter(isMatch) : [] };
  }, [entries, searchableTexts, text]);
}

import { useRef } from "react";

import Screen from "../../components/common/Screen";
import QuestionField from "../../components/search/QuestionField";
import SearchBody from "../../components/search/SearchBody";
import SearchHeader from "../../components/search/SearchHeader";
import { useQuestionForm } from "../../hooks/search";

export default function SearchScreen() {
  const form = useQuestionForm();
  const inputRef = useRef(null);

  return (
    <Screen edges={[]}>
      <SearchHeader textError={form.textError}>
        <QuestionField form={form} inputRef={inputRef} />
      </SearchHeader>
      <SearchBody form={form} onFocusField={() => inputRef.current.focus()} />
    </Screen>
  );
}

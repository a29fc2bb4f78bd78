import { useLocalSearchParams } from "expo-router";

import EntryEditorLoader from "../../components/compose/EntryEditorLoader";

export default function ComposeScreen() {
  const { entryId, date } = useLocalSearchParams();

  return <EntryEditorLoader key={entryId} entryId={entryId} date={date} />;
}

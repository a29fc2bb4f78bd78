import { useState } from "react";

import { useStoredDraft } from "../../hooks/drafts";
import { useEntry } from "../../hooks/entries";
import LoadingScreen from "../common/LoadingScreen";
import MessageScreen from "../common/MessageScreen";
import ScreenHeader from "../common/ScreenHeader";
import EntryEditor from "./EntryEditor";

/** Opens the editor once its entry and stored draft are read. Without entryId the entry is new. */
export default function EntryEditorLoader({ entryId, date }) {
  const { entry, isLoading: isEntryLoading } = useEntry(entryId);
  const { storedDraft, isLoading: isDraftLoading } = useStoredDraft(entryId ? "edit" : "new");
  // The editor stays open when another phone deletes the entry, so that the edit is not lost.
  const [openedEntry, setOpenedEntry] = useState(entry);
  if (entry && !openedEntry) setOpenedEntry(entry);

  const ownDraft = !entryId || storedDraft?.entryId === entryId ? storedDraft : null;
  const isEntryMissing = Boolean(entryId) && !openedEntry;
  const header = <ScreenHeader leading="close" />;

  if (isDraftLoading || (isEntryMissing && isEntryLoading))
    return <LoadingScreen header={header} />;
  if (isEntryMissing && !ownDraft) {
    return (
      <MessageScreen
        header={header}
        pose="searching"
        title="このひとこまは見つかりません"
        message="すでに削除されたようです。"
      />
    );
  }
  return <EntryEditor entry={openedEntry} date={date} storedDraft={ownDraft} />;
}

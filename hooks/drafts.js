import { router, useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { useDiaryData } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";
import { loadDraft, storeDraft } from "../storage/drafts";
import { isDraftSaved } from "../utils/draft";
import { dismissToTimeline } from "../utils/navigation";
import { usePhotoPreparation } from "./photoCapture";

async function loadUnsavedDraft({ userStorage, entryStore }, kind) {
  const draft = await loadDraft(userStorage, kind);
  if (!draft?.entryId) return draft;
  await entryStore.waitUntilLoaded();
  if (!isDraftSaved(draft, entryStore.getEntry(draft.entryId))) return draft;
  // If the removal fails, the next load repeats it.
  await storeDraft(userStorage, kind, null).catch(() => {});
  return null;
}

/** Reads the draft of `kind` that an earlier process left behind. */
export function useStoredDraft(kind) {
  const diary = useDiaryData();
  const [result, setResult] = useState(null);

  useEffect(() => {
    loadUnsavedDraft(diary, kind).then((draft) => setResult({ kind, draft }));
  }, [diary, kind]);

  return { storedDraft: result?.draft, isLoading: result?.kind !== kind };
}

/**
 * Keeps `draft` in storage while it has changes, and holds any navigation away from it until the
 * user answers the dialog that `discardDialog` configures.
 *
 * @param {{id: string}[]} options.photos Deleted on closing, except those that a saved entry lists.
 */
export function useDraftProtection({ kind, draft, hasChanges, photos }) {
  const { userStorage, entryStore, lastSave } = useDiaryData();
  const { discardPhotos } = usePhotoPreparation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exit, setExit] = useState(null);
  const [hasStorageError, setHasStorageError] = useState(false);
  const unsavedDraft = hasChanges && !exit ? draft : null;

  usePreventRemove(unsavedDraft !== null, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    storeDraft(userStorage, kind, unsavedDraft).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true)
    );
  }, [userStorage, kind, unsavedDraft]);

  // Navigation waits for the render in which usePreventRemove has released the screen.
  const leaveScreen = useEffectEvent(() => {
    discardPhotos(photos);
    const savedEntry = entryStore.getEntry(exit.savedEntryId);
    if (savedEntry) lastSave.updateState({ entry: savedEntry });
    if (exit.action) navigation.dispatch(exit.action);
    else dismissToTimeline(navigation, { hasNewEntry: kind !== "edit" });
  });
  useEffect(() => {
    if (exit) leaveScreen();
  }, [exit]);

  return {
    hasStorageError,
    isComplete: exit?.action === null,
    /** Timeline reveals the entry of savedEntryId, if there is one. */
    returnToTimeline: (savedEntryId) =>
      setExit((current) => current ?? { action: null, savedEntryId }),
    discardDialog: {
      isVisible: blockedAction !== null && !exit,
      onClose: () => setBlockedAction(null),
      onDiscard: () => setExit((current) => current ?? { action: blockedAction })
    }
  };
}

async function findDraftRoute(diary) {
  const editDraft = await loadUnsavedDraft(diary, "edit");
  if (editDraft) return { pathname: "/compose", params: { entryId: editDraft.entryId } };
  if (await loadUnsavedDraft(diary, "new")) return "/compose";
  return (await loadUnsavedDraft(diary, "import")) ? "/photo-import" : null;
}

/**
 * Reopens the editor of a stored draft once. When a link or a reminder has opened another screen,
 * it waits until that screen closes: editing a different entry would overwrite an "edit" draft.
 */
export function useDraftRestoration() {
  const diary = useDiaryData();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isCompleteRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isCompleteRef.current) return;
      findDraftRoute(diary).then((route) => {
        if (route && !navigation.isFocused()) return;
        isCompleteRef.current = true;
        if (!route) return;
        router.navigate(route);
        showToast("書きかけのひとこまをひらきました");
      });
    }, [diary, navigation, showToast])
  );
}

import { useMemo, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import {
  buildEntryFields,
  buildPhotoRecord,
  createEditDraft,
  createNewDraft,
  editDraft,
  findCaptureTime,
  getChangedFields,
  getDraftFields,
  getInitialFields,
  hasChanges,
  listRemovedPhotoIds,
  rebaseUneditedFields,
  removeDraftPhoto
} from "../utils/draft";
import { isEntryEmpty, validateEntry } from "../utils/entryRules";
import { getFirstErrorMessage, STORAGE_ERROR_MESSAGE } from "../utils/inputMessages";
import { useDraftPhotos } from "./draftPhotos";
import { useDraftProtection } from "./drafts";
import { useEntry, useEntryActions } from "./entries";
import { usePhotoFiles } from "./photos";

/** The process can end between deleting a removed photo's file and storing the draft. */
function removeMissingPhotos(draft, photoFiles) {
  return draft.newPhotos
    .filter(({ id }) => photoFiles.getPhotoUri(id) === null)
    .reduce((result, { id }) => removeDraftPhoto(result, id), draft);
}

/** Returns the draft, based on the latest copy of its entry, and a function that updates it. */
function useDraftState({ entry, date, storedDraft }) {
  const { crypto } = useServices();
  const photoFiles = usePhotoFiles();
  const [state, setState] = useState(() => {
    if (storedDraft) return removeMissingPhotos(storedDraft, photoFiles);
    if (entry) return createEditDraft(entry);
    return createNewDraft({ entryId: crypto.generateId(), now: new Date(), date });
  });
  const savedEntry = useEntry(state.entryId).entry;
  const draft = useMemo(() => rebaseUneditedFields(state, savedEntry), [state, savedEntry]);

  return [
    draft,
    (update) => setState((current) => update(rebaseUneditedFields(current, savedEntry)))
  ];
}

/** The state and actions of Compose, starting from storedDraft, else entry, else a new entry. */
export function useEntryEditor({ entry, date, storedDraft }) {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const entryActions = useEntryActions();
  const [draft, updateDraft] = useDraftState({ entry, date, storedDraft });
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = useEntry(draft.entryId).entry !== null;
  const photos = useDraftPhotos(draft, updateDraft);
  const isLoadingPhotos = photos.loadingCount > 0;
  const { discardDialog, hasStorageError, returnToTimeline } = useDraftProtection({
    kind: draft.isNew ? "new" : "edit",
    draft,
    // An empty draft is stored while the camera is open, so that a relaunch recovers the shot.
    hasChanges: hasChanges(draft) || isLoadingPhotos,
    photos: draft.newPhotos
  });
  const fields = getDraftFields(draft);

  /** After a successful save, isSaving stays true while Compose closes. */
  async function saveDraft() {
    const errorMessage = getFirstErrorMessage(validateEntry(buildEntryFields(fields), new Date()));
    if (errorMessage) {
      haptics.playWarning();
      showToast(errorMessage, "error");
      return;
    }
    setIsSaving(true);
    const changes = isSaved ? getChangedFields(draft) : getInitialFields(draft);
    const removedPhotoIds = listRemovedPhotoIds(draft);
    try {
      await entryActions.saveEntry(
        { id: draft.entryId, ...buildEntryFields(changes), removedPhotoIds },
        draft.newPhotos.map(buildPhotoRecord)
      );
    } catch {
      showToast(STORAGE_ERROR_MESSAGE, "error");
      setIsSaving(false);
      return;
    }
    photos.applyPlaceLookups();
    haptics.playSuccess();
    showToast(draft.isNew ? "ひとこまをのこしました" : "ひとこまを保存しました", "success");
    returnToTimeline(draft.entryId);
  }

  async function deleteEntry() {
    try {
      await entryActions.deleteEntry(draft.entryId);
      haptics.playWarning();
      showToast("ひとこまを削除しました");
      returnToTimeline();
    } catch {
      showToast("削除できませんでした。端末の空き容量をご確認ください。", "error");
    }
  }

  return {
    isNew: draft.isNew,
    fields,
    savedFields: draft.baseFields,
    captureTime: findCaptureTime(draft),
    canSave: !isEntryEmpty(fields) && !isLoadingPhotos && !isSaving,
    isSaving,
    photos,
    discardDialog,
    hasStorageError,
    editFields: (changes) => updateDraft((current) => editDraft(current, changes)),
    saveDraft,
    deleteEntry
  };
}

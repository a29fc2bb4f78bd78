const DELETION = "deletion";
// Marking a favorite does not restore a deleted entry.
const RESTORING_FIELDS = ["note", "occurredAt", "placeName", "photoIds", "tags"];

function compareEdits(first, second) {
  return first.time - second.time || (first.mutationId < second.mutationId ? -1 : 1);
}

/**
 * Predicts the final diary from the users' actions, without the app's or the server's code.
 *
 * An edit happens at the phone's clock time, or 1 ms after the edits that it replaces on that phone
 * if that is later. The oracle computes these times itself. Of the app's stamps it reads only the
 * mutation ids, which identify the edits that a phone was showing and break ties.
 */
export function createOracle() {
  const edits = [];
  const entryIdsByAddedPhotoId = new Map();
  const removedIds = new Set();

  function findEdit(field, stamp) {
    return edits.find((edit) => edit.field === field && edit.mutationId === stamp?.mutationId);
  }

  function recordEdit({ shownStamps, clockTime, ...edit }, replacedFields) {
    const replacedEdits = replacedFields.flatMap(
      (field) => findEdit(field, shownStamps[field]) ?? []
    );
    const time = Math.max(clockTime, ...replacedEdits.map((replacedEdit) => replacedEdit.time + 1));
    edits.push({ ...edit, time });
  }

  function listEdits(entryId) {
    return edits.filter((edit) => edit.entryId === entryId).sort(compareEdits);
  }

  function findLatestEdit(entryId, fields) {
    return listEdits(entryId).findLast((edit) => fields.includes(edit.field));
  }

  function isEntryDeleted(entryId) {
    return findLatestEdit(entryId, [DELETION, ...RESTORING_FIELDS])?.field === DELETION;
  }

  /** Returns the id, and the latest value of each field that a user has edited. */
  function predictEntry(entryId) {
    const fieldEdits = listEdits(entryId).filter((edit) => edit.field !== DELETION);
    const values = Object.fromEntries(fieldEdits.map(({ field, value }) => [field, value]));
    return { id: entryId, ...values };
  }

  /** A merge can move a photo, so these are its first entry and each one that showed it. */
  function listPhotoEntryIds(photoId) {
    const showingEdits = edits.filter((edit) => edit.shownPhotoIds.includes(photoId));
    return [entryIdsByAddedPhotoId.get(photoId), ...showingEdits.map((edit) => edit.entryId)];
  }

  const listPhotoIds = () => [...entryIdsByAddedPhotoId.keys()];

  return {
    /** action is { entryId, mutationId, clockTime, shownStamps, shownPhotoIds }. */
    recordSave(action, { addedPhotoIds, removedPhotoIds = [], ...changedValues }) {
      addedPhotoIds.forEach((photoId) => entryIdsByAddedPhotoId.set(photoId, action.entryId));
      removedPhotoIds.forEach((photoId) => removedIds.add(photoId));
      for (const [field, value] of Object.entries(changedValues)) {
        recordEdit({ ...action, field, value }, [field, DELETION]);
      }
    },

    recordDeletion(action) {
      recordEdit({ ...action, field: DELETION }, Object.keys(action.shownStamps));
    },

    /** Predicts the entries that a user has edited and that are not deleted. */
    predictEntries: () =>
      [...new Set(edits.map((edit) => edit.entryId))]
        .filter((entryId) => !isEntryDeleted(entryId))
        .map(predictEntry),

    /**
     * Returns the photos that no user removed, and whose entry is not deleted. With
     * isNearPhotoLimit, it also omits those of a restored entry, which may no longer fit the plan.
     */
    predictKeptPhotoIds({ isNearPhotoLimit }) {
      const hasDeletion = (entryId) => findLatestEdit(entryId, [DELETION]) !== undefined;
      const canLosePhotos = isNearPhotoLimit ? hasDeletion : isEntryDeleted;
      return listPhotoIds().filter(
        (photoId) => !removedIds.has(photoId) && !listPhotoEntryIds(photoId).some(canLosePhotos)
      );
    },

    /** A cleared note can return once the entry has none of the photos shown at the clearing. */
    listAllowedNotes({ id, photoIds }) {
      const noteEdits = listEdits(id).filter((edit) => edit.field === "note");
      const { value = "", shownPhotoIds = [] } = noteEdits.at(-1) ?? {};
      const hasContent =
        value !== "" || shownPhotoIds.some((shownId) => photoIds.includes(shownId));
      return hasContent ? [value] : [value, ...noteEdits.map((edit) => edit.value)];
    },

    predictEntry,
    isEntryDeleted,
    isPhotoRemoved: (photoId) => removedIds.has(photoId),
    listPhotoIds
  };
}

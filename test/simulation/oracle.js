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

  function predictEntry(entryId) {
    const values = {};
    let isDeleted = true;
    for (const { field, value } of listEdits(entryId)) {
      if (field !== DELETION) values[field] = value;
      if (field === DELETION || RESTORING_FIELDS.includes(field)) isDeleted = field === DELETION;
    }
    return isDeleted ? [] : [{ id: entryId, ...values }];
  }

  return {
    /** action is { entryId, mutationId, clockTime, shownStamps }. */
    recordSave(action, changedValues) {
      for (const [field, value] of Object.entries(changedValues)) {
        recordEdit({ ...action, field, value }, [field, DELETION]);
      }
    },

    recordDeletion(action) {
      recordEdit({ ...action, field: DELETION }, Object.keys(action.shownStamps));
    },

    /** Returns the id and the latest value of each field, for the entries that are not deleted. */
    predictEntries: () => [...new Set(edits.map((edit) => edit.entryId))].flatMap(predictEntry),

    listPhotoIds: () => [
      ...new Set(edits.flatMap(({ field, value }) => (field === "photoIds" ? value : [])))
    ],

    /** Whether a later deletion or edit removed the photo, even if another edit listed it again. */
    wasPhotoRemoved(entryId, photoId) {
      const listings = listEdits(entryId)
        .filter((edit) => ["photoIds", DELETION].includes(edit.field))
        .map(({ value = [] }) => value.includes(photoId));
      return listings.includes(false, listings.indexOf(true));
    }
  };
}

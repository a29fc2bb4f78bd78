/** An account has at most one unsaved draft of each kind: "new", "edit" and "import". */
const getValueName = (kind) => `draft/${kind}`;

/** Resolves null when there is no draft or it is unreadable, so that the editor always opens. */
export function loadDraft(userStorage, kind) {
  return userStorage.getValue(getValueName(kind)).catch(() => null);
}

/** A null draft removes the stored one. */
export function storeDraft(userStorage, kind, draft) {
  const name = getValueName(kind);
  return draft === null ? userStorage.removeValue(name) : userStorage.setValue(name, draft);
}

// Preferences belong to the phone, not to an account. They are not encrypted: store no diary text.
const getKey = (name) => `preferences/${name}`;

/** Resolves null when the preference has never been set. */
export async function loadPreference(keyValueStore, name) {
  return JSON.parse(await keyValueStore.getItem(getKey(name)));
}

export function savePreference(keyValueStore, name, value) {
  return keyValueStore.setItem(getKey(name), JSON.stringify(value));
}

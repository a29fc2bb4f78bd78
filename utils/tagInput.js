import { normalizeTag } from "./text";

// A space separates tags only beside kana or kanji, so that "New York" stays one tag.
const TAG_SEPARATOR_PATTERN = /[、,]|\s#|(?<=[\u3005-\u9fff])[\s#]|\s(?=[\u3005-\u9fff])/;

/** Appends the new tags in text, which may list several: "海、夕日", "海 夕日" or "#海 #夕日". */
export function addTypedTags(tags, text) {
  const typedTags = text.normalize("NFKC").split(TAG_SEPARATOR_PATTERN).map(normalizeTag);
  return [...new Set([...tags, ...typedTags.filter(Boolean)])];
}

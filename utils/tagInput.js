import { normalizeTag } from "./text";

const TAG_SEPARATOR_PATTERN = /[、,]|\s#/;

/** Appends the new tags in text, which may list several: "海、夕日" or "#海 #夕日". */
export function addTypedTags(tags, text) {
  const typedTags = text.normalize("NFKC").split(TAG_SEPARATOR_PATTERN).map(normalizeTag);
  return [...new Set([...tags, ...typedTags.filter(Boolean)])];
}

import { formatTag } from "./entryFormat";
import { foldText } from "./text";

// A character with the voiced sound marks that follow it, as in the half-width ｶﾞ.
const CHARACTER_PATTERN = /[^][\u3099\u309a\uff9e\uff9f]*/gu;

const foldedTextCache = new WeakMap();

/** Returns the folded note, place and tags. An entry object is folded once. */
export function getSearchableText(entry) {
  let text = foldedTextCache.get(entry);
  if (text === undefined) {
    text = foldText([entry.note, entry.placeName, ...entry.tags.map(formatTag)].join("\n"));
    foldedTextCache.set(entry, text);
  }
  return text;
}

export function parseKeywords(text) {
  return foldText(text).split(/\s+/).filter(Boolean);
}

export function matchesKeywords(searchableText, keywords) {
  return keywords.every((keyword) => searchableText.includes(keyword));
}

/** Returns the sorted, disjoint `{ start, end }` offsets at which keywords occur in text. */
export function findKeywordRanges(text, keywords) {
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join("");
  const isMatched = Array(foldedText.length).fill(false);
  for (const keyword of keywords) {
    for (let index = 0; index < foldedText.length; index += 1) {
      if (foldedText.startsWith(keyword, index))
        isMatched.fill(true, index, index + keyword.length);
    }
  }

  const ranges = [];
  let start = 0;
  let foldedStart = 0;
  characters.forEach((character, index) => {
    const end = start + character.length;
    const foldedEnd = foldedStart + foldedCharacters[index].length;
    if (isMatched.slice(foldedStart, foldedEnd).includes(true)) {
      if (ranges.at(-1)?.end === start) ranges.at(-1).end = end;
      else ranges.push({ start, end });
    }
    [start, foldedStart] = [end, foldedEnd];
  });
  return ranges;
}

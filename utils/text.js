const KATAKANA_TO_HIRAGANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

/** Counts as the server does: a surrogate pair such as 𠮷 or 🍣 is one character. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns whether text contains NUL or a lone surrogate, which the server rejects. */
export function hasInvalidCharacters(text) {
  return [...text].some((character) => /^[\0\ud800-\udfff]$/.test(character));
}

/** Returns the stored form of a typed tag: "　＃Ｃａｆｅ " becomes "cafe". */
export function normalizeTag(text) {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^[#\s]+/, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Removes differences of width, case and kana type: "ｶﾌｪ", "カフェ" and "かふぇ" fold alike. */
export function foldText(text) {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ァ-ヶヽヾ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    );
}

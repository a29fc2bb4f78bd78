import {
  findKeywordRanges,
  getSearchableText,
  matchesKeywords,
  parseKeywords
} from "../../utils/keywordSearch";
import { buildEntry } from "../support/factories";

const entry = buildEntry({ note: "IKEAでパンケーキ", placeName: "立川", tags: ["買い物"] });

const matchesText = (text) => matchesKeywords(getSearchableText(entry), parseKeywords(text));

test.each(["ｉｋｅａ", "ﾊﾟﾝｹｰｷ", "ぱんけーき", "立川", "#買い物", "　パン　立川 "])(
  "%j matches the entry",
  (text) => {
    expect(matchesText(text)).toBe(true);
  }
);

test("every keyword must occur", () => {
  expect(matchesText("パン 渋谷")).toBe(false);
});

test.each([
  ["🍞とﾊﾟﾝ", "ぱん", ["ﾊﾟﾝ"]],
  ["海、また海", "海", ["海", "海"]],
  ["パンケーキ", "パン ンケ", ["パンケ"]],
  ["5㌔走った", "走", ["走"]]
])("highlights the original characters of %j for %j", (note, text, expectedParts) => {
  const ranges = findKeywordRanges(note, parseKeywords(text));

  expect(ranges.map(({ start, end }) => note.slice(start, end))).toEqual(expectedParts);
});

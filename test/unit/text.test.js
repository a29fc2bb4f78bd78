import { countCodePoints, foldText, normalizeTag } from "../../utils/text";

test("a surrogate pair counts as one character", () => {
  expect(countCodePoints(`${"あ".repeat(198)}𠮷🍣`)).toBe(200);
});

test.each([
  ["　＃Ｃａｆｅ ", "cafe"],
  ["ｶﾌｪ", "カフェ"],
  ["# 朝　 ごはん", "朝 ごはん"],
  ["#", ""]
])("the tag %j is stored as %j", (text, expectedTag) => {
  expect(normalizeTag(text)).toBe(expectedTag);
});

test.each([
  ["ﾗｰﾒﾝ", "らーめん"],
  ["ﾊﾟﾌｪ", "ぱふぇ"],
  ["ヴィラ", "ゔぃら"],
  ["ＵＳＪ２０２６", "usj2026"]
])("%j folds to %j", (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

import { addTypedTags } from "../../utils/tagInput";

test.each([
  ["夕日、かき氷", ["海", "夕日", "かき氷"]],
  ["＃夕日　＃Ｃａｆｅ", ["海", "夕日", "cafe"]],
  ["＃夏休み ﾐｻｷ", ["海", "夏休み", "ミサキ"]],
  ["BBQ　夏 2026", ["海", "bbq", "夏", "2026"]],
  ["#夕日#花火", ["海", "夕日", "花火"]],
  ["C#", ["海", "c#"]],
  ["New York", ["海", "new york"]],
  [" #海 ", ["海"]],
  ["#、", ["海"]]
])("typing the tags %j gives %j", (text, expected) => {
  expect(addTypedTags(["海"], text)).toEqual(expected);
});

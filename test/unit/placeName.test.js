import { listRecentPlaceNames, shortenPlaceName } from "../../utils/placeName";

test.each([
  ["神奈川県 藤沢市 江の島", "江の島"],
  ["神奈川県 藤沢市", "藤沢市"],
  ["山梨県 南都留郡 河口湖", "河口湖"],
  ["Blue Bottle Coffee", "Blue Bottle Coffee"]
])("%s is shortened to %s", (placeName, expected) => {
  expect(shortenPlaceName(placeName)).toBe(expected);
});

test("recent places are the six newest distinct names", () => {
  const entries = ["a", null, "a", ..."bcdefg"].map((placeName) => ({ placeName }));

  expect(listRecentPlaceNames(entries)).toEqual([..."abcdef"]);
});

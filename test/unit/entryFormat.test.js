import { formatEntryText } from "../../utils/entryFormat";
import { buildEntry } from "../support/factories";

test("a card's text omits the note's blank lines", () => {
  expect(formatEntryText(buildEntry({ note: "朝\n\n　\n夜" }))).toBe("朝\n夜");
});

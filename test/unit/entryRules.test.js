import { validateEntry } from "../../utils/entryRules";
import { buildEntry } from "../support/factories";

const NOW = new Date("2026-09-01T00:00:00Z");

test.each([
  ["200 code points", { note: `${"あ".repeat(198)}𠮷🍣` }],
  ["a photo and no note", { note: "", photoIds: ["a"] }],
  ["a time within the clock tolerance", { occurredAt: "2026-09-01T00:05:00Z" }]
])("an entry with %s is valid", (_, fields) => {
  expect(validateEntry(buildEntry(fields), NOW)).toEqual({});
});

test.each([
  ["only spaces", { note: " 　\n" }, { content: "empty" }],
  ["201 characters", { note: "あ".repeat(201) }, { note: "tooLong" }],
  ["NUL", { note: "海\0" }, { note: "invalidCharacters" }],
  ["a lone surrogate", { placeName: "海\ud83c" }, { placeName: "invalidCharacters" }],
  ["nine tags", { tags: [..."123456789"] }, { tags: "tooMany" }],
  ["a tag of 31 characters", { tags: ["あ".repeat(31)] }, { tags: "tooLong" }],
  ["five photos", { photoIds: [..."abcde"] }, { photoIds: "tooMany" }],
  ["a future time", { occurredAt: "2026-09-01T00:05:01Z" }, { occurredAt: "future" }]
])("an entry with %s is invalid", (_, fields, expectedErrors) => {
  expect(validateEntry(buildEntry(fields), NOW)).toEqual(expectedErrors);
});

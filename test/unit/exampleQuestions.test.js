import { listExampleQuestions } from "../../utils/exampleQuestions";
import { buildEntry } from "../support/factories";

const TODAY = "2027-01-15";

function listAnswerableQuestions(entries) {
  return listExampleQuestions(entries, TODAY)
    .filter((example) => example.isAnswerable)
    .map((example) => example.question);
}

test("examples follow the diary's dates, tags and places", () => {
  const entry = buildEntry({ placeName: "群馬県 草津", tags: ["温泉"] });

  expect(listAnswerableQuestions([entry])).toEqual([
    "去年の夏、どこに行った？",
    "最後に温泉に行ったのはいつ？",
    "草津に行ったのはいつ？"
  ]);
});

test.each([
  ["2027-01-15", "今日"],
  ["2027-01-14", "きのう"],
  ["2027-01-13", "2027年1月13日"]
])("one plain note on %s is enough for three answerable examples", (date, dayName) => {
  const entry = buildEntry({ placeName: "自宅", occurredAt: `${date}T03:00:00.000Z` });

  expect(listAnswerableQuestions([entry])).toEqual([
    "最近、どんなことがあった？",
    `${dayName}は何をした？`,
    "今月は何をした？"
  ]);
});

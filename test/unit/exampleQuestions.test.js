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

test("one plain note is enough for three answerable examples", () => {
  const entry = buildEntry({ placeName: "自宅", occurredAt: "2027-01-14T03:00:00.000Z" });

  expect(listAnswerableQuestions([entry])).toEqual([
    "最近、どんなことがあった？",
    "2027年1月14日は何をした？",
    "2027年1月は何をした？"
  ]);
});

import { getMonth, getRelativeDayName, getYear, shiftDate, shiftMonth } from "./calendar";
import { formatJapaneseDate, formatJapaneseYearMonth } from "./dateFormat";

const EXAMPLE_COUNT = 3;
const RECENT_DAY_COUNT = 30;
const HOME_PATTERN = /自宅|^(?:お?家|お?うち)$/;

const QUESTIONS_BY_TAG = {
  富士山: { kind: "scenery", question: "富士山を見たのはいつ？" },
  温泉: { kind: "place", question: "最後に温泉に行ったのはいつ？" },
  ラーメン: { kind: "meal", question: "ラーメンを何回食べた？" },
  映画: { kind: "memory", question: "最後に映画を見たのはいつ？" },
  スイーツ: { kind: "meal", question: "どんな甘いものを食べた？" }
};

const isOuting = ({ placeName }) => Boolean(placeName) && !HOME_PATTERN.test(placeName);

/** Lists the examples in order of preference, each with the test for an entry that answers it. */
function listCandidates(entries, today) {
  const lastYear = getYear(today) - 1;
  const lastMonth = shiftMonth(getMonth(today), -1);
  const recentDate = shiftDate(today, { days: -RECENT_DAY_COUNT });
  const latestSpot = entries.find(isOuting)?.placeName.split(/\s+/).at(-1);
  const latestDate = entries.find((entry) => entry.note)?.localDate ?? today;
  const dayName = getRelativeDayName(latestDate, today) ?? formatJapaneseDate(latestDate);
  const monthName =
    getMonth(latestDate) === getMonth(today) ? "今月" : formatJapaneseYearMonth(latestDate);
  const hasNote = (entry) => entry.note !== "";

  return [
    {
      kind: "summer",
      question: "去年の夏、どこに行った？",
      isAnsweredBy: (entry) =>
        entry.localDate >= `${lastYear}-06` && entry.localDate < `${lastYear}-09` && isOuting(entry)
    },
    {
      kind: "cafe",
      question: "最近行ったカフェは？",
      isAnsweredBy: (entry) => entry.localDate >= recentDate && entry.tags.includes("カフェ")
    },
    ...Object.entries(QUESTIONS_BY_TAG).map(([tag, example]) => ({
      ...example,
      isAnsweredBy: (entry) => entry.tags.includes(tag)
    })),
    { kind: "place", question: `${latestSpot}に行ったのはいつ？`, isAnsweredBy: isOuting },
    {
      kind: "memory",
      question: "先月は、どんなことがあった？",
      isAnsweredBy: (entry) => entry.localDate.startsWith(lastMonth) && hasNote(entry)
    },
    {
      kind: "memory",
      question: "最近、どんなことがあった？",
      isAnsweredBy: (entry) => entry.localDate >= recentDate && hasNote(entry)
    },
    ...[dayName, monthName].map((periodName) => ({
      kind: "date",
      question: `${periodName}は何をした？`,
      isAnsweredBy: hasNote
    }))
  ];
}

/** Returns three `{ kind, question, isAnswerable }`, those that entries can answer first. */
export function listExampleQuestions(entries, today) {
  const examples = listCandidates(entries, today).map(({ isAnsweredBy, ...example }) => ({
    ...example,
    isAnswerable: entries.some(isAnsweredBy)
  }));
  return [
    ...examples.filter((example) => example.isAnswerable),
    ...examples.filter((example) => !example.isAnswerable)
  ].slice(0, EXAMPLE_COUNT);
}

const { subMonths } = require("date-fns");

const { API_URL } = require("./support/environment");
const { test, expect } = require("./support/fixtures");
const { submitQuestion, getAnswerCard, getDateLastYear } = require("./support/search");

const BEACH_ENTRY = {
  note: "海でかき氷",
  placeName: "由比ヶ浜",
  occurredAt: getDateLastYear("08-10"),
  scenes: ["shaved-ice-by-the-sea"]
};

async function listAiRequests(request, question) {
  const { requests } = await (await request.get(`${API_URL}/test/ai-requests`)).json();
  return requests.map((item) => JSON.stringify(item)).filter((text) => text.includes(question));
}

test(
  "the daily limit shows the paywall without an AI call",
  { tag: "@acceptance" },
  async ({ page, request, account, openApp }) => {
    const question = "かき氷を食べたのは、いつだったかな";
    await account.createEntry(BEACH_ENTRY);
    await account.exhaustDailySearches();
    await openApp("/search");

    await submitQuestion(page, question);

    await expect(page.getByRole("button", { name: "プラスをはじめる" })).toBeVisible();
    expect(await listAiRequests(request, question)).toEqual([]);
  }
);

test(
  "a question about last summer names and cites the beach",
  { tag: "@acceptance" },
  async ({ page, account, openApp }) => {
    await account.createEntry(BEACH_ENTRY);
    await account.createEntry({
      note: "カフェでラテ",
      placeName: "代官山",
      occurredAt: subMonths(new Date(), 1)
    });
    await openApp("/search");

    await submitQuestion(page, "去年の夏どこ行った?");

    await expect(getAnswerCard(page)).toContainText("由比ヶ浜");
    await expect(getAnswerCard(page)).toContainText("AIの回答は、正確でないことがあります。");
    await expect(page.getByRole("button", { name: "海でかき氷" })).toBeVisible();
    await expect(page.getByRole("button", { name: "カフェでラテ" })).toHaveCount(0);
  }
);

test(
  "the AI receives an entry's text and nothing of its photo",
  { tag: "@acceptance" },
  async ({ page, request, account, openApp }) => {
    const question = "かき氷を食べた場所を教えて";
    const entry = await account.createEntry(BEACH_ENTRY);
    await openApp("/search");

    await submitQuestion(page, question);
    await expect(getAnswerCard(page)).toBeVisible();

    const [aiRequest] = await listAiRequests(request, question);
    expect(aiRequest).toContain("海でかき氷");
    expect(aiRequest).not.toContain(entry.photoIds[0]);
    expect(aiRequest).not.toMatch(/photo|image|jpe?g|[\w+/]{100}/i);
  }
);

test(
  "after a purchase the sixth question is answered",
  { tag: "@acceptance" },
  async ({ page, account, openApp }) => {
    await account.createEntry(BEACH_ENTRY);
    await account.exhaustDailySearches();
    await openApp("/search");
    await submitQuestion(page, "去年の夏どこ行った?");

    await page.getByRole("button", { name: "プラスをはじめる" }).click();
    await page.getByRole("button", { name: "購入する" }).click();
    await page.getByRole("button", { name: "つづける" }).click();

    await expect(getAnswerCard(page)).toContainText("由比ヶ浜");
    await expect(page.getByText("今日の検索 残り")).toHaveCount(0);
  }
);

test("the retry without a date range and the history cost no search", async ({
  page,
  account,
  openApp
}) => {
  await account.createEntry(BEACH_ENTRY);
  await openApp("/search");
  await submitQuestion(page, "昨日、かき氷をどこで食べた?");

  await page.getByRole("button", { name: "期間をしぼらずにさがす" }).click();
  await page.getByRole("button", { name: "ほかの質問をする" }).click();
  await page.getByRole("button", { name: "昨日、かき氷をどこで食べた?" }).click();

  await expect(getAnswerCard(page)).toContainText("由比ヶ浜");
  expect(await account.sendRequest("GET", "/account")).toMatchObject({ searchesLeftToday: 4 });
});

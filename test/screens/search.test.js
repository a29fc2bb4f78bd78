import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildErrorResponse } from "../fakes/api";
import { typeText, changeOnAnotherPhone } from "../support/compose";
import { buildEntry } from "../support/factories";
import { advanceTime, renderRoute } from "../support/renderRoute";

const entry = buildEntry({ note: "海でカキ氷", placeName: "由比ヶ浜" });
const SUMMER = { startDate: "2026-06-01", endDate: "2026-08-31" };

function buildSearchQuery(overrides) {
  return {
    id: randomUUID(),
    question: "去年の夏どこ行った?",
    answer: "由比ヶ浜へ行きました。",
    citedEntryIds: [entry.id],
    dateRange: null,
    canRetryWithoutDateRange: false,
    createdAt: "2026-09-20T03:00:00.000Z",
    ...overrides
  };
}

function renderSearch({ route = "/search", history = [], routes, ...options } = {}) {
  return renderRoute(route, {
    entries: [entry],
    routes: {
      "GET /search/history": () => ({ queries: history, nextOffset: null }),
      "POST /search": () => buildSearchQuery({ dateRange: SUMMER }),
      ...routes
    },
    ...options
  });
}

async function typeQuestion(text) {
  fireEvent.changeText(screen.getByLabelText("質問"), text);
  await advanceTime();
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
}

async function selectTab(name) {
  fireEvent.press(await screen.findByRole("tab", { name }));
  await advanceTime(1_000);
}

async function submitQuestion(text = "去年の夏どこ行った?") {
  await typeQuestion(text);
  await pressButton("AIにきく");
}

describe("an answer", () => {
  test("shows its text, date range, disclaimer and cited entry", async () => {
    await renderSearch();

    await submitQuestion();

    expect(screen.getByText("由比ヶ浜へ行きました。")).toBeOnTheScreen();
    expect(screen.getByText("2026年6月1日〜8月31日")).toBeOnTheScreen();
    expect(screen.getByText("AIの回答は、正確でないことがあります。")).toBeOnTheScreen();
    expect(screen.getByText("海でカキ氷")).toBeOnTheScreen();
  });

  test("disappears when a cited entry is deleted", async () => {
    const app = await renderSearch();
    await submitQuestion();

    await changeOnAnotherPhone(app, { id: entry.id, deletedAt: entry.occurredAt });

    expect(screen.queryByText("由比ヶ浜へ行きました。")).not.toBeOnTheScreen();
  });

  test("is announced to screen readers", async () => {
    await renderSearch();

    await submitQuestion();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "由比ヶ浜へ行きました。"
    );
  });

  test("without a match can be repeated without its date range", async () => {
    const noMatch = { citedEntryIds: [], dateRange: SUMMER, canRetryWithoutDateRange: true };
    await renderSearch({
      routes: {
        "POST /search": () => buildSearchQuery(noMatch),
        "POST /search/history/{id}/retry": () => buildSearchQuery({ answer: "2024年です。" })
      }
    });
    await submitQuestion();

    await pressButton(/期間をしぼらずにさがす/);

    expect(screen.getByText("2024年です。")).toBeOnTheScreen();
  });

  test("without a match offers the keyword matches", async () => {
    await renderSearch({
      routes: { "POST /search": () => buildSearchQuery({ citedEntryIds: [] }) }
    });
    await submitQuestion("かき氷");

    await pressButton(/同じことばの記録が1件あります/);

    expect(screen.getByText("海でカキ氷")).toBeOnTheScreen();
  });
});

describe("going offline", () => {
  const noMatchQuery = buildSearchQuery({
    citedEntryIds: [],
    dateRange: SUMMER,
    canRetryWithoutDateRange: true
  });
  const buildFailure = () => buildErrorResponse(502, "ai_unavailable");

  async function disconnectNetwork({ services }) {
    act(() => services.network.setConnected(false));
    await advanceTime();
  }

  async function disconnectAfterResponse(buildResponse) {
    const app = await renderSearch({ routes: { "POST /search": buildResponse } });
    await submitQuestion();
    await disconnectNetwork(app);
  }

  test.each([
    ["an answer", () => buildSearchQuery()],
    ["a no-match", () => noMatchQuery],
    ["a failure", buildFailure]
  ])("shows the offline message above %s", async (_, buildResponse) => {
    await disconnectAfterResponse(buildResponse);

    expect(screen.getByText("オフラインです")).toBeOnTheScreen();
  });

  test("keeps the answer", async () => {
    await disconnectAfterResponse(() => buildSearchQuery());

    expect(screen.getByText("由比ヶ浜へ行きました。")).toBeOnTheScreen();
  });

  test("disables the retry of a failure", async () => {
    await disconnectAfterResponse(buildFailure);

    expect(screen.getByRole("button", { name: "もう一度きく" })).toBeDisabled();
  });

  test("hides the retry without a date range", async () => {
    await disconnectAfterResponse(() => noMatchQuery);

    expect(screen.queryByRole("button", { name: /期間をしぼらずにさがす/ })).toBeNull();
  });

  test("shows the offline message on a stored answer that has a retry", async () => {
    const app = await renderSearch({
      route: `/answer/${noMatchQuery.id}`,
      history: [noMatchQuery]
    });
    await screen.findByText(noMatchQuery.question);

    await disconnectNetwork(app);

    expect(screen.getByText("オフラインです")).toBeOnTheScreen();
  });
});

describe("an empty diary", () => {
  test("accepts no question", async () => {
    await renderSearch({ entries: [] });

    await typeQuestion("海");

    expect(screen.getByRole("button", { name: "AIにきく" })).toBeDisabled();
    expect(screen.getByText("記録があると、質問できます。")).toBeOnTheScreen();
  });

  test("offers Compose", async () => {
    await renderSearch({ entries: [] });

    await pressButton(/ひとこまをのこしましょう/);

    expect(screen).toHavePathname("/compose");
  });
});

describe("a question", () => {
  test("that failed can be sent again", async () => {
    const { api } = await renderSearch({
      routes: { "POST /search": () => buildErrorResponse(502, "ai_unavailable") }
    });
    await submitQuestion();
    api.setRoute("POST /search", () => buildSearchQuery());

    await pressButton("もう一度きく");

    expect(screen.getByText("由比ヶ浜へ行きました。")).toBeOnTheScreen();
  });

  test("at the daily limit opens the paywall", async () => {
    await renderSearch({
      routes: { "POST /search": () => buildErrorResponse(429, "daily_search_limit_reached") }
    });

    await submitQuestion();

    expect(screen).toHavePathname("/paywall");
  });

  test("over 200 characters cannot be sent", async () => {
    await renderSearch();

    await typeQuestion("あ".repeat(201));

    expect(screen.getByText("質問は200文字までです")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "AIにきく" })).toBeDisabled();
  });

  test("cannot be sent offline", async () => {
    await renderSearch({ isConnected: false });

    await typeQuestion("海");

    expect(screen.getByRole("button", { name: "AIにきく" })).toBeDisabled();
  });

  test("from the examples costs nothing while the diary cannot answer it", async () => {
    const { api } = await renderSearch({ entries: [buildEntry({ note: "", photoIds: ["a"] })] });

    await pressButton("最近行ったカフェは？");

    expect(screen.getByLabelText("質問")).toHaveDisplayValue("最近行ったカフェは？");
    expect(api.listRequests("POST /search")).toEqual([]);
  });
});

test("keyword matches include an entry that was saved while the tab was hidden", async () => {
  await renderSearch();
  await typeQuestion("カキ氷");
  await selectTab("タイムライン");
  await pressButton("ひとこまをのこす");
  await typeText("ひとこと", "家でカキ氷");
  await pressButton("保存");

  await selectTab("さがす");

  expect(screen.getByRole("heading", { name: /をふくむひとこま\s2件/ })).toBeOnTheScreen();
});

test("typing shows keyword matches offline", async () => {
  await renderSearch({ isConnected: false });

  await typeQuestion("かき氷");

  expect(screen.getByText("海でカキ氷")).toBeOnTheScreen();
});

test.each([
  ["free", 1],
  ["pro", 0]
])("the %s plan shows %i search counters", async (plan, expectedCount) => {
  await renderSearch({ account: { plan } });

  expect(screen.queryAllByText(/今日の検索 残り/)).toHaveLength(expectedCount);
});

describe("history", () => {
  test("reopens an answer without a new search", async () => {
    const { api } = await renderSearch({ history: [buildSearchQuery()] });

    await pressButton(/の質問、去年の夏/);

    expect(screen.getByText("由比ヶ浜へ行きました。")).toBeOnTheScreen();
    expect(api.listRequests("POST /search")).toEqual([]);
  });

  test("deletes a question after confirmation", async () => {
    const history = [buildSearchQuery()];
    const routes = { "DELETE /search/history/{id}": () => void history.pop() };
    await renderSearch({ route: "/search-history", history, routes });

    await pressButton(/を削除$/);
    await pressButton("削除する");

    expect(await screen.findByText("質問の履歴はありません")).toBeOnTheScreen();
  });
});

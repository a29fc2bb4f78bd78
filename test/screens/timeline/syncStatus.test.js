import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, RefreshControl } from "react-native";
import { durations } from "../../../constants/theme";
import { buildErrorResponse } from "../../fakes/api";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRouteToday, TODAY } from "../../support/renderRoute";

const entry = buildEntryOn(TODAY);
const stallResponse = () => new Promise(() => {});

async function editEntryAndReturn() {
  await pressControl(/海でかき氷/);
  await pressControl("お気に入り", "switch");
  await pressControl("もどる");
}

async function pullToRefresh() {
  act(() => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await advanceTime(2 * durations.minRefresh);
}

test("shows the offline banner when the network drops", async () => {
  const { services } = await renderRouteToday("/", { entries: [entry] });

  act(() => services.network.setConnected(false));

  expect(await screen.findByText("オフラインです")).toBeOnTheScreen();
});

test("the offline banner is announced", async () => {
  await renderRouteToday("/", { entries: [entry], isConnected: false });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("オフラインです");
});

test.each([
  ["同期待ち", { isConnected: false }],
  ["同期中", { routes: { "PUT /entries/{id}": stallResponse } }],
  [
    "同期できませんでした",
    { routes: { "PUT /entries/{id}": () => buildErrorResponse(422, "invalid_request") } }
  ]
])("marks an unsynced card with %s", async (expectedLabel, options) => {
  await renderRouteToday("/", { entries: [entry], ...options });

  await editEntryAndReturn();

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("the retry button sends a refused change again", async () => {
  const routes = { "PUT /entries/{id}": () => buildErrorResponse(422, "invalid_request") };
  const { api } = await renderRouteToday("/", { entries: [entry], routes });
  await editEntryAndReturn();
  api.removeRoute("PUT /entries/{id}");

  await pressControl("もう一度同期する");

  expect(api.entries.get(entry.id).isFavorite).toBe(true);
  expect(screen.queryByText("同期できませんでした")).toBeNull();
});

test("the tagging notice disappears silently when tagging ends without tags", async () => {
  const { api } = await renderRouteToday("/", { entries: [{ ...entry, isTaggingPending: true }] });
  const notice = screen.getByText("タグを考えています…");

  api.updateEntry({ id: entry.id, isTaggingPending: false });
  await pullToRefresh();

  expect(notice).not.toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("pull-to-refresh shows an entry from another phone", async () => {
  const { api } = await renderRouteToday("/");
  api.updateEntry(entry);

  await pullToRefresh();

  expect(screen.getByText("海でかき氷")).toBeOnTheScreen();
});

test("the refresh indicator stays while the sync runs", async () => {
  const { api } = await renderRouteToday("/", { entries: [entry] });
  api.setRoute("GET /entries", stallResponse);

  await pullToRefresh();

  expect(screen.getByRole("progressbar", { name: "同期しています…" })).toBeOnTheScreen();
});

test("the refresh indicator disappears after the sync", async () => {
  await renderRouteToday("/", { entries: [entry] });

  await pullToRefresh();

  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("a failed pull-to-refresh shows a toast", async () => {
  const { api } = await renderRouteToday("/", { entries: [entry] });
  api.setRoute("GET /entries", () => buildErrorResponse(503, "unavailable"));

  await pullToRefresh();

  expect(screen.getByRole("alert")).toHaveTextContent(/同期できませんでした/);
});

test("a new phone shows the skeleton, not the empty state, until the first page arrives", async () => {
  await renderRouteToday("/", { isSignedIn: false, routes: { "GET /entries": stallResponse } });

  await pressControl("サインインしてはじめる");

  expect(await screen.findByLabelText("ひとこまを読み込んでいます")).toBeOnTheScreen();
  expect(screen.queryByText(/最初のひとこまを/)).toBeNull();
});

test("a download of several pages shows its progress", async () => {
  const { api } = await renderRouteToday("/");
  ["2026-09-01", "2026-09-02", "2026-09-03"].forEach((date) => api.updateEntry(buildEntryOn(date)));
  api.pageSize = 2;
  api.setRoute("GET /entries", ({ callDefault }) => {
    api.setRoute("GET /entries", stallResponse);
    return callDefault();
  });

  await pullToRefresh();

  expect(
    screen.getByRole("progressbar", { name: "日記を復元しています" })
  ).toHaveAccessibilityValue({ text: "2/3" });
});

test.each([
  ["写真の同期を待っています", { uploadedPhotos: [] }, {}],
  ["写真の上限のため未同期", { uploadedPhotos: [] }, { account: { photoCount: 100 } }],
  ["写真を読み込めません", {}, { isConnected: false }]
])("a missing photo is explained with %s", async (expectedText, overrides, options) => {
  const photoEntry = buildEntryOn(TODAY, { photoIds: ["photo-1"], ...overrides });

  await renderRouteToday("/", { entries: [photoEntry], ...options });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

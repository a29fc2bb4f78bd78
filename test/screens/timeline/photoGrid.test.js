import { screen } from "expo-router/testing-library";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRouteToday, TODAY } from "../../support/renderRoute";

const cakeEntry = buildEntryOn(TODAY, {
  note: "誕生日ケーキ",
  photoIds: ["a", "b"],
  isFavorite: true
});
const entries = [cakeEntry, buildEntryOn("2026-08-22", { note: "花火大会", photoIds: ["c"] })];

test("a tile opens its entry", async () => {
  await renderRouteToday("/?mode=grid", { entries });

  await pressControl(/誕生日ケーキ/);

  expect(screen).toHavePathname(`/entry/${cakeEntry.id}`);
});

test("a tile counts its entry's photos", async () => {
  await renderRouteToday("/?mode=grid", { entries });

  expect(screen.getByRole("button", { name: /誕生日ケーキ/ })).toHaveTextContent("2");
});

test("the heart leaves only favorites", async () => {
  await renderRouteToday("/?mode=grid", { entries });

  await pressControl("お気に入りだけ見る", "switch");

  expect(screen.getByRole("button", { name: /誕生日ケーキ/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /花火大会/ })).toBeNull();
});

test("only a past month links to its recap", async () => {
  await renderRouteToday("/?mode=grid", { entries });

  await pressControl(/のふりかえり/);

  expect(screen).toHavePathname("/recap/2026-08");
});

test("a diary without photos shows the empty state", async () => {
  await renderRouteToday("/?mode=grid", { entries: [buildEntryOn(TODAY)] });

  expect(screen.getByText("写真はまだありません")).toBeOnTheScreen();
});

test("a filter whose matches have no photo links to them in the list", async () => {
  const noteEntry = buildEntryOn("2026-09-24", { note: "金木犀の香り", tags: ["秋"] });
  await renderRouteToday("/?mode=grid&tag=秋", { entries: [cakeEntry, noteEntry] });

  await pressControl("リストで見る");

  expect(screen).toHaveSearchParams({ mode: "list", tag: "秋" });
  expect(screen.getByText("金木犀の香り")).toBeOnTheScreen();
});

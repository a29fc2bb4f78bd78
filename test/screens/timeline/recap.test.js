import { screen } from "expo-router/testing-library";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRouteToday } from "../../support/renderRoute";

const favoriteEntry = buildEntryOn("2026-08-22", {
  photoIds: ["a", "b", "c"],
  tags: ["花火", "海"],
  isFavorite: true
});
const entries = [
  buildEntryOn("2026-09-01", { note: "新学期", photoIds: ["d"], tags: ["学校"] }),
  favoriteEntry,
  buildEntryOn("2026-08-15", { photoIds: ["e"], tags: ["海", "カフェ"] }),
  buildEntryOn("2026-08-15", { tags: ["海", "カフェ", "雨"] })
];

test("counts the month's days, entries and photos", async () => {
  await renderRouteToday("/recap/2026-08", { entries, isConnected: false });

  for (const label of ["のこした日 2", "ひとこま 3", "写真 4"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("ranks the tags that occur more than once", async () => {
  await renderRouteToday("/recap/2026-08", { entries });

  const bars = screen
    .getAllByRole("progressbar")
    .map(({ props }) => `${props["aria-label"]} ${props["aria-valuetext"]}`);

  expect(bars).toEqual(["#海 3件", "#カフェ 2件"]);
});

test("opens the month's favorite", async () => {
  await renderRouteToday("/recap/2026-08", { entries });

  await pressControl(/8月のお気に入り/);

  expect(screen).toHavePathname(`/entry/${favoriteEntry.id}`);
});

test("lists the month's entries in Timeline", async () => {
  await renderRouteToday("/recap/2026-08", { entries });

  await pressControl("8月のひとこまをすべて見る");

  expect(screen.getByText("3件")).toBeOnTheScreen();
  expect(screen.queryByText("新学期")).toBeNull();
});

test("a month without entries shows the empty state", async () => {
  await renderRouteToday("/recap/2026-07", { entries });

  expect(screen.getByText(/ひとこまはありません/)).toBeOnTheScreen();
});

test("an invalid month is an unknown route", async () => {
  await renderRouteToday("/recap/2026-13", { entries });

  expect(screen.getByText("ページが見つかりません")).toBeOnTheScreen();
});

test("a month without a favorite features another entry", async () => {
  await renderRouteToday("/recap/2026-07", {
    entries: [buildEntryOn("2026-07-07", { note: "短冊を書いた" })]
  });

  expect(
    screen.getByRole("button", { name: /^7月のひとこまから.*短冊を書いた/ })
  ).toBeOnTheScreen();
});

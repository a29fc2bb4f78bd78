import { screen } from "expo-router/testing-library";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRouteToday } from "../../support/renderRoute";

const yearOldEntry = buildEntryOn("2025-09-26", { tags: ["海"] });

test("opens the entry from one year ago", async () => {
  await renderRouteToday("/", { entries: [yearOldEntry] });

  await pressControl(/1年前の今日/);

  expect(screen).toHavePathname(`/entry/${yearOldEntry.id}`);
});

test("is hidden when no entry has today's date", async () => {
  await renderRouteToday("/", { entries: [buildEntryOn("2025-09-25")] });

  expect(screen.queryByText(/前の今日/)).toBeNull();
});

test("is hidden while a filter is active", async () => {
  await renderRouteToday("/?tag=海", { entries: [yearOldEntry] });

  expect(screen.queryByText(/前の今日/)).toBeNull();
});

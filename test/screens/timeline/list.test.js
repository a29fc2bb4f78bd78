import { act, fireEvent, screen } from "expo-router/testing-library";
import { durations } from "../../../constants/theme";
import * as entryFormat from "../../../utils/entryFormat";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRouteToday, TODAY } from "../../support/renderRoute";

const cafeEntry = buildEntryOn("2026-09-25", { note: "窓ぎわでラテ", tags: ["カフェ"] });
const walkEntry = buildEntryOn("2026-09-23", {
  note: "川ぞいを散歩",
  tags: ["散歩"],
  isFavorite: true
});
const entries = [cafeEntry, walkEntry];

afterEach(() => jest.restoreAllMocks());

describe("empty diary", () => {
  test.each([
    ["ひとこまをのこす", "/compose"],
    ["写真からふりかえる", "/photo-import"]
  ])("%s opens %s", async (label, expectedPathname) => {
    await renderRouteToday("/");

    await pressControl(label);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("has no mode control", async () => {
    await renderRouteToday("/");

    expect(screen.getByText(/最初のひとこまを/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });
});

describe("day headers", () => {
  test.each([
    [TODAY, "9.26", "今日"],
    ["2026-09-25", "9.25", "きのう"],
    ["2026-09-23", "9.23", "水曜日・秋分の日"],
    ["2025-12-22", "2025.12.22", "月曜日"]
  ])("%s reads %s %s", async (date, expectedNumeral, expectedName) => {
    await renderRouteToday("/", { entries: [buildEntryOn(date)] });

    expect(screen.getByRole("heading", { name: expectedName })).toHaveTextContent(
      expectedNumeral + expectedName
    );
  });

  test("entries of one day share a header", async () => {
    await renderRouteToday("/", { entries: [buildEntryOn(TODAY), buildEntryOn(TODAY)] });

    expect(screen.getAllByText("今日")).toHaveLength(1);
  });

  test("a day keeps one header when travel interleaves it with another", async () => {
    const tokyoEntries = ["2026-05-04", "2026-05-05"].map((date) => buildEntryOn(date));
    const honoluluEntry = buildEntryOn("2026-05-05", {
      occurredAt: "2026-05-05T09:00:00.000Z",
      utcOffsetMinutes: -600
    });

    await renderRouteToday("/", { entries: [...tokyoEntries, honoluluEntry] });

    expect(screen.getAllByText("5.4")).toHaveLength(1);
  });

  test("今日 becomes きのう after midnight", async () => {
    await renderRouteToday("/", { entries: [buildEntryOn(TODAY)] });

    jest.setSystemTime(new Date("2026-09-27T00:00:00+09:00"));
    await advanceTime(60_000);

    expect(screen.getByText("きのう")).toBeOnTheScreen();
  });
});

describe("cards", () => {
  test("show the time at the entry's own offset", async () => {
    await renderRouteToday("/", { entries: [buildEntryOn(TODAY, { utcOffsetMinutes: 120 })] });

    expect(screen.getByText("5:00")).toBeOnTheScreen();
  });

  test("open the entry", async () => {
    await renderRouteToday("/", { entries });

    await pressControl(/窓ぎわでラテ/);

    expect(screen).toHavePathname(`/entry/${cafeEntry.id}`);
  });

  test("re-render only for the entry that changed", async () => {
    const { api, services } = await renderRouteToday("/", { entries });
    const formatEntryLabel = jest.spyOn(entryFormat, "formatEntryLabel");

    api.updateEntry({ id: walkEntry.id, note: "海ぞいを散歩" });
    act(() => services.liveUpdates.emitEntriesChanged());
    await advanceTime();

    expect(formatEntryLabel.mock.calls.map(([entry]) => entry.note)).toEqual(["海ぞいを散歩"]);
  });

  test("are unmounted after a deletion", async () => {
    const { api, services } = await renderRouteToday("/", { entries });

    api.updateEntry({ id: cafeEntry.id, deletedAt: new Date().toISOString() });
    act(() => services.liveUpdates.emitEntriesChanged());
    await advanceTime();
    await advanceTime(durations.sheet + durations.cardCollapse);

    expect(screen.queryByText("窓ぎわでラテ", { includeHiddenElements: true })).toBeNull();
  });
});

describe("filters", () => {
  test("the calendar opens at the newest match", async () => {
    const oldEntry = buildEntryOn("2025-11-23", { tags: ["紅葉"] });
    await renderRouteToday("/?tag=紅葉", { entries: [...entries, oldEntry] });

    await pressControl("カレンダー", "radio");

    expect(screen.getByRole("button", { name: "2025年11月、月をえらぶ" })).toBeOnTheScreen();
  });

  test("the grid says that no match has a photo", async () => {
    await renderRouteToday("/?tag=カフェ&mode=grid", { entries });

    expect(screen.getByText(/あてはまる写真は/)).toBeOnTheScreen();
  });

  test("a tag leaves only its entries", async () => {
    await renderRouteToday("/", { entries });

    await pressControl("#カフェ でしぼりこむ");

    expect(screen.getByText("1件")).toBeOnTheScreen();
    expect(screen.queryByText("川ぞいを散歩")).toBeNull();
  });

  test("the filter chip removes its filter", async () => {
    await renderRouteToday("/?tag=カフェ", { entries });

    await pressControl("#カフェ のしぼりこみをやめる");

    expect(screen.getByText("川ぞいを散歩")).toBeOnTheScreen();
  });

  test("the favorites chip leaves only favorites and disappears", async () => {
    await renderRouteToday("/", { entries });

    await pressControl("お気に入りだけ見る");

    expect(screen.queryByRole("button", { name: "お気に入りだけ見る" })).toBeNull();
    expect(screen.getByText("川ぞいを散歩")).toBeOnTheScreen();
    expect(screen.queryByText("窓ぎわでラテ")).toBeNull();
  });

  test("a filter without matches offers the whole diary", async () => {
    await renderRouteToday("/?tag=雪", { entries });

    await pressControl("すべてのひとこまを見る");

    expect(screen.getByText("窓ぎわでラテ")).toBeOnTheScreen();
  });

  test("a change plays the selection haptic", async () => {
    const { services } = await renderRouteToday("/", { entries });

    await pressControl("#カフェ でしぼりこむ");

    expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test("a filter stays after an entry is made a favorite", async () => {
    await renderRouteToday("/?tag=カフェ", { entries });

    await pressControl(/窓ぎわでラテ/);
    await pressControl("お気に入り", "switch");
    await pressControl("もどる");

    expect(screen.getByText("でしぼりこみ中")).toBeOnTheScreen();
  });

  test.each(["tag=カフェ", "favorites=only", "month=2026-08", "mode=grid"])(
    "%s does not hide a new entry",
    async (query) => {
      await renderRouteToday(`/?${query}`, { entries });

      await pressControl("ひとこまをのこす");
      fireEvent.changeText(screen.getByLabelText("ひとこと"), "月がきれい");
      await pressControl("保存");

      expect(await screen.findByRole("button", { name: /月がきれい/ })).toBeOnTheScreen();
    }
  );
});

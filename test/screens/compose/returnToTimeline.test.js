import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { buildPickedPhoto } from "../../fakes/photoPicker";
import { getButton, pickPhotos, typeText } from "../../support/compose";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRouteToday } from "../../support/renderRoute";

const entries = [buildEntryOn("2026-09-25", { note: "窓ぎわでラテ", tags: ["カフェ"] })];
const pickedPhoto = buildPickedPhoto({ localDateTime: "2026-08-15T19:30:00" });

async function openRoute(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

async function saveNote(note) {
  await typeText("ひとこと", note);
  await pressControl("保存");
}

test.each(["カフェ", "雪"])(
  "a calendar filtered by %s selects the day of a new entry",
  async (tag) => {
    await renderRouteToday(`/?mode=calendar&tag=${tag}`, { entries });
    await openRoute("/compose?date=2026-08-10");

    await saveNote("月がきれい");

    expect(getButton("2026年8月10日 月曜日、1件")).toBeSelected();
  }
);

test("an import from Settings removes Timeline's filter", async () => {
  const { services } = await renderRouteToday("/", { entries });
  await pressControl("#カフェ でしぼりこむ");
  await pressControl("設定", "tab");
  await pressControl("写真からふりかえる");
  await pickPhotos(services, [pickedPhoto]);

  await pressControl("1日分をのこす");

  expect(await screen.findByRole("button", { name: /^2026年8月15日/ })).toBeOnTheScreen();
});

test("a reminder's entry opens Timeline from Search", async () => {
  const { services } = await renderRouteToday("/search", { entries });
  act(() => services.reminders.tapReminder());
  await advanceTime();

  await saveNote("月がきれい");

  expect(screen).toHavePathname("/");
});

test("a reminder's entry returns to the photo import that it interrupted", async () => {
  const { services } = await renderRouteToday("/");
  await pressControl("写真からふりかえる");
  await pickPhotos(services, [pickedPhoto]);
  act(() => services.reminders.tapReminder());
  await advanceTime();

  await saveNote("月がきれい");

  expect(screen).toHavePathname("/photo-import");
  expect(getButton("1日分をのこす")).toBeOnTheScreen();
});

test("an import from a linked recap opens Timeline", async () => {
  const { services } = await renderRouteToday("/recap/2026-07", { entries });
  await pressControl("写真からふりかえる");
  await pickPhotos(services, [pickedPhoto]);

  await pressControl("1日分をのこす");

  expect(await screen.findByRole("button", { name: /^2026年8月15日/ })).toBeOnTheScreen();
});

test("a deletion keeps Timeline's filter", async () => {
  await renderRouteToday("/?tag=カフェ", { entries: [...entries, buildEntryOn("2026-09-01")] });
  await pressControl(/窓ぎわでラテ/);
  await pressControl("編集");
  await pressControl("このひとこまを削除");

  await pressControl("削除する");

  expect(screen.getByText("でしぼりこみ中")).toBeOnTheScreen();
});

describe("directly after a save", () => {
  const { scrollTo } = ScrollView.prototype;

  beforeEach(async () => {
    await renderRouteToday("/", { entries });
    await pressControl("ひとこまをのこす");
    await saveNote("月がきれい");
    scrollTo.mockClear();
  });

  test("a second save scrolls to its entry", async () => {
    await pressControl("ひとこまをのこす");

    await saveNote("星もきれい");

    expect(scrollTo).toHaveBeenCalled();
  });

  test("returning from another entry keeps the scroll position", async () => {
    await pressControl(/窓ぎわでラテ/);

    await pressControl("もどる");

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

import { screen } from "expo-router/testing-library";

import { PermissionDeniedError } from "../../../utils/captureErrors";
import { buildPickedPhoto } from "../../fakes/photoPicker";
import {
  COORDINATES,
  getButton,
  listServerEntries,
  pickPhotos,
  setPickerDate,
  typeText
} from "../../support/compose";
import { buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute, renderRouteToday } from "../../support/renderRoute";

describe("the date", () => {
  test("is no longer called 今日 after midnight", async () => {
    await renderRouteToday("/compose");

    jest.setSystemTime(new Date("2026-09-27T00:00:00+09:00"));
    await advanceTime(60_000);

    expect(screen.getByText("この日は、どんな日でしたか？")).toBeOnTheScreen();
  });

  test("defaults to the first photo's capture time", async () => {
    const { services } = await renderRoute("/compose");

    await pickPhotos(services, [buildPickedPhoto({ localDateTime: "2026-08-15T19:30:00" })]);

    expect(getButton("日付 2026年8月15日")).toBeOnTheScreen();
    expect(getButton("時刻 19:30")).toBeOnTheScreen();
  });

  test.each([
    ["2026-02-28T22:30:00.000Z", 540, "日付 2026年3月1日", "時刻 7:30"],
    ["2026-05-05T18:00:00.000Z", -600, "日付 2026年5月5日", "時刻 8:00"]
  ])(
    "of %s at offset %i is the entry's own wall clock",
    async (occurredAt, utcOffsetMinutes, date, time) => {
      const entry = buildEntry({ occurredAt, utcOffsetMinutes });

      await renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });

      expect(getButton(date)).toBeOnTheScreen();
      expect(getButton(time)).toBeOnTheScreen();
    }
  );

  test("is edited at the entry's own offset", async () => {
    const entry = buildEntry({ utcOffsetMinutes: -600 });
    const { api } = await renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });

    await pressControl(/^時刻/);
    setPickerDate("2026-05-05T20:00");
    await pressControl("この日時にする");
    await pressControl("保存");

    expect(listServerEntries(api)).toMatchObject([
      { occurredAt: "2026-05-06T06:00:00.000Z", utcOffsetMinutes: -600 }
    ]);
  });

  test("cannot be in the future", async () => {
    await renderRoute("/compose");

    await pressControl(/^日付/);
    setPickerDate("2099-01-01T00:00");

    expect(getButton("この日時にする")).toBeDisabled();
  });
});

describe("the place", () => {
  test.each([
    ["names the photo's position", async () => "神奈川県 藤沢市 江の島", "神奈川県 藤沢市 江の島"],
    ["rejects", () => Promise.reject(new Error("No geocoder")), null],
    ["never resolves", () => new Promise(() => {}), null]
  ])("does not delay saving when the geocoder %s", async (_behavior, findPlaceName, placeName) => {
    const { api, services } = await renderRoute("/compose", {
      services: { geocoder: { findPlaceName } }
    });

    await pickPhotos(services, [buildPickedPhoto({ coordinates: COORDINATES })]);
    await pressControl("保存");

    expect(listServerEntries(api)).toMatchObject([{ placeName }]);
  });

  test.each([
    ["現在地", "場所 浅草寺"],
    ["鎌倉", "場所 鎌倉"]
  ])("is set by one tap on %s", async (shortcut, expected) => {
    const { services } = await renderRoute("/compose", {
      entries: [buildEntry({ placeName: "鎌倉" })]
    });
    services.geocoder.placeName = "浅草寺";
    await pressControl("場所を追加");

    await pressControl(shortcut);

    expect(getButton(expected)).toBeOnTheScreen();
  });

  test.each([
    [new PermissionDeniedError("location"), "位置情報へのアクセスがオフです"],
    [new Error("No position"), "現在地がわかりませんでした"]
  ])("explains why 現在地 failed with %s", async (error, message) => {
    const geocoder = { findCurrentPlaceName: () => Promise.reject(error) };
    await renderRoute("/compose", { services: { geocoder } });
    await pressControl("場所を追加");

    await pressControl("現在地");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("the tag editor", () => {
  test("adds a frequent tag and the text that is still in the field", async () => {
    await renderRoute("/compose", { entries: [buildEntry({ tags: ["猫"] })] });
    await pressControl("タグを追加");

    await pressControl("タグ「猫」をつける");
    await typeText("新しいタグ", "＃ｶﾌｪ");
    await pressControl("完了");

    expect(getButton("タグ「猫」をはずす")).toBeOnTheScreen();
    expect(getButton("タグ「カフェ」をはずす")).toBeOnTheScreen();
  });

  test.each([
    ["あ".repeat(31), "タグは30文字までです"],
    ["a,b,c,d,e,f,g,h,i", "タグは8個までです"]
  ])("keeps the over-limit text %s and names the limit", async (text, message) => {
    await renderRoute("/compose");
    await pressControl("タグを追加");

    await typeText("新しいタグ", text);
    await pressControl("完了");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });
});

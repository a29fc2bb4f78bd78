import { act, fireEvent, screen } from "expo-router/testing-library";
import { Dimensions, ScrollView } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildEntryOn } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRouteToday } from "../../support/renderRoute";

const entries = [
  buildEntryOn("2026-09-24", { note: "金木犀の香り" }),
  buildEntryOn("2026-09-23", { note: "逆さ富士" }),
  buildEntryOn("2025-11-23", { note: "五重塔と紅葉" })
];

function swipeCalendar(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId("month-swipe-2026-09"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX }
    ])
  );
}

beforeEach(async () => {
  await renderRouteToday("/", { entries, isConnected: false });
  await pressControl("カレンダー", "radio");
});

test("selects the month's newest day with entries", () => {
  expect(screen.getByRole("button", { name: "2026年9月24日 木曜日、1件" })).toBeSelected();
});

test("lists the entries of the pressed day", async () => {
  await pressControl("2026年9月23日 水曜日・秋分の日、1件");

  expect(screen.getByText("逆さ富士")).toBeOnTheScreen();
  expect(screen.queryByText("金木犀の香り")).toBeNull();
});

test("an empty past day starts an entry on that day", async () => {
  await pressControl("2026年9月10日 木曜日");

  expect(screen).toHavePathnameWithParams("/compose?date=2026-09-10");
});

test.each(["2026年9月27日 日曜日", "次の月"])("the future control %s is disabled", (name) => {
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("a month without entries says so", async () => {
  await pressControl("前の月");

  expect(screen.getByText("この月のひとこまはありません")).toBeOnTheScreen();
});

test.each([
  ["right shows the previous month", 120, "2026年8月"],
  ["left stops at the current month", -120, "2026年9月"]
])("a swipe to the %s", (_, translationX, expectedTitle) => {
  swipeCalendar(translationX);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("the month picker opens a month of another year", async () => {
  await pressControl(/月をえらぶ/);
  await pressControl("前の年");
  await pressControl("2025年11月、1件");

  expect(screen.getByText("五重塔と紅葉")).toBeOnTheScreen();
});

test("links to the month's recap", async () => {
  await pressControl("9月のふりかえりを見る");

  expect(screen).toHavePathname("/recap/2026-09");
});

test("an entry saved from a day is shown in the calendar", async () => {
  await pressControl("2026年9月10日 木曜日");
  fireEvent.changeText(screen.getByLabelText("ひとこと"), "月がきれい");

  await pressControl("保存");

  expect(screen.getByRole("button", { name: "2026年9月10日 木曜日、1件" })).toBeSelected();
});

test("screen readers skip the days of the adjacent month", () => {
  expect(screen.queryByRole("button", { name: /^2026年8月1日/ })).toBeNull();
});

test("selects the newest day again after a step back and forward", async () => {
  await pressControl("前の月");
  await pressControl("次の月");

  expect(screen.getByRole("button", { name: "2026年9月24日 木曜日、1件" })).toBeSelected();
});

describe("on a short screen", () => {
  const { scrollTo } = ScrollView.prototype;
  const defaultWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 667 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    [0, 1],
    [300, 0]
  ])("pressing a day at scroll offset %i scrolls %i times", async (y, expectedCount) => {
    const day = screen.getByRole("button", { name: /^2026年9月23日 水曜日/ });
    fireEvent.scroll(day, { nativeEvent: { contentOffset: { y } } });
    scrollTo.mockClear();

    await pressControl(/^2026年9月23日 水曜日/);

    expect(scrollTo).toHaveBeenCalledTimes(expectedCount);
  });
});

import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";

import { durations } from "../../constants/theme";
import { typeText } from "../support/compose";
import { pressControl } from "../support/pressControl";
import { advanceTime, renderRoute } from "../support/renderRoute";

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 344 } }));
}

beforeEach(() => {
  jest.clearAllMocks();
  emitKeyboardEvent("keyboardDidHide");
});

test("the first character does not restyle a field, which would interrupt the IME", async () => {
  await renderRoute("/compose");
  const emptyStyle = screen.getByLabelText("ひとこと").props.style;

  await typeText("ひとこと", "と");

  expect(screen.getByLabelText("ひとこと").props.style).toEqual(emptyStyle);
});

test("a form scrolls again when it shrinks after the keyboard has opened", async () => {
  await renderRoute("/delete-account");
  emitKeyboardEvent("keyboardDidShow");
  await advanceTime();

  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout");

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(2);
});

test.each([
  [0, 0],
  [2 * durations.sheet, 1]
])("%i ms after the tag sheet opens, its field was focused %i times", async (delayMs, expected) => {
  await renderRoute("/compose");
  await pressControl("タグを追加");

  await advanceTime(delayMs);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(expected);
});

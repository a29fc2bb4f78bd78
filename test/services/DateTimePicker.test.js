import NativeDateTimePicker, {
  DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { ThemeProvider } from "../../contexts/ThemeContext";
import DateTimePicker from "../../services/DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() }
}));

const VALUE = new Date("2026-08-15T19:30:00+09:00");
const nativePicker = Platform.select({
  ios: NativeDateTimePicker,
  android: DateTimePickerAndroid.open
});

/** Presses a part's button and returns the options that the platform's picker received. */
async function openPart(name, props) {
  render(<DateTimePicker mode="datetime" value={VALUE} {...props} />, { wrapper: ThemeProvider });
  fireEvent.press(await screen.findByRole("button", { name }));
  return nativePicker.mock.lastCall[0];
}

test.each([
  ["日付 2026年8月15日", "date"],
  ["時刻 19:30", "time"]
])("the button %s opens the %s picker", async (name, mode) => {
  expect(await openPart(name, { maximumDate: VALUE })).toMatchObject({
    mode,
    value: VALUE,
    maximumDate: VALUE
  });
});

test("the picker ignores a 和暦 calendar or a 12-hour clock in the system settings", async () => {
  const expected = Platform.select({
    ios: { locale: "ja_JP@calendar=gregorian" },
    android: { is24Hour: true }
  });

  expect(await openPart(/^日付/)).toMatchObject(expected);
});

test("onChange receives the picked instant", async () => {
  const onChange = jest.fn();
  const pickedDate = new Date("2025-05-01T09:00:00+09:00");
  const { onValueChange } = await openPart(/^日付/, { onChange });

  onValueChange({ nativeEvent: { timestamp: pickedDate.getTime() } }, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

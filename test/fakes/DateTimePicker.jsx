import { View } from "react-native";

/** Drive it with `fireEvent(screen.getByTestId("date-time-picker"), "change", date)`. */
export default function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

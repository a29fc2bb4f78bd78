import { StyleSheet } from "react-native";
import { formatDayName, getDateColor, getHolidayName } from "../../utils/calendar";
import AppText from "../common/AppText";

export default function DayName({ date, relativeName }) {
  const isPlain = Boolean(relativeName) && !getHolidayName(date);

  return (
    <AppText
      variant="label"
      color={isPlain ? "textSecondary" : getDateColor(date, "textSecondary")}
      style={styles.name}
    >
      {formatDayName(date, relativeName)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingTop: 2 }
});

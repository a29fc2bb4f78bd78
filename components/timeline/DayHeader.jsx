import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { sizes, spacing } from "../../constants/theme";
import { formatDayName, getRelativeDayName } from "../../utils/calendar";
import { formatDayNumeral, formatJapaneseDate } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import DayName from "../entry/DayName";

export default function DayHeader({ date, today, trailing }) {
  const relativeName = getRelativeDayName(date, today);

  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={`${formatJapaneseDate(date)} ${formatDayName(date, relativeName)}`}
        style={styles.title}
      >
        <AppText variant="numeralL">{formatDayNumeral(date, today)}</AppText>
        <DayName date={date} relativeName={relativeName} />
      </View>
      <Divider bold style={styles.rule} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs
  },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    flexShrink: 1,
    columnGap: spacing.sm,
    paddingVertical: spacing.xs
  },
  rule: { flex: 1, marginLeft: spacing.md }
});

import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { getYear } from "../../utils/calendar";
import {
  formatDottedMonthDay,
  formatJapaneseYearMonth,
  formatLatinMonth
} from "../../utils/dateFormat";
import AppText from "../common/AppText";
import MascotCircle from "../common/MascotCircle";
import EntryCover from "../entry/EntryCover";
import PhotoFan from "../photo/PhotoFan";

export default function RecapCover({ month, coverEntries }) {
  const { isDark } = useTheme();
  const prints = coverEntries.map((entry) => ({
    key: entry.id,
    caption: formatDottedMonthDay(entry.localDate),
    picture: <EntryCover entry={entry} style={StyleSheet.absoluteFill} />
  }));

  return (
    <View style={styles.cover}>
      <View
        accessible
        role="heading"
        aria-label={formatJapaneseYearMonth(month)}
        style={styles.title}
      >
        <AppText variant="numeralXL">{formatLatinMonth(month)}</AppText>
        <AppText variant="numeralM" color="onPrimaryContainer">
          {getYear(month)}
        </AppText>
      </View>
      {prints.length > 0 ? (
        <PhotoFan prints={prints} />
      ) : (
        <View style={styles.mascot}>
          <MascotCircle pose="waving" size={168} fill={isDark ? "primaryContainer" : "surface"} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: spacing.xs, marginBottom: spacing.xs },
  mascot: { marginTop: spacing.sm },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.xs
  }
});

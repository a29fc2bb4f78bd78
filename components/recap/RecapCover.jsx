import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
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
        <MascotCircle pose="waving" size={168} fill="surface" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: spacing.xs, marginBottom: spacing.xs },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.xs
  }
});

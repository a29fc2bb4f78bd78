import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { formatDayName, getYear } from "../../utils/calendar";
import { formatDottedMonthDay, formatJapaneseDate } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Card from "../common/Card";
import EntryFacts from "./EntryFacts";

/** An entry without photos, drawn as a taped sheet of paper. */
export default function NoteOnlyCard({ entry }) {
  const styles = useThemedStyles(createStyles);
  const { localDate } = entry;

  return (
    <Card style={styles.card}>
      <View style={styles.tape} />
      <View>
        <AppText
          role="heading"
          aria-label={formatJapaneseDate(localDate)}
          variant="numeralXL"
          align="center"
        >
          {formatDottedMonthDay(localDate)}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
        >{`${getYear(localDate)}年・${formatDayName(localDate)}`}</AppText>
      </View>
      <AppText variant="noteLarge" selectable style={styles.note}>
        {entry.note}
      </AppText>
      <EntryFacts entry={entry} isCentered />
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      justifyContent: "space-between",
      gap: spacing.xxl,
      minHeight: 376,
      marginTop: spacing.xl,
      paddingTop: 44,
      paddingHorizontal: spacing.xl,
      paddingBottom: 28
    },
    // The block is centered and its lines are left-aligned, so lists and paragraphs keep an edge.
    note: { alignSelf: "center", maxWidth: "100%" },
    tape: {
      position: "absolute",
      top: -spacing.md,
      alignSelf: "center",
      width: 88,
      height: 26,
      borderRadius: 3,
      backgroundColor: colors.headerBackground,
      transform: [{ rotate: "-4deg" }]
    }
  });

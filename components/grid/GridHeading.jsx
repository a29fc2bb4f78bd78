import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useToday } from "../../hooks/clock";
import { useIsNarrow } from "../../hooks/layout";
import { getMonth } from "../../utils/calendar";
import { formatJapaneseYearMonth, formatLatinMonth } from "../../utils/dateFormat";
import { openRecap } from "../../utils/navigation";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import FavoriteFilterButton from "../timeline/FavoriteFilterButton";

export default function GridHeading({ month, isFirst }) {
  const isPastMonth = month < getMonth(useToday());
  const isNarrow = useIsNarrow();
  const monthName = formatJapaneseYearMonth(month);

  return (
    <View style={[styles.heading, !isFirst && styles.followingHeading]}>
      <View
        accessible
        role="heading"
        aria-label={monthName}
        style={isNarrow ? styles.stackedTitle : styles.inlineTitle}
      >
        <AppText variant="numeralL">{formatLatinMonth(month)}</AppText>
        <AppText variant="label" color="textSecondary">
          {monthName}
        </AppText>
      </View>
      {isPastMonth && (
        <Chip
          label="ふりかえり"
          accessibilityLabel={`${monthName}のふりかえり`}
          trailingIcon={ChevronRight}
          size="large"
          onPress={() => openRecap(month)}
        />
      )}
      {isFirst && <FavoriteFilterButton isIconOnly />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs
  },
  followingHeading: { paddingTop: spacing.md },
  stackedTitle: { flexGrow: 1 },
  inlineTitle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm
  }
});

import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useToday } from "../../hooks/clock";
import { getDateColor } from "../../utils/calendar";
import { formatDayNumeral, formatJapaneseDate, formatShortWeekday } from "../../utils/dateFormat";
import { formatEntryTime } from "../../utils/entryFormat";
import { getLocalDate } from "../../utils/entryTime";
import { shortenPlaceName } from "../../utils/placeName";
import AppText from "../common/AppText";
import IconLabel from "../common/IconLabel";
import IconTile from "../common/IconTile";
import PressableScale from "../common/PressableScale";

const CHECK_SIZE = 26;

/** onEdit receives the name of the field to edit: "time" or "placeName". */
export default function DayCardHeader({ day, time, placeName, onEdit, onToggle }) {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const date = getLocalDate(time);
  const dateLabel = formatJapaneseDate(date);

  return (
    <View style={styles.header}>
      <View style={styles.facts}>
        <PressableScale
          accessibilityLabel={`日時 ${dateLabel} ${formatEntryTime(time)}`}
          style={styles.button}
          onPress={() => onEdit("time")}
        >
          <AppText variant="numeralL">{formatDayNumeral(date, today)}</AppText>
          <AppText variant="label" color={getDateColor(date, "textSecondary")}>
            {formatShortWeekday(date)}
          </AppText>
        </PressableScale>
        {(day.isIncluded || Boolean(placeName)) && (
          <PressableScale
            accessibilityLabel={placeName ? `場所 ${placeName}` : `${dateLabel}の場所を追加`}
            style={[styles.button, styles.place]}
            onPress={() => onEdit("placeName")}
          >
            <IconLabel
              icon={MapPin}
              label={placeName ? shortenPlaceName(placeName) : "場所を追加"}
              variant="footnote"
              numberOfLines={1}
            />
          </PressableScale>
        )}
      </View>
      <PressableScale
        role="checkbox"
        aria-checked={day.isIncluded}
        accessibilityLabel={`${dateLabel}をのこす`}
        style={[styles.button, styles.toggle]}
        onPress={onToggle}
      >
        {day.isIncluded ? (
          <IconTile icon={Check} tone="filled" size={CHECK_SIZE} isRound />
        ) : (
          <>
            <AppText variant="caption" color="textSecondary">
              {day.isRecorded ? "記録ずみ" : "のこさない"}
            </AppText>
            <View style={styles.emptyCheck} />
          </>
        )}
      </PressableScale>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "flex-start" },
    facts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget
    },
    place: { flex: 1, minWidth: 88 },
    toggle: { justifyContent: "flex-end", gap: spacing.sm },
    emptyCheck: {
      width: CHECK_SIZE,
      height: CHECK_SIZE,
      borderWidth: 2,
      borderRadius: radii.full,
      borderColor: colors.borderStrong
    }
  });

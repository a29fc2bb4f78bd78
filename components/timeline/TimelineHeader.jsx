import { StyleSheet, View } from "react-native";
import { maxFontScales, sizes, spacing } from "../../constants/theme";
import { useCurrentHour, useToday } from "../../hooks/clock";
import { useIsNarrow } from "../../hooks/layout";
import { useIsOnline } from "../../hooks/network";
import { formatDottedDate, formatJapaneseDate, formatWeekday } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Mascot from "../common/Mascot";
import ModeControl from "./ModeControl";

function getGreeting(hour) {
  if (hour >= 4 && hour < 11) return "おはよう";
  return hour >= 11 && hour < 18 ? "こんにちは" : "こんばんは";
}

function getPose(isCelebrating, isOnline) {
  if (isCelebrating) return "celebrating";
  return isOnline ? "default" : "sleeping";
}

export default function TimelineHeader({ mode, hasModeControl, isCelebrating, onSelectMode }) {
  const today = useToday();
  const hour = useCurrentHour();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.header}>
      <Decoration>
        <Mascot
          pose={getPose(isCelebrating, isOnline)}
          size={isNarrow ? 36 : 52}
          style={styles.mascot}
        />
      </Decoration>
      <View style={styles.text}>
        <AppText
          role="heading"
          aria-label={formatJapaneseDate(today)}
          variant={isNarrow ? "numeralM" : "numeralL"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDottedDate(today)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.greeting}
        >
          {isNarrow ? formatWeekday(today) : `${formatWeekday(today)}・${getGreeting(hour)}`}
        </AppText>
      </View>
      {hasModeControl && <ModeControl selectedMode={mode} onSelect={onSelectMode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: sizes.screenMargin
  },
  mascot: { marginLeft: -6 },
  text: { flex: 1 },
  greeting: { marginTop: -spacing.xs }
});

import { useIsFocused } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import BookHeart from "lucide-react-native/icons/book-heart";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Coffee from "lucide-react-native/icons/coffee";
import MapPin from "lucide-react-native/icons/map-pin";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Sun from "lucide-react-native/icons/sun";
import Utensils from "lucide-react-native/icons/utensils";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useEntries } from "../../hooks/entries";
import { useToday } from "../../hooks/clock";
import { useIsNarrow } from "../../hooks/layout";
import { listExampleQuestions } from "../../utils/exampleQuestions";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Decoration from "../common/Decoration";
import Icon from "../common/Icon";
import IconTile from "../common/IconTile";
import Mascot from "../common/Mascot";

const TILES = {
  summer: { icon: Sun, tone: "warning" },
  cafe: { icon: Coffee, tone: "tonal" },
  scenery: { icon: MountainSnow, tone: "success" },
  meal: { icon: Utensils, tone: "warning" },
  place: { icon: MapPin, tone: "success" },
  memory: { icon: BookHeart, tone: "tonal" },
  date: { icon: CalendarDays, tone: "warning" }
};

/** An example that the diary cannot answer only fills the field, so it costs no search. */
export default function ExampleQuestions({ onSubmit, onFill }) {
  const entries = useDeferredValue(useEntries({ isPaused: !useIsFocused() }).entries);
  const today = useToday();
  const isNarrow = useIsNarrow();
  const examples = useMemo(() => listExampleQuestions(entries, today), [entries, today]);

  return (
    <View style={styles.examples}>
      <View style={styles.introduction}>
        <Decoration>
          <Mascot pose="searching" size={isNarrow ? 52 : 76} />
        </Decoration>
        <View style={styles.text}>
          <AppText role="heading" variant="headline">
            あの日のこと、さがします
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            AIが読むのは、文字の記録だけです。
          </AppText>
        </View>
      </View>
      {examples.map(({ kind, question, isAnswerable }) => (
        <Card
          key={question}
          accessibilityLabel={question}
          style={styles.example}
          onPress={() => (isAnswerable ? onSubmit(question) : onFill(question))}
        >
          <Decoration>
            <IconTile {...TILES[kind]} size={36} isRound />
          </Decoration>
          <AppText style={styles.text}>{question}</AppText>
          {!isNarrow && <Icon icon={ArrowUpRight} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { gap: spacing.sm },
  introduction: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1, gap: 2 },
  example: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.xl,
    borderRadius: radii.extraLarge
  }
});

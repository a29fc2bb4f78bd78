import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { formatDottedDate } from "../../utils/dateFormat";
import { formatEntryLabel, formatEntryText } from "../../utils/entryFormat";
import { openEntry } from "../../utils/navigation";
import AppText from "../common/AppText";
import Decoration from "../common/Decoration";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";
import EntryCover from "../entry/EntryCover";
import PhotoFrame from "../photo/PhotoFrame";

export default function OnThisDayCard({ entry, label }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableScale
      accessibilityLabel={`${label}、${formatEntryLabel(entry)}`}
      style={styles.card}
      onPress={() => openEntry(entry.id)}
    >
      <PhotoFrame width={62} rotation={-5}>
        <EntryCover entry={entry} style={StyleSheet.absoluteFill} />
      </PhotoFrame>
      <View style={styles.text}>
        <CompactTextProvider>
          <View style={styles.title}>
            <AppText variant="label" color="onPrimaryContainer">
              {label}
            </AppText>
            <AppText variant="numeralS" color="onPrimaryContainer">
              {formatDottedDate(entry.localDate)}
            </AppText>
          </View>
        </CompactTextProvider>
        <AppText numberOfLines={2} style={styles.note}>
          {formatEntryText(entry)}
        </AppText>
      </View>
      <Decoration>
        <Icon icon={ChevronRight} color="onPrimaryContainer" />
      </Decoration>
    </PressableScale>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: 100,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.large,
      backgroundColor: colors.headerBackground
    },
    text: { flex: 1, gap: spacing.xs, marginLeft: 10 },
    title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    note: { lineHeight: 22 }
  });

import Heart from "lucide-react-native/icons/heart";
import { StyleSheet, View } from "react-native";
import { iconSizes, radii, spacing } from "../../constants/theme";
import { formatDottedMonthDay, formatJapaneseMonth } from "../../utils/dateFormat";
import { formatEntryLabel, formatEntryText } from "../../utils/entryFormat";
import { openEntry } from "../../utils/navigation";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import EntryCover from "../entry/EntryCover";
import EntryMetadata from "../entry/EntryMetadata";

export default function FeaturedEntryCard({ entry }) {
  const title = `${formatJapaneseMonth(entry.localDate)}の${entry.isFavorite ? "お気に入り" : "ひとこまから"}`;

  return (
    <Card
      accessibilityLabel={`${title}、${formatEntryLabel(entry)}`}
      style={styles.card}
      onPress={() => openEntry(entry.id)}
    >
      <EntryCover entry={entry} style={styles.cover} />
      <View style={styles.text}>
        <View style={styles.title}>
          {entry.isFavorite && (
            <Icon icon={Heart} size={iconSizes.inline} color="primary" isFilled />
          )}
          <AppText variant="label" color="primary">
            {title}
          </AppText>
        </View>
        <AppText numberOfLines={2}>{formatEntryText(entry)}</AppText>
        <EntryMetadata
          timeText={formatDottedMonthDay(entry.localDate)}
          placeName={entry.placeName}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg
  },
  cover: { width: 84, height: 84, borderRadius: radii.medium },
  text: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.xs }
});

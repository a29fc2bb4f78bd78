import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useAnnouncement } from "../../hooks/announcement";
import { useTimelineParams } from "../../hooks/timeline";
import { formatJapaneseYearMonth } from "../../utils/dateFormat";
import { formatTag } from "../../utils/entryFormat";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";

export default function FilterBar({ matchCount }) {
  const { filter, selectTag, selectMonth, setFavoriteOnly } = useTimelineParams();
  useAnnouncement(`${matchCount}件にしぼりこみました`);

  return (
    <CompactTextProvider>
      <View style={styles.bar}>
        <ChipGroup style={styles.chips}>
          {filter.month && (
            <FilterChip
              label={formatJapaneseYearMonth(filter.month)}
              onRemove={() => selectMonth(undefined)}
            />
          )}
          {filter.isFavoriteOnly && (
            <FilterChip label="お気に入り" onRemove={() => setFavoriteOnly(false)} />
          )}
          {Boolean(filter.tag) && (
            <FilterChip label={formatTag(filter.tag)} onRemove={() => selectTag(undefined)} />
          )}
          <AppText variant="footnote" color="textSecondary">
            でしぼりこみ中
          </AppText>
        </ChipGroup>
        <AppText variant="label" color="textSecondary">{`${matchCount}件`}</AppText>
      </View>
    </CompactTextProvider>
  );
}

function FilterChip({ label, onRemove }) {
  return (
    <Chip
      label={label}
      accessibilityLabel={`${label} のしぼりこみをやめる`}
      trailingIcon={X}
      variant="filled"
      size="large"
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.screenMargin
  },
  chips: { flex: 1 }
});

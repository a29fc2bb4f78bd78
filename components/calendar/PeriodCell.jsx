import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { maxFontScales, radii } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { findCoverEntry, hasPhotos } from "../../utils/entryQueries";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";
import EntryCover from "../entry/EntryCover";

const OUTLINE_WIDTH = 2;

/** A day of the calendar or a month of the picker: the cover of its entries above a caption. */
export default function PeriodCell({
  name,
  caption,
  captionVariant,
  captionColor,
  captionStyle,
  entries = [],
  coverHeight,
  radius = radii.small,
  isSelected,
  isToday = false,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const coverEntry = findCoverEntry(entries);
  const fill = coverEntry && (hasPhotos(coverEntry) ? styles.photoFill : styles.noteFill);

  return (
    <PressableScale
      accessibilityLabel={coverEntry ? `${name}、${entries.length}件` : name}
      aria-selected={isSelected}
      style={[
        styles.outline,
        { borderRadius: radius + OUTLINE_WIDTH },
        isSelected && styles.selectedFill
      ]}
      {...pressableProps}
    >
      <View
        style={[styles.cell, { borderRadius: radius }, fill, isSelected && styles.selectedFill]}
      >
        <View style={[styles.cover, { height: coverHeight }]}>
          {isToday && !coverEntry && <Icon icon={Plus} color="primary" />}
          {coverEntry && (
            <EntryCover entry={coverEntry} tone="tonal" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <AppText
          variant={captionVariant}
          color={isSelected ? "onPrimary" : captionColor}
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={captionStyle}
        >
          {caption}
        </AppText>
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    outline: { padding: OUTLINE_WIDTH },
    cell: { overflow: "hidden", backgroundColor: colors.background },
    cover: { alignItems: "center", justifyContent: "center" },
    photoFill: { backgroundColor: colors.surfaceMuted },
    noteFill: { backgroundColor: colors.primaryContainer },
    selectedFill: { backgroundColor: colors.primary }
  });

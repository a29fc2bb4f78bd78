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

function createSizeStyles(coverHeight, radius) {
  return StyleSheet.create({
    outline: { padding: OUTLINE_WIDTH, borderRadius: radius + OUTLINE_WIDTH },
    cell: { overflow: "hidden", paddingTop: coverHeight, borderRadius: radius },
    cover: {
      position: "absolute",
      top: 0,
      right: 0,
      left: 0,
      alignItems: "center",
      justifyContent: "center",
      height: coverHeight
    }
  });
}

const STYLES_BY_SIZE = {
  narrowDay: createSizeStyles(36, radii.small),
  day: createSizeStyles(48, radii.small),
  month: createSizeStyles(72, radii.medium)
};

/**
 * A day of the calendar or a month of the picker: the cover of its entries above a caption.
 * size is "narrowDay", "day" or "month".
 */
export default function PeriodCell({
  name,
  size,
  caption,
  captionVariant,
  captionColor,
  captionStyle,
  entries,
  isSelected,
  isToday = false,
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const { outline, cell, cover } = STYLES_BY_SIZE[size];
  const coverEntry = entries && findCoverEntry(entries);

  return (
    <PressableScale
      accessibilityLabel={coverEntry ? `${name}、${entries.length}件` : name}
      aria-selected={isSelected}
      style={[outline, isSelected && styles.selectedFill, style]}
      {...pressableProps}
    >
      <View style={[cell, styles[getFillName(coverEntry, isSelected)]]}>
        {coverEntry && <EntryCover entry={coverEntry} tone="tonal" style={cover} />}
        {isToday && !coverEntry && (
          <View style={cover}>
            <Icon icon={Plus} color="primary" />
          </View>
        )}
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

function getFillName(coverEntry, isSelected) {
  if (isSelected) return "selectedFill";
  if (!coverEntry) return "emptyFill";
  return hasPhotos(coverEntry) ? "photoFill" : "noteFill";
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    emptyFill: { backgroundColor: colors.background },
    photoFill: { backgroundColor: colors.surfaceMuted },
    noteFill: { backgroundColor: colors.primaryContainer },
    selectedFill: { backgroundColor: colors.primary }
  });

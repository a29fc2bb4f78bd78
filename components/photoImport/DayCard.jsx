import PenLine from "lucide-react-native/icons/pen-line";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { radii, sizes, spacing, typography } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { formatJapaneseDate } from "../../utils/dateFormat";
import { getDayFields } from "../../utils/photoImport";
import AppText from "../common/AppText";
import AppTextInput from "../common/AppTextInput";
import Card from "../common/Card";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";
import NoteError from "../compose/NoteError";
import EntryPhoto from "../photo/EntryPhoto";
import DayCardHeader from "./DayCardHeader";

function SelectedPhotos({ photoIds, totalCount, dateLabel, onPress }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableScale
      accessibilityLabel={`${dateLabel}の写真をえらびなおす`}
      style={styles.selection}
      onPress={onPress}
    >
      <View style={styles.photos}>
        {Array.from({ length: MAX_PHOTOS_PER_ENTRY }, (_, index) =>
          photoIds[index] ? (
            <EntryPhoto key={photoIds[index]} photoId={photoIds[index]} style={styles.photo} />
          ) : (
            <View key={index} style={styles.photo} />
          )
        )}
      </View>
      {totalCount > photoIds.length && (
        <View style={styles.selectionText}>
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`${totalCount}枚のうち${photoIds.length}枚を使います`}</AppText>
          <AppText variant="label" color="primary">
            えらびなおす
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

/** onFocusChange receives index while the note has the focus, and null afterwards. */
function DayCard({ day, index, preselectedCount, onFocusChange, onOpenSheet, onUpdate }) {
  const styles = useThemedStyles(createStyles);
  const { note, placeName, photoIds, time } = getDayFields(day, preselectedCount);
  const dateLabel = formatJapaneseDate(day.localDate);

  return (
    <Card style={styles.card}>
      <DayCardHeader
        day={day}
        time={time}
        placeName={placeName}
        onEdit={(field) => onOpenSheet(day.localDate, field)}
        onToggle={() => onUpdate(day.localDate, { isIncluded: !day.isIncluded })}
      />
      <SelectedPhotos
        photoIds={photoIds}
        totalCount={day.photos.length}
        dateLabel={dateLabel}
        onPress={() => onOpenSheet(day.localDate, "photoIds")}
      />
      {day.isIncluded && (
        <View style={styles.note}>
          <View style={styles.noteField}>
            <Icon icon={PenLine} />
            <AppTextInput
              accessibilityLabel={`${dateLabel}のひとこと`}
              placeholder="ひとこと（なくてもOK）"
              value={note}
              enterKeyHint="done"
              style={styles.noteInput}
              onBlur={() => onFocusChange(null)}
              onChangeText={(text) => onUpdate(day.localDate, { edits: { note: text } })}
              onFocus={() => onFocusChange(index)}
            />
          </View>
          <NoteError note={note} />
        </View>
      )}
    </Card>
  );
}

export default memo(DayCard);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { marginBottom: spacing.md, paddingTop: 6 },
    selection: { gap: spacing.md },
    photos: { flexDirection: "row", gap: 6 },
    photo: { flex: 1, aspectRatio: 1, borderRadius: radii.small },
    selectionText: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      marginBottom: spacing.xs
    },
    note: { gap: spacing.xs, marginTop: spacing.sm },
    noteField: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.small,
      backgroundColor: colors.surfaceMuted
    },
    noteInput: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      fontSize: typography.body.fontSize
    }
  });

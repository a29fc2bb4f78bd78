import { useCallback, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import { useKeyboardScroll } from "../../hooks/keyboard";
import Screen from "../common/Screen";
import DraftStorageBanner from "../compose/DraftStorageBanner";
import DayCard from "./DayCard";
import DaySheets from "./DaySheets";
import ReviewFooter from "./ReviewFooter";
import ReviewSummary from "./ReviewSummary";
import UndatedPhotosCard from "./UndatedPhotosCard";
import UnreadablePhotosBanner from "./UnreadablePhotosBanner";

/** photoImport is the result of usePhotoImport. */
export default function DayReview({ header, photoImport }) {
  const { draft, updateDay } = photoImport;
  const listRef = useRef(null);
  const [sheet, setSheet] = useState({ localDate: null, field: null });
  const [focusedIndex, setFocusedIndex] = useState(null);
  const sheetDay = draft.days.find(({ localDate }) => localDate === sheet.localDate);

  const openSheet = useCallback((localDate, field) => setSheet({ localDate, field }), []);

  const handleListLayout = useKeyboardScroll(() => {
    if (focusedIndex !== null)
      listRef.current.scrollToIndex({ index: focusedIndex, viewPosition: 1 });
  });

  const listHeader = (
    <View style={styles.listHeader}>
      <ReviewSummary draft={draft} />
      {photoImport.hasStorageError && <DraftStorageBanner />}
      <UnreadablePhotosBanner photoCount={draft.unreadableCount} />
      <UndatedPhotosCard photos={draft.undatedPhotos} onSetTime={photoImport.setPhotoTime} />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        <ReviewFooter draft={draft} quota={photoImport.quota} onSave={photoImport.saveDays} />
      }
      edges={["top"]}
    >
      <FlatList
        ref={listRef}
        data={draft.days}
        keyExtractor={(day) => day.localDate}
        renderItem={({ item, index }) => (
          <DayCard
            day={item}
            index={index}
            preselectedCount={draft.preselectedCount}
            onFocusChange={setFocusedIndex}
            onOpenSheet={openSheet}
            onUpdate={updateDay}
          />
        )}
        ListHeaderComponent={listHeader}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping a row takes the focus from its input.
        removeClippedSubviews={false}
        windowSize={7}
        contentContainerStyle={styles.list}
        onLayout={handleListLayout}
      />
      {sheetDay && (
        <DaySheets
          key={sheetDay.localDate}
          day={sheetDay}
          preselectedCount={draft.preselectedCount}
          openField={sheet.field}
          onClose={() => setSheet({ ...sheet, field: null })}
          onUpdate={updateDay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin },
  listHeader: { gap: spacing.md, marginBottom: spacing.md }
});

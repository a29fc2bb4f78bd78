import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { getDeviceEntryTime } from "../../utils/entryTime";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import DateTimeSheet from "../compose/DateTimeSheet";
import PhotoTile from "../compose/PhotoTile";
import EntryPhoto from "../photo/EntryPhoto";

const THUMBNAIL_SIZE = 72;

export default function UndatedPhotosCard({ photos, onSetTime }) {
  const [{ photo, isVisible }, setSheet] = useState({ photo: null, isVisible: false });
  // Undated photos often come from one occasion, so each starts at the previous answer.
  const [lastTime, setLastTime] = useState(() => getDeviceEntryTime(new Date()));

  function setTime(time) {
    setLastTime(time);
    onSetTime(photo, time);
  }

  return (
    <>
      {photos.length > 0 && (
        <Card style={styles.card}>
          <ListRow
            icon={CalendarPlus}
            label={`日付のわからない写真 ${photos.length}枚`}
            description="タップすると、日付をえらべます"
          />
          <FlatList
            horizontal
            data={photos}
            renderItem={({ item, index }) => (
              <PhotoTile
                photoId={item.id}
                accessibilityLabel={`${index + 1}枚目の写真の日付をえらぶ`}
                style={styles.thumbnail}
                onPress={() => setSheet({ photo: item, isVisible: true })}
              />
            )}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.thumbnails}
          />
        </Card>
      )}
      {photo && (
        <DateTimeSheet
          isVisible={isVisible}
          title="いつの写真？"
          time={lastTime}
          onChange={setTime}
          onClose={() => setSheet({ photo, isVisible: false })}
        >
          <EntryPhoto photoId={photo.id} style={[styles.thumbnail, styles.preview]} />
        </DateTimeSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  thumbnails: { gap: 6 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  preview: { alignSelf: "center", borderRadius: radii.medium }
});

import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { toWallClockDate } from "../../utils/entryTime";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import DateTimeButton from "./DateTimeButton";
import DateTimeSheet from "./DateTimeSheet";
import PlaceSheet from "./PlaceSheet";
import TagRow from "./TagRow";
import TagSheet from "./TagSheet";

/** The date, place and tag rows of the editor, each with the sheet that edits it. */
export default function DetailRows({ fields, captureTime, isNew, onChange }) {
  const { time, placeName, tags } = fields;
  const [openField, setOpenField] = useState(null);
  const getSheetProps = (field) => ({
    isVisible: openField === field,
    onChange: (value) => onChange({ [field]: value }),
    onClose: () => setOpenField(null)
  });

  return (
    <>
      <ListSection>
        <ListRow
          icon={Calendar}
          label="日時"
          trailing={
            <View style={[styles.value, styles.dateTime]}>
              {["date", "time"].map((part) => (
                <DateTimeButton
                  key={part}
                  part={part}
                  value={toWallClockDate(time)}
                  onPress={() => setOpenField("time")}
                />
              ))}
            </View>
          }
        />
        <ListRow
          icon={MapPin}
          label="場所"
          accessibilityLabel={placeName ? `場所 ${placeName}` : "場所を追加"}
          value={placeName ? undefined : "追加する"}
          trailing={
            placeName && (
              <AppText align="right" numberOfLines={2} style={styles.value}>
                {placeName}
              </AppText>
            )
          }
          onPress={() => setOpenField("placeName")}
        />
        <TagRow
          tags={tags}
          isNew={isNew}
          onAdd={() => setOpenField("tags")}
          onChange={getSheetProps("tags").onChange}
        />
      </ListSection>

      <DateTimeSheet time={time} captureTime={captureTime} {...getSheetProps("time")} />
      <PlaceSheet placeName={placeName} {...getSheetProps("placeName")} />
      <TagSheet tags={tags} {...getSheetProps("tags")} />
    </>
  );
}

const styles = StyleSheet.create({
  // The value takes the free width, so that it wraps before the row's label does.
  value: { flex: 100 },
  dateTime: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm
  }
});

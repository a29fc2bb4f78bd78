import { getDayFields } from "../../utils/photoImport";
import DateTimeSheet from "../compose/DateTimeSheet";
import PlaceSheet from "../compose/PlaceSheet";
import PhotoSelectionSheet from "./PhotoSelectionSheet";

/** The sheets that edit one draft day. openField names the visible one. */
export default function DaySheets({ day, preselectedCount, openField, onClose, onUpdate }) {
  const { time, placeName, photoIds } = getDayFields(day, preselectedCount);
  const coverPhoto = day.photos.find(({ id }) => id === photoIds[0]);
  const getSheetProps = (field) => ({
    isVisible: openField === field,
    onChange: (value) => onUpdate(day.localDate, { edits: { [field]: value } }),
    onClose
  });

  return (
    <>
      <DateTimeSheet time={time} captureTime={coverPhoto.time} {...getSheetProps("time")} />
      <PlaceSheet placeName={placeName} {...getSheetProps("placeName")} />
      <PhotoSelectionSheet
        photos={day.photos}
        selectedIds={photoIds}
        {...getSheetProps("photoIds")}
      />
    </>
  );
}

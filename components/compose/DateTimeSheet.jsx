import { isFuture, set, startOfYesterday } from "date-fns";
import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { fromWallClockDate, getDeviceEntryTime, toWallClockDate } from "../../utils/entryTime";
import { FIELD_MESSAGES } from "../../utils/inputMessages";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";

const CAPTURE_LABEL = "撮影した日時";

/** Takes the whole entry time, so that the memoized call reads the clock at each selection. */
function getCurrentWallClockDate({ utcOffsetMinutes }) {
  return toWallClockDate({ occurredAt: new Date().toISOString(), utcOffsetMinutes });
}

function listShortcuts(captureTime, wallClockDate) {
  const timeOfDay = { hours: wallClockDate.getHours(), minutes: wallClockDate.getMinutes() };
  return [
    captureTime && { label: CAPTURE_LABEL, icon: Camera, getTime: () => captureTime },
    { label: "いま", getTime: () => getDeviceEntryTime(new Date()) },
    { label: "きのう", getTime: () => getDeviceEntryTime(set(startOfYesterday(), timeOfDay)) }
  ].filter(Boolean);
}

/** The picker shows the wall clock at the entry's own offset, wherever the phone is now. */
function DateTimeForm({ initialTime, captureTime, onConfirm }) {
  const { DateTimePicker, haptics } = useServices();
  const [{ time, shortcutLabel }, setSelection] = useState({
    time: initialTime,
    shortcutLabel: initialTime.occurredAt === captureTime?.occurredAt ? CAPTURE_LABEL : null
  });
  const wallClockDate = toWallClockDate(time);
  const isRefused = isFuture(time.occurredAt);

  function applyShortcut({ label, getTime }) {
    haptics.playSelection();
    setSelection({ time: getTime(), shortcutLabel: label });
  }

  return (
    <>
      <ChipGroup isCentered>
        {listShortcuts(captureTime, wallClockDate).map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            icon={shortcut.icon}
            variant={shortcut.label === shortcutLabel ? "filled" : "tonal"}
            aria-selected={shortcut.label === shortcutLabel}
            size="large"
            onPress={() => applyShortcut(shortcut)}
          />
        ))}
      </ChipGroup>
      <DateTimePicker
        mode="datetime"
        value={wallClockDate}
        maximumDate={getCurrentWallClockDate(time)}
        onChange={(date) => setSelection({ time: fromWallClockDate(date, time.utcOffsetMinutes) })}
      />
      <AppText
        role={isRefused ? "alert" : undefined}
        variant="caption"
        color={isRefused ? "danger" : "textSecondary"}
        align="center"
      >
        {FIELD_MESSAGES.occurredAt.future}
      </AppText>
      <Button label="この日時にする" disabled={isRefused} onPress={() => onConfirm(time)} />
    </>
  );
}

/** children appear above the picker. onChange runs only when the user confirms. */
export default function DateTimeSheet({
  isVisible,
  title = "いつのひとこま？",
  time,
  captureTime,
  onChange,
  onClose,
  children
}) {
  function confirmTime(newTime) {
    onChange(newTime);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {children}
      <DateTimeForm initialTime={time} captureTime={captureTime} onConfirm={confirmTime} />
    </BottomSheet>
  );
}

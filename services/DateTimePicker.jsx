import NativeDateTimePicker, {
  DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import DateTimeButton from "../components/compose/DateTimeButton";
import { spacing } from "../constants/theme";
import { useTheme } from "../contexts/ThemeContext";

// The keyword keeps Gregorian years on the wheels when the system calendar is 和暦.
const IOS_LOCALE = "ja_JP@calendar=gregorian";

// Android has no combined dialog, and the combined wheels of iOS have no year or month.
const listParts = (mode) => (mode === "datetime" ? ["date", "time"] : [mode]);

function PartButtons({ mode, value, selectedPart, onSelect }) {
  return (
    <View style={styles.buttons}>
      {listParts(mode).map((part) => (
        <DateTimeButton
          key={part}
          part={part}
          value={value}
          isSelected={part === selectedPart}
          onPress={() => onSelect(part)}
        />
      ))}
    </View>
  );
}

function IosWheels({ mode, value, maximumDate, onChange }) {
  const { colors, isDark } = useTheme();
  const [part, setPart] = useState(listParts(mode)[0]);

  return (
    <View style={styles.wheels}>
      {mode === "datetime" && (
        <PartButtons mode={mode} value={value} selectedPart={part} onSelect={setPart} />
      )}
      <NativeDateTimePicker
        key={part}
        mode={part}
        display="spinner"
        locale={IOS_LOCALE}
        value={value}
        maximumDate={maximumDate}
        textColor={colors.textPrimary}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

function AndroidDialogButtons({ mode, value, maximumDate, onChange }) {
  const openDialog = (part) =>
    DateTimePickerAndroid.open({
      mode: part,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date)
    });

  return <PartButtons mode={mode} value={value} onSelect={openDialog} />;
}

/**
 * mode is "date", "time" or "datetime". Android's time dialog ignores maximumDate, so the caller
 * validates the Date that onChange receives.
 */
export default function DateTimePicker(props) {
  return Platform.OS === "ios" ? <IosWheels {...props} /> : <AndroidDialogButtons {...props} />;
}

const styles = StyleSheet.create({
  wheels: { alignItems: "center" },
  buttons: { flexDirection: "row", justifyContent: "center", gap: spacing.sm }
});

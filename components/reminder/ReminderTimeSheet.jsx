import { format, parse } from "date-fns";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { REMINDER_BODY, REMINDER_TITLE, TIME_PATTERN } from "../../constants/reminder";
import { radii, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";

const APP_ICON = require("../../assets/brand/icon.png");

/** time and the argument of onConfirm are "HH:mm". */
export default function ReminderTimeSheet({ isVisible, time, onConfirm, onClose }) {
  return (
    <BottomSheet title="お知らせの時刻" isVisible={isVisible} onClose={onClose}>
      <TimeForm initialTime={time} onConfirm={onConfirm} />
    </BottomSheet>
  );
}

function TimeForm({ initialTime, onConfirm }) {
  const styles = useThemedStyles(createStyles);
  const { DateTimePicker } = useServices();
  const [date, setDate] = useState(() => parse(initialTime, TIME_PATTERN, new Date()));
  const time = format(date, TIME_PATTERN);

  return (
    <>
      <DateTimePicker mode="time" value={date} onChange={setDate} />
      <View aria-hidden style={styles.preview}>
        <Image source={APP_ICON} style={styles.appIcon} />
        <View style={styles.previewText}>
          <View style={styles.previewHeading}>
            <AppText variant="label">{REMINDER_TITLE}</AppText>
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
          </View>
          <AppText variant="footnote">{REMINDER_BODY}</AppText>
        </View>
      </View>
      <Button label="この時刻にする" onPress={() => onConfirm(time)} />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    preview: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      marginBottom: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.medium,
      backgroundColor: colors.surfaceMuted
    },
    appIcon: { width: 40, height: 40, borderRadius: radii.small },
    previewText: { flex: 1 },
    previewHeading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
  });

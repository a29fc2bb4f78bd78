import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PERMISSION_DENIED_MESSAGE, SCHEDULING_FAILED_MESSAGE } from "../../constants/reminder";
import { spacing } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useLinks } from "../../hooks/links";
import { useReminder } from "../../hooks/reminder";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import SwitchRow from "../common/SwitchRow";
import ReminderTimeSheet from "./ReminderTimeSheet";

export default function ReminderSection() {
  const { showToast } = useToast();
  const { openSystemSettings } = useLinks();
  const reminder = useReminder();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const showFailure = () => showToast(SCHEDULING_FAILED_MESSAGE, "error");

  function confirmTime(time) {
    reminder.changeTime(time).then(() => setIsSheetVisible(false), showFailure);
  }

  return (
    <>
      <ListSection title="リマインダー">
        <View>
          <SwitchRow
            icon={reminder.isPermissionDenied ? BellOff : Bell}
            label="毎日のお知らせ"
            value={reminder.isActive}
            onValueChange={() => reminder.toggleReminder().catch(showFailure)}
          />
          {reminder.isPermissionDenied && (
            <Banner
              title={PERMISSION_DENIED_MESSAGE}
              trailingIcon={ExternalLink}
              style={styles.permissionBanner}
              onPress={openSystemSettings}
            />
          )}
        </View>
        {!reminder.isPermissionDenied && (
          <ListRow
            icon={Clock}
            label="時刻"
            accessibilityLabel={`時刻 ${reminder.time}`}
            trailing={
              <AppText
                variant="numeralM"
                color={reminder.isActive ? "textPrimary" : "textSecondary"}
              >
                {reminder.time}
              </AppText>
            }
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListSection>
      <ReminderTimeSheet
        isVisible={isSheetVisible}
        time={reminder.time}
        onConfirm={confirmTime}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  permissionBanner: { marginHorizontal: -spacing.xs, marginBottom: spacing.md }
});

import CameraOff from "lucide-react-native/icons/camera-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImageOff from "lucide-react-native/icons/image-off";
import { Fragment } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { iconSizes, radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useLinks } from "../../hooks/links";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import Icon from "../common/Icon";
import MessageState from "../common/MessageState";

const PERMISSIONS = {
  library: { name: "写真", purpose: "写真をえらぶ", icon: ImageOff },
  camera: { name: "カメラ", purpose: "写真を撮る", icon: CameraOff }
};
const SETTINGS_PATH =
  Platform.OS === "android" ? ["設定", "ひとこま", "権限"] : ["設定", "ひとこま"];

/** Explains a denied "camera" or "library" permission. onSkip runs when the user goes on without. */
export default function PermissionSheet({
  isVisible,
  permission,
  skipLabel = "とじる",
  onClose,
  onSkip
}) {
  const styles = useThemedStyles(createStyles);
  const { openSystemSettings } = useLinks();
  const { name, purpose, icon } = PERMISSIONS[permission];
  const title = `${name}へのアクセスがオフです`;

  function openSettings() {
    onClose();
    openSystemSettings();
  }

  function skipPermission() {
    onClose();
    onSkip?.();
  }

  return (
    <BottomSheet isVisible={isVisible} label={title} onClose={onClose}>
      <MessageState
        pose="searching"
        badgeIcon={icon}
        title={title}
        message={`${purpose}には、端末の設定で\nアクセスを許可してください。`}
      />
      <View accessible style={styles.path}>
        {[...SETTINGS_PATH, name].map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <Icon icon={ChevronRight} size={iconSizes.inline} />}
            <AppText variant="label">{step}</AppText>
          </Fragment>
        ))}
      </View>
      <Button label="設定をひらく" onPress={openSettings} />
      <Button label={skipLabel} variant="text" onPress={skipPermission} />
    </BottomSheet>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    path: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "center",
      columnGap: spacing.md,
      marginTop: spacing.xs,
      marginBottom: spacing.sm,
      padding: 14,
      borderRadius: radii.medium,
      backgroundColor: colors.surfaceMuted
    }
  });

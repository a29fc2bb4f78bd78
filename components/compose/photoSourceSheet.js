import { useActionSheet } from "@expo/react-native-action-sheet";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing, typography } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import IconTile from "../common/IconTile";

const OPTIONS = [
  { source: "camera", label: "カメラで撮る", icon: Camera },
  { source: "library", label: "ライブラリから", icon: Images },
  { label: "キャンセル", icon: X, tone: "neutral" }
];

/** Returns a function that asks for "camera" or "library". iOS draws its own sheet, unstyled. */
export function usePhotoSourceSheet() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (freeSlotCount, onSelect) => {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title: "写真を追加",
        message: `あと${freeSlotCount}枚えらべます`,
        options: OPTIONS.map(({ label }) => label),
        icons: OPTIONS.map(({ label, icon, tone }) => (
          <IconTile key={label} icon={icon} tone={tone} size={40} />
        )),
        cancelButtonIndex: OPTIONS.length - 1,
        userInterfaceStyle: isDark ? "dark" : "light",
        tintColor: colors.onPrimaryContainer,
        cancelButtonTintColor: colors.textPrimary,
        containerStyle: { ...styles.container, paddingBottom: insets.bottom + spacing.lg },
        titleTextStyle: styles.title,
        messageTextStyle: styles.message,
        textStyle: typography.button
      },
      (index) => {
        const { source } = OPTIONS[index];
        if (source) onSelect(source);
      }
    );
  };
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radii.extraLarge,
      borderTopRightRadius: radii.extraLarge,
      backgroundColor: colors.surface
    },
    title: { ...typography.title2, alignSelf: "center", color: colors.textPrimary },
    message: {
      ...typography.footnote,
      alignSelf: "center",
      marginTop: 0,
      color: colors.textSecondary
    }
  });

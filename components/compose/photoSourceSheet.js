import { useActionSheet } from "@expo/react-native-action-sheet";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxFontScales, radii, spacing, typography } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import IconTile from "../common/IconTile";

const OPTIONS = [
  { source: "camera", label: "カメラで撮る", icon: Camera },
  { source: "library", label: "ライブラリから", icon: Images },
  { label: "キャンセル", icon: X, tone: "neutral" }
];

/** The library's rows have a fixed height, and its text takes no maxFontSizeMultiplier. */
function limitFontScale(textStyle, fontScale) {
  const ratio = Math.min(maxFontScales.compact / fontScale, 1);
  return {
    ...textStyle,
    fontSize: textStyle.fontSize * ratio,
    lineHeight: textStyle.lineHeight * ratio
  };
}

/** Returns a function that asks for "camera" or "library". iOS draws its own sheet, unstyled. */
export function usePhotoSourceSheet() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();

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
        titleTextStyle: limitFontScale(styles.title, fontScale),
        messageTextStyle: limitFontScale(styles.message, fontScale),
        textStyle: limitFontScale(typography.button, fontScale)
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

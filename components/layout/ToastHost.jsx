import { usePathname } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { durations, radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useCurrentToast } from "../../contexts/ToastContext";
import { useIsNarrow } from "../../hooks/layout";
import { useFadeInStyle } from "../../hooks/motion";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const ICONS = { info: Info, success: Check, error: CircleAlert };
const FADE_OUT = {
  animationName: { to: { opacity: 0 } },
  animationDuration: durations.toast,
  animationDelay: durations.toastVisible - durations.toast,
  animationFillMode: "forwards"
};
const ABOVE_TAB_BAR = { marginBottom: sizes.tabBar + spacing.md };

// Keeps the toast clear of each route's bottom controls.
const MARGINS_BY_PATHNAME = {
  "/": ABOVE_TAB_BAR,
  "/search": ABOVE_TAB_BAR,
  "/settings": ABOVE_TAB_BAR,
  "/sign-in": { marginBottom: 132 },
  "/photo-import": { marginBottom: 104 },
  "/paywall": { marginBottom: 176 }
};

/** Draws the current toast above every route and overlay, and above the keyboard. */
export default function ToastHost() {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const pathname = usePathname();
  const { toast, hasFloatingButton } = useCurrentToast();
  const isBesideButton = hasFloatingButton && pathname === "/";
  const fadeIn = useFadeInStyle({ duration: durations.toast, distance: spacing.md });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.host, { bottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {toast && (
        <Animated.View key={toast.id} style={FADE_OUT}>
          <Animated.View
            accessible
            role="alert"
            style={[
              styles.toast,
              MARGINS_BY_PATHNAME[pathname],
              isBesideButton && styles.besideButton,
              fadeIn
            ]}
          >
            {!isNarrow && <Icon icon={ICONS[toast.kind]} size={20} color="onInverseSurface" />}
            <AppText color="onInverseSurface" style={styles.message}>
              {toast.message}
            </AppText>
          </Animated.View>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    host: {
      position: "absolute",
      top: 0,
      right: sizes.screenMargin,
      left: sizes.screenMargin,
      justifyContent: "flex-end",
      pointerEvents: "none"
    },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: 48,
      marginBottom: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.medium,
      backgroundColor: colors.inverseSurface,
      ...shadows.floating
    },
    besideButton: { marginRight: sizes.floatingButton + spacing.md },
    message: { flex: 1, fontSize: 14, lineHeight: 22 }
  });

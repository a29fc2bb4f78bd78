import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { maxFontScales, radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/announcement";
import { useFadeInStyle } from "../../hooks/motion";
import { useIsRefreshing } from "../../hooks/sync";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

const LABEL = "同期しています…";

/** Floats over the top of its parent during a pull-to-refresh. */
export default function RefreshIndicator() {
  return useIsRefreshing() ? <IndicatorPill /> : null;
}

function IndicatorPill() {
  const styles = useThemedStyles(createStyles);
  const fadeIn = useFadeInStyle({ distance: -spacing.md });
  useAnnouncement(LABEL);

  return (
    <Animated.View accessible role="progressbar" aria-label={LABEL} style={[styles.pill, fadeIn]}>
      <Mascot pose="searching" size={40} isAnimated />
      <AppText variant="label" maxFontSizeMultiplier={maxFontScales.compact}>
        {LABEL}
      </AppText>
    </Animated.View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    pill: {
      position: "absolute",
      top: spacing.xs,
      alignSelf: "center",
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      pointerEvents: "none",
      ...shadows.floating
    }
  });

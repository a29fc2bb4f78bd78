import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { maxFontScales, radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useFadeInStyle } from "../../hooks/motion";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

const TITLE = "設定";
const TITLE_HEIGHT = 64;
const BACKDROP_HEIGHT = 130;
const COLLAPSE_OFFSET = 28;
// The backdrop extends this far upward to fill the gap that iOS opens on overscroll.
const OVERSCROLL_HEIGHT = 1000;

/** A scroll view under a large title that gives way to a compact bar. */
export default function SettingsLayout({ mascotPose, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const fadeInStyle = useFadeInStyle();
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <View style={styles.backdrop} />
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title1">
            {TITLE}
          </AppText>
          <View style={styles.mascot}>
            <Mascot pose={mascotPose} size={104} />
          </View>
        </View>
        <View style={styles.sections}>{children}</View>
      </ScrollView>
      {isCollapsed && (
        <Animated.View aria-hidden style={[styles.compactBar, { top: insets.top }, fadeInStyle]}>
          <AppText variant="headline" maxFontSizeMultiplier={maxFontScales.compact}>
            {TITLE}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => {
  const headerShape = {
    position: "absolute",
    right: 0,
    left: 0,
    borderBottomLeftRadius: radii.extraLarge,
    borderBottomRightRadius: radii.extraLarge,
    backgroundColor: colors.headerBackground
  };
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    statusBar: { backgroundColor: colors.headerBackground },
    content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
    backdrop: {
      ...headerShape,
      top: -OVERSCROLL_HEIGHT,
      height: OVERSCROLL_HEIGHT + BACKDROP_HEIGHT
    },
    titleRow: { justifyContent: "center", minHeight: TITLE_HEIGHT },
    mascot: { position: "absolute", top: spacing.xs, right: spacing.md },
    sections: { gap: spacing.lg },
    compactBar: { ...headerShape, alignItems: "center", justifyContent: "center", minHeight: 48 }
  });
};

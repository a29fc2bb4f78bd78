import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";

/**
 * The frame of a route: background, safe area and keyboard avoidance, with header and footer
 * fixed around children. isScrollable puts children in a scroll view with the screen margin.
 * edges lists the insets to apply; a tab omits "bottom", which the tab bar covers.
 */
export default function Screen({
  header,
  footer,
  isScrollable = false,
  hasGradient = false,
  edges = ["top", "bottom"],
  scrollRef,
  onScrollLayout,
  contentStyle,
  children
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes("top") ? insets.top : 0;
  const bottomInset = edges.includes("bottom") ? insets.bottom : 0;
  // Without a footer, content scrolls under the home indicator and ends above it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasGradient && (
        <LinearGradient
          colors={[colors.headerBackground, colors.background]}
          style={styles.gradient}
        />
      )}
      <View style={[styles.fill, { paddingTop, paddingBottom: bottomInset - scrollInset }]}>
        <CompactTextProvider>{header}</CompactTextProvider>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onLayout={onScrollLayout}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: scrollInset + spacing.md },
              contentStyle
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        <CompactTextProvider>{footer}</CompactTextProvider>
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    gradient: { position: "absolute", top: 0, right: 0, left: 0, height: "55%" },
    fill: { flex: 1 },
    scrollContent: {
      flexGrow: 1,
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: sizes.screenMargin
    }
  });

import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { durations, radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Overlay from "./Overlay";

const SLIDE = { enter: "slideInUp", exit: "slideOutDown", duration: durations.sheet };
const DISMISS_DISTANCE = 64;

/**
 * A sheet that scrolls when tall and stays above the keyboard. label names a sheet that has no
 * title. See Overlay for isVisible, onClose and onHidden.
 */
export default function BottomSheet({ title, label = title, children, ...overlayProps }) {
  return (
    <Overlay label={label} animation={SLIDE} style={layoutStyles.bottom} {...overlayProps}>
      <SheetSurface onClose={overlayProps.onClose}>
        {title && (
          <AppText role="heading" variant="title2" align="center">
            {title}
          </AppText>
        )}
        {children}
      </SheetSurface>
    </Overlay>
  );
}

function SheetSurface({ onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragDistance.set(withTiming(0, { duration: durations.sheet }));
    });

  return (
    <Animated.View style={[styles.sheet, { marginTop: insets.top + spacing.md }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.xl) }
        ]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const layoutStyles = StyleSheet.create({
  bottom: { justifyContent: "flex-end" }
});

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.extraLarge,
      borderTopRightRadius: radii.extraLarge,
      backgroundColor: colors.surface,
      ...shadows.card
    },
    dragArea: { alignItems: "center", height: 28, paddingTop: spacing.sm },
    handle: { width: 40, height: 5, borderRadius: radii.full, backgroundColor: colors.border },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl }
  });

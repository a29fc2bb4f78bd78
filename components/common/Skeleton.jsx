import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { durations, radii } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useLoopProgress } from "../../hooks/motion";

/** A placeholder block with a moving highlight. The defaults draw one line of text. */
export default function Skeleton({ width = "100%", height = 14, radius = radii.full, style }) {
  const { colors } = useTheme();
  const progress = useLoopProgress({ delay: durations.skeletonDelay });
  const highlightPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: `${Math.round(progress.get() * 200) - 100}%` }]
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.block,
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style
      ]}
    >
      <Animated.View style={[styles.highlight, highlightPosition]}>
        <LinearGradient
          colors={[colors.border, colors.surfaceMuted, colors.border]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.highlight}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: "hidden" },
  highlight: { flex: 1 }
});

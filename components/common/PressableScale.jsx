import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SCALE_REDUCTION = 0.03;
const OPACITY_REDUCTION = 0.3;

/** The base of every control. It shrinks while pressed, or dims under Reduce Motion. */
export default function PressableScale({ role = "button", style, ...pressableProps }) {
  const { isMotionReduced } = useTheme();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - OPACITY_REDUCTION * pressProgress.get() }
      : { transform: [{ scale: 1 - SCALE_REDUCTION * pressProgress.get() }] }
  );

  const animatePress = (target) =>
    pressProgress.set(withTiming(target, { duration: durations.press }));

  return (
    <AnimatedPressable
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      {...pressableProps}
    />
  );
}

import { Image } from "expo-image";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLoopProgress } from "../../hooks/motion";

const SWAY_DEGREES = 4;
const POSE_SOURCES = {
  default: require("../../assets/mascot/default.svg"),
  waving: require("../../assets/mascot/waving.svg"),
  searching: require("../../assets/mascot/searching.svg"),
  sleeping: require("../../assets/mascot/sleeping.svg"),
  celebrating: require("../../assets/mascot/celebrating.svg")
};

/** The decorative mascot. isAnimated sways it, as a loading indicator. */
export default function Mascot({ pose = "default", size = 96, isAnimated = false, style }) {
  const progress = useLoopProgress({ isEnabled: isAnimated });
  const rotation = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(Math.sin(progress.get() * 2 * Math.PI) * SWAY_DEGREES).toFixed(2)}deg` }
    ]
  }));

  return (
    <Animated.View aria-hidden style={[style, rotation]}>
      <Image
        source={POSE_SOURCES[pose]}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </Animated.View>
  );
}

import LoaderCircle from "lucide-react-native/icons/loader-circle";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { iconSizes } from "../../constants/theme";
import { useLoopProgress } from "../../hooks/motion";
import Icon from "./Icon";

export default function Spinner({ size = iconSizes.bar, color = "primary", label = "読み込み中" }) {
  const progress = useLoopProgress();
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }]
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ width: size, height: size }, rotation]}
    >
      <Icon icon={LoaderCircle} size={size} color={color} />
    </Animated.View>
  );
}

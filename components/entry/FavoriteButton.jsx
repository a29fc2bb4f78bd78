import Heart from "lucide-react-native/icons/heart";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming
} from "react-native-reanimated";
import { durations } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useToast } from "../../contexts/ToastContext";
import { useEntryActions } from "../../hooks/entries";
import { STORAGE_ERROR_MESSAGE } from "../../utils/inputMessages";
import RoundButton from "../common/RoundButton";

const PEAK_SCALE = 1.25;

export default function FavoriteButton({ entry: { id, isFavorite } }) {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { toggleFavorite } = useEntryActions();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = async () => {
    haptics.playLightImpact();
    scale.set(withSequence(withTiming(PEAK_SCALE, { duration: durations.press }), withSpring(1)));
    try {
      await toggleFavorite(id);
    } catch {
      showToast(STORAGE_ERROR_MESSAGE, "error");
    }
  };

  return (
    <Animated.View style={scaleStyle}>
      <RoundButton
        role="switch"
        aria-checked={isFavorite}
        icon={Heart}
        label="お気に入り"
        color={isFavorite ? "primary" : "textPrimary"}
        isFilled={isFavorite}
        onPress={handlePress}
      />
    </Animated.View>
  );
}

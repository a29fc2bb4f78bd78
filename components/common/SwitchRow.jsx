import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { durations, radii } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import ListRow from "./ListRow";

const THUMB_TRAVEL = 20;

/** A ListRow that is a switch as a whole. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.crossFade }) }
    ]
  }));

  return (
    <ListRow
      role="switch"
      accessibilityLabel={rowProps.label}
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.onPrimary }
  });

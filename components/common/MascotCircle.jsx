import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import IconTile from "./IconTile";
import Mascot from "./Mascot";

const MASCOT_RATIO = 0.86;
const BADGE_RATIO = 0.23;
const MIN_BADGE_SIZE = 32;

/**
 * The mascot on a circle of the color token fill, with an optional icon at its lower right.
 * children are drawn between the circle and the mascot.
 */
export default function MascotCircle({
  size = 132,
  fill = "primaryContainer",
  badgeIcon,
  children,
  ...mascotProps
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      {children}
      <Mascot size={size * MASCOT_RATIO} {...mascotProps} />
      {badgeIcon && (
        <View style={styles.badge}>
          <IconTile
            icon={badgeIcon}
            tone="filled"
            size={Math.max(size * BADGE_RATIO, MIN_BADGE_SIZE)}
            isRound
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      alignSelf: "center",
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.full
    },
    badge: {
      position: "absolute",
      right: -8,
      bottom: 0,
      padding: 3,
      borderRadius: radii.full,
      backgroundColor: colors.surface
    }
  });

import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Icon from "./Icon";

const ICON_RATIO = 0.52;

/** An icon on a tinted square, or on a circle with isRound. tone is a key of `tones`. */
export default function IconTile({ icon, tone = "tonal", size = 32, isRound = false }) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.full : radii.small };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={Math.round(size * ICON_RATIO)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" }
});

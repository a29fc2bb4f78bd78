import Heart from "lucide-react-native/icons/heart";
import ListFilter from "lucide-react-native/icons/list-filter";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { useTimelineParams } from "../../hooks/timeline";
import Chip from "../common/Chip";
import RoundButton from "../common/RoundButton";

const ACCESSIBILITY_LABEL = "お気に入りだけ見る";

/** A chip that is hidden while the filter is on or, with isIconOnly, a heart switch. */
export default function FavoriteFilterButton({ isIconOnly = false }) {
  const { filter, setFavoriteOnly } = useTimelineParams();
  const { isFavoriteOnly } = filter;
  const isNarrow = useIsNarrow();

  if (isIconOnly) {
    return (
      <RoundButton
        role="switch"
        aria-checked={isFavoriteOnly}
        icon={Heart}
        label={ACCESSIBILITY_LABEL}
        variant="plain"
        color={isFavoriteOnly ? "primary" : "textSecondary"}
        isFilled={isFavoriteOnly}
        onPress={() => setFavoriteOnly(!isFavoriteOnly)}
      />
    );
  }
  if (isFavoriteOnly) return null;

  return (
    <View style={styles.chip}>
      <Chip
        label={isNarrow ? undefined : "お気に入り"}
        accessibilityLabel={ACCESSIBILITY_LABEL}
        icon={ListFilter}
        trailingIcon={isNarrow ? Heart : undefined}
        variant="neutral"
        onPress={() => setFavoriteOnly(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { marginLeft: spacing.md }
});

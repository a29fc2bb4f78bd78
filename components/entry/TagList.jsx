import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { durations } from "../../constants/theme";
import { useFadeInStyle } from "../../hooks/motion";
import { formatTag } from "../../utils/entryFormat";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";

/** An entry's tags as buttons. isAnimated fades them in one after another. */
export default function TagList({
  tags,
  activeTag,
  size,
  isAnimated = false,
  onSelect,
  ...groupProps
}) {
  return (
    <ChipGroup {...groupProps}>
      {tags.map((tag, index) => {
        // Index keys let a recycled card reuse its chips.
        const chip = (
          <Chip
            key={index}
            label={formatTag(tag)}
            accessibilityLabel={`${formatTag(tag)} でしぼりこむ`}
            aria-selected={tag === activeTag}
            variant={tag === activeTag ? "filled" : "tonal"}
            size={size}
            onPress={() => onSelect(tag)}
          />
        );
        return isAnimated ? (
          <StaggeredFade key={index} index={index}>
            {chip}
          </StaggeredFade>
        ) : (
          chip
        );
      })}
    </ChipGroup>
  );
}

function StaggeredFade({ index, children }) {
  const fadeIn = useFadeInStyle({ delay: index * durations.tagStagger });

  return <Animated.View style={[styles.item, fadeIn]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  item: { maxWidth: "100%" }
});

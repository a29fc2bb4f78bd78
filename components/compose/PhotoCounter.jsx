import ImagePlus from "lucide-react-native/icons/image-plus";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { sizes, spacing, typography } from "../../constants/theme";
import AppText from "../common/AppText";
import IconLabel from "../common/IconLabel";
import PressableScale from "../common/PressableScale";

/** With every slot taken, the counter becomes the add button, which explains the limit. */
export default function PhotoCounter({ photoCount, onAdd }) {
  const countText = `${photoCount}/${MAX_PHOTOS_PER_ENTRY}`;

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {photoCount > 1 ? "長押しで並べかえ" : `写真は${MAX_PHOTOS_PER_ENTRY}枚まで`}
      </AppText>
      {photoCount === MAX_PHOTOS_PER_ENTRY ? (
        <PressableScale accessibilityLabel="写真を追加" style={styles.addButton} onPress={onAdd}>
          <IconLabel icon={ImagePlus} label={countText} />
        </PressableScale>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {countText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs
  },
  addButton: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: (typography.caption.lineHeight - sizes.touchTarget) / 2
  }
});

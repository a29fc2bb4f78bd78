import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { iconSizes, radii } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";
import Spinner from "../common/Spinner";

export default function EmptyPhotoSlot({ number, isLoading, style, onAdd }) {
  const styles = useThemedStyles(createStyles);

  if (onAdd) {
    return (
      <PressableScale
        accessibilityLabel="写真を追加"
        style={[styles.slot, styles.addButton, style]}
        onPress={onAdd}
      >
        <Icon icon={Plus} size={iconSizes.bar} color="primary" />
      </PressableScale>
    );
  }
  return (
    <View aria-hidden={!isLoading} style={[styles.slot, style]}>
      {isLoading ? (
        <Spinner label="写真を読み込み中" />
      ) : (
        <AppText variant="numeralM" color="textSecondary">
          {number}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    slot: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.medium,
      backgroundColor: colors.surfaceMuted
    },
    addButton: {
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.primary,
      backgroundColor: colors.surface
    }
  });

import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useToday } from "../../hooks/clock";
import { getLocalDate } from "../../utils/entryTime";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Mascot from "../common/Mascot";

export default function PhotoPrompt({ time, isLoading, style, onSelectSource }) {
  const styles = useThemedStyles(createStyles);
  const dayName = getLocalDate(time) === useToday() ? "今日" : "この日";

  return (
    <View style={[styles.prompt, style]}>
      <Mascot pose={isLoading ? "searching" : "default"} size={88} isAnimated={isLoading} />
      <AppText variant="headline" align="center">
        {isLoading ? "写真を読み込んでいます…" : `${dayName}は、どんな日でしたか？`}
      </AppText>
      {!isLoading && (
        <View style={styles.buttons}>
          <Button
            label="撮る"
            icon={Camera}
            variant="surface"
            color="primary"
            size="small"
            onPress={() => onSelectSource("camera")}
          />
          <Button
            label="写真をえらぶ"
            icon={Images}
            size="small"
            onPress={() => onSelectSource("library")}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    prompt: {
      alignItems: "center",
      justifyContent: "center",
      paddingVertical: spacing.lg,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.large,
      backgroundColor: colors.primaryContainer
    },
    buttons: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: spacing.sm,
      marginTop: spacing.md
    }
  });

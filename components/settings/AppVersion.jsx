import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

export default function AppVersion() {
  const { appVersion } = useServices().config;

  return (
    <View
      accessible
      role="group"
      aria-label={`ひとこま バージョン ${appVersion}`}
      style={styles.row}
    >
      <Mascot pose="default" size={36} />
      <AppText variant="caption" color="textSecondary">
        ひとこま
      </AppText>
      <AppText variant="numeralS" color="textSecondary">
        {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginTop: -spacing.sm
  }
});

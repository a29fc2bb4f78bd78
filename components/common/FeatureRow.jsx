import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "./AppText";
import Decoration from "./Decoration";
import IconTile from "./IconTile";

export default function FeatureRow({ icon, title, detail }) {
  const isNarrow = useIsNarrow();

  return (
    <View accessible style={styles.row}>
      <Decoration>
        <IconTile icon={icon} size={isNarrow ? 32 : 44} isRound />
      </Decoration>
      <View style={styles.text}>
        <AppText variant="buttonSmall">{title}</AppText>
        <AppText variant={isNarrow ? "caption" : "footnote"} color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 }
});

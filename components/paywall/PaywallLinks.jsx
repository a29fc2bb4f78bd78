import { StyleSheet, View } from "react-native";
import { LEGAL_PAGES } from "../../constants/legalPages";
import { sizes, spacing } from "../../constants/theme";
import { useLinks } from "../../hooks/links";
import AppText from "../common/AppText";
import PressableScale from "../common/PressableScale";

export default function PaywallLinks({ canRestore, onRestore }) {
  const { openLegalPage } = useLinks();

  return (
    <View style={styles.links}>
      <PressableScale disabled={!canRestore} style={styles.link} onPress={onRestore}>
        <AppText variant="label" color={canRestore ? "primary" : "textSecondary"}>
          購入を復元
        </AppText>
      </PressableScale>
      {Object.values(LEGAL_PAGES).map((page) => (
        <PressableScale
          key={page.path}
          role="link"
          style={styles.link}
          onPress={() => openLegalPage(page)}
        >
          <AppText variant="caption" color="textSecondary" style={styles.underlined}>
            {page.shortTitle}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: spacing.xs
  },
  link: { justifyContent: "center", minHeight: sizes.touchTarget },
  underlined: { textDecorationLine: "underline" }
});

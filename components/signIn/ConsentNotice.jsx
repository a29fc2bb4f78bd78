import { StyleSheet, View } from "react-native";

import { LEGAL_PAGES } from "../../constants/legalPages";
import { sizes, spacing } from "../../constants/theme";
import { useLinks } from "../../hooks/links";
import AppText from "../common/AppText";
import PressableScale from "../common/PressableScale";

export default function ConsentNotice() {
  return (
    <View style={styles.notice}>
      <NoticeText>続けると</NoticeText>
      <LegalLink page={LEGAL_PAGES.terms} />
      <NoticeText>と</NoticeText>
      <LegalLink page={LEGAL_PAGES.privacy} />
      <NoticeText>に同意します</NoticeText>
    </View>
  );
}

function NoticeText(textProps) {
  return <AppText variant="caption" color="textSecondary" {...textProps} />;
}

function LegalLink({ page }) {
  const { openLegalPage } = useLinks();

  return (
    <PressableScale
      role="link"
      accessibilityLabel={page.title}
      style={styles.link}
      onPress={() => openLegalPage(page)}
    >
      <NoticeText color="primary" style={styles.linkText}>
        {page.title}
      </NoticeText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.md
  },
  // The touch target extends into the padding, so that it does not spread wrapped lines apart.
  link: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingHorizontal: 2
  },
  linkText: { textDecorationLine: "underline" }
});

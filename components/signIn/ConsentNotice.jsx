import { StyleSheet, View } from "react-native";

import { sizes } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../common/AppText";
import PressableScale from "../common/PressableScale";

export default function ConsentNotice() {
  return (
    <View style={styles.notice}>
      <NoticeText>続けると</NoticeText>
      <LegalLink path="/legal/terms" label="利用規約" />
      <NoticeText>と</NoticeText>
      <LegalLink path="/legal/privacy" label="プライバシーポリシー" />
      <NoticeText>に同意します</NoticeText>
    </View>
  );
}

function NoticeText(textProps) {
  return <AppText variant="caption" color="textSecondary" {...textProps} />;
}

function LegalLink({ path, label }) {
  const { config, links } = useServices();

  return (
    <PressableScale
      role="link"
      accessibilityLabel={label}
      style={styles.link}
      onPress={() => links.openWebPage(config.apiBaseUrl + path)}
    >
      <NoticeText color="primary" style={styles.linkText}>
        {label}
      </NoticeText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center"
  },
  link: { justifyContent: "center", minHeight: sizes.touchTarget, paddingHorizontal: 2 },
  linkText: { textDecorationLine: "underline" }
});

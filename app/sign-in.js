import { StyleSheet } from "react-native";

import Screen from "../components/common/Screen";
import PrivacyStatement from "../components/signIn/PrivacyStatement";
import SignInActions from "../components/signIn/SignInActions";
import SignInHeader from "../components/signIn/SignInHeader";
import { spacing } from "../constants/theme";
import { useExpiredSessionToast } from "../hooks/signIn";

export default function SignInScreen() {
  useExpiredSessionToast();

  return (
    <Screen hasGradient isScrollable footer={<SignInActions />} contentStyle={styles.content}>
      <SignInHeader />
      <PrivacyStatement />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.xl }
});

import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import { useSignIn } from "../../hooks/signIn";
import Button from "../common/Button";
import ConsentNotice from "./ConsentNotice";

/** The last sign-in method is the main one. */
export default function SignInActions() {
  const { signInMethods, pendingMethod, startSignIn } = useSignIn();

  return (
    <View style={styles.actions}>
      {signInMethods.map((method) => (
        <Button
          key={method.label}
          label={method.label}
          variant={method === signInMethods.at(-1) ? "filled" : "text"}
          isLoading={pendingMethod === method}
          onPress={() => startSignIn(method)}
        />
      ))}
      <ConsentNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingVertical: spacing.xs, paddingHorizontal: sizes.screenMargin }
});

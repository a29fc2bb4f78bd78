import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Lock from "lucide-react-native/icons/lock";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useSession } from "../../contexts/SessionContext";
import { useToast } from "../../contexts/ToastContext";
import {
  useAppLockPreference,
  useAuthenticationMethodQuery,
  useAuthenticationMutation
} from "../../hooks/appLock";
import { useToday } from "../../hooks/clock";
import { formatDottedMonthDay, formatLatinWeekday } from "../../utils/dateFormat";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import Button from "../common/Button";
import Decoration from "../common/Decoration";
import MascotCircle from "../common/MascotCircle";
import MessageText from "../common/MessageText";
import Screen from "../common/Screen";

const BIOMETRIC_BUTTONS = {
  faceId: { icon: ScanFace, label: "Face IDでひらく" },
  touchId: { icon: FingerprintPattern, label: "Touch IDでひらく" },
  biometrics: { icon: FingerprintPattern, label: "生体認証でひらく" }
};

export default function LockScreen({ onUnlock }) {
  const { height: windowHeight } = useWindowDimensions();
  const today = useToday();
  const { expireSession } = useSession();
  const { showToast } = useToast();
  const { setValue: setLockEnabled } = useAppLockPreference();
  const { data: method } = useAuthenticationMethodQuery();
  const {
    mutate: authenticateOwner,
    data: lastOutcome,
    isError
  } = useAuthenticationMutation(handleOutcome);

  async function handleOutcome(outcome) {
    if (outcome === "succeeded") onUnlock();
    // Removing the phone's passcode requires it, so only the owner can have done so.
    if (outcome === "unavailable") {
      onUnlock();
      await setLockEnabled(false);
      showToast("端末にパスコードがないため、アプリロックをオフにしました");
    }
  }

  useEffect(() => {
    Keyboard.dismiss();
    authenticateOwner({ isPasscodeAllowed: true });
  }, [authenticateOwner]);

  // Otherwise Android's back button would act on the screen behind the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const biometricButton = BIOMETRIC_BUTTONS[method];
  const hasFailed = isError || lastOutcome === "failed";

  return (
    <Screen hasGradient isScrollable>
      <View style={styles.message}>
        <View aria-hidden style={styles.date}>
          <AppText variant="numeralXL">{formatDottedMonthDay(today)}</AppText>
          <AppText variant="numeralM" color="textSecondary">
            {formatLatinWeekday(today)}
          </AppText>
        </View>
        <Decoration>
          <MascotCircle pose="sleeping" fill="surface" badgeIcon={Lock} size={windowHeight / 4} />
        </Decoration>
        <View style={styles.stack}>
          <AppText role="heading" variant="title1" align="center">
            日記はロック中です
          </AppText>
          <MessageText>{"あなたのひとこまは、\nここで静かに待っています。"}</MessageText>
        </View>
      </View>
      <View style={styles.stack}>
        {hasFailed && (
          <Banner
            role="alert"
            tone="danger"
            title="ロックを解除できませんでした"
            message="パスコードを使うか、サインインしなおしてください。"
          />
        )}
        {biometricButton && (
          <Button
            {...biometricButton}
            onPress={() => authenticateOwner({ isPasscodeAllowed: false })}
          />
        )}
        <Button
          variant={biometricButton ? "text" : "filled"}
          label="端末のパスコードを使う"
          onPress={() => authenticateOwner({ isPasscodeAllowed: true })}
        />
        {hasFailed && <Button variant="text" label="サインインしなおす" onPress={expireSession} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center", gap: spacing.xxxl },
  date: { alignItems: "center" },
  stack: { gap: spacing.sm }
});

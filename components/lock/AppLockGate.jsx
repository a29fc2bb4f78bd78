import { StyleSheet, View } from "react-native";
import { useAppLock } from "../../hooks/appLock";
import Mascot from "../common/Mascot";
import Screen from "../common/Screen";
import LockScreen from "./LockScreen";

/** Covers children, overlays included. They stay mounted, so unlocking returns to the same state. */
export default function AppLockGate({ children }) {
  const { cover, unlockApp } = useAppLock();

  return (
    <View style={styles.fill}>
      <View aria-hidden={cover !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {cover !== null && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {cover === "lockScreen" ? (
            <LockScreen onUnlock={unlockApp} />
          ) : (
            <Screen hasGradient contentStyle={styles.centered}>
              <Mascot pose="sleeping" size={168} />
            </Screen>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" }
});

import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { durations } from "../../constants/theme";
import Screen from "./Screen";
import Spinner from "./Spinner";

/** The spinner appears after durations.spinnerDelay, so that a short load does not flash it. */
export default function LoadingScreen({ header }) {
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), durations.spinnerDelay);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Screen header={header} contentStyle={styles.content}>
      {isSpinnerVisible && <Spinner size={32} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" }
});

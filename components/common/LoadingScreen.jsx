import { StyleSheet } from "react-native";
import Screen from "./Screen";
import Spinner from "./Spinner";

export default function LoadingScreen({ header }) {
  return (
    <Screen header={header} contentStyle={styles.content}>
      <Spinner size={32} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" }
});

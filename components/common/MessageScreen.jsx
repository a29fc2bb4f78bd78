import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import MessageState from "./MessageState";
import Screen from "./Screen";

/** A whole route that shows one centered MessageState, under an optional header. */
export default function MessageScreen({ header, ...messageProps }) {
  return (
    <Screen header={header} isScrollable contentStyle={styles.content}>
      <MessageState mascotSize={168} {...messageProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: spacing.xxxl }
});

import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import MessageState from "../common/MessageState";
import { COMPOSE_BUTTON_CLEARANCE } from "./ComposeButton";
import SyncRefreshControl from "./SyncRefreshControl";

/** A MessageState in place of a mode's entries. */
export default function TimelineMessage(messageProps) {
  return (
    <ScrollView refreshControl={<SyncRefreshControl />} contentContainerStyle={styles.content}>
      <MessageState {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xxl,
    paddingBottom: COMPOSE_BUTTON_CLEARANCE
  }
});

import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import MessageState from "../common/MessageState";
import { COMPOSE_BUTTON_CLEARANCE } from "./ComposeButton";
import SyncRefreshControl from "./SyncRefreshControl";

/** A MessageState in place of a mode's entries. */
export default function TimelineMessage(messageProps) {
  const isNarrow = useIsNarrow();

  return (
    <ScrollView refreshControl={<SyncRefreshControl />} contentContainerStyle={styles.content}>
      <MessageState mascotSize={isNarrow ? 84 : 168} {...messageProps} />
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

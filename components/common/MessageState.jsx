import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import Decoration from "./Decoration";
import MascotCircle from "./MascotCircle";
import MessageText from "./MessageText";

/**
 * An empty, error or confirmation message: the mascot in pose (or any illustration element),
 * title, message, and children as stacked actions.
 */
export default function MessageState({
  pose,
  badgeIcon,
  mascotSize,
  illustration,
  title,
  message,
  style,
  children
}) {
  return (
    <View style={[styles.state, style]}>
      <Decoration>
        {pose && <MascotCircle pose={pose} badgeIcon={badgeIcon} size={mascotSize} />}
        {illustration && <View style={styles.illustration}>{illustration}</View>}
      </Decoration>
      <View style={styles.stack}>
        <MessageText role="heading" variant="title2" color="textPrimary">
          {title}
        </MessageText>
        {message && <MessageText>{message}</MessageText>}
      </View>
      {children && <View style={styles.stack}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: "stretch", gap: spacing.lg },
  illustration: { alignItems: "center" },
  stack: { gap: spacing.sm }
});

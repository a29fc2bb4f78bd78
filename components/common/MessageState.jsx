import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";
import MascotCircle from "./MascotCircle";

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
      {pose && <MascotCircle pose={pose} badgeIcon={badgeIcon} size={mascotSize} />}
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.stack}>
        <AppText role="heading" variant="title2" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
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

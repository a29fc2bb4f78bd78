import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { durations, radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import MessageState from "./MessageState";
import Overlay from "./Overlay";

const HIDDEN = { opacity: 0, scale: 0.95 };
const VISIBLE = { opacity: 1, scale: 1 };
const ZOOM = {
  enter: { from: HIDDEN, to: VISIBLE },
  exit: { from: VISIBLE, to: HIDDEN },
  duration: durations.dialog
};

/**
 * A centered MessageState, whose children are its stacked buttons.
 * See Overlay for isVisible, onClose and onHidden.
 */
export default function Dialog({ isVisible, onClose, onHidden, ...messageProps }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isVisible={isVisible}
      label={messageProps.title}
      animation={ZOOM}
      onClose={onClose}
      onHidden={onHidden}
      style={styles.centered}
    >
      <View style={[styles.dialog, { marginVertical: insets.top + spacing.md }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <MessageState mascotSize={108} {...messageProps} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    centered: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.lg },
    dialog: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 326,
      borderRadius: radii.extraLarge,
      backgroundColor: colors.surface,
      ...shadows.card
    },
    content: { padding: spacing.xxl }
  });

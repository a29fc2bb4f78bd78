import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import PressableScale from "./PressableScale";

/** A raised surface. With onPress the whole card is a button. */
export default function Card({ style, ...containerProps }) {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? PressableScale : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.large,
      backgroundColor: colors.surface,
      ...shadows.card
    }
  });

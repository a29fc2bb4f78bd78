import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";

export default function SectionHeading({ children }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs }
});

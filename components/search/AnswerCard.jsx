import Info from "lucide-react-native/icons/info";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import Card from "../common/Card";
import IconLabel from "../common/IconLabel";

/** The card around any AI result. It always ends with the disclaimer. */
export default function AnswerCard({ children }) {
  const isNarrow = useIsNarrow();

  return (
    <Card
      role="article"
      accessibilityLabel="AIの回答"
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      {children}
      <Divider bold />
      <IconLabel icon={Info} label="AIの回答は、正確でないことがあります。" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.xl },
  narrowCard: { paddingHorizontal: spacing.md }
});

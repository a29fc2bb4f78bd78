import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import MascotCircle from "../common/MascotCircle";
import Skeleton from "../common/Skeleton";

const LOADING_MESSAGE = "日記をめくっています…";

export default function AnswerLoading() {
  return (
    <View accessible role="progressbar" accessibilityLabel={LOADING_MESSAGE} style={styles.stack}>
      <Card style={styles.answer}>
        <MascotCircle pose="searching" size={112} isAnimated />
        <AppText variant="button" align="center">
          {LOADING_MESSAGE}
        </AppText>
        <Skeleton style={styles.firstLine} />
        <Skeleton width="92%" />
        <Skeleton width="56%" />
      </Card>
      <Skeleton width="36%" height={12} style={styles.heading} />
      <EntrySkeleton />
      <EntrySkeleton />
    </View>
  );
}

function EntrySkeleton() {
  return (
    <Card style={styles.entry}>
      <Skeleton width={72} height={72} radius={radii.medium} />
      <View style={styles.entryText}>
        <Skeleton width="50%" height={12} />
        <Skeleton width="80%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  answer: { gap: spacing.md, padding: spacing.xl },
  firstLine: { marginTop: spacing.sm },
  heading: { margin: spacing.xs, marginTop: spacing.md },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  entryText: { flex: 1, gap: spacing.md }
});

import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import Card from "../common/Card";
import Skeleton from "../common/Skeleton";
import { COLLAGE_HEIGHT, COLLAGE_INSET, COLLAGE_RADIUS } from "./PhotoCollage";

export default function TimelineSkeleton() {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="ひとこまを読み込んでいます"
      style={styles.skeleton}
    >
      <View style={styles.onThisDay}>
        <Skeleton width={68} height={76} radius={spacing.sm} style={styles.print} />
        <View style={styles.onThisDayLines}>
          <Skeleton width="45%" height={12} />
          <Skeleton width="85%" />
        </View>
      </View>
      <DaySkeleton />
      <DaySkeleton />
    </View>
  );
}

function DaySkeleton() {
  const styles = useThemedStyles(createStyles);

  return (
    <View>
      <View style={[styles.row, styles.dayHeader]}>
        <Skeleton width={56} height={22} radius={spacing.sm} />
        <Skeleton width={40} height={12} />
      </View>
      <Card style={styles.card}>
        <Skeleton height={COLLAGE_HEIGHT} radius={COLLAGE_RADIUS} />
        <View style={styles.cardLines}>
          <Skeleton width="36%" height={12} />
          <Skeleton width="82%" height={16} />
          <View style={styles.row}>
            <Skeleton width={64} height={28} />
            <Skeleton width={52} height={28} />
            <Skeleton width={64} height={28} />
          </View>
        </View>
      </Card>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    skeleton: {
      flex: 1,
      gap: spacing.sm,
      overflow: "hidden",
      paddingTop: spacing.xs,
      paddingHorizontal: sizes.screenMargin
    },
    onThisDay: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.lg,
      height: 100,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.large,
      backgroundColor: colors.surfaceMuted
    },
    print: { transform: [{ rotate: "-5deg" }] },
    onThisDayLines: { flex: 1, gap: spacing.md },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    dayHeader: { height: sizes.touchTarget, paddingLeft: spacing.xs },
    card: { padding: COLLAGE_INSET },
    cardLines: { gap: 14, padding: 10, paddingTop: 18 }
  });

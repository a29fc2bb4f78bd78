import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useAccountQuery } from "../../hooks/account";
import { usePhotoQuota } from "../../hooks/photoQuota";
import { useSyncStatus } from "../../hooks/sync";
import AccountPlaceholder from "../account/AccountPlaceholder";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Meter from "../common/Meter";

const MIN_COLUMN_WIDTH = 132;

function describePhotoUsage({ remainingCount, draftPhotoCount, blockedPhotoCount }) {
  if (draftPhotoCount > 0) return `保存前の${draftPhotoCount}枚をふくみます`;
  if (blockedPhotoCount > 0) return `${blockedPhotoCount}枚が上限で未同期です`;
  return remainingCount > 0 ? `あと${remainingCount}枚のこせます` : "上限になりました";
}

export default function UsageCard({ draftPhotoCount }) {
  const { data: account } = useAccountQuery();
  const { photoLimit, usedCount, remainingCount } = usePhotoQuota();
  const { blockedPhotoCount } = useSyncStatus();

  if (!account) {
    return (
      <Card>
        <AccountPlaceholder height={54} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <UsageColumn
        label="写真"
        value={usedCount + draftPhotoCount}
        max={photoLimit}
        caption={describePhotoUsage({ remainingCount, draftPhotoCount, blockedPhotoCount })}
      />
      <UsageColumn
        isSegmented
        label="今日の検索"
        value={account.dailySearchLimit - account.searchesLeftToday}
        max={account.dailySearchLimit}
        caption={`残り${account.searchesLeftToday}回・0時にリセット`}
      />
    </Card>
  );
}

function UsageColumn({ caption, ...meterProps }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <Meter {...meterProps} />
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    columnGap: spacing.xxl,
    paddingVertical: spacing.md
  },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs }
});

import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useAccountQuery } from "../../hooks/account";
import { usePhotoQuota } from "../../hooks/photoQuota";
import { formatDottedDate, formatJapaneseDate } from "../../utils/dateFormat";
import { openPaywall } from "../../utils/navigation";
import { formatSearchQuota } from "../../utils/searchFormat";
import AccountPlaceholder from "../account/AccountPlaceholder";
import { getExpiryLabel } from "../account/expiryLabel";
import ManageSubscriptionButton from "../account/ManageSubscriptionButton";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Meter from "../common/Meter";

const PHOTO_COUNT_LABEL = "保存している写真";

export default function PlanCard() {
  const { data: account } = useAccountQuery();

  return (
    <Card style={styles.card}>
      {!account && <AccountPlaceholder height={128} />}
      {account?.plan === "free" && <FreePlan account={account} />}
      {account?.plan === "pro" && <ProPlan account={account} />}
    </Card>
  );
}

function FreePlan({ account }) {
  const { usedCount, photoLimit } = usePhotoQuota();
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="headline">
          無料プラン
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {formatSearchQuota(account)}
        </AppText>
      </View>
      <View>
        <FigureRow label={PHOTO_COUNT_LABEL} figure={`${usedCount}/${photoLimit}`} />
        <Meter value={usedCount} max={photoLimit} accessibilityLabel={PHOTO_COUNT_LABEL} />
      </View>
      <Button
        variant="tonal"
        size="small"
        icon={Sparkles}
        label="プラスで上限をなくす"
        style={styles.upgradeButton}
        onPress={() => openPaywall()}
      />
    </>
  );
}

function ProPlan({ account }) {
  const { usedCount } = usePhotoQuota();
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="headline">
          ひとこま プラス
        </AppText>
        <Chip variant="success" icon={Check} label="利用中" />
      </View>
      <View style={styles.figures}>
        <FigureRow label={PHOTO_COUNT_LABEL} figure={usedCount} />
        <FigureRow
          label={getExpiryLabel(account)}
          figure={formatDottedDate(account.proExpiresAt)}
          figureLabel={formatJapaneseDate(account.proExpiresAt)}
        />
      </View>
      <ManageSubscriptionButton variant="tonal" />
    </>
  );
}

function FigureRow({ label, figure, figureLabel }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="numeralM" accessibilityLabel={figureLabel}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm
  },
  figures: { marginBottom: spacing.xs },
  upgradeButton: { marginTop: spacing.sm }
});

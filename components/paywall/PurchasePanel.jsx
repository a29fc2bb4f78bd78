import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useStoreStatusQuery, useSubscriptionMutation } from "../../hooks/billing";
import { useIsOnline } from "../../hooks/network";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import Button from "../common/Button";
import MessageText from "../common/MessageText";
import OfflineNotice from "../common/OfflineNotice";
import Skeleton from "../common/Skeleton";
import PaywallLinks from "./PaywallLinks";
import { getPurchaseNotice, STORE_UNAVAILABLE_NOTICE } from "./purchaseNotices";

const RENEWAL_TERMS = [
  "期間終了の24時間前までに解約しないかぎり、",
  "毎月自動で更新され、ストアのアカウントに請求されます。",
  "解約は、ストアの設定からいつでもできます。"
].join("\n");

export default function PurchasePanel() {
  const isOnline = useIsOnline();
  const storeStatus = useStoreStatusQuery();
  const subscription = useSubscriptionMutation();

  const isStoreAvailable = storeStatus.data?.isAvailable === true;
  const isStoreUnavailable = !storeStatus.isPending && !isStoreAvailable;
  const canUseStore = isOnline && isStoreAvailable;
  const notice = isStoreUnavailable ? STORE_UNAVAILABLE_NOTICE : getPurchaseNotice(subscription);

  return (
    <View style={styles.panel}>
      <OfflineNotice message="つながると、購入や復元ができます。" />
      {isOnline && notice && <Banner isAnnounced {...notice} />}
      {(isStoreAvailable || storeStatus.isLoading) && (
        <PriceRow price={storeStatus.data?.monthlyPrice} />
      )}
      <Button
        label={subscription.isPending ? "ストアに確認しています" : "プラスをはじめる"}
        disabled={!canUseStore}
        isLoading={subscription.isPending}
        onPress={() => subscription.mutate("purchase")}
      />
      <View>
        <MessageText variant="caption">{RENEWAL_TERMS}</MessageText>
        <PaywallLinks
          canRestore={canUseStore && !subscription.isPending}
          onRestore={() => subscription.mutate("restore")}
        />
      </View>
    </View>
  );
}

function PriceRow({ price }) {
  return (
    <View accessible style={styles.priceRow}>
      <AppText variant="buttonSmall">月額プラン</AppText>
      {price ? (
        <View style={styles.price}>
          <AppText variant="title1">{price}</AppText>
          <AppText variant="footnote" color="textSecondary">
            / 月（税込）
          </AppText>
        </View>
      ) : (
        <Skeleton width={120} height={24} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginBottom: -spacing.md },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 36,
    paddingLeft: spacing.sm
  },
  price: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs }
});

import { useLocalSearchParams } from "expo-router";
import PurchaseComplete from "../../components/paywall/PurchaseComplete";
import SubscriptionOffer from "../../components/paywall/SubscriptionOffer";
import { useAccountQuery } from "../../hooks/account";

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  const { data: account } = useAccountQuery();

  if (account?.plan === "pro") return <PurchaseComplete account={account} />;
  return <SubscriptionOffer reason={reason} />;
}

import { useLocalSearchParams } from "expo-router";
import PurchaseComplete from "../../components/paywall/PurchaseComplete";
import SubscriptionOffer from "../../components/paywall/SubscriptionOffer";
import { useAccountQuery } from "../../hooks/account";

export default function PaywallScreen() {
  const params = useLocalSearchParams();
  const draftPhotoCount = Math.max(Number.parseInt(params.draftPhotoCount, 10) || 0, 0);
  const { data: account } = useAccountQuery();

  if (account?.plan === "pro") return <PurchaseComplete account={account} />;
  return <SubscriptionOffer reason={params.reason} draftPhotoCount={draftPhotoCount} />;
}

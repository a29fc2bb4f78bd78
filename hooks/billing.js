import { useMutation, useQuery } from "@tanstack/react-query";
import { submitReceipt } from "../api/billing";
import { DEVICE_QUERY_ROOT } from "../api/queryClient";
import { useServices } from "../contexts/ServicesContext";
import { useApiClient, useSession } from "../contexts/SessionContext";
import { useCacheAccount } from "./accountActions";

export function useStoreStatusQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: [DEVICE_QUERY_ROOT, "storeStatus"], queryFn: billing.getStatus });
}

/**
 * mutate takes "purchase" or "restore". data is "subscribed", "pending", "cancelled" or
 * "noSubscription". error is an ApiError when the store succeeded but verification did not.
 */
export function useSubscriptionMutation() {
  const { billing, haptics } = useServices();
  const { userId } = useSession();
  const apiClient = useApiClient();
  const cacheAccount = useCacheAccount();

  async function verifyPurchases(purchases) {
    for (const purchase of purchases) {
      const account = await submitReceipt(apiClient, purchase);
      await cacheAccount(account);
      if (account.plan === "pro") return "subscribed";
    }
    return "noSubscription";
  }

  return useMutation({
    async mutationFn(action) {
      if (action === "restore") return verifyPurchases(await billing.restorePurchases(userId));
      const { status, purchase } = await billing.purchaseSubscription(userId);
      return status === "purchased" ? verifyPurchases([purchase]) : status;
    },
    onSuccess(outcome) {
      if (outcome === "subscribed") haptics.playSuccess();
    }
  });
}

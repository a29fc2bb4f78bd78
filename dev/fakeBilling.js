import AsyncStorage from "@react-native-async-storage/async-storage";
import { Alert } from "react-native";

const RECEIPT_KEY = "dev.billing.receipt";
const MONTHLY_PRICE = "¥480";

export const STORE_DIALOG = {
  title: "テスト用ストア",
  message: `ひとこま プラス ${MONTHLY_PRICE} / 月（請求されません）`,
  choices: [
    { outcome: "failed", label: "失敗させる" },
    { outcome: "pending", label: "承認待ちにする" },
    { outcome: "purchased", label: "購入する" },
    { outcome: "cancelled", label: "キャンセル" }
  ]
};

// Android shows the first three buttons; a tap outside the alert cancels.
function askOutcomeWithAlert() {
  return new Promise((resolve) => {
    Alert.alert(
      STORE_DIALOG.title,
      STORE_DIALOG.message,
      STORE_DIALOG.choices.map(({ outcome, label }) => ({
        text: label,
        onPress: () => resolve(outcome)
      })),
      { cancelable: true, onDismiss: () => resolve("cancelled") }
    );
  });
}

/**
 * A store in which the developer chooses each purchase's outcome. A pending purchase counts as
 * approved by the next restore. Only the dev server's verifier accepts its receipts.
 *
 * @returns {import("../services/billing").Billing}
 */
export function createFakeBilling(askOutcome = askOutcomeWithAlert) {
  return {
    getStatus: async () => ({ isAvailable: true, monthlyPrice: MONTHLY_PRICE }),

    async purchaseSubscription(userId) {
      const outcome = await askOutcome();
      if (outcome === "failed") throw new Error("The fake store declined the payment");
      if (outcome === "cancelled") return { status: "cancelled" };
      const receipt = `dev-receipt:${userId}`;
      await AsyncStorage.setItem(RECEIPT_KEY, receipt);
      if (outcome === "pending") return { status: "pending" };
      return { status: "purchased", purchase: { store: "app_store", receipt } };
    },

    async restorePurchases() {
      const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
      return receipt === null ? [] : [{ store: "app_store", receipt }];
    }
  };
}

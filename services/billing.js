/**
 * @typedef {{ store: "app_store" | "google_play", receipt: string }} Purchase
 *
 * @typedef {{ status: "purchased", purchase: Purchase } | { status: "pending" | "cancelled" }} PurchaseResult
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ isAvailable: boolean, monthlyPrice: string | null }>} getStatus
 *   monthlyPrice is the store's localized price, tax included.
 * @property {(userId: string) => Promise<PurchaseResult>} purchaseSubscription
 *   userId becomes the App Store's appAccountToken or Google Play's obfuscated account id.
 *   Rejects when the store fails.
 * @property {(userId: string) => Promise<Purchase[]>} restorePurchases
 */

/**
 * Billing for a build without a store binding: it reports the store as unavailable.
 *
 * @returns {Billing}
 */
export function createBilling() {
  async function rejectStoreRequest() {
    throw new Error("This build has no App Store or Google Play binding");
  }

  return {
    getStatus: async () => ({ isAvailable: false, monthlyPrice: null }),
    purchaseSubscription: rejectStoreRequest,
    restorePurchases: rejectStoreRequest
  };
}

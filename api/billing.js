/**
 * @param {import("../services/billing").Purchase} purchase
 * @returns {Promise<import("./account").Account>} Its plan stays "free" for a lapsed purchase.
 */
export function submitReceipt(apiClient, purchase) {
  return apiClient.sendRequest("post", "/billing/receipts", { body: purchase });
}

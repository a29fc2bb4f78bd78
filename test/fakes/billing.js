export const PURCHASE = { store: "app_store", receipt: "signed-transaction" };

export function createFakeBilling() {
  return {
    getStatus: jest.fn(async () => ({ isAvailable: true, monthlyPrice: "¥480" })),
    purchaseSubscription: jest.fn(async () => ({ status: "purchased", purchase: PURCHASE })),
    restorePurchases: jest.fn(async () => [])
  };
}

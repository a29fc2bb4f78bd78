export function createFakeLinks() {
  return {
    openSystemSettings: jest.fn(async () => {}),
    openWebPage: jest.fn(async () => {}),
    openSubscriptionManagement: jest.fn(async () => {})
  };
}

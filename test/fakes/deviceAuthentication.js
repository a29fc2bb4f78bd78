export function createFakeDeviceAuthentication() {
  return {
    getMethod: jest.fn(async () => "faceId"),
    authenticateOwner: jest.fn(async () => "succeeded")
  };
}

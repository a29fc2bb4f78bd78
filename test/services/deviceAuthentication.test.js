import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

import { createDeviceAuthentication } from "../../services/deviceAuthentication";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn()
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

test.each([
  ["NONE", "FINGERPRINT", { ios: "none", android: "none" }],
  ["SECRET", "FACIAL_RECOGNITION", { ios: "passcode", android: "passcode" }],
  ["BIOMETRIC_STRONG", "FACIAL_RECOGNITION", { ios: "faceId", android: "biometrics" }],
  ["BIOMETRIC_STRONG", "FINGERPRINT", { ios: "touchId", android: "biometrics" }]
])("names the method for level %s and sensor %s", async (level, sensor, expectedMethods) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType[sensor]
  ]);

  expect(await createDeviceAuthentication().getMethod()).toBe(Platform.select(expectedMethods));
});

test.each([
  [{ success: true }, "succeeded"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "system_cancel" }, "cancelled"],
  [{ success: false, error: "lockout" }, "failed"]
])("maps the prompt result %j to %s", async (promptResult, expectedOutcome) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(promptResult);

  const outcome = await createDeviceAuthentication().authenticateOwner({ isPasscodeAllowed: true });

  expect(outcome).toBe(expectedOutcome);
});

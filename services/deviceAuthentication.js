import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync
} from "expo-local-authentication";
import { Platform } from "react-native";

import { trackSystemScreen } from "./systemScreen";

const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

export function createDeviceAuthentication() {
  return {
    /** @returns {Promise<"faceId" | "touchId" | "biometrics" | "passcode" | "none">} */
    async getMethod() {
      const securityLevel = await getEnrolledLevelAsync();
      if (securityLevel === SecurityLevel.NONE) return "none";
      if (securityLevel === SecurityLevel.SECRET) return "passcode";
      // Android lists the sensors that exist, not the one that is enrolled.
      if (Platform.OS === "android") return "biometrics";
      const sensorTypes = await supportedAuthenticationTypesAsync();
      return sensorTypes.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
    },

    /** @returns {Promise<"succeeded" | "cancelled" | "failed">} */
    async authenticateOwner({ isPasscodeAllowed }) {
      const { success, error } = await trackSystemScreen(() =>
        authenticateAsync({
          promptMessage: "ご本人であることを確認します",
          cancelLabel: "キャンセル",
          // An empty label hides the iOS fallback button.
          fallbackLabel: isPasscodeAllowed ? "パスコードを使う" : "",
          disableDeviceFallback: !isPasscodeAllowed,
          requireConfirmation: false
        })
      );
      if (success) return "succeeded";
      return CANCELLATION_ERRORS.includes(error) ? "cancelled" : "failed";
    }
  };
}

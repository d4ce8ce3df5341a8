import * as LocalAuthentication from "expo-local-authentication";

import type { DeviceAuthenticator } from "../types/deviceServices";

export const expoDeviceAuthenticator: DeviceAuthenticator = {
  async getSecurityLevel() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return "none";
    return level === LocalAuthentication.SecurityLevel.SECRET ? "passcode" : "biometric";
  },

  async authenticateUser({ prompt, allowPasscode }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      cancelLabel: "Cancel",
      // iOS would offer "Enter Password", which without the passcode only closes the prompt.
      fallbackLabel: allowPasscode ? undefined : "Enter PIN",
      disableDeviceFallback: !allowPasscode,
    });
    return result.success;
  },
};

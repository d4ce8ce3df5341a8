import type { DeviceAuthenticator } from "../../app/types/deviceServices";

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  securityLevel: Awaited<ReturnType<DeviceAuthenticator["getSecurityLevel"]>>;
  isUserAccepted: boolean;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    securityLevel: "biometric",
    isUserAccepted: true,
    getSecurityLevel: async () => authenticator.securityLevel,

    async authenticateUser({ allowPasscode }) {
      const { securityLevel, isUserAccepted } = authenticator;
      return (
        isUserAccepted && (securityLevel === "biometric" || (securityLevel === "passcode" && allowPasscode))
      );
    },
  };
  return authenticator;
}

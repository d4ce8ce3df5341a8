import { useEffect, useState } from "react";

import { useServices, useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { ignoreError } from "../../utils/ignoreError";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useSetting } from "../Common/useSetting";

export function useBiometricSetting() {
  const { deviceAuthenticator } = useServices();
  const { guide } = useStores();
  const { showToast } = useOverlays();
  const isEnabled = useSetting("biometricEnabled");
  const [isEnrolled, setIsEnrolled] = useState(false);

  useEffect(() => {
    deviceAuthenticator.getSecurityLevel().then((level) => setIsEnrolled(level === "biometric"), ignoreError);
  }, [deviceAuthenticator]);

  const toggle = useAsyncAction(async () => {
    if (await guide.setBiometricUnlock(!isEnabled)) return;
    showToast({ title: "Couldn't recognise you", message: "Biometric unlock stays off.", isError: true });
  });

  return { isAvailable: isEnrolled || isEnabled, isEnabled, toggleSetting: toggle.runAction };
}

import { useServices } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { Button } from "./Button";

/** Opens the app's page in the system settings, where a denied permission is granted. */
export function OpenSettingsButton() {
  const { appLifecycle } = useServices();
  const openSettings = useAsyncAction(appLifecycle.openSystemSettings, {
    failureToast: { title: "Couldn't open Settings", message: "Open them from your phone's home screen." },
  });
  return <Button label="Open Settings" variant="neutral" onPress={openSettings.runAction} />;
}

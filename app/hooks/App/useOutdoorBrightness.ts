import { useEffect, useSyncExternalStore } from "react";

import { useServices } from "../../contexts/AppContext";
import { ignoreError } from "../../utils/ignoreError";
import { useSetting } from "../Common/useSetting";

/** Holds the screen at full brightness while outdoor mode is on and the app is in the foreground. */
export function useOutdoorBrightness(): void {
  const { screenBrightness, appLifecycle } = useServices();
  const outdoorMode = useSetting("outdoorMode");
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);

  useEffect(() => {
    if (!outdoorMode || !isInForeground) return;
    screenBrightness.setMaximum().catch(ignoreError);
    return () => {
      screenBrightness.restoreLevel().catch(ignoreError);
    };
  }, [screenBrightness, outdoorMode, isInForeground]);
}

import { openSettings } from "expo-linking";
import { AppState } from "react-native";

import type { AppLifecycle } from "../types/deviceServices";

// iOS is "inactive" under a system prompt, which counts as the foreground.
export const reactNativeAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== "background",
  openSystemSettings: () => openSettings(),

  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", (state) => onChange(state !== "background"));
    return () => subscription.remove();
  },
};

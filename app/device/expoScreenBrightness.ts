import * as Brightness from "expo-brightness";
import { AppState, Platform } from "react-native";

import type { ScreenBrightness } from "../types/deviceServices";
import { ignoreError } from "../utils/ignoreError";
import { createTaskQueue } from "../utils/taskQueue";

/** Overrides the app's window only. It never reads the level, which throws if a system setting is absent. */
const androidScreenBrightness: ScreenBrightness = {
  setMaximum: () => Brightness.setBrightnessAsync(1),
  restoreLevel: () => Brightness.restoreSystemBrightnessAsync(),
};

/** iOS has one level for the whole phone and ignores changes from the background, so "inactive" restores it. */
function createIosScreenBrightness(): ScreenBrightness {
  const queue = createTaskQueue();
  let isMaximumRequested = false;
  let isAppActive = true;
  let originalLevel: number | null = null;

  function updateLevel(): Promise<void> {
    return queue.enqueue(async () => {
      if (isMaximumRequested && isAppActive) {
        originalLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      } else if (originalLevel !== null) {
        await Brightness.setBrightnessAsync(originalLevel);
        originalLevel = null;
      }
    });
  }

  function requestMaximum(isRequested: boolean): Promise<void> {
    isMaximumRequested = isRequested;
    return updateLevel();
  }

  AppState.addEventListener("change", (state) => {
    isAppActive = state === "active";
    return updateLevel().catch(ignoreError);
  });

  return { setMaximum: () => requestMaximum(true), restoreLevel: () => requestMaximum(false) };
}

export function createExpoScreenBrightness(): ScreenBrightness {
  return Platform.OS === "ios" ? createIosScreenBrightness() : androidScreenBrightness;
}

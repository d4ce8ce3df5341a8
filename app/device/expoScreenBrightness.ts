import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

import type { ScreenBrightness } from "../types/deviceServices";
import { createTaskQueue } from "../utils/taskQueue";

export function createExpoScreenBrightness(): ScreenBrightness {
  const queue = createTaskQueue();
  let originalLevel: number | null = null;

  return {
    setMaximum: () =>
      queue.enqueue(async () => {
        originalLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      }),

    restoreLevel: () =>
      queue.enqueue(async () => {
        if (originalLevel === null) return;
        if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
        else await Brightness.setBrightnessAsync(originalLevel);
        originalLevel = null;
      }),
  };
}

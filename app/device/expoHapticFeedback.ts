import * as Haptics from "expo-haptics";

import type { HapticFeedback, HapticPattern } from "../types/deviceServices";
import { ignoreError } from "../utils/ignoreError";

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const expoHapticFeedback: HapticFeedback = {
  playPattern(pattern) {
    PATTERNS[pattern]().catch(ignoreError);
  },
};

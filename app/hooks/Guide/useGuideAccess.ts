import { useStore } from "zustand";
import { useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import type { Role } from "../../types/record";

export function useGuideAccess() {
  const { guide } = useStores();
  const { showToast } = useOverlays();
  const role: Role = useStore(guide, (state) => (state.isUnlocked ? "guide" : "traveller"));
  const canChangeGuideRecords = useStore(guide, (state) => state.isUnlocked || !state.hasPin);

  /** Returns `canChangeGuideRecords`. If that is false, tells the user that `actionText` needs guide mode. */
  function checkGuideAccess(actionText: string): boolean {
    if (!canChangeGuideRecords) {
      showToast({
        title: "Guide mode is locked",
        message: `Unlock Guide on Home to ${actionText}.`,
        isError: true,
      });
    }
    return canChangeGuideRecords;
  }

  return { role, canChangeGuideRecords, checkGuideAccess };
}

import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import { useAppNavigation } from "./useAppNavigation";

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard changes?",
  message: "What you have entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before a screen with unsaved input is left. Call `allowLeaving` after a successful save. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void) {
  const navigation = useAppNavigation();
  const { confirmAction } = useOverlays();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      if (!(await confirmAction(DISCARD_CONFIRMATION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}

import { useEffect } from "react";
import { useStore } from "zustand";

import { PinEntry } from "../components/Guide/PinEntry";
import { PinLayout } from "../components/Guide/PinLayout";
import { UnlockOptions } from "../components/Guide/UnlockOptions";
import { useStores } from "../contexts/AppContext";
import { useCurrentPinStep, useNewPinStep } from "../hooks/Guide/usePinSteps";
import type { ScreenProps } from "../types/navigation";

const UNLOCK_TEXT = { title: "Enter your PIN", instruction: "For the expedition team." };

export function GuideUnlockScreen({ navigation }: ScreenProps<"GuideUnlock">) {
  const { guide } = useStores();
  const { hasPin, isUnlocked } = useStore(guide);
  const unlockStep = useCurrentPinStep(UNLOCK_TEXT, guide.unlockWithPin);
  const setupStep = useNewPinStep("Choose a guide PIN", guide.setPin);

  // The route GuideDashboard exists only after the render that follows unlocking.
  useEffect(() => {
    if (isUnlocked) navigation.replace("GuideDashboard");
  }, [isUnlocked, navigation]);

  return (
    <PinLayout title="Guide mode">
      <PinEntry key={hasPin ? "unlock" : "setup"} step={hasPin ? unlockStep : setupStep} />
      {hasPin && <UnlockOptions />}
    </PinLayout>
  );
}

import { useState } from "react";

import { PinEntry } from "../components/Guide/PinEntry";
import { PinLayout } from "../components/Guide/PinLayout";
import { useStores } from "../contexts/AppContext";
import { useOverlays } from "../contexts/OverlayContext";
import { useCurrentPinStep, useNewPinStep } from "../hooks/Guide/usePinSteps";
import type { ScreenProps } from "../types/navigation";

const CURRENT_PIN_TEXT = { title: "Enter current PIN", instruction: "Then you can choose a new one." };

export function ChangePinScreen({ navigation }: ScreenProps<"ChangePin">) {
  const { guide } = useStores();
  const { showToast } = useOverlays();
  const [verifiedPin, setVerifiedPin] = useState("");

  const currentPinStep = useCurrentPinStep(CURRENT_PIN_TEXT, async (pin) => {
    const result = await guide.checkPin(pin);
    if (result === "correct") setVerifiedPin(pin);
    return result;
  });

  const newPinStep = useNewPinStep("Choose a new PIN", async (newPin) => {
    const result = await guide.changePin(verifiedPin, newPin);
    if (result !== "correct") throw new Error(`changePin returned "${result}"`);
    showToast({ title: "PIN changed" });
    navigation.goBack();
  });

  return (
    <PinLayout title="Change PIN">
      <PinEntry step={verifiedPin ? newPinStep : currentPinStep} />
    </PinLayout>
  );
}

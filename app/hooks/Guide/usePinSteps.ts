import { useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { MAX_FAILED_PIN_COUNT, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../domain/Guide/pinRules";
import type { PinCheckResult } from "../../services/Guide/createPinVerifier";
import { formatCount } from "../../utils/formatText";

/** One request for a PIN. */
export interface PinStep {
  title: string;
  instruction: string;
  /** Resolves to the error to show, or to null. */
  submitPin(pin: string): Promise<string | null>;
}

/** Asks for the stored PIN and passes it to `checkPin`. */
export function useCurrentPinStep(
  text: Omit<PinStep, "submitPin">,
  checkPin: (pin: string) => Promise<PinCheckResult>,
): PinStep {
  const { guide } = useStores();

  async function submitPin(pin: string): Promise<string | null> {
    const result = await checkPin(pin);
    if (result === "unreadable")
      return "Couldn't read the saved PIN. Try again, or reset it with Forgot PIN.";
    if (result !== "wrong") return null;
    const remainingCount = MAX_FAILED_PIN_COUNT - guide.getState().failedPinCount;
    return `Wrong PIN. ${formatCount(remainingCount, "try", "tries")} left.`;
  }

  return { ...text, submitPin };
}

/** Asks for a new PIN twice and passes it to `savePin`. A mismatch or a failure starts again. */
export function useNewPinStep(title: string, savePin: (pin: string) => Promise<void>): PinStep {
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | null> {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    try {
      if (pin !== firstPin) return "The PINs didn't match. Start again.";
      await savePin(pin);
      return null;
    } catch {
      return "Couldn't save the PIN. Try again.";
    } finally {
      setFirstPin(null);
    }
  }

  return firstPin === null
    ? { title, instruction: `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`, submitPin }
    : { title: "Repeat the PIN", instruction: "Enter the same digits again.", submitPin };
}

import {
  addFailedAttempt,
  getRemainingLockoutMs,
  isValidPin,
  limitLockout,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  NO_PIN_ATTEMPTS,
  type PinAttempts,
} from "../../domain/Guide/pinRules";
import type { DeviceServices } from "../../types/deviceServices";
import { createTaskQueue } from "../../utils/taskQueue";
import {
  createPinSalt,
  hashPin,
  readPinRecord,
  removePinRecord,
  writePinRecord,
  type PinRecord,
} from "./pinStorage";

export type PinCheckResult = "correct" | "wrong" | "lockedOut" | "unreadable";

/** Serialises access to the PIN record and applies the lockout. `onAttemptsChange` receives the current attempts. */
export function createPinVerifier(
  { secureStorage, cryptoProvider, clock }: DeviceServices,
  onAttemptsChange: (attempts: PinAttempts) => void,
) {
  const queue = createTaskQueue();
  /** Attempts whose write failed. They still count, so a full disk disables neither the PIN nor the lockout. */
  let unsavedAttempts: PinAttempts | null = null;

  async function saveAttempts(pinRecord: PinRecord, attempts: PinAttempts): Promise<void> {
    try {
      await writePinRecord(secureStorage, { ...pinRecord, ...attempts });
      unsavedAttempts = null;
    } catch {
      unsavedAttempts = attempts;
    }
    onAttemptsChange(attempts);
  }

  function resetAttempts(): void {
    unsavedAttempts = null;
    onAttemptsChange(NO_PIN_ATTEMPTS);
  }

  async function loadRecord(): Promise<PinRecord | null> {
    const storedRecord = await readPinRecord(secureStorage);
    if (!storedRecord) return null;
    const { failedPinCount, lockUntil } = unsavedAttempts ?? storedRecord;
    const attempts = { failedPinCount, lockUntil: limitLockout(lockUntil, clock.getInstant()) };
    if (attempts.lockUntil === lockUntil) onAttemptsChange(attempts);
    else await saveAttempts(storedRecord, attempts);
    return { ...storedRecord, ...attempts };
  }

  async function comparePin(pin: string): Promise<PinCheckResult> {
    const pinRecord = await loadRecord();
    if (!pinRecord) return "unreadable";
    if (getRemainingLockoutMs(pinRecord, clock.getInstant()) > 0) return "lockedOut";
    const isCorrect = (await hashPin(cryptoProvider, pin, pinRecord.pinSalt)) === pinRecord.guidePinHash;
    const attempts = isCorrect ? NO_PIN_ATTEMPTS : addFailedAttempt(pinRecord, clock.getInstant());
    // The write precedes the result, so that ending the process cannot erase a failed attempt.
    await saveAttempts(pinRecord, attempts);
    if (isCorrect) return "correct";
    return attempts.lockUntil ? "lockedOut" : "wrong";
  }

  return {
    /** Also reports the stored attempts. Rejects if secure storage cannot be read. */
    hasStoredPin: () => queue.enqueue(async () => (await loadRecord()) !== null),

    /** A wrong `pin` counts towards the lockout. */
    checkPin: (pin: string): Promise<PinCheckResult> =>
      queue.enqueue(() => comparePin(pin)).catch(() => "unreadable"),

    storePin: (pin: string) =>
      queue.enqueue(async () => {
        if (!isValidPin(pin))
          throw new RangeError(`pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
        const pinSalt = createPinSalt(cryptoProvider);
        const guidePinHash = await hashPin(cryptoProvider, pin, pinSalt);
        await writePinRecord(secureStorage, { guidePinHash, pinSalt, ...NO_PIN_ATTEMPTS });
        resetAttempts();
      }),

    removePin: () =>
      queue.enqueue(async () => {
        await removePinRecord(secureStorage);
        resetAttempts();
      }),
  };
}

import { createStore } from "zustand/vanilla";

import {
  addFailedAttempt,
  getRemainingLockoutMs,
  hasBackgroundTimedOut,
  isValidPin,
  NO_PIN_ATTEMPTS,
  type PinAttempts,
} from "../domain/Guide/pinRules";
import {
  createPinSalt,
  hashPin,
  readPinRecord,
  removePinRecord,
  writePinRecord,
  type PinRecord,
} from "../services/Guide/pinStorage";
import type { DeviceServices } from "../types/deviceServices";
import type { Instant } from "../types/time";
import { ignoreError } from "../utils/ignoreError";
import { createTaskQueue } from "../utils/taskQueue";
import type { SettingsStore } from "./createSettingsStore";

interface GuideState extends PinAttempts {
  hasPin: boolean;
  isUnlocked: boolean;
}

export type PinCheckResult = "correct" | "wrong" | "lockedOut" | "unreadable";

/** The guide PIN and the unlocked state, which is never persisted. */
export function createGuideStore(services: DeviceServices, settings: SettingsStore) {
  const { secureStorage, cryptoProvider, clock, appLifecycle, deviceAuthenticator } = services;
  const store = createStore<GuideState>(() => ({ hasPin: false, isUnlocked: false, ...NO_PIN_ATTEMPTS }));
  const checkQueue = createTaskQueue();
  let backgroundedAt: Instant | null = null;

  appLifecycle.subscribe((isInForeground) => {
    const now = clock.getInstant();
    if (backgroundedAt && hasBackgroundTimedOut(backgroundedAt, now)) lockGuideMode();
    backgroundedAt = isInForeground ? null : (backgroundedAt ?? now);
  });

  function lockGuideMode(): void {
    store.setState({ isUnlocked: false });
  }

  function isLockedOut(): boolean {
    return getRemainingLockoutMs(store.getState(), clock.getInstant()) > 0;
  }

  async function loadPinRecord(): Promise<PinRecord | null> {
    const pinRecord = await readPinRecord(secureStorage);
    if (pinRecord)
      store.setState({ failedPinCount: pinRecord.failedPinCount, lockUntil: pinRecord.lockUntil });
    return pinRecord;
  }

  async function comparePin(pin: string): Promise<PinCheckResult> {
    const pinRecord = await loadPinRecord();
    if (!pinRecord) return "unreadable";
    if (isLockedOut()) return "lockedOut";
    const isCorrect = (await hashPin(cryptoProvider, pin, pinRecord.pinSalt)) === pinRecord.guidePinHash;
    const attempts = isCorrect ? NO_PIN_ATTEMPTS : addFailedAttempt(pinRecord, clock.getInstant());
    // The result is revealed only after the attempt is stored.
    await writePinRecord(secureStorage, { ...pinRecord, ...attempts });
    store.setState(attempts);
    if (isCorrect) return "correct";
    return isLockedOut() ? "lockedOut" : "wrong";
  }

  /** Checks `pin` without unlocking. A wrong PIN counts towards the lockout. */
  function checkPin(pin: string): Promise<PinCheckResult> {
    return checkQueue.enqueue(() => comparePin(pin)).catch(() => "unreadable");
  }

  return {
    ...store,
    checkPin,
    lockGuideMode,

    /** `hasGuidePin` covers Android, which returns null for a value that it cannot decrypt. */
    async loadPinState(): Promise<void> {
      const hasPinRecord = await loadPinRecord().then(Boolean, () => true);
      store.setState({ hasPin: hasPinRecord || settings.getState().hasGuidePin });
    },

    /** Sets the first PIN, or replaces the PIN while guide mode is unlocked. */
    async setPin(pin: string): Promise<void> {
      const { hasPin, isUnlocked } = store.getState();
      if (hasPin && !isUnlocked) throw new Error("Replacing the PIN requires isUnlocked");
      if (!isValidPin(pin)) throw new RangeError("pin must have 4 to 8 digits");
      const pinSalt = createPinSalt(cryptoProvider);
      const guidePinHash = await hashPin(cryptoProvider, pin, pinSalt);
      await writePinRecord(secureStorage, { guidePinHash, pinSalt, ...NO_PIN_ATTEMPTS });
      // The PIN is in effect from here on, even if a full disk keeps the flag from being stored.
      await settings.applySettings({ hasGuidePin: true }).catch(ignoreError);
      store.setState({ hasPin: true, isUnlocked: true, ...NO_PIN_ATTEMPTS });
    },

    async unlockWithPin(pin: string): Promise<PinCheckResult> {
      const result = await checkPin(pin);
      if (result === "correct") store.setState({ isUnlocked: true });
      return result;
    },

    async unlockWithBiometrics(): Promise<boolean> {
      if (!settings.getState().biometricEnabled || isLockedOut()) return false;
      const isAuthenticated = await deviceAuthenticator
        .authenticateUser({ prompt: "Unlock guide mode", allowPasscode: false })
        .catch(() => false);
      if (isAuthenticated) store.setState({ isUnlocked: true });
      return isAuthenticated;
    },

    /** Clears the PIN and biometric unlock. Records are kept. */
    async clearPin(): Promise<void> {
      await removePinRecord(secureStorage);
      await settings.updateSettings({ hasGuidePin: false, biometricEnabled: false });
      store.setState({ hasPin: false, isUnlocked: false, ...NO_PIN_ATTEMPTS });
    },
  };
}

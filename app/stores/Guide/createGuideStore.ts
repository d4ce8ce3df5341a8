import { createStore } from "zustand/vanilla";
import {
  getRemainingLockoutMs,
  hasBackgroundTimedOut,
  NO_PIN_ATTEMPTS,
  type PinAttempts,
} from "../../domain/Guide/pinRules";
import { createPinVerifier, type PinCheckResult } from "../../services/Guide/createPinVerifier";
import type { DeviceServices, Unsubscribe } from "../../types/deviceServices";
import type { Instant } from "../../types/time";
import { ignoreError } from "../../utils/ignoreError";
import type { SettingsStore } from "../createSettingsStore";

interface GuideState extends PinAttempts {
  hasPin: boolean;
  isUnlocked: boolean;
}

/** The guide PIN and the unlocked state, which is never persisted. */
export function createGuideStore(services: DeviceServices, settings: SettingsStore) {
  const { clock, appLifecycle, deviceAuthenticator } = services;
  const store = createStore<GuideState>(() => ({ hasPin: false, isUnlocked: false, ...NO_PIN_ATTEMPTS }));
  const verifier = createPinVerifier(services, (attempts) => store.setState(attempts));
  let backgroundedAt: Instant | null = null;

  appLifecycle.subscribe(async (isInForeground) => {
    const now = clock.getInstant();
    if (backgroundedAt && hasBackgroundTimedOut(backgroundedAt, now)) lockGuideMode();
    backgroundedAt = isInForeground ? null : (backgroundedAt ?? now);
    // A launch for background location cannot read the iOS keychain while the phone is locked.
    if (isInForeground) await loadPinState();
  });

  function lockGuideMode(): void {
    store.setState({ isUnlocked: false });
  }

  /** A failed read counts as a PIN. `hasGuidePin` covers Android, which returns null if it cannot decrypt. */
  async function loadPinState(): Promise<void> {
    const hasStoredPin = await verifier.hasStoredPin().catch(() => true);
    store.setState({ hasPin: hasStoredPin || settings.getState().hasGuidePin });
  }

  /** Clears the PIN and biometric unlock, also on a full disk. Records are kept. */
  async function clearPin(): Promise<void> {
    await verifier.removePin();
    await settings.applySettings({ hasGuidePin: false, biometricEnabled: false }).catch(ignoreError);
    store.setState({ hasPin: false, isUnlocked: false });
  }

  function checkBiometrics(prompt: string): Promise<boolean> {
    return deviceAuthenticator.authenticateUser({ prompt, allowPasscode: false }).catch(() => false);
  }

  return {
    ...store,
    checkPin: verifier.checkPin,
    lockGuideMode,
    loadPinState,
    clearPin,

    subscribeToLock(onLock: () => void): Unsubscribe {
      return store.subscribe((state, previousState) => {
        if (previousState.isUnlocked && !state.isUnlocked) onLock();
      });
    },

    /** Sets the first PIN and unlocks guide mode. */
    async setPin(pin: string): Promise<void> {
      if (store.getState().hasPin) throw new Error("hasPin is true: use changePin");
      await verifier.storePin(pin);
      // The PIN is in effect from here on, even if a full disk keeps the flag from being stored.
      await settings.applySettings({ hasGuidePin: true }).catch(ignoreError);
      store.setState({ hasPin: true, isUnlocked: true });
    },

    /** Stores `newPin` only if the result for `currentPin` is "correct". */
    async changePin(currentPin: string, newPin: string): Promise<PinCheckResult> {
      const result = await verifier.checkPin(currentPin);
      if (result === "correct") await verifier.storePin(newPin);
      return result;
    },

    async unlockWithPin(pin: string): Promise<PinCheckResult> {
      const result = await verifier.checkPin(pin);
      if (result === "correct") store.setState({ isUnlocked: true });
      if (result === "unreadable") await loadPinState();
      return result;
    },

    async unlockWithBiometrics(): Promise<boolean> {
      const isLockedOut = getRemainingLockoutMs(store.getState(), clock.getInstant()) > 0;
      if (!store.getState().hasPin || !settings.getState().biometricEnabled || isLockedOut) return false;
      const isAuthenticated = await checkBiometrics("Unlock guide mode");
      if (isAuthenticated) store.setState({ isUnlocked: true });
      return isAuthenticated;
    },

    /** Enabling requires a successful biometric check. Returns whether the setting was stored. */
    async setBiometricUnlock(biometricEnabled: boolean): Promise<boolean> {
      if (biometricEnabled && !(await checkBiometrics("Turn on biometric unlock"))) return false;
      await settings.updateSettings({ biometricEnabled });
      return true;
    },

    /** Clears the PIN after the phone's own authentication, if one is set up. Returns whether it was cleared. */
    async resetForgottenPin(): Promise<boolean> {
      const isAllowed =
        (await deviceAuthenticator.getSecurityLevel()) === "none" ||
        (await deviceAuthenticator.authenticateUser({ prompt: "Reset the guide PIN", allowPasscode: true }));
      if (isAllowed) await clearPin();
      return isAllowed;
    },
  };
}

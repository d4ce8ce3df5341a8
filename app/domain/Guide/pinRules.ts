import { MINUTE_MS } from "../../constants/units";
import type { Instant } from "../../types/time";
import { addMilliseconds, getElapsedMs } from "../Time/instant";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const MAX_FAILED_PIN_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * MINUTE_MS;
const BACKGROUND_TIMEOUT_MS = 30 * MINUTE_MS;

export interface PinAttempts {
  failedPinCount: number;
  lockUntil: Instant | null;
}

export const NO_PIN_ATTEMPTS: PinAttempts = { failedPinCount: 0, lockUntil: null };

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}

export function addFailedAttempt({ failedPinCount }: PinAttempts, now: Instant): PinAttempts {
  if (failedPinCount + 1 < MAX_FAILED_PIN_COUNT)
    return { failedPinCount: failedPinCount + 1, lockUntil: null };
  return { failedPinCount: 0, lockUntil: addMilliseconds(now, LOCKOUT_DURATION_MS) };
}

export function getRemainingLockoutMs({ lockUntil }: Pick<PinAttempts, "lockUntil">, now: Instant): number {
  return lockUntil ? Math.max(0, getElapsedMs(now, lockUntil)) : 0;
}

/** Keeps a clock that was set back, for example to ship time, from extending the lockout beyond its duration. */
export function limitLockout(lockUntil: Instant | null, now: Instant): Instant | null {
  const latestEnd = addMilliseconds(now, LOCKOUT_DURATION_MS);
  return lockUntil !== null && lockUntil > latestEnd ? latestEnd : lockUntil;
}

/** A clock that was set back also counts as a timeout, because the true duration is then unknown. */
export function hasBackgroundTimedOut(backgroundedAt: Instant, now: Instant): boolean {
  const elapsedMs = getElapsedMs(backgroundedAt, now);
  return elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
}

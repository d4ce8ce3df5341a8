import { SECOND_MS } from "../../constants/units";

/** "4:59". Rounds up, so that "0:00" appears only when `remainingMs` is 0. */
export function formatLockoutTimer(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

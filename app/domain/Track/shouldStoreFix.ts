import { MINUTE_MS } from "../../constants/units";
import type { PositionFix } from "../../types/position";
import { calculateDistanceM } from "../Geo/distance";
import { getElapsedMs } from "../Time/instant";

const MAX_ACCURACY_M = 200;
const CAPTURE_INTERVAL_MS = 5 * MINUTE_MS;
const CAPTURE_DISTANCE_M = 500;

/** Tests accuracy and coordinates. An acceptable fix is shown even if it is not stored. */
export function isAcceptableFix({ lat, lon, accuracyM }: PositionFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isOrigin = lat === 0 && lon === 0;
  return isInRange && !isOrigin && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export function shouldStoreFix(fix: PositionFix, lastStoredFix: PositionFix | null): boolean {
  if (!isAcceptableFix(fix)) return false;
  if (!lastStoredFix) return true;
  // The absolute value lets capture continue after a fix whose recordedAt lies in the future.
  const intervalMs = Math.abs(getElapsedMs(lastStoredFix.recordedAt, fix.recordedAt));
  return intervalMs >= CAPTURE_INTERVAL_MS || calculateDistanceM(lastStoredFix, fix) >= CAPTURE_DISTANCE_M;
}

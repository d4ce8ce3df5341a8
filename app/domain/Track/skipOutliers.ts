import type { TrackPoint } from "../../types/position";
import { calculateDistanceM } from "../Geo/distance";
import { measureLeg, type Leg } from "./measureLeg";

/** The longest run of points that can be skipped. A point is judged by this many later points. */
export const MAX_OUTLIER_RUN_LENGTH = 5;
const MAX_DETOUR_RATIO = 3;

/** Returns the length of the outlier run that begins where `legs[entryIndex]` ends, or 0. */
function countOutliers(legs: readonly Leg[], entryIndex: number): number {
  const entry = legs[entryIndex];
  for (let runLength = 1; runLength <= MAX_OUTLIER_RUN_LENGTH; runLength++) {
    const exit = legs[entryIndex + runLength];
    if (!entry || !exit) break;
    if (!entry.isFasterThanShip && !exit.isFasterThanShip) continue;
    // A run begins with its jump. Without this test it would take in the valid points before the jump.
    const startsWithJump = entry.distanceM > exit.distanceM / 2;
    if (
      startsWithJump &&
      entry.distanceM + exit.distanceM > MAX_DETOUR_RATIO * calculateDistanceM(entry.start, exit.end)
    ) {
      return runLength;
    }
  }
  return 0;
}

/**
 * Joins `points` into legs, bypassing each short run that is both too fast for a ship and a long detour.
 * The first point is trusted. The last `reservedCount` points only serve to judge earlier ones;
 * `remainingPoints` holds them after the last accepted point, and is the start of the next call's `points`.
 */
export function skipOutliers(points: readonly TrackPoint[], reservedCount: number) {
  const recordedLegs = points.slice(1).map((end, index) => measureLeg(points[index] ?? end, end));
  const legs: Leg[] = [];
  let index = 0;
  while (index < recordedLegs.length - reservedCount) {
    const outlierCount = countOutliers(recordedLegs, index);
    const entry = recordedLegs[index];
    const exit = recordedLegs[index + outlierCount];
    if (entry && exit) legs.push(entry === exit ? entry : measureLeg(entry.start, exit.end));
    index += outlierCount + 1;
  }
  return { legs, remainingPoints: points.slice(index) };
}

import { HOUR_MS, METERS_PER_NAUTICAL_MILE } from "../../constants/units";
import type { TrackPoint } from "../../types/position";
import { calculateDistanceM } from "../Geo/distance";
import { getElapsedMs } from "../Time/instant";

const MAX_SHIP_SPEED_KN = 40;

/** The straight move from one point to a later one. */
export interface Leg {
  start: TrackPoint;
  end: TrackPoint;
  distanceM: number;
  durationMs: number;
  isFasterThanShip: boolean;
}

export function measureLeg(start: TrackPoint, end: TrackPoint): Leg {
  const distanceM = calculateDistanceM(start, end);
  const durationMs = getElapsedMs(start.recordedAt, end.recordedAt);
  const maxDistanceM = (durationMs / HOUR_MS) * MAX_SHIP_SPEED_KN * METERS_PER_NAUTICAL_MILE;
  return { start, end, distanceM, durationMs, isFasterThanShip: distanceM > maxDistanceM };
}

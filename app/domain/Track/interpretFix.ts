import type { PositionFix } from "../../types/position";
import type { Instant } from "../../types/time";
import { getElapsedMs } from "../Time/instant";
import { MAX_FIX_INTERVAL_MS } from "./buildTrackSegments";

const MIN_COURSE_SPEED_KN = 0.5;

/** Returns the heading of a ship that is under way. At rest, a GPS heading is noise. */
export function getCourse({ heading, speedKn = 0 }: PositionFix): number | undefined {
  return speedKn >= MIN_COURSE_SPEED_KN ? heading : undefined;
}

export function isStaleFix({ recordedAt }: PositionFix, now: Instant): boolean {
  return getElapsedMs(recordedAt, now) >= MAX_FIX_INTERVAL_MS;
}

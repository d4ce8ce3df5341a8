import { DAY_MS } from "../../constants/units";
import type { PositionFix } from "../../types/position";
import type { Instant } from "../../types/time";
import { getElapsedMs } from "../Time/instant";
import { MAX_FIX_INTERVAL_MS } from "./buildTrackSegments";

const MIN_COURSE_SPEED_KN = 0.5;
const MAX_CLOCK_DIFFERENCE_MS = 365 * DAY_MS;

/** Returns the heading of a ship that is under way. At rest, a GPS heading is noise. */
export function getCourse({ heading, speedKn = 0 }: PositionFix): number | undefined {
  return speedKn >= MIN_COURSE_SPEED_KN ? heading : undefined;
}

export function isStaleFix({ recordedAt }: PositionFix, now: Instant): boolean {
  return getElapsedMs(recordedAt, now) >= MAX_FIX_INTERVAL_MS;
}

/** Replaces a `recordedAt` over a year from `now`, as after a GPS week rollover or from a receiver without a date. */
export function correctFixTimestamp(fix: PositionFix, now: Instant): PositionFix {
  const isPlausible = Math.abs(getElapsedMs(fix.recordedAt, now)) <= MAX_CLOCK_DIFFERENCE_MS;
  return isPlausible ? fix : { ...fix, recordedAt: now };
}

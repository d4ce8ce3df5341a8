import type { PositionFix } from "../../types/position";

const MIN_COURSE_SPEED_KN = 0.5;

/** Returns the heading of a ship that is under way. At rest, a GPS heading is noise. */
export function getCourse({ heading, speedKn = 0 }: PositionFix): number | undefined {
  return speedKn >= MIN_COURSE_SPEED_KN ? heading : undefined;
}

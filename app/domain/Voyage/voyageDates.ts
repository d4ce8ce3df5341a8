import type { TrackPoint } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import type { Instant } from "../../types/time";
import type { Voyage } from "../../types/voyage";
import { addDays } from "../Time/calendar";
import { toInstant } from "../Time/shipTime";

/** Returns a test of whether an instant falls on one of the voyage's dates in ship time. */
function createVoyageDateFilter({ utcOffsets, startDate, endDate }: Voyage) {
  const start = toInstant(utcOffsets, startDate, "00:00");
  const end = endDate && toInstant(utcOffsets, addDays(endDate, 1), "00:00");
  return (instant: Instant) => instant >= start && (!end || instant < end);
}

/** Returns a test that fails for a position taken outside the voyage's dates, which can be a home address. */
export function createShareableSightingFilter(voyage: Voyage) {
  const isDuringVoyage = createVoyageDateFilter(voyage);
  return ({ lat, observedAt }: Sighting) => lat === undefined || isDuringVoyage(observedAt);
}

/** Omits the points outside the voyage's dates, which can show a home address. */
export function selectShareablePoints(voyage: Voyage, points: readonly TrackPoint[]): TrackPoint[] {
  const isDuringVoyage = createVoyageDateFilter(voyage);
  return points.filter(({ recordedAt }) => isDuringVoyage(recordedAt));
}

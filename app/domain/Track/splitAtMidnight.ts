import type { UtcOffset } from "../../types/time";
import type { TrackSegment } from "../../types/track";
import { clamp } from "../../utils/clamp";
import { interpolateCoordinates } from "../Geo/interpolateCoordinates";
import { addDays } from "../Time/calendar";
import { getElapsedMs } from "../Time/instant";
import { toInstant, toShipDate } from "../Time/shipTime";
import type { Leg } from "./measureLeg";

/** Divides `segment` between the days that `leg` spans, in proportion to time. */
export function splitAtMidnight(
  { start, end, distanceM, isEstimated }: Omit<TrackSegment, "date">,
  leg: Leg,
  utcOffsets: readonly UtcOffset[],
): TrackSegment[] {
  const endDate = toShipDate(utcOffsets, leg.end.recordedAt);
  const parts: TrackSegment[] = [];
  let partStart = start;
  let startFraction = 0;

  for (let date = toShipDate(utcOffsets, leg.start.recordedAt); date < endDate; date = addDays(date, 1)) {
    const midnight = toInstant(utcOffsets, addDays(date, 1), "00:00");
    // A change of ship time can put midnight outside the leg.
    const fraction = clamp(getElapsedMs(leg.start.recordedAt, midnight) / leg.durationMs, startFraction, 1);
    const partEnd = fraction === 1 ? end : interpolateCoordinates(start, end, fraction);
    parts.push({
      start: partStart,
      end: partEnd,
      date,
      distanceM: distanceM * (fraction - startFraction),
      isEstimated,
    });
    partStart = partEnd;
    startFraction = fraction;
  }
  parts.push({
    start: partStart,
    end,
    date: endDate,
    distanceM: distanceM * (1 - startFraction),
    isEstimated,
  });
  return parts.filter((part) => part.distanceM > 0);
}

import type { CalendarDate, Instant, UtcOffset } from "../../types/time";
import type { TrackSegment } from "../../types/track";
import { interpolateCoordinates } from "../Geo/interpolateCoordinates";
import { addDays } from "../Time/calendar";
import { getElapsedMs } from "../Time/instant";
import { toInstant, toShipDate } from "../Time/shipTime";
import type { Leg } from "./measureLeg";

/** A time span with one ship date. It ends at midnight, or earlier at a change of ship time. */
interface DatePeriod {
  date: CalendarDate;
  endsAt: Instant;
}

function getDatePeriod(utcOffsets: readonly UtcOffset[], instant: Instant): DatePeriod {
  const earlierOffsets = utcOffsets.filter(({ effectiveAt }, index) => index === 0 || effectiveAt <= instant);
  const date = toShipDate(earlierOffsets, instant);
  const midnight = toInstant(earlierOffsets, addDays(date, 1), "00:00");
  const nextChange = utcOffsets[earlierOffsets.length]?.effectiveAt ?? midnight;
  return { date, endsAt: nextChange < midnight ? nextChange : midnight };
}

/**
 * Returns a function that divides a segment between the days that its leg spans, in proportion to time.
 * Legs must be passed in time order, which lets it convert to ship time once a day and not once a point.
 */
export function createMidnightSplitter(utcOffsets: readonly UtcOffset[]) {
  let period: DatePeriod | undefined;

  return ({ start, end, distanceM, isEstimated }: Omit<TrackSegment, "date">, leg: Leg): TrackSegment[] => {
    const startedAt = leg.start.recordedAt;
    if (!period || period.endsAt <= startedAt) period = getDatePeriod(utcOffsets, startedAt);
    const parts: TrackSegment[] = [];
    let partStart = start;
    let startFraction = 0;

    while (period.endsAt < leg.end.recordedAt) {
      const fraction = getElapsedMs(startedAt, period.endsAt) / leg.durationMs;
      const partEnd = interpolateCoordinates(start, end, fraction);
      const partDistanceM = distanceM * (fraction - startFraction);
      parts.push({
        start: partStart,
        end: partEnd,
        date: period.date,
        distanceM: partDistanceM,
        isEstimated,
      });
      partStart = partEnd;
      startFraction = fraction;
      period = getDatePeriod(utcOffsets, period.endsAt);
    }
    const remainingDistanceM = distanceM * (1 - startFraction);
    parts.push({ start: partStart, end, date: period.date, distanceM: remainingDistanceM, isEstimated });
    return parts;
  };
}

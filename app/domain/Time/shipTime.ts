import { MINUTE_MS } from "../../constants/units";
import type { Clock } from "../../types/deviceServices";
import type { CalendarDate, Instant, TimeOfDay, UtcOffset } from "../../types/time";
import { addMilliseconds } from "./instant";

/** Returns the offset in effect at `instant`. `utcOffsets` is sorted by `effectiveAt`. */
export function getOffsetMinutes(utcOffsets: readonly UtcOffset[], instant: Instant): number {
  const offset = utcOffsets.findLast(({ effectiveAt }) => effectiveAt <= instant) ?? utcOffsets[0];
  if (!offset) throw new Error("utcOffsets must not be empty");
  return offset.offsetMinutes;
}

function toShipDateTime(utcOffsets: readonly UtcOffset[], instant: Instant): string {
  return addMilliseconds(instant, getOffsetMinutes(utcOffsets, instant) * MINUTE_MS);
}

export function toShipDate(utcOffsets: readonly UtcOffset[], instant: Instant): CalendarDate {
  return toShipDateTime(utcOffsets, instant).slice(0, 10);
}

export function toShipTime(utcOffsets: readonly UtcOffset[], instant: Instant): TimeOfDay {
  return toShipDateTime(utcOffsets, instant).slice(11, 16);
}

/** Converts ship time to an instant. A time that a clock change repeats resolves to its later instant. */
export function toInstant(utcOffsets: readonly UtcOffset[], date: CalendarDate, time: TimeOfDay): Instant {
  const applyOffset = ({ offsetMinutes }: UtcOffset) =>
    addMilliseconds(`${date}T${time}:00.000Z`, -offsetMinutes * MINUTE_MS);
  const offset =
    utcOffsets.findLast((candidate) => candidate.effectiveAt <= applyOffset(candidate)) ?? utcOffsets[0];
  if (!offset) throw new Error("utcOffsets must not be empty");
  return applyOffset(offset);
}

/** Returns `utcOffsets` with `offsetMinutes` in effect from `effectiveAt`. Earlier instants keep their offset. */
export function changeShipTime(utcOffsets: readonly UtcOffset[], change: UtcOffset): UtcOffset[] {
  if (getOffsetMinutes(utcOffsets, change.effectiveAt) === change.offsetMinutes) return [...utcOffsets];
  return [...utcOffsets.filter(({ effectiveAt }) => effectiveAt <= change.effectiveAt), change];
}

/** The phone's own offset, effective from now. */
export function getPhoneOffset(clock: Clock): UtcOffset {
  return { effectiveAt: clock.getInstant(), offsetMinutes: clock.getUtcOffsetMinutes() };
}

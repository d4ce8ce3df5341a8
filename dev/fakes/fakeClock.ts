import { addMilliseconds } from "../../app/domain/Time/instant";
import type { Clock } from "../../app/types/deviceServices";
import type { Instant } from "../../app/types/time";

const STOPPED_CLOCK: Clock = {
  getInstant: () => "2027-01-09T15:00:00.000Z",
  getUtcOffsetMinutes: () => -180,
};

/** An adjustable clock. By default it is stopped at 12:00 on 9 January 2027 in UTC−3. */
export function createFakeClock(baseClock = STOPPED_CLOCK) {
  let shiftMs = 0;
  let offsetMinutes: number | null = null;

  return {
    getInstant: () => addMilliseconds(baseClock.getInstant(), shiftMs),
    getUtcOffsetMinutes: () => offsetMinutes ?? baseClock.getUtcOffsetMinutes(),

    advanceTime(durationMs: number) {
      shiftMs += durationMs;
    },

    setInstant(instant: Instant) {
      shiftMs = Date.parse(instant) - Date.parse(baseClock.getInstant());
    },

    setUtcOffsetMinutes(minutes: number) {
      offsetMinutes = minutes;
    },
  };
}

import type { Clock } from "../types/deviceServices";

export const systemClock: Clock = {
  getInstant: () => new Date().toISOString(),
  // Subtraction, unlike negation, does not produce −0 in UTC.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
};

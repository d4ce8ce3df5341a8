import type { Instant } from "../../types/time";

export function getElapsedMs(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

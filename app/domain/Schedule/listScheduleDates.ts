import type { CalendarDate } from "../../types/time";
import type { Voyage } from "../../types/voyage";
import { addDays, isVoyageDate } from "../Time/calendar";

/** Bounds the list for a voyage that has no end date or a mistyped one. */
const MAX_DAYS_BEFORE = 90;
const MAX_DAYS_AFTER = 60;

function clampToVoyage({ startDate, endDate }: Voyage, date: CalendarDate): CalendarDate {
  if (endDate && date > endDate) return endDate;
  return date < startDate ? startDate : date;
}

/** Returns the voyage's dates around `today`, and `extraDates` even if they are outside the voyage, in order. */
export function listScheduleDates(
  voyage: Voyage,
  today: CalendarDate,
  extraDates: readonly CalendarDate[],
): CalendarDate[] {
  const anchorDate = clampToVoyage(voyage, today);
  const voyageDates = Array.from({ length: MAX_DAYS_BEFORE + 1 + MAX_DAYS_AFTER }, (_, index) =>
    addDays(anchorDate, index - MAX_DAYS_BEFORE),
  ).filter((date) => isVoyageDate(voyage, date));
  return [...new Set([...voyageDates, ...extraDates])].sort();
}

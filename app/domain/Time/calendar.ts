import { DAY_MS } from "../../constants/units";
import type { CalendarDate } from "../../types/time";
import type { Voyage, VoyageDates } from "../../types/voyage";
import { addMilliseconds, getElapsedMs } from "./instant";

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);
}

/** Returns 1 for the start date, and 0 or less before it. */
export function getDayNumber({ startDate }: Pick<Voyage, "startDate">, date: CalendarDate): number {
  return getElapsedMs(startDate, date) / DAY_MS + 1;
}

export function hasVoyageEnded({ endDate }: Pick<Voyage, "endDate">, today: CalendarDate): boolean {
  return endDate !== undefined && today > endDate;
}

export function isVoyageDate(voyage: VoyageDates, date: CalendarDate): boolean {
  return date >= voyage.startDate && !hasVoyageEnded(voyage, date);
}

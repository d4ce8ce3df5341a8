import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { MINUTE_MS, SECOND_MS } from "../../constants/units";
import type { CalendarDate, Instant, UtcOffset } from "../../types/time";
import type { VoyageDates } from "../../types/voyage";
import { getDayNumber, hasVoyageEnded, isVoyageDate } from "./calendar";
import { toShipDate, toShipTime } from "./shipTime";

export const SHORT_DATE_PATTERN = "EEE d MMM";

/** Formats `date` with a date-fns `pattern`; by default "9 January 2027". */
export function formatDate(date: CalendarDate, pattern = "d MMMM yyyy"): string {
  return format(parseISO(date), pattern);
}

/** "Sat 9 Jan". */
export function formatShortDate(date: CalendarDate): string {
  return formatDate(date, SHORT_DATE_PATTERN);
}

/** `formatDate` for the date of `instant` in ship time. */
export function formatShipDate(utcOffsets: readonly UtcOffset[], instant: Instant, pattern?: string): string {
  return formatDate(toShipDate(utcOffsets, instant), pattern);
}

/** "Day 5 · Saturday 9 January". A date outside the voyage has a year and no day number. */
export function formatDayHeading(voyage: VoyageDates, date: CalendarDate, pattern = "EEEE d MMMM"): string {
  if (!isVoyageDate(voyage, date)) return formatDate(date, `${pattern} yyyy`);
  return `Day ${getDayNumber(voyage, date)} · ${formatDate(date, pattern)}`;
}

/** "5–15 Jan 2027", or "From 5 Jan 2027" without an end date. */
export function formatDateRange({ startDate, endDate }: VoyageDates): string {
  const fullPattern = "d MMM yyyy";
  if (!endDate) return `From ${formatDate(startDate, fullPattern)}`;
  const endText = formatDate(endDate, fullPattern);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatDate(startDate, "d")}–${endText}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? "d MMM" : fullPattern)} – ${endText}`;
}

export function formatVoyageProgress(voyage: VoyageDates, today: CalendarDate): string {
  const dayNumber = getDayNumber(voyage, today);
  if (dayNumber === 0) return "Starts tomorrow";
  if (dayNumber < 0) return `Starts in ${1 - dayNumber} days`;
  if (!voyage.endDate) return `Day ${dayNumber}`;
  if (hasVoyageEnded(voyage, today)) return `Ended ${formatDate(voyage.endDate, "d MMM yyyy")}`;
  return `Day ${dayNumber} of ${getDayNumber(voyage, voyage.endDate)}`;
}

/** "UTC", "UTC−3" or "UTC+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return "UTC";
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minutesText = minutes === 0 ? "" : `:${String(minutes).padStart(2, "0")}`;
  return `UTC${offsetMinutes < 0 ? "−" : "+"}${hours}${minutesText}`;
}

/** "UTC−3, then UTC−2". */
export function formatUtcOffsets(utcOffsets: readonly UtcOffset[]): string {
  return utcOffsets.map(({ offsetMinutes }) => formatUtcOffset(offsetMinutes)).join(", then ");
}

/** "20 s", "18 min", "2 h" or "1 h 18 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "13:41" on the day of `now`, otherwise "13:41, 8 Jan". */
export function formatRecentTime(utcOffsets: readonly UtcOffset[], instant: Instant, now: Instant): string {
  const date = toShipDate(utcOffsets, instant);
  const time = toShipTime(utcOffsets, instant);
  return date === toShipDate(utcOffsets, now) ? time : `${time}, ${formatDate(date, "d MMM")}`;
}

import { z } from "zod";

/** A UTC instant as `Date.toISOString` writes it, so string order is time order. */
export type Instant = string;
/** A calendar date in ship time, YYYY-MM-DD. */
export type CalendarDate = string;
/** A time of day in ship time, HH:mm. */
export type TimeOfDay = string;

export const instantSchema = z.iso.datetime({ precision: 3 });
export const calendarDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1, error: "Time must be HH:mm" });

export const MIN_OFFSET_MINUTES = -12 * 60;
export const MAX_OFFSET_MINUTES = 14 * 60;

export const utcOffsetSchema = z.object({
  effectiveAt: instantSchema,
  offsetMinutes: z.int().min(MIN_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
});
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

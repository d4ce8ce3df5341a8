import { z } from "zod";

import { HOUR_MS } from "../../constants/units";
import { headcountEntrySchema, MAX_HEADCOUNT } from "../../types/checklist";
import { instantSchema, type Instant, type TimeOfDay, type UtcOffset } from "../../types/time";
import { addDays } from "../Time/calendar";
import { getElapsedMs } from "../Time/instant";
import { toInstant, toShipDate } from "../Time/shipTime";
import { countPeople } from "./personCounts";

const MAX_MIDNIGHT_CORRECTION_MS = 6 * HOUR_MS;

const countSchema = z.int().min(0).max(MAX_HEADCOUNT, `Each number must be at most ${MAX_HEADCOUNT}`);

/** `recordedAt` is null unless the user corrects the time. `getLatestInstant` bounds it. */
export function buildHeadcountFormSchema(getLatestInstant: () => Instant) {
  return z
    .object({
      direction: headcountEntrySchema.shape.direction,
      passengerCount: countSchema,
      staffCount: countSchema,
      crewCount: countSchema,
      recordedAt: instantSchema
        .refine((instant) => instant <= getLatestInstant(), "That time hasn't come yet")
        .nullable(),
    })
    .refine((values) => countPeople(values) > 0, {
      path: ["passengerCount"],
      error: "Enter at least one person",
    });
}

export type HeadcountFormValues = z.infer<ReturnType<typeof buildHeadcountFormSchema>>;

/** Moves `recordedAt` to `time` on its own ship date, or across midnight if that is within 6 hours. */
export function correctRecordedTime(
  utcOffsets: readonly UtcOffset[],
  recordedAt: Instant,
  time: TimeOfDay,
): Instant {
  const date = toShipDate(utcOffsets, recordedAt);
  const adjacentInstant = [-1, 1]
    .map((dayCount) => toInstant(utcOffsets, addDays(date, dayCount), time))
    .find((instant) => Math.abs(getElapsedMs(recordedAt, instant)) <= MAX_MIDNIGHT_CORRECTION_MS);
  return adjacentInstant ?? toInstant(utcOffsets, date, time);
}

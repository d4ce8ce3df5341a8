import { z } from "zod";

import {
  MAX_SCHEDULE_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  SCHEDULE_ITEM_STATUSES,
  SCHEDULE_ITEM_TYPES,
  type ScheduleItemFields,
} from "../../types/schedule";
import { timeOfDaySchema, type CalendarDate } from "../../types/time";

const TITLE_ERROR = `Title must be 1–${MAX_TITLE_LENGTH} characters`;

function buildNoteSchema(fieldName: string) {
  return z
    .string()
    .trim()
    .max(MAX_SCHEDULE_NOTES_LENGTH, `${fieldName} must be at most ${MAX_SCHEDULE_NOTES_LENGTH} characters`);
}

/** An optional field is "" while it is empty. */
export const scheduleItemFormSchema = z
  .object({
    type: z.enum(SCHEDULE_ITEM_TYPES),
    landingSiteId: z.string(),
    title: z.string().trim().min(1, TITLE_ERROR).max(MAX_TITLE_LENGTH, TITLE_ERROR),
    time: timeOfDaySchema,
    endTime: timeOfDaySchema.or(z.literal("")),
    notes: buildNoteSchema("Notes"),
    status: z.enum(SCHEDULE_ITEM_STATUSES),
    cancellationReason: buildNoteSchema("Reason"),
  })
  .refine(({ time, endTime }) => endTime !== time, {
    path: ["endTime"],
    error: "The end can't be the same as the start",
  });
export type ScheduleItemFormValues = z.infer<typeof scheduleItemFormSchema>;

export function toScheduleItemFormValues(item: ScheduleItemFields | undefined): ScheduleItemFormValues {
  return {
    type: item?.type ?? "landing",
    landingSiteId: item?.landingSiteId ?? "",
    title: item?.title ?? "",
    time: item?.time ?? "09:00",
    endTime: item?.endTime ?? "",
    notes: item?.notes ?? "",
    status: item?.status ?? "planned",
    cancellationReason: item?.cancellationReason ?? "",
  };
}

export function toScheduleItemFields(values: ScheduleItemFormValues, date: CalendarDate): ScheduleItemFields {
  return {
    ...values,
    date,
    landingSiteId: values.landingSiteId || undefined,
    endTime: values.endTime || undefined,
    notes: values.notes || undefined,
    cancellationReason: values.status === "cancelled" ? values.cancellationReason || undefined : undefined,
  };
}

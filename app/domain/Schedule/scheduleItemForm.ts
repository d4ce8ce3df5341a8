import { z } from "zod";
import {
  MAX_SCHEDULE_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  SCHEDULE_ITEM_STATUSES,
  SCHEDULE_ITEM_TYPES,
  type ScheduleItemFields,
} from "../../types/schedule";
import { timeOfDaySchema, type CalendarDate } from "../../types/time";
import { buildRequiredTextSchema, buildTextSchema } from "../../utils/textSchemas";

/** An optional field is "" while it is empty. */
export const scheduleItemFormSchema = z
  .object({
    type: z.enum(SCHEDULE_ITEM_TYPES),
    landingSiteId: z.string(),
    title: buildRequiredTextSchema("Title", MAX_TITLE_LENGTH),
    time: timeOfDaySchema,
    endTime: timeOfDaySchema.or(z.literal("")),
    notes: buildTextSchema("Notes", MAX_SCHEDULE_NOTES_LENGTH),
    status: z.enum(SCHEDULE_ITEM_STATUSES),
    cancellationReason: buildTextSchema("Reason", MAX_SCHEDULE_NOTES_LENGTH),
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

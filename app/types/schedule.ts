import { z } from "zod";

import { syncFieldsSchema, type RecordContent } from "./record";
import { calendarDateSchema, instantSchema, timeOfDaySchema } from "./time";

export const SCHEDULE_ITEM_TYPES = ["landing", "zodiac", "lecture", "meal", "other"] as const;
export const SCHEDULE_ITEM_STATUSES = ["planned", "done", "cancelled"] as const;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SCHEDULE_NOTES_LENGTH = 500;

export const scheduleItemSchema = syncFieldsSchema.extend({
  voyageId: z.uuid(),
  date: calendarDateSchema,
  time: timeOfDaySchema,
  /** For a landing, the last boat. */
  endTime: timeOfDaySchema.optional(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  type: z.enum(SCHEDULE_ITEM_TYPES),
  landingSiteId: z.uuid().optional(),
  notes: z.string().max(MAX_SCHEDULE_NOTES_LENGTH).optional(),
  status: z.enum(SCHEDULE_ITEM_STATUSES),
  cancellationReason: z.string().max(MAX_SCHEDULE_NOTES_LENGTH).optional(),
  sortOrder: z.int(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
export type ScheduleItemType = ScheduleItem["type"];

/** The fields of an item that a guide enters. */
export type ScheduleItemFields = Omit<RecordContent<ScheduleItem>, "voyageId" | "sortOrder">;

/** For each date, the `exportedAt` of the latest plan that this device scanned. */
export const planIssueTimesSchema = z.record(calendarDateSchema, instantSchema);

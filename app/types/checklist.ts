import { z } from "zod";

import { syncFieldsSchema } from "./record";
import { instantSchema } from "./time";
import { MAX_NAME_LENGTH } from "./voyage";

export const MAX_SKIP_REASON_LENGTH = 500;
export const MAX_HEADCOUNT = 999;
/** The item whose tick counts only while the recorded boats out and back balance. */
export const HEADCOUNT_ITEM_ID = "headcount";

const checklistItemSchema = z.object({
  id: z.string().min(1).max(80),
  text: z.string().min(1).max(200),
  required: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export interface ChecklistTemplate {
  id: string;
  name: string;
  items: ChecklistItem[];
}

/** `id` equals `scheduleItemId`, so that every device derives the same run for a landing. */
export const checklistRunSchema = syncFieldsSchema.extend({
  voyageId: z.uuid(),
  scheduleItemId: z.uuid(),
  templateId: z.uuid(),
  /** A copy of the template's items. */
  items: z.array(checklistItemSchema).max(100),
  state: z.enum(["open", "completed"]),
  completedAt: instantSchema.optional(),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const checklistEntrySchema = syncFieldsSchema.extend({
  /** `${runId}:${itemId}`. */
  id: z.string().min(1).max(120),
  runId: z.uuid(),
  itemId: checklistItemSchema.shape.id,
  checked: z.boolean(),
  checkedAt: instantSchema.optional(),
  skipReason: z.string().max(MAX_SKIP_REASON_LENGTH).optional(),
  guideName: z.string().max(MAX_NAME_LENGTH).optional(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;

const personCountSchema = z.int().min(0).max(MAX_HEADCOUNT);

/** One boat to the shore or back. */
export const headcountEntrySchema = syncFieldsSchema.extend({
  runId: z.uuid(),
  direction: z.enum(["out", "back"]),
  passengerCount: personCountSchema,
  staffCount: personCountSchema,
  crewCount: personCountSchema,
  recordedAt: instantSchema,
  guideName: z.string().max(MAX_NAME_LENGTH).optional(),
});
export type HeadcountEntry = z.infer<typeof headcountEntrySchema>;

export type PersonCounts = Pick<HeadcountEntry, "passengerCount" | "staffCount" | "crewCount">;

import { z } from "zod";

import { instantSchema } from "./time";

export const roleSchema = z.enum(["traveller", "guide"]);
export type Role = z.infer<typeof roleSchema>;

export const syncFieldsSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  /** The device that created the record. */
  sourceDeviceId: z.uuid(),
  updatedAt: instantSchema,
  /** The device that made the last edit. It breaks ties on `updatedAt`. */
  updatedByDeviceId: z.uuid(),
});
export type SyncFields = z.infer<typeof syncFieldsSchema>;

/** Replaces a deleted record, so that an import does not restore it. */
export const tombstoneSchema = syncFieldsSchema.extend({
  deleted: z.literal(true),
  /** The role that owned the deleted record. */
  role: roleSchema,
  /** The deletion applies to this device only and is never exported. */
  localOnly: z.literal(true).optional(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** A record or its tombstone. */
export type Entry<SyncedRecord extends SyncFields> = SyncedRecord | Tombstone;

/** The fields of a record that its author supplies. */
export type RecordContent<SyncedRecord extends SyncFields> = Omit<SyncedRecord, keyof SyncFields>;

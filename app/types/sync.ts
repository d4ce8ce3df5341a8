import { z } from "zod";

import { checklistEntrySchema, checklistRunSchema, headcountEntrySchema } from "./checklist";
import { diaryNoteSchema } from "./diary";
import { siteEditSchema } from "./landingSite";
import { trackPointSchema } from "./position";
import { tombstoneSchema } from "./record";
import { scheduleItemSchema } from "./schedule";
import { sightingSchema } from "./sighting";
import { instantSchema } from "./time";
import { voyageSchema } from "./voyage";

export const SYNC_FORMAT_VERSION = 1;

/** A traveller's sync file, a guide's file for travellers, a guide's file for the team, a journey export. */
const syncKindSchema = z.enum(["traveller", "guide", "team", "journey"]);
export type SyncKind = z.infer<typeof syncKindSchema>;

const sharedTombstoneSchema = tombstoneSchema.omit({ localOnly: true });

function buildEntriesSchema<RecordSchema extends z.ZodType>(recordSchema: RecordSchema) {
  return z.array(z.union([sharedTombstoneSchema, recordSchema])).default([]);
}

/** An absent record type is empty. */
export const syncRecordsSchema = z.strictObject({
  sightings: buildEntriesSchema(sightingSchema),
  track: z.array(trackPointSchema).default([]),
  schedule: buildEntriesSchema(scheduleItemSchema),
  siteEdits: buildEntriesSchema(siteEditSchema),
  checklistRuns: buildEntriesSchema(checklistRunSchema),
  checklistEntries: buildEntriesSchema(checklistEntrySchema),
  headcounts: buildEntriesSchema(headcountEntrySchema),
  /** Without tombstones: a restore never deletes diary text. */
  diary: z.array(diaryNoteSchema).default([]),
});
export type SyncRecords = z.infer<typeof syncRecordsSchema>;
export type RecordType = keyof SyncRecords;
export const RECORD_TYPES = syncRecordsSchema.keyof().options;

/** What one device sends to another, whatever the container. */
export const syncPayloadSchema = z.object({
  formatVersion: z.literal(SYNC_FORMAT_VERSION),
  kind: syncKindSchema,
  exportedAt: instantSchema,
  voyage: voyageSchema,
  records: syncRecordsSchema,
});
export type SyncPayload = z.infer<typeof syncPayloadSchema>;

/** A validated payload and the photo files that came with it. */
export interface ImportSource {
  payload: SyncPayload;
  /** Keyed by photo name. */
  photoReaders?: ReadonlyMap<string, () => Promise<Uint8Array>>;
  part?: { number: number; count: number };
}

/** The user's answers in the import preview. */
export interface ImportOptions {
  /** The id of a stored voyage, or the payload's own voyage id to keep it as a separate voyage. */
  voyageId: string;
  /** The answer to "Is this your journey?". It applies to a journey export only. */
  isOwnJourney: boolean;
}

export interface ChangeCounts {
  added: number;
  changed: number;
  deleted: number;
  unchanged: number;
  /** Changes that are skipped because they need guide mode. */
  withheld: number;
}

export type ContentType = RecordType | "photos";

export interface ImportPreview {
  /** One row for each type of content that the import reads. */
  rows: (ChangeCounts & { contentType: ContentType })[];
  /** User-facing lines, such as "Ship time: UTC−3". */
  voyageChanges: string[];
  hasChanges: boolean;
  /** Some changes are skipped because guide mode is locked. */
  needsGuideMode: boolean;
}

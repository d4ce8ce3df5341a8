import { z } from "zod";
import { MAX_RECORD_COUNT } from "../../constants/syncLimits";
import type { ChecklistEntry, ChecklistRun } from "../../types/checklist";
import { RECORD_TYPES, SYNC_FORMAT_VERSION, syncPayloadSchema, type SyncPayload } from "../../types/sync";
import { getChecklistEntryId } from "../Checklist/getChecklistEntryId";
import { isLiveRecord } from "../Records/syncFields";
import { ImportRefusedError, type RefusalReason } from "./importRefusal";
import { ALLOWED_RECORD_TYPES, countEntries } from "./syncRecords";

const versionedSchema = z.object({ formatVersion: z.int().positive() });

export function parseImportData<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  reason: RefusalReason,
): Value {
  const result = schema.safeParse(data);
  if (!result.success) throw new ImportRefusedError(reason, z.prettifyError(result.error));
  return result.data;
}

/** Runs before any schema, because a newer format can have any other shape. */
export function checkFormatVersion(data: unknown): void {
  const { formatVersion } = parseImportData(versionedSchema, data, "foreignFormat");
  if (formatVersion > SYNC_FORMAT_VERSION) {
    throw new ImportRefusedError("newerVersion", `formatVersion is ${formatVersion}`);
  }
}

export function checkRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ImportRefusedError("tooManyRecords", `recordCount is ${recordCount}`);
  }
}

function checkInvariant(isSatisfied: boolean, invariant: string): void {
  if (!isSatisfied) throw new ImportRefusedError("invalidRecords", invariant);
}

/** Checks what the schemas of single fields cannot. */
export function checkPayloadInvariants({ kind, voyage, records }: SyncPayload): void {
  checkRecordCount(countEntries(records));
  for (const recordType of RECORD_TYPES) {
    const ids = records[recordType].map(({ id }) => id);
    const isAllowed = ids.length === 0 || ALLOWED_RECORD_TYPES[kind].includes(recordType);
    checkInvariant(isAllowed, `kind ${kind} must not hold ${recordType}`);
    checkInvariant(new Set(ids).size === ids.length, `${recordType} must have unique ids`);
  }

  const { startDate, endDate = startDate, utcOffsets } = voyage;
  checkInvariant(endDate >= startDate, "endDate must not precede startDate");
  checkInvariant(
    utcOffsets.every(({ effectiveAt }, index) => effectiveAt >= (utcOffsets[index - 1]?.effectiveAt ?? "")),
    "utcOffsets must be sorted by effectiveAt",
  );
  checkInvariant(
    records.diary.every(({ id, date }) => id === date),
    "a diary note's id must equal its date",
  );
  checkInvariant(
    records.checklistRuns.filter(isLiveRecord<ChecklistRun>).every((run) => run.id === run.scheduleItemId),
    "a checklist run's id must equal its scheduleItemId",
  );
  checkInvariant(
    records.checklistEntries
      .filter(isLiveRecord<ChecklistEntry>)
      .every((entry) => entry.id === getChecklistEntryId(entry)),
    "a checklist entry's id must be runId:itemId",
  );
}

/** Validates a whole payload that arrived as one JSON value. Throws ImportRefusedError. */
export function parseSyncPayload(data: unknown): SyncPayload {
  checkFormatVersion(data);
  const payload = parseImportData(syncPayloadSchema, data, "invalidRecords");
  checkPayloadInvariants(payload);
  return payload;
}

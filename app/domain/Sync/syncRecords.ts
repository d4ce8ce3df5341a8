import type { Entry } from "../../types/record";
import type { Sighting } from "../../types/sighting";
import { RECORD_TYPES, type RecordType, type SyncKind, type SyncRecords } from "../../types/sync";
import { sumValues } from "../../utils/collections";
import { isLiveRecord } from "../Records/syncFields";

/** The record types that each kind of file may hold. Export and import both apply it. */
export const ALLOWED_RECORD_TYPES: Record<SyncKind, readonly RecordType[]> = {
  traveller: ["sightings"],
  guide: ["sightings", "track", "schedule", "siteEdits"],
  team: ["sightings", "track", "schedule", "siteEdits", "checklistRuns", "checklistEntries", "headcounts"],
  journey: ["sightings", "track", "schedule", "siteEdits", "diary"],
};

/** Joins `chunks` by record type. A type that no chunk has is empty. */
export function combineRecords(chunks: readonly Partial<SyncRecords>[]): SyncRecords {
  return {
    sightings: chunks.flatMap((chunk) => chunk.sightings ?? []),
    track: chunks.flatMap((chunk) => chunk.track ?? []),
    schedule: chunks.flatMap((chunk) => chunk.schedule ?? []),
    siteEdits: chunks.flatMap((chunk) => chunk.siteEdits ?? []),
    checklistRuns: chunks.flatMap((chunk) => chunk.checklistRuns ?? []),
    checklistEntries: chunks.flatMap((chunk) => chunk.checklistEntries ?? []),
    headcounts: chunks.flatMap((chunk) => chunk.headcounts ?? []),
    diary: chunks.flatMap((chunk) => chunk.diary ?? []),
  };
}

/** Empties every record type that is not in `recordTypes`. */
export function pickRecords(records: SyncRecords, recordTypes: readonly RecordType[]): SyncRecords {
  return combineRecords(recordTypes.map((recordType) => ({ [recordType]: records[recordType] })));
}

/** Counts records and tombstones. */
export function countEntries(records: SyncRecords): number {
  return sumValues(RECORD_TYPES, (recordType) => records[recordType].length);
}

/** Returns the distinct names of the photos that `sightings` refer to. */
export function getPhotoNames(sightings: readonly Entry<Sighting>[]): string[] {
  return [...new Set(sightings.flatMap((entry) => (isLiveRecord(entry) ? entry.photos : [])))];
}

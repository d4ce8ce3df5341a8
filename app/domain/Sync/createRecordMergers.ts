import type { ChecklistEntry, ChecklistRun, HeadcountEntry } from "../../types/checklist";
import type { DiaryNote } from "../../types/diary";
import type { SiteEdit } from "../../types/landingSite";
import type { TrackPoint } from "../../types/position";
import type { Entry, SyncFields } from "../../types/record";
import type { ScheduleItem } from "../../types/schedule";
import type { Sighting } from "../../types/sighting";
import type { SyncPayload } from "../../types/sync";
import { isTombstone } from "../Records/syncFields";
import { isOwnSighting } from "../Sightings/selectSightings";
import { resolveDiaryConflict, resolveSightingConflict } from "./conflictRules";
import { isGuideModeLocked, isJourneyRestore, isSightingsOnly, type MergeContext } from "./mergeContext";
import {
  mergeEntries,
  NO_CHANGES,
  selectNewerEntry,
  type MergeResult,
  type MergeRules,
} from "./mergeEntries";
import { getOwnerRole } from "./selectExportRecords";
import { pickRecords } from "./syncRecords";

export type RecordMerger<SyncedRecord extends SyncFields> = (
  storedEntries: ReadonlyMap<string, Entry<SyncedRecord>>,
) => MergeResult<Entry<SyncedRecord>>;

/** Returns, for each record type, a pure function that merges `payload` with the stored entries. */
export function createRecordMergers(payload: SyncPayload, context: MergeContext) {
  const { voyageId, deviceId, storedVoyage } = context;
  const records = isSightingsOnly(payload, context)
    ? pickRecords(payload.records, ["sightings"])
    : payload.records;
  // A voyage that the import creates has no guide records to protect. Sites belong to every voyage.
  const areSitesProtected = isGuideModeLocked(context);
  const isVoyageProtected = isGuideModeLocked(context) && storedVoyage !== undefined;

  function assignVoyage<Item extends object>(item: Item): Item {
    return "voyageId" in item ? { ...item, voyageId } : item;
  }

  function assignOrigin(entry: Entry<Sighting>): Entry<Sighting> {
    if (isTombstone(entry)) return entry;
    const isOwn =
      entry.sourceDeviceId === deviceId || (isJourneyRestore(payload, context) && isOwnSighting(entry));
    return { ...entry, origin: isOwn ? "local" : "imported" };
  }

  /** Someone else's journey also holds their copies of imported sightings, which they can have edited. */
  const copiedSightingIds = new Set(
    isSightingsOnly(payload, context)
      ? records.sightings
          .filter((entry: Entry<Sighting>) => !isTombstone(entry) && !isOwnSighting(entry))
          .map(({ id }) => id)
      : [],
  );

  function createMerger<SyncedRecord extends SyncFields>(
    entries: readonly Entry<SyncedRecord>[],
    rules: Partial<MergeRules<SyncedRecord>> = {},
  ): RecordMerger<SyncedRecord> {
    return (storedEntries) =>
      mergeEntries(storedEntries, entries.map(assignVoyage), {
        resolveConflict: selectNewerEntry,
        isProtected: () => isVoyageProtected,
        ...rules,
      });
  }

  /** Points are immutable, so a merge only adds. */
  function mergeTrack(storedPoints: readonly TrackPoint[]): MergeResult<TrackPoint> {
    const storedIds = new Set(storedPoints.map(({ id }) => id));
    const newPoints = records.track.filter(({ id }) => !storedIds.has(id));
    const counts = { ...NO_CHANGES, unchanged: records.track.length - newPoints.length };
    if (isVoyageProtected) return { entries: [], counts: { ...counts, withheld: newPoints.length } };
    return { entries: newPoints.map(assignVoyage), counts: { ...counts, added: newPoints.length } };
  }

  return {
    sightings: createMerger<Sighting>(records.sightings.map(assignOrigin), {
      resolveConflict: (stored, incoming) =>
        copiedSightingIds.has(incoming.id) ? stored : resolveSightingConflict(stored, incoming),
      isProtected: (entry) => isVoyageProtected && getOwnerRole(entry) === "guide",
    }),
    track: mergeTrack,
    schedule: createMerger<ScheduleItem>(records.schedule),
    siteEdits: createMerger<SiteEdit>(records.siteEdits, { isProtected: () => areSitesProtected }),
    checklistRuns: createMerger<ChecklistRun>(records.checklistRuns),
    checklistEntries: createMerger<ChecklistEntry>(records.checklistEntries),
    headcounts: createMerger<HeadcountEntry>(records.headcounts),
    diary: createMerger<DiaryNote>(records.diary, {
      resolveConflict: resolveDiaryConflict,
      isProtected: () => false,
    }),
  };
}

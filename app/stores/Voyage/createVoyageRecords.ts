import { removeUnreferencedPhotos } from "../../services/Photos/photoFiles";
import { getVoyageDirectory } from "../../services/Storage/storagePaths";
import { checklistEntrySchema, checklistRunSchema, headcountEntrySchema } from "../../types/checklist";
import { diaryNoteSchema } from "../../types/diary";
import { tripReportSchema } from "../../types/report";
import { planIssueTimesSchema, scheduleItemSchema } from "../../types/schedule";
import { sightingDraftSchema } from "../../types/sighting";
import { createDocumentStore } from "../createDocumentStore";
import { createRecordStore } from "../createRecordStore";
import { createSightingStore, getSightingsDirectory } from "../Sightings/createSightingStore";
import type { StoreContext } from "../storeContext";
import { createTrackStore } from "../Tracking/createTrackStore";

export type VoyageRecords = ReturnType<typeof createVoyageRecords>;

/** The stores of one voyage directory, empty until they are loaded. */
export function createVoyageRecords(context: StoreContext, voyageId: string) {
  const directory = getVoyageDirectory(voyageId);
  return {
    voyageId,
    track: createTrackStore(context, voyageId),
    sightings: createSightingStore(context, voyageId),
    diary: createRecordStore(context, diaryNoteSchema, { filePath: `${directory}/diary.json` }),
    schedule: createRecordStore(context, scheduleItemSchema, { filePath: `${directory}/schedule.json` }),
    planIssueTimes: createDocumentStore(
      context,
      `${directory}/plan-issue-times.json`,
      planIssueTimesSchema.parse,
    ),
    checklistRuns: createRecordStore(context, checklistRunSchema, {
      filePath: `${directory}/checklist-runs.json`,
    }),
    checklistEntries: createRecordStore(context, checklistEntrySchema, {
      filePath: `${directory}/checklist-entries.json`,
    }),
    headcounts: createRecordStore(context, headcountEntrySchema, {
      filePath: `${directory}/headcounts.json`,
    }),
    sightingDraft: createDocumentStore(
      context,
      `${directory}/sighting-draft.json`,
      sightingDraftSchema.parse,
    ),
    /** Loaded on demand, because a report is large and only its screen reads it. */
    report: createDocumentStore(context, `${directory}/report.json`, tripReportSchema.parse),
  };
}

/** A corrupt file can hold the only reference to a photo, so its voyage is skipped. */
async function cleanUpPhotos({ services, jsonStorage }: StoreContext, records: VoyageRecords): Promise<void> {
  const { voyageId, sightings, sightingDraft } = records;
  if (await jsonStorage.hasCorruptFile(getVoyageDirectory(voyageId))) return;
  if (await jsonStorage.hasCorruptFile(getSightingsDirectory(voyageId))) return;
  const referencedNames = new Set([
    ...sightings.getState().records.flatMap((sighting) => sighting.photos),
    ...(sightingDraft.getState().value?.photos ?? []),
  ]);
  await removeUnreferencedPhotos(services.fileStorage, voyageId, referencedNames);
}

export async function loadVoyageRecords(context: StoreContext, voyageId: string): Promise<VoyageRecords> {
  const records = createVoyageRecords(context, voyageId);
  await Promise.all([
    records.track.loadPoints(),
    records.sightings.loadRecords(),
    records.diary.loadRecords(),
    records.schedule.loadRecords(),
    records.planIssueTimes.loadValue(),
    records.checklistRuns.loadRecords(),
    records.checklistEntries.loadRecords(),
    records.headcounts.loadRecords(),
    records.sightingDraft.loadValue(),
  ]);
  await cleanUpPhotos(context, records);
  return records;
}

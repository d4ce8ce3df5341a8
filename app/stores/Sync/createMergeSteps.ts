import { createRecordMergers, type RecordMerger } from "../../domain/Sync/createRecordMergers";
import type { MergeContext } from "../../domain/Sync/mergeContext";
import type { SyncFields } from "../../types/record";
import type { SyncPayload } from "../../types/sync";
import { indexById } from "../../utils/collections";
import type { RecordStore } from "../createRecordStore";
import type { Stores } from "../createStores";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

function createMergeStep<SyncedRecord extends SyncFields>(
  store: RecordStore<SyncedRecord>,
  mergeRecords: RecordMerger<SyncedRecord>,
) {
  return {
    previewMerge: () => mergeRecords(indexById(store.getEntries())),
    // Merges again inside the write queue, so that an edit since the preview is not overwritten.
    commitMerge: () => store.putEntries((storedEntries) => mergeRecords(storedEntries).entries),
  };
}

/** Binds the merge of each record type to its store, so that the preview and the import cannot differ. */
export function createMergeSteps(
  stores: Stores,
  records: VoyageRecords,
  payload: SyncPayload,
  context: MergeContext,
) {
  const mergers = createRecordMergers(payload, context);
  const previewTrackMerge = () => mergers.track(records.track.getState().points);
  return {
    sightings: createMergeStep(records.sightings, mergers.sightings),
    track: {
      previewMerge: previewTrackMerge,
      commitMerge: () => records.track.mergePoints(previewTrackMerge().entries),
    },
    schedule: createMergeStep(records.schedule, mergers.schedule),
    siteEdits: createMergeStep(stores.siteEdits, mergers.siteEdits),
    checklistRuns: createMergeStep(records.checklistRuns, mergers.checklistRuns),
    checklistEntries: createMergeStep(records.checklistEntries, mergers.checklistEntries),
    headcounts: createMergeStep(records.headcounts, mergers.headcounts),
    diary: createMergeStep(records.diary, mergers.diary),
  };
}

import { describeVoyageChanges } from "../../domain/Sync/describeVoyageChanges";
import { isSameAuthor } from "../../domain/Sync/isSameAuthor";
import { findMatchingVoyage } from "../../domain/Sync/matchVoyage";
import { NO_CHANGES } from "../../domain/Sync/mergeEntries";
import { mergeVoyage } from "../../domain/Sync/mergeVoyage";
import type { TaskControl } from "../../services/Files/taskControl";
import { listPhotoNames } from "../../services/Photos/photoFiles";
import type { FileStorage } from "../../types/deviceServices";
import { RECORD_TYPES, type ImportOptions, type ImportPreview, type ImportSource } from "../../types/sync";
import type { Voyage } from "../../types/voyage";
import { indexById } from "../../utils/collections";
import type { Stores } from "../createStores";
import { buildImportPlan, type ImportPlan, type ImportTarget } from "./buildImportPlan";
import { commitImport } from "./commitImport";

export interface PendingImport {
  source: ImportSource;
  /** The stored voyages that are offered as "Add to". */
  candidateVoyages: Voyage[];
  /** False if this device already has the payload's voyage under the same id. */
  canKeepSeparate: boolean;
  defaultOptions: ImportOptions;
  previewImport(options: ImportOptions): ImportPreview;
  applyImport(options: ImportOptions, task: TaskControl): Promise<void>;
}

function buildPreview({
  payload,
  context,
  steps,
  voyage,
  photoCount,
  missingPhotos,
}: ImportPlan): ImportPreview {
  const photoCounts = {
    ...NO_CHANGES,
    added: missingPhotos.length,
    unchanged: photoCount - missingPhotos.length,
  };
  const rows: ImportPreview["rows"] = [
    ...RECORD_TYPES.map((contentType) => ({ contentType, ...steps[contentType].previewMerge().counts })),
    { contentType: "photos", ...photoCounts },
  ];
  const { storedVoyage } = context;
  const describeChanges = (merged: Voyage) =>
    storedVoyage ? describeVoyageChanges(storedVoyage, merged) : [];
  const voyageChanges = describeChanges(voyage);
  const unlockedVoyageChanges = describeChanges(mergeVoyage(payload, { ...context, isUnlocked: true }));
  const hasRecordChanges = rows.some(({ added, changed, deleted }) => added + changed + deleted > 0);
  return {
    rows: rows.filter((row) => row.added + row.changed + row.deleted + row.unchanged + row.withheld > 0),
    voyageChanges,
    hasChanges: !storedVoyage || voyageChanges.length > 0 || hasRecordChanges,
    needsGuideMode:
      rows.some(({ withheld }) => withheld > 0) || unlockedVoyageChanges.length > voyageChanges.length,
  };
}

/** Loads the voyages that the validated `source` can go into. Nothing changes until `applyImport`. */
export async function prepareImport(
  fileStorage: FileStorage,
  stores: Stores,
  source: ImportSource,
): Promise<PendingImport> {
  const { voyage: incomingVoyage, records: incomingRecords } = source.payload;
  const { voyages, activeVoyage } = stores.voyages.getState();
  const sameVoyage = voyages.find(({ id }) => id === incomingVoyage.id);
  const preferredVoyages = [activeVoyage, sameVoyage].filter((voyage) => !!voyage);
  const matchingVoyage = findMatchingVoyage([...preferredVoyages, ...voyages], incomingVoyage);
  const candidatesById = indexById(matchingVoyage ? [matchingVoyage, ...preferredVoyages] : preferredVoyages);

  async function loadTarget(voyageId: string): Promise<ImportTarget> {
    const records = await stores.voyages.openRecords(voyageId);
    return { records, storedPhotoNames: new Set(await listPhotoNames(fileStorage, voyageId)) };
  }

  const targets = new Map<string, ImportTarget>();
  for (const voyageId of new Set([...candidatesById.keys(), incomingVoyage.id])) {
    targets.set(voyageId, await loadTarget(voyageId));
  }

  function getTarget(voyageId: string): ImportTarget {
    const target = targets.get(voyageId);
    if (!target) throw new Error(`voyageId ${voyageId} is not a target of this import`);
    return target;
  }

  const voyageId = (matchingVoyage ?? incomingVoyage).id;
  const storedSightings = getTarget(voyageId).records.sightings.getState().records;
  const isOwnJourney =
    voyages.length === 0 ||
    isSameAuthor(incomingRecords, storedSightings, stores.settings.getState().deviceId);

  return {
    source,
    candidateVoyages: [...candidatesById.values()],
    canKeepSeparate: !sameVoyage,
    defaultOptions: { voyageId, isOwnJourney },
    previewImport: (options) =>
      buildPreview(buildImportPlan(stores, source, getTarget(options.voyageId), options)),

    async applyImport(options, task) {
      // The target is loaded again, because a failed attempt can have changed it.
      const plan = buildImportPlan(stores, source, await loadTarget(options.voyageId), options);
      await commitImport(fileStorage, stores.voyages, plan, task);
    },
  };
}

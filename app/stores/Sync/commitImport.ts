import { createSubtask, yieldToUi, type TaskControl } from "../../services/Files/taskControl";
import { removePhotos } from "../../services/Photos/photoFiles";
import { copyPhotos } from "../../services/Sync/copyPhotos";
import type { FileStorage } from "../../types/deviceServices";
import type { RecordType } from "../../types/sync";
import { ignoreError } from "../../utils/ignoreError";
import type { VoyageStore } from "../Voyage/createVoyageStore";
import type { ImportPlan } from "./buildImportPlan";

/** A record is written after those that it refers to. */
const COMMIT_ORDER: readonly RecordType[] = [
  "sightings",
  "diary",
  "siteEdits",
  "schedule",
  "checklistRuns",
  "checklistEntries",
  "headcounts",
  "track",
];

/**
 * Copies the photos, then writes the records, so that an interruption leaves valid data and a second import
 * completes it. Cancellation undoes the import, and is ignored once the records are being written.
 */
export async function commitImport(
  fileStorage: FileStorage,
  voyages: VoyageStore,
  { context, voyage, steps, missingPhotos, droppedPhotoNames }: ImportPlan,
  task: TaskControl,
): Promise<void> {
  const isNewVoyage = context.storedVoyage === undefined;
  const photoFraction = missingPhotos.length / (missingPhotos.length + COMMIT_ORDER.length);

  // A new voyage is stored first, because nothing would ever remove photos that belong to no voyage.
  if (isNewVoyage) await voyages.putVoyage(() => voyage);
  try {
    await copyPhotos(fileStorage, voyage.id, missingPhotos, createSubtask(task, 0, photoFraction));
  } catch (error) {
    if (isNewVoyage) await voyages.deleteVoyage(voyage.id).catch(ignoreError);
    throw error;
  }
  if (!isNewVoyage) await voyages.putVoyage(() => voyage);

  const recordTask = createSubtask(task, photoFraction, 1);
  for (const [index, recordType] of COMMIT_ORDER.entries()) {
    await steps[recordType].commitMerge();
    recordTask.reportProgress((index + 1) / COMMIT_ORDER.length);
    await yieldToUi();
  }
  await removePhotos(fileStorage, voyage.id, droppedPhotoNames);
  if (!voyages.getState().activeVoyage) await voyages.activateVoyage(voyage.id);
}

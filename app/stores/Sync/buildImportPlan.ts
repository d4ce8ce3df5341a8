import type { MergeContext } from "../../domain/Sync/mergeContext";
import { mergeVoyage } from "../../domain/Sync/mergeVoyage";
import { getPhotoNames } from "../../domain/Sync/syncRecords";
import type { ImportOptions, ImportSource } from "../../types/sync";
import { indexById } from "../../utils/collections";
import type { Stores } from "../createStores";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";
import { createMergeSteps } from "./createMergeSteps";

/** The loaded state of a voyage that an import can go into. */
export interface ImportTarget {
  records: VoyageRecords;
  storedPhotoNames: ReadonlySet<string>;
}

export type ImportPlan = ReturnType<typeof buildImportPlan>;

/** Derives what importing `source` with `options` does, from the current state. It writes nothing. */
export function buildImportPlan(
  stores: Stores,
  source: ImportSource,
  target: ImportTarget,
  options: ImportOptions,
) {
  const { payload, photoReaders = [] } = source;
  const { records, storedPhotoNames } = target;
  const { hasPin, isUnlocked } = stores.guide.getState();
  const context: MergeContext = {
    ...options,
    storedVoyage: stores.voyages.getState().voyages.find(({ id }) => id === options.voyageId),
    deviceId: stores.settings.getState().deviceId,
    hasPin,
    isUnlocked,
  };
  const steps = createMergeSteps(stores, records, payload, context);

  const storedSightings = records.sightings.getEntries();
  const mergedSightings = indexById([...storedSightings, ...steps.sightings.previewMerge().entries]);
  const referencedNames = new Set([
    ...getPhotoNames([...mergedSightings.values()]),
    ...(records.sightingDraft.getState().value?.photos ?? []),
  ]);
  const photos = [...photoReaders]
    .map(([photoName, readBytes]) => ({ photoName, readBytes }))
    .filter(({ photoName }) => referencedNames.has(photoName));

  return {
    payload,
    context,
    steps,
    voyage: mergeVoyage(payload, context),
    photoCount: photos.length,
    missingPhotos: photos.filter(({ photoName }) => !storedPhotoNames.has(photoName)),
    droppedPhotoNames: getPhotoNames(storedSightings).filter((photoName) => !referencedNames.has(photoName)),
  };
}

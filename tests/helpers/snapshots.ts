import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { compareStrings } from "../../app/utils/collections";
import { getSightings } from "./sightingRecords";

/** The active voyage's records by type, sorted by id and without `voyageId`, which differs between devices. */
export function snapshotRecords({ records, stores }) {
  const normalizeRecords = (items) =>
    items
      .map((item) => ({ ...item, voyageId: undefined }))
      .sort((first, second) => compareStrings(first.id, second.id));
  const readStore = (store) => normalizeRecords(store.getState().records);
  return {
    sightings: readStore(records.sightings),
    track: normalizeRecords(records.track.getState().points),
    schedule: readStore(records.schedule),
    siteEdits: readStore(stores.siteEdits),
    checklistRuns: readStore(records.checklistRuns),
    checklistEntries: readStore(records.checklistEntries),
    headcounts: readStore(records.headcounts),
    diary: readStore(records.diary),
  };
}

/** The bytes of the photos that the sightings refer to, by photo name; null for a missing file. */
export function snapshotPhotos(device) {
  const photoNames = getSightings(device).flatMap(({ photos }) => photos);
  const readPhoto = (photoName) =>
    device.services.disk.files.get(getVoyagePath(device.voyage.id, photoName)) ?? null;
  return Object.fromEntries(photoNames.map((photoName) => [photoName, readPhoto(photoName)]));
}

export function snapshotDisk({ services }) {
  return new Map(services.disk.files);
}

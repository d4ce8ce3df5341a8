import { listPhotoNames } from "../../app/services/Photos/photoFiles";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";

const RECORD_STORE_NAMES = [
  "sightings",
  "diary",
  "schedule",
  "checklistRuns",
  "checklistEntries",
  "headcounts",
];
const DOCUMENT_STORE_NAMES = ["sightingDraft", "planIssueTimes", "report"];

function toKeyedEntries(prefix, items) {
  return items.map((item) => [`${prefix}/${item.id}`, item]);
}

async function readVoyageState({ stores, services }, voyageId) {
  const records = await stores.voyages.openRecords(voyageId);
  await records.report.loadValue();
  const draft = records.sightingDraft.getState().value;
  const photoOwners = [...records.sightings.getState().records, ...(draft ? [draft] : [])];
  const toPath = (photoName) => getVoyagePath(voyageId, photoName);
  const storedPaths = (await listPhotoNames(services.disk, voyageId)).map(toPath);
  const referencedPaths = photoOwners.flatMap(({ photos }) => photos).map(toPath);
  return {
    orphanedPhotos: storedPaths.filter((path) => !referencedPaths.includes(path)),
    missingPhotos: referencedPaths.filter((path) => !storedPaths.includes(path)),
    entries: [
      ...RECORD_STORE_NAMES.flatMap((name) =>
        toKeyedEntries(`${voyageId}/${name}`, records[name].getState().records),
      ),
      ...DOCUMENT_STORE_NAMES.map((name) => [
        `${voyageId}/${name}`,
        records[name].getState().value ?? undefined,
      ]),
      ...toKeyedEntries(`${voyageId}/track`, records.track.getState().points),
      ...storedPaths.map((path) => [path, Buffer.from(services.disk.files.get(path)).toString()]),
    ],
  };
}

/** Ignores the order of a record's fields, and `updatedAt`, which repeating a step that had succeeded advances. */
function serializeValue(value) {
  if (typeof value !== "object" || value === null) return JSON.stringify(value);
  const fieldNames = Object.keys(value).filter((name) => name !== "updatedAt");
  return JSON.stringify(Object.fromEntries(fieldNames.sort().map((name) => [name, value[name]])));
}

/** Returns everything that the user can observe. `values` has one JSON text per record, photo and setting. */
export async function readDeviceState(device) {
  const { voyages, siteEdits, settings, guide, recovery } = device.stores;
  const voyageStates = await Promise.all(
    voyages.getState().voyages.map(({ id }) => readVoyageState(device, id)),
  );
  const effectiveSettings = {
    ...settings.getState(),
    activeVoyageId: device.voyage?.id,
    hasGuidePin: await guide.checkPin(TEST_GUIDE_PIN),
  };
  const entries = [
    ...Object.entries(effectiveSettings),
    ...toKeyedEntries("voyages", voyages.getState().voyages),
    ...toKeyedEntries("sites", siteEdits.getState().records),
    ...voyageStates.flatMap((state) => state.entries),
  ];
  return {
    values: Object.fromEntries(entries.map(([key, value]) => [key, serializeValue(value)])),
    orphanedPhotos: voyageStates.flatMap((state) => state.orphanedPhotos),
    missingPhotos: voyageStates.flatMap((state) => state.missingPhotos),
    hasCorruptFile: recovery.getState().hasCorruptFile,
  };
}

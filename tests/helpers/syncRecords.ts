import { randomUUID } from "node:crypto";

import { storePhoto } from "../../app/services/Photos/photoFiles";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { compareStrings } from "../../app/utils/collections";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { buildPositionFix, buildScheduleItem, buildSightingContent, TEST_INSTANT } from "./factories";
import { startDeviceWithVoyage } from "./testDevice";

export const DIARY_TEXT = "A private thought about the ice";

export async function startGuideDevice(voyageOverrides = {}) {
  const device = await startDeviceWithVoyage(voyageOverrides);
  await device.stores.guide.setPin(TEST_GUIDE_PIN);
  return device;
}

export function logSighting({ records, voyage }, overrides = {}) {
  return records.sightings.addRecord(buildSightingContent({ voyageId: voyage.id, ...overrides }));
}

export async function logSightingWithPhoto(device, overrides = {}) {
  const photoName = await storePhoto(device.services, device.voyage.id, `picker://${randomUUID()}`);
  return logSighting(device, { photos: [photoName], ...overrides });
}

export function addScheduleItem({ records, voyage }, overrides = {}) {
  return records.schedule.addRecord(buildScheduleItem({ voyageId: voyage.id, ...overrides }));
}

export function writeDiaryNote({ records, voyage }, text) {
  return records.diary.addRecord({ voyageId: voyage.id, date: "2027-01-09", text }, "2027-01-09");
}

export function startChecklistRun({ records, voyage }, scheduleItemId) {
  const items = [{ id: "boots", text: "Boots disinfected", required: true }];
  const run = { voyageId: voyage.id, scheduleItemId, templateId: randomUUID(), items, state: "open" };
  return records.checklistRuns.addRecord(run, scheduleItemId);
}

export function setChecklistEntry({ records }, runId, checked) {
  return records.checklistEntries.addRecord({ runId, itemId: "boots", checked }, `${runId}:boots`);
}

export function addSite({ stores }) {
  return stores.siteEdits.addRecord({
    name: "Hidden Cove",
    alternateNames: [],
    region: "Antarctic Peninsula",
    lat: -64.9,
    lon: -62.9,
    notes: "",
    breedingSpeciesIds: [],
    hasSiteGuideline: false,
    bundled: false,
    edited: false,
  });
}

/** A guide's device with one record of every type, and a sighting with a photo for each role. */
export async function startPopulatedDevice() {
  const device = await startGuideDevice();
  await logSightingWithPhoto(device, { loggedBy: "guide", speciesId: "humpback-whale", count: 3 });
  await logSightingWithPhoto(device, { loggedBy: "traveller", speciesId: "gentoo-penguin", count: 12 });
  await device.records.track.captureFix(buildPositionFix());
  await writeDiaryNote(device, DIARY_TEXT);
  const { id: runId } = await addScheduleItem(device, { landingSiteId: (await addSite(device)).id });
  await startChecklistRun(device, runId);
  await setChecklistEntry(device, runId, true);
  const counts = { passengerCount: 10, staffCount: 2, crewCount: 0 };
  await device.records.headcounts.addRecord({ runId, direction: "out", ...counts, recordedAt: TEST_INSTANT });
  return device;
}

export function getSightings({ records }) {
  return records.sightings.getState().records;
}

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

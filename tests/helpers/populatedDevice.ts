import { buildPositionFix } from "./factories";
import { startUnlockedDevice } from "./guideDevice";
import { addBoat, addChecklistEntry, addChecklistRun, addScheduleItem, addSite } from "./landingRecords";
import { logSightingWithPhoto } from "./sightingRecords";

export const DIARY_TEXT = "A private thought about the ice";

export function writeDiaryNote({ records, voyage }, text) {
  return records.diary.addRecord({ voyageId: voyage.id, date: "2027-01-09", text }, "2027-01-09");
}

/** A guide's device with one record of every type, and a sighting with a photo for each role. */
export async function startPopulatedDevice() {
  const device = await startUnlockedDevice();
  await logSightingWithPhoto(device, { loggedBy: "guide", speciesId: "humpback-whale", count: 3 });
  await logSightingWithPhoto(device, { loggedBy: "traveller", speciesId: "gentoo-penguin", count: 12 });
  await device.records.track.captureFix(buildPositionFix());
  await writeDiaryNote(device, DIARY_TEXT);
  const { id: runId } = await addScheduleItem(device, { landingSiteId: (await addSite(device)).id });
  await addChecklistRun(device, runId);
  await addChecklistEntry(device, runId, { checked: true });
  await addBoat(device, { id: runId }, "out", { passengerCount: 10, staffCount: 2 });
  return device;
}

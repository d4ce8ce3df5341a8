import { HOUR_MS } from "../../app/constants/units";
import { DIARY_TEXT, startPopulatedDevice, writeDiaryNote } from "../helpers/populatedDevice";
import { getSightings, logSighting } from "../helpers/sightingRecords";
import { snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { exportFile, importFile, openFile, sendFile } from "../helpers/syncFiles";
import { restartDevice, startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

const NO_CHECKLISTS = { checklistRuns: [], checklistEntries: [], headcounts: [] };

async function restoreJourneyOverDiaryNote(text) {
  const bytes = await exportFile(await startPopulatedDevice(), "journey");
  const device = await startDeviceWithVoyage();
  device.services.clock.advanceTime(HOUR_MS);
  await writeDiaryNote(device, text);
  await importFile(device, bytes, { isOwnJourney: true });
  return { device, bytes };
}

it("restores equal records and photo bytes on an erased phone, without a PIN (R16)", async () => {
  const [original, erased] = [await startPopulatedDevice(), await startDevice()];

  await sendFile(original, erased, "journey");

  const restored = await restartDevice(erased);
  expect(restored.voyage).toEqual(original.voyage);
  expect(snapshotRecords(restored)).toEqual({ ...snapshotRecords(original), ...NO_CHECKLISTS });
  expect(snapshotPhotos(restored)).toEqual(snapshotPhotos(original));
});

it("restores a deleted voyage while guide mode is locked", async () => {
  const device = await startPopulatedDevice();
  const [initialRecords, bytes] = [snapshotRecords(device), await exportFile(device, "journey")];
  await device.stores.voyages.deleteVoyage(device.voyage.id);
  device.stores.guide.lockGuideMode();

  await importFile(device, bytes);

  expect(snapshotRecords(device)).toEqual({ ...initialRecords, ...NO_CHECKLISTS });
});

it("keeps the journey's imported sightings marked as imported", async () => {
  const [traveller, newPhone] = [await startDevice(), await startDevice()];
  await sendFile(await startPopulatedDevice(), traveller, "guide");

  await sendFile(traveller, newPhone, "journey", { isOwnJourney: true });

  expect(getSightings(newPhone)).toMatchObject([{ origin: "imported" }]);
});

it("imports only the sightings of someone else's journey", async () => {
  const friend = await startDevice();

  await sendFile(await startPopulatedDevice(), friend, "journey", { isOwnJourney: false });

  expect(Object.values(snapshotRecords(friend)).flat()).toMatchObject([
    { origin: "imported" },
    { origin: "imported" },
  ]);
});

it("makes the sightings the user's own when Yes follows a mistaken No", async () => {
  const [original, newPhone] = [await startPopulatedDevice(), await startDevice()];
  await sendFile(original, newPhone, "journey", { isOwnJourney: false });

  await sendFile(original, newPhone, "journey", { isOwnJourney: true });

  expect(getSightings(newPhone)).toMatchObject([{ origin: "local" }, { origin: "local" }]);
});

it("defaults to No for another device's journey on a phone with a voyage", async () => {
  const bytes = await exportFile(await startPopulatedDevice(), "journey");

  expect((await openFile(await startDeviceWithVoyage(), bytes)).defaultOptions.isOwnJourney).toBe(false);
});

it("keeps both texts where diary notes conflict", async () => {
  const { device } = await restoreJourneyOverDiaryNote("Written on the new phone");

  expect(snapshotRecords(device).diary).toMatchObject([
    { text: `${DIARY_TEXT}\n\nWritten on the new phone` },
  ]);
});

it("does not repeat a diary text in a second restore", async () => {
  const { device, bytes } = await restoreJourneyOverDiaryNote("Written on the new phone");
  const initialDiary = snapshotRecords(device).diary;

  await importFile(device, bytes, { isOwnJourney: true });

  expect(snapshotRecords(device).diary).toEqual(initialDiary);
});

it("does not change a sighting from the edited copy in someone else's journey", async () => {
  const [guide, traveller] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
  const sighting = await logSighting(guide, { loggedBy: "guide", count: 3 });
  await sendFile(guide, traveller, "guide");
  await traveller.records.sightings.updateRecord(sighting.id, { count: 30 });

  await sendFile(traveller, guide, "journey", { isOwnJourney: false });

  expect(getSightings(guide)).toEqual([sighting]);
});

import { buildPositionFix, buildVoyageContent } from "../../../tests/helpers/factories";
import { logSightingWithPhoto } from "../../../tests/helpers/sightingRecords";
import {
  fillDisk,
  restartDevice,
  startDevice,
  startDeviceWithVoyage,
} from "../../../tests/helpers/testDevice";
import { getVoyagePath } from "../../services/Storage/storagePaths";

async function startDeviceWithRecords() {
  const device = await startDeviceWithVoyage();
  await logSightingWithPhoto(device);
  await device.records.track.captureFix(buildPositionFix());
  return device;
}

const listPaths = ({ services }) => [...services.disk.files.keys()].sort();
const SETTINGS_PATHS = ["documents/settings.json", "documents/settings.json.bak"];

it("starts with no voyage", async () => {
  expect((await startDevice()).stores.voyages.getState().voyages).toEqual([]);
});

it("starts a new voyage with no sightings", async () => {
  const device = await startDeviceWithRecords();

  await device.stores.voyages.createVoyage(buildVoyageContent());

  expect(device.records.sightings.getState().records).toEqual([]);
});

it("loads a past voyage's records when it is opened", async () => {
  const device = await startDeviceWithRecords();
  const pastVoyageId = device.voyage.id;
  await device.stores.voyages.createVoyage(buildVoyageContent());

  await device.stores.voyages.activateVoyage(pastVoyageId);

  expect(device.records.sightings.getState().records).toHaveLength(1);
});

it("reads only voyage.json of a past voyage at start-up", async () => {
  const device = await startDeviceWithRecords();
  const pastVoyageId = device.voyage.id;
  await device.stores.voyages.createVoyage(buildVoyageContent());
  const readText = jest.spyOn(device.services.fileStorage, "readText");

  await restartDevice(device);

  expect(readText.mock.calls.flat().filter((path) => path.includes(pastVoyageId))).toEqual([
    getVoyagePath(pastVoyageId, "voyage.json"),
  ]);
});

it("removes every file of a deleted voyage", async () => {
  const device = await startDeviceWithRecords();

  await device.stores.voyages.deleteVoyage(device.voyage.id);

  expect(listPaths(device)).toEqual(SETTINGS_PATHS);
});

it("removes a fix that was queued behind the deletion", async () => {
  const device = await startDeviceWithVoyage();

  await Promise.all([
    device.stores.voyages.deleteVoyage(device.voyage.id),
    device.records.track.captureFix(buildPositionFix()),
  ]);

  expect(listPaths(device)).toEqual(SETTINGS_PATHS);
});

it("deletes a voyage on a full disk", async () => {
  const device = await startDeviceWithRecords();
  fillDisk(device);

  await device.stores.voyages.deleteVoyage(device.voyage.id);

  expect((await restartDevice(device)).stores.voyages.getState().voyages).toEqual([]);
});

it("keeps the records reachable when voyage.json is corrupt and has no backup (R3)", async () => {
  const device = await startDeviceWithRecords();
  await device.services.disk.writeText(getVoyagePath(device.voyage.id, "voyage.json"), "");

  const restartedDevice = await restartDevice(await restartDevice(device));

  expect(restartedDevice.records.sightings.getState().records).toHaveLength(1);
});

it("removes a voyage's directory on a full disk", async () => {
  const device = await startDeviceWithVoyage();
  fillDisk(device);

  await device.stores.voyages.deleteVoyage(device.voyage.id);

  expect(await device.services.disk.listNames("documents/voyages")).toEqual([]);
});

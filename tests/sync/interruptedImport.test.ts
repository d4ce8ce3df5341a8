import { TaskCancelledError } from "../../app/services/Files/taskControl";
import { ignoreError } from "../../app/utils/ignoreError";
import { CANCELLED_TASK } from "../helpers/factories";
import { startPopulatedDevice } from "../helpers/populatedDevice";
import { getSightings, logSightingWithPhoto } from "../helpers/sightingRecords";
import { snapshotDisk, snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { exportFile, importFile, openFile } from "../helpers/syncFiles";
import { cloneDevice, restartDevice, startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

async function startDeviceWithSighting() {
  const device = await startDeviceWithVoyage();
  await logSightingWithPhoto(device);
  return device;
}

describe.each([
  ["an empty phone", startDevice],
  ["a phone with records", startDeviceWithSighting],
])("an import into %s", (_, startReceiver) => {
  describe.each(["diskFull", "termination"])("with the fault %s at each file operation (R14)", (kind) => {
    let bytes;
    let initialDevice;
    let completeDevice;
    const interruptedDevices = [];

    beforeAll(async () => {
      bytes = await exportFile(await startPopulatedDevice(), "team");
      initialDevice = await startReceiver();
      completeDevice = await cloneDevice(initialDevice);
      await importFile(completeDevice, bytes);
      const { operationCount } = completeDevice.services.storageFaults;
      for (let fromOperation = 0; fromOperation < operationCount; fromOperation++) {
        const device = await cloneDevice(initialDevice);
        device.services.storageFaults.fault = { kind, fromOperation };
        await importFile(device, bytes).catch(ignoreError);
        interruptedDevices.push(await restartDevice(device));
      }
    });

    it("loses no existing record", () => {
      for (const device of interruptedDevices) {
        expect(getSightings(device)).toEqual(expect.arrayContaining(getSightings(initialDevice)));
      }
    });

    it("leaves no sighting without its complete photo", () => {
      for (const device of interruptedDevices) {
        expect(snapshotPhotos(completeDevice)).toMatchObject(snapshotPhotos(device));
      }
    });

    it("is completed by a second import", async () => {
      for (const interruptedDevice of interruptedDevices) {
        const device = await cloneDevice(interruptedDevice);

        await importFile(device, bytes);

        expect(snapshotRecords(device)).toEqual(snapshotRecords(completeDevice));
        expect(snapshotPhotos(device)).toEqual(snapshotPhotos(completeDevice));
      }
    });
  });

  it("changes no file when it is cancelled (R15)", async () => {
    const device = await startReceiver();
    const initialDisk = snapshotDisk(device);
    const { applyImport, defaultOptions } = await openFile(
      device,
      await exportFile(await startPopulatedDevice(), "team"),
    );

    const result = applyImport(defaultOptions, CANCELLED_TASK);

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(snapshotDisk(device)).toEqual(initialDisk);
  });
});

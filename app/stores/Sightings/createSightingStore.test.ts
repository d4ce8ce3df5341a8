import { buildSightingDraft } from "../../../tests/helpers/factories";
import { addPhoto, getSightings, listPhotos, logSighting } from "../../../tests/helpers/sightingRecords";
import { fillDisk, restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { DAY_MS } from "../../constants/units";
import { getVoyagePath } from "../../services/Storage/storagePaths";

let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage();
});

describe("records", () => {
  it("keeps a note with markup and an emoji across a restart (R2)", async () => {
    const note = '=1+1 "🐧"\n<b>close</b>';
    await logSighting(device, { note });

    expect(getSightings(await restartDevice(device))[0].note).toBe(note);
  });

  it("keeps all of 50 concurrent additions", async () => {
    await Promise.all(Array.from({ length: 50 }, () => logSighting(device)));

    expect(getSightings(await restartDevice(device))).toHaveLength(50);
  });

  it("leaves the state unchanged on a full disk", async () => {
    fillDisk(device);

    await expect(logSighting(device)).rejects.toThrow("diskFull");

    expect(getSightings(device)).toEqual([]);
  });

  it("rejects a record that fails its schema", async () => {
    await expect(logSighting(device, { count: 0 })).rejects.toThrow("count");
  });

  it("keeps an edited sighting in the file of its creation day", async () => {
    const { id } = await logSighting(device);
    device.services.clock.advanceTime(DAY_MS);

    await device.records.sightings.updateRecord(id, { observedAt: "2027-01-06T10:00:00.000Z" });

    const fileNames = await device.services.disk.listNames(getVoyagePath(device.voyage.id, "sightings"));
    expect(fileNames.sort()).toEqual(["2027-01-09.json", "2027-01-09.json.bak"]);
  });

  it("increases updatedAt when the clock was set back", async () => {
    const { id } = await logSighting(device);
    device.services.clock.advanceTime(-DAY_MS);

    await device.records.sightings.updateRecord(id, { count: 2 });

    expect(getSightings(device)[0].updatedAt).toBe("2027-01-09T15:00:00.001Z");
  });

  it("leaves a tombstone without content", async () => {
    const { id } = await logSighting(device, { note: "private" });

    await device.records.sightings.deleteSighting(id, "traveller");

    const [tombstone] = device.records.sightings.getEntries();
    expect(Object.keys(tombstone).sort()).toEqual([
      "createdAt",
      "deleted",
      "id",
      "role",
      "sourceDeviceId",
      "updatedAt",
      "updatedByDeviceId",
    ]);
  });
});

describe("photos", () => {
  it("removes the photos of a deleted sighting", async () => {
    const { id } = await logSighting(device, { photos: [await addPhoto(device)] });

    await device.records.sightings.deleteSighting(id, "traveller");

    expect(await listPhotos(device)).toEqual([]);
  });

  it("keeps a dropped photo if the save fails", async () => {
    const photoName = await addPhoto(device);
    const sighting = await logSighting(device, { photos: [photoName] });
    fillDisk(device);

    await expect(
      device.records.sightings.saveSighting(sighting.id, { ...sighting, photos: [] }),
    ).rejects.toThrow("diskFull");

    expect(await listPhotos(device)).toEqual([photoName]);
  });

  it("removes an unreferenced photo at start-up", async () => {
    await addPhoto(device);

    await restartDevice(device);

    expect(await listPhotos(device)).toEqual([]);
  });

  it("keeps a draft's photo at start-up", async () => {
    const photoName = await addPhoto(device);
    await device.records.sightingDraft.saveValue(buildSightingDraft({ photos: [photoName] }));

    await restartDevice(device);

    expect(await listPhotos(device)).toEqual([photoName]);
  });

  it("keeps the photos of a voyage with a corrupt file", async () => {
    const photoName = await addPhoto(device);
    await logSighting(device, { photos: [photoName] });
    await device.services.disk.writeText(getVoyagePath(device.voyage.id, "sightings/2027-01-09.json"), "");

    await restartDevice(device);

    expect(await listPhotos(device)).toEqual([photoName]);
  });
});

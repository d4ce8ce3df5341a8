import { buildSightingContent, buildSightingDraft } from "../../tests/helpers/factories";
import { restartDevice, startDeviceWithVoyage } from "../../tests/helpers/testDevice";
import { DAY_MS } from "../constants/units";
import { listPhotoNames, storePhoto } from "../services/Photos/photoFiles";
import { getVoyagePath } from "../services/Storage/storagePaths";

let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage();
});

const getSightings = ({ records }) => records.sightings.getState().records;
const addSighting = (overrides = {}) => device.records.sightings.addRecord(buildSightingContent(overrides));
const addPhoto = () => storePhoto(device.services, device.voyage.id, "picker://photo.heic");
const listPhotos = () => listPhotoNames(device.services.disk, device.voyage.id);

describe("records", () => {
  it("keeps a note with markup and an emoji across a restart (R2)", async () => {
    const note = '=1+1 "🐧"\n<b>close</b>';
    await addSighting({ note });

    expect(getSightings(await restartDevice(device))[0].note).toBe(note);
  });

  it("keeps all of 50 concurrent additions", async () => {
    await Promise.all(Array.from({ length: 50 }, () => addSighting()));

    expect(getSightings(await restartDevice(device))).toHaveLength(50);
  });

  it("leaves the state unchanged on a full disk", async () => {
    device.services.storageFaults.fault = { kind: "diskFull" };

    await expect(addSighting()).rejects.toThrow("diskFull");

    expect(getSightings(device)).toEqual([]);
  });

  it("rejects a record that fails its schema", async () => {
    await expect(addSighting({ count: 0 })).rejects.toThrow("count");
  });

  it("keeps an edited sighting in the file of its creation day", async () => {
    const { id } = await addSighting();
    device.services.clock.advanceTime(DAY_MS);

    await device.records.sightings.updateRecord(id, { observedAt: "2027-01-06T10:00:00.000Z" });

    const fileNames = await device.services.disk.listNames(getVoyagePath(device.voyage.id, "sightings"));
    expect(fileNames.sort()).toEqual(["2027-01-09.json", "2027-01-09.json.bak"]);
  });

  it("increases updatedAt when the clock was set back", async () => {
    const { id } = await addSighting();
    device.services.clock.advanceTime(-DAY_MS);

    await device.records.sightings.updateRecord(id, { count: 2 });

    expect(getSightings(device)[0].updatedAt).toBe("2027-01-09T15:00:00.001Z");
  });

  it("leaves a tombstone without content", async () => {
    const { id } = await addSighting({ note: "private" });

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
    const { id } = await addSighting({ photos: [await addPhoto()] });

    await device.records.sightings.deleteSighting(id, "traveller");

    expect(await listPhotos()).toEqual([]);
  });

  it("keeps a dropped photo if the save fails", async () => {
    const photoName = await addPhoto();
    const sighting = await addSighting({ photos: [photoName] });
    device.services.storageFaults.fault = { kind: "diskFull" };

    await expect(
      device.records.sightings.saveSighting(sighting.id, { ...sighting, photos: [] }),
    ).rejects.toThrow("diskFull");

    expect(await listPhotos()).toEqual([photoName]);
  });

  it("removes an unreferenced photo at start-up", async () => {
    await addPhoto();

    await restartDevice(device);

    expect(await listPhotos()).toEqual([]);
  });

  it("spares a draft's photo at start-up", async () => {
    const photoName = await addPhoto();
    await device.records.sightingDraft.saveValue(buildSightingDraft({ photos: [photoName] }));

    await restartDevice(device);

    expect(await listPhotos()).toEqual([photoName]);
  });

  it("spares the photos of a voyage with a corrupt file", async () => {
    const photoName = await addPhoto();
    await addSighting({ photos: [photoName] });
    await device.services.disk.writeText(getVoyagePath(device.voyage.id, "sightings/2027-01-09.json"), "");

    await restartDevice(device);

    expect(await listPhotos()).toEqual([photoName]);
  });
});

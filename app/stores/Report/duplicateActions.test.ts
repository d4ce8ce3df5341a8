import { generateReport } from "../../../tests/helpers/generateReport";
import { addWhaleEncounter } from "../../../tests/helpers/sightingRecords";
import { restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { markDuplicates, unmarkDuplicates } from "./duplicateActions";

async function markEncounter(counts) {
  const device = await startDeviceWithVoyage();
  const ids = await addWhaleEncounter(device, counts);
  await markDuplicates(device.records, ids);
  return { device, ids };
}

describe("markDuplicates", () => {
  it("makes five guides' three whales count as three", async () => {
    const { device } = await markEncounter([3, 3, 3, 3, 3]);

    const { totals } = await generateReport(await restartDevice(device));

    expect(totals).toMatchObject({ animalCount: 3, sightingCount: 1, excludedDuplicateCount: 4 });
  });

  it("sets duplicateOfId to the sighting with the highest count", async () => {
    const { device, ids } = await markEncounter([2, 4, 3]);

    const targetIds = ids.map((id) => device.records.sightings.getRecord(id).duplicateOfId);

    expect(targetIds).toEqual([ids[1], undefined, ids[1]]);
  });

  it("leaves the counted sighting unedited", async () => {
    const { device, ids } = await markEncounter([4, 2]);

    const { createdAt, updatedAt } = device.records.sightings.getRecord(ids[0]);

    expect(updatedAt).toBe(createdAt);
  });
});

describe("unmarkDuplicates", () => {
  it("counts every sighting again", async () => {
    const { device, ids } = await markEncounter([3, 3, 3, 3, 3]);

    await unmarkDuplicates(device.records, ids);

    expect((await generateReport(device)).totals).toMatchObject({
      animalCount: 15,
      excludedDuplicateCount: 0,
    });
  });
});

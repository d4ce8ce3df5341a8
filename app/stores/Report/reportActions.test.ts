import { generateReport } from "../../../tests/helpers/generateReport";
import { addBoat, addCheckedLanding } from "../../../tests/helpers/landingRecords";
import { addSightings } from "../../../tests/helpers/sightingRecords";
import { fillDisk, restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { computeRecordsDigest, parseReportModel } from "./reportActions";

async function loadReportAfterRestart(device) {
  const { report } = (await restartDevice(device)).records;
  await report.loadValue();
  return parseReportModel(report.getState().value);
}

describe("generateTripReport", () => {
  it("replaces the earlier report", async () => {
    const device = await startDeviceWithVoyage();
    await generateReport(device);
    await addSightings(device, { count: 7 });

    const report = await generateReport(device);

    expect(await loadReportAfterRestart(device)).toEqual(report);
  });

  it("keeps the earlier report when the disk is full", async () => {
    const device = await startDeviceWithVoyage();
    const report = await generateReport(device);
    await addSightings(device, { count: 7 });
    fillDisk(device);

    await expect(generateReport(device)).rejects.toThrow("diskFull");

    expect(await loadReportAfterRestart(device)).toEqual(report);
  });
});

describe("parseReportModel", () => {
  it.each(['{"formatVersion":2}', "{", "null"])("returns null for %s", (json) => {
    expect(parseReportModel({ json })).toBeNull();
  });
});

describe("computeRecordsDigest", () => {
  async function startDeviceWithReport() {
    const device = await startDeviceWithVoyage();
    const [sightingId] = await addSightings(device, {}, { createdAt: "2027-01-06T00:00:00.000Z" });
    const landing = await addCheckedLanding(device);
    const site = BUNDLED_SITES.find(({ id }) => id === landing.landingSiteId);
    return { ...device, sightingId, landing, site, report: await generateReport(device) };
  }

  it("equals the report's digest after a restart", async () => {
    const device = await startDeviceWithReport();

    const { services, stores } = await restartDevice(device);

    expect(await computeRecordsDigest(services, stores)).toBe(device.report.recordsDigest);
  });

  it.each([
    ["an edit", ({ records, sightingId }) => records.sightings.updateRecord(sightingId, { count: 2 })],
    ["a deletion", ({ records, sightingId }) => records.sightings.deleteSighting(sightingId, "guide")],
    [
      "the import of an older record",
      (device) => addSightings(device, { updatedAt: "2020-01-01T00:00:00.000Z" }),
    ],
    ["a headcount", (device) => addBoat(device, device.landing, "out")],
    [
      "a renamed voyage",
      ({ stores, voyage }) => stores.voyages.updateVoyage(voyage.id, { name: "Ross Sea" }),
    ],
    ["a renamed site", ({ stores, site }) => stores.siteEdits.addRecord({ ...site, name: "Neko" }, site.id)],
  ])("changes with %s", async (_, changeRecords) => {
    const device = await startDeviceWithReport();

    await changeRecords(device);

    expect(await computeRecordsDigest(device.services, device.stores)).not.toBe(device.report.recordsDigest);
  });
});

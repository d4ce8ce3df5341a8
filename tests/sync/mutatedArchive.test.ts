import fc from "fast-check";
import JSZip from "jszip";
import { ImportRefusedError } from "../../app/domain/Sync/importRefusal";
import { parseSyncPayload } from "../../app/domain/Sync/validatePayload";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import { TEST_INSTANT, TEST_VOYAGE_ID } from "../helpers/factories";
import { readFixtureFile } from "../helpers/fixtures";
import { snapshotDisk, snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { editArchive, importFile } from "../helpers/syncFiles";
import { restartDevice, startDevice } from "../helpers/testDevice";

const SEED = 20270109;
const TEAM_FILE = readFixtureFile("sync.zip");
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  2.5,
  7,
  1e21,
  "",
  "../..",
  "2027-02-30",
  "2027-01-20",
  TEST_INSTANT,
  TEST_VOYAGE_ID,
  [],
  {},
];

/** Imports `bytes` into an empty phone and restarts it. Returns null after a refusal that changed no file. */
async function importOrRefuseFile(bytes) {
  const device = await startDevice();
  const initialDisk = snapshotDisk(device);
  try {
    await importFile(device, bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportRefusedError);
    expect(snapshotDisk(device)).toEqual(initialDisk);
    return null;
  }
  return restartDevice(device);
}

/** Returns every [container, key] pair of a JSON value. */
function listFields(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...listFields(value[key])]);
}

it("refuses an archive with a changed byte, or imports exactly the original", async () => {
  const expectedDevice = await importOrRefuseFile(TEAM_FILE);
  const indexArbitrary = fc.noBias(fc.nat(TEAM_FILE.length - 1));

  const property = fc.asyncProperty(indexArbitrary, fc.integer({ min: 1, max: 255 }), async (index, mask) => {
    const bytes = TEAM_FILE.slice();
    bytes[index] ^= mask;

    const device = await importOrRefuseFile(bytes);

    if (!device) return;
    expect(device.voyage).toEqual(expectedDevice.voyage);
    expect(snapshotRecords(device)).toEqual(snapshotRecords(expectedDevice));
    expect(snapshotPhotos(device)).toEqual(snapshotPhotos(expectedDevice));
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

it("refuses an archive with a changed field and valid checksums, or imports valid records", async () => {
  const entryNames = Object.keys((await JSZip.loadAsync(TEAM_FILE)).files).filter((name) =>
    name.endsWith(".json"),
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...entryNames),
    fc.nat(),
    fc.constantFrom(...REPLACEMENT_VALUES),
    async (entryName, fieldIndex, value) => {
      const bytes = await editArchive(TEAM_FILE, entryName, (data) => {
        const fields = listFields(data);
        const [container, key] = fields[fieldIndex % fields.length];
        container[key] = value;
      });

      const device = await importOrRefuseFile(bytes);

      if (!device) return;
      const storedPayload = buildExportPayload(device.stores, "team", TEST_INSTANT);
      expect(parseSyncPayload(storedPayload)).toEqual(storedPayload);
      expect(device.stores.recovery.getState().hasCorruptFile).toBe(false);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});

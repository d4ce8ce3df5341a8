import { randomBytes, randomUUID } from "node:crypto";
import { MAX_PART_BYTES } from "../../app/constants/syncLimits";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { planExportWithPhotos, shareExportPart } from "../../app/services/Sync/exportArchive";
import { writeArchive } from "../../app/services/Sync/writeArchive";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import { buildSighting, TEST_INSTANT } from "../helpers/factories";
import { writeDiaryNote } from "../helpers/populatedDevice";
import { getSightings } from "../helpers/sightingRecords";
import { snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { importFile } from "../helpers/syncFiles";
import { startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

/** Every photo shares these bytes, so that the test's own memory stays small. */
const PHOTO_BYTES = new Uint8Array(randomBytes(400_000));

async function planJourneyExport(photoCount) {
  const device = await startDeviceWithVoyage();
  const { services, stores, voyage, records } = device;
  const photoNames = Array.from({ length: photoCount }, () => `photos/${randomUUID()}.jpg`);
  for (const photoName of photoNames)
    services.disk.files.set(getVoyagePath(voyage.id, photoName), PHOTO_BYTES);
  await records.sightings.saveRecords(() =>
    photoNames.map((photoName) => buildSighting({ voyageId: voyage.id, photos: [photoName] })),
  );
  await writeDiaryNote(device, "So many photos");
  const parts = await planExportWithPhotos(
    services.fileStorage,
    buildExportPayload(stores, "journey", TEST_INSTANT),
  );
  return { device, parts };
}

it("assigns each of 1,500 photos of 400 KB to exactly one of 7 parts (R15)", async () => {
  const { device, parts } = await planJourneyExport(1500);

  expect(parts).toHaveLength(7);
  expect(parts.flatMap(({ photoNames }) => photoNames)).toEqual(
    getSightings(device).flatMap(({ photos }) => photos),
  );
});

it("writes each photo before it reads the next (R15)", async () => {
  const { device, parts } = await planJourneyExport(3);
  const { services } = device;
  const writtenPhotoCounts = [];
  jest.spyOn(services.fileStorage, "readBytes").mockImplementation(async () => {
    writtenPhotoCounts.push(
      Math.floor((await services.disk.getSize("cache/export.zip")) / PHOTO_BYTES.length),
    );
    return PHOTO_BYTES;
  });

  await writeArchive(services, "cache/export.zip", parts[0], UNOBSERVED_TASK);

  expect(writtenPhotoCounts).toEqual([0, 1, 2]);
});

describe("an export of 104 MB (R15)", () => {
  let sender;
  let files;

  beforeAll(async () => {
    const { device, parts } = await planJourneyExport(260);
    for (const part of parts) await shareExportPart(device.services, part, UNOBSERVED_TASK);
    sender = device;
    files = device.services.fileSharer.sharedFiles;
  });

  it("is shared as numbered parts", () => {
    expect(files.map(({ name }) => name)).toEqual([
      "Antarctic-Peninsula-journey-2027-01-09-1200-part-1-of-2.zip",
      "Antarctic-Peninsula-journey-2027-01-09-1200-part-2-of-2.zip",
    ]);
  });

  it("has no part over 100 MB", () => {
    expect(Math.max(...files.map(({ bytes }) => bytes.length))).toBeLessThanOrEqual(MAX_PART_BYTES);
  });

  it("is restored whole from its parts in reverse order", async () => {
    const receiver = await startDevice();

    for (const { bytes } of [...files].reverse()) await importFile(receiver, bytes);

    expect(snapshotRecords(receiver)).toEqual(snapshotRecords(sender));
    const intactPhotos = Object.values(snapshotPhotos(receiver)).filter(
      (bytes) => bytes && Buffer.compare(bytes, PHOTO_BYTES) === 0,
    );
    expect(intactPhotos.length).toBe(260);
  });
});

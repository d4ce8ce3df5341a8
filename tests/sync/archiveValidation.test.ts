import JSZip from "jszip";
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_ENTRY_BYTES,
} from "../../app/constants/syncLimits";
import { parseSyncPayload } from "../../app/domain/Sync/validatePayload";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import { TEST_INSTANT } from "../helpers/factories";
import { startPopulatedDevice } from "../helpers/populatedDevice";
import { snapshotDisk, snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { editArchive, exportFile, importFile } from "../helpers/syncFiles";
import { startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

let teamFile;

beforeAll(async () => {
  teamFile = await exportFile(await startPopulatedDevice(), "team");
});

function buildZip(contentsByName) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(contentsByName)) zip.file(name, content);
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}

async function repackTeamFile(mapEntry) {
  const entries = Object.values((await JSZip.loadAsync(teamFile)).files);
  return buildZip(
    Object.assign({}, ...entries.map((entry) => mapEntry(entry.name, entry.async("uint8array")))),
  );
}

/** Changes the byte at `offset` from the first occurrence of `text`. */
function changeByte(text, offset) {
  const bytes = teamFile.slice();
  bytes[Buffer.from(bytes).indexOf(text) + offset] ^= 1;
  return bytes;
}

const editManifest = (editJson) => editArchive(teamFile, "manifest.json", editJson);
const editHeader = (editJson) => editArchive(teamFile, "header.json", editJson);
const editSightings = (editJson) =>
  editArchive(teamFile, "records/sightings-1.json", ({ sightings }) => editJson(sightings));

it.each([
  [
    "macOS",
    (name, content) => ({
      [`Export/${name}`]: content,
      [`__MACOSX/Export/._${name}`]: "metadata",
      "Export/.DS_Store": "",
    }),
  ],
  ["Windows", (name, content) => ({ [`Export\\${name.replaceAll("/", "\\")}`]: content })],
])("imports an export that was zipped again on %s like the original (R18)", async (_, mapEntry) => {
  const [expectedDevice, device] = [await startDevice(), await startDevice()];
  await importFile(expectedDevice, teamFile);

  await importFile(device, await repackTeamFile(mapEntry));

  expect(snapshotRecords(device)).toEqual(snapshotRecords(expectedDevice));
  expect(snapshotPhotos(device)).toEqual(snapshotPhotos(expectedDevice));
});

it.each([
  ["a truncated zip", "damaged", () => teamFile.slice(0, -100)],
  ["an empty file", "damaged", () => new Uint8Array()],
  ["one changed byte in a photo", "damaged", () => changeByte("picker://", 0)],
  ["one changed byte in the records", "damaged", () => changeByte("records/sightings-1.json", 150)],
  ["another app's zip", "foreignFormat", () => buildZip({ "doc.kml": "<kml/>" })],
  ["another app's manifest", "foreignFormat", () => buildZip({ "manifest.json": '{"formatVersion":3}' })],
  ["a JPEG", "notZip", () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  [
    "a newer manifest version",
    "newerVersion",
    () => editManifest((manifest) => (manifest.formatVersion = 2)),
  ],
  ["a file over the size limit", "fileTooLarge", () => new Uint8Array(MAX_IMPORT_FILE_BYTES + 1)],
  [
    "too many records",
    "tooManyRecords",
    () => editManifest((manifest) => (manifest.recordCount = MAX_RECORD_COUNT + 1)),
  ],
  [
    "too many unpacked bytes",
    "unpackedTooLarge",
    () => editManifest(({ headerFile }) => (headerFile.byteCount = MAX_UNPACKED_BYTES)),
  ],
  [
    "an oversized entry",
    "entryTooLarge",
    () => editManifest(({ headerFile }) => (headerFile.byteCount = MAX_UNPACKED_ENTRY_BYTES + 1)),
  ],
  [
    "an entry larger than declared",
    "damaged",
    () => editManifest(({ headerFile }) => (headerFile.byteCount = 10)),
  ],
  ["a count of 0", "invalidRecords", () => editSightings(([sighting]) => (sighting.count = 0))],
  ["a repeated id", "invalidRecords", () => editSightings(([first, second]) => (second.id = first.id))],
  [
    "a photo name that is a path",
    "invalidRecords",
    () => editSightings(([sighting]) => (sighting.photos = ["../../settings.json"])),
  ],
  ["a voyage id that is a path", "invalidRecords", () => editHeader(({ voyage }) => (voyage.id = ".."))],
  [
    "records that its kind must not hold",
    "invalidRecords",
    () => editHeader((header) => (header.kind = "traveller")),
  ],
])("refuses %s as %s and changes no file (R19)", async (_, reason, buildFile) => {
  const device = await startDeviceWithVoyage();
  const initialDisk = snapshotDisk(device);

  await expect(importFile(device, await buildFile())).rejects.toMatchObject({ reason });

  expect(snapshotDisk(device)).toEqual(initialDisk);
});

it("validates a payload that arrives without a zip", async () => {
  const payload = buildExportPayload((await startPopulatedDevice()).stores, "guide", TEST_INSTANT);

  expect(parseSyncPayload(JSON.parse(JSON.stringify(payload)))).toEqual(payload);
});

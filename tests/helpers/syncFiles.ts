import { createHash } from "node:crypto";
import JSZip from "jszip";
import { planExportParts } from "../../app/domain/Sync/planExportParts";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { planExportWithPhotos, shareExportPart } from "../../app/services/Sync/exportArchive";
import { readArchive } from "../../app/services/Sync/readArchive";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import { prepareImport } from "../../app/stores/Sync/prepareImport";

/** Returns the bytes of a one-part export of the active voyage. */
export async function exportFile({ services, stores }, kind, { includesPhotos = true } = {}) {
  const payload = buildExportPayload(stores, kind, services.clock.getInstant());
  const [part] = includesPhotos
    ? await planExportWithPhotos(services.fileStorage, payload)
    : planExportParts(payload, new Map());
  await shareExportPart(services, part, UNOBSERVED_TASK);
  return services.fileSharer.sharedFiles.pop().bytes;
}

/** Picks and validates `bytes`, and returns the pending import. */
export async function openFile({ services, stores }, bytes) {
  services.documentPicker.selectedBytes = bytes;
  const source = await readArchive(services, await services.documentPicker.pickDocument(), UNOBSERVED_TASK);
  return prepareImport(services.fileStorage, stores, source);
}

export async function previewFile(device, bytes) {
  const { previewImport, defaultOptions } = await openFile(device, bytes);
  return previewImport(defaultOptions);
}

export async function importFile(device, bytes, optionOverrides = {}) {
  const { applyImport, defaultOptions } = await openFile(device, bytes);
  await applyImport({ ...defaultOptions, ...optionOverrides }, UNOBSERVED_TASK);
}

export async function sendFile(sender, receiver, kind, optionOverrides = {}) {
  await importFile(receiver, await exportFile(sender, kind), optionOverrides);
}

/** The unpacked content of all entries, as one string. */
export async function readArchiveText(bytes) {
  const { files } = await JSZip.loadAsync(bytes);
  return (await Promise.all(Object.values(files).map((entry) => entry.async("string")))).join("\n");
}

/** Applies `editJson` to the JSON entry at `entryName`, and keeps the manifest's checksums valid. */
export async function editArchive(bytes, entryName, editJson) {
  const zip = await JSZip.loadAsync(bytes);
  const data = JSON.parse(await zip.file(entryName).async("string"));
  editJson(data);
  const text = JSON.stringify(data);
  const editedBytes = await zip
    .file(entryName, text)
    .generateAsync({ type: "uint8array", compression: "DEFLATE" });
  if (entryName === "manifest.json") return editedBytes;

  return editArchive(editedBytes, "manifest.json", ({ headerFile, recordFiles }) => {
    const indexedFile = [headerFile, ...recordFiles].find(({ name }) => name === entryName);
    indexedFile.byteCount = Buffer.byteLength(text);
    indexedFile.sha256 = createHash("sha256").update(text).digest("hex");
  });
}

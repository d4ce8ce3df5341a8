import JSZip from "jszip";
import Papa from "papaparse";

export function getSharedFile({ services }) {
  return services.fileSharer.sharedFiles.at(-1);
}

/** The fake PDF renderer writes its HTML, so this also reads a shared PDF. */
export function readSharedText(device) {
  return new TextDecoder().decode(getSharedFile(device).bytes);
}

export function openSharedZip(device) {
  return JSZip.loadAsync(getSharedFile(device).bytes, { checkCRC32: true });
}

export function parseCsv(text, { header = true } = {}) {
  return Papa.parse(text, { header, delimiter: ",", skipEmptyLines: true }).data;
}

import JSZip from "jszip";

import { ImportRefusedError } from "../../domain/Sync/importRefusal";
import { concatenateBytes } from "../../utils/concatenateBytes";
import { MANIFEST_NAME } from "./archiveFormat";

/** Unpacks the entry at `name`, relative to the manifest. Refuses it as soon as it exceeds `maxByteCount`. */
export type EntryReader = (name: string, maxByteCount: number) => Promise<Uint8Array<ArrayBuffer>>;

const ZIP_SIGNATURE = [0x50, 0x4b];

/**
 * `checkCRC32` stays off: it unpacks every entry at once, without a size limit and without yielding to the UI.
 * The caller verifies the manifest's checksums instead.
 */
async function loadZip(bytes: Uint8Array): Promise<JSZip> {
  if (bytes.length > 0 && !ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ImportRefusedError("notZip", "the zip signature is missing");
  }
  try {
    return await JSZip.loadAsync(bytes);
  } catch (error) {
    throw new ImportRefusedError("damaged", String(error));
  }
}

function unpackEntry(entry: JSZip.JSZipObject, maxByteCount: number): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const stream = entry.internalStream("uint8array");
    stream.on("data", (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) {
        chunks.push(chunk);
      } else {
        stream.pause();
        reject(new ImportRefusedError("damaged", `${entry.name} exceeds ${maxByteCount} bytes`));
      }
    });
    stream.on("error", (error) => reject(new ImportRefusedError("damaged", String(error))));
    stream.on("end", () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

function isManifestPath(path: string): boolean {
  const segments = path.split("/");
  return segments.at(-1) === MANIFEST_NAME && !segments.includes("__MACOSX");
}

/** Also opens an archive that was zipped again, with a top-level directory or with backslashes. */
export async function openZip(bytes: Uint8Array): Promise<EntryReader> {
  const { files } = await loadZip(bytes);
  const entriesByPath = new Map(
    Object.values(files).map((entry) => [entry.name.replaceAll("\\", "/"), entry]),
  );
  const manifestPaths = [...entriesByPath.keys()].filter(isManifestPath);
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined || manifestPaths.length > 1) {
    throw new ImportRefusedError("foreignFormat", `found ${manifestPaths.length} manifests, expected 1`);
  }
  const rootPrefix = manifestPath.slice(0, -MANIFEST_NAME.length);

  return async (name, maxByteCount) => {
    const entry = entriesByPath.get(`${rootPrefix}${name}`);
    if (!entry) throw new ImportRefusedError("damaged", `${name} is missing`);
    return unpackEntry(entry, maxByteCount);
  };
}

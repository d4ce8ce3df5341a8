import JSZip from "jszip";

import type { FileStorage } from "../../types/deviceServices";
import { concatenateBytes } from "../../utils/concatenateBytes";
import { advanceTask, type TaskControl } from "./taskControl";

export interface ZipEntry {
  /** Unique within the archive. */
  name: string;
  /** Called once, after all earlier entries are written. A string is encoded as UTF-8. */
  readContent(): string | Uint8Array | Promise<string | Uint8Array>;
}

/** DEFLATE gains nothing on these formats and is over 15 times slower than STORE. */
const COMPRESSED_FORMAT_PATTERN = /\.(jpg|png|webp|pdf)$/;
const FASTEST_DEFLATE = { level: 1 };

/**
 * jszip needs every entry before it starts, so each is registered as a pending promise. The stream then
 * waits for `encodeNextEntry`, and emits all chunks of that entry together.
 */
function createZipEncoder(entryNames: readonly string[]) {
  const zip = new JSZip();
  const contentResolvers: ((content: Uint8Array) => void)[] = [];
  for (const name of entryNames) {
    zip.file(name, new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve)), {
      binary: true,
      createFolders: false,
      compression: COMPRESSED_FORMAT_PATTERN.test(name) ? "STORE" : "DEFLATE",
      compressionOptions: FASTEST_DEFLATE,
    });
  }

  const chunks: Uint8Array[] = [];
  let pendingEntry: { resolve(): void; reject(error: Error): void } | undefined;
  const stream = zip.generateInternalStream({ type: "uint8array" });
  const streamEnd = new Promise<void>((resolve) => stream.on("end", resolve));
  stream.on("error", (error) => pendingEntry?.reject(error));
  stream.on("data", (chunk) => {
    chunks.push(chunk);
    pendingEntry?.resolve();
  });
  stream.resume();

  /** Returns the archive's next bytes. Those of the last entry include the central directory. */
  async function encodeNextEntry(content: Uint8Array): Promise<Uint8Array> {
    await new Promise<void>((resolve, reject) => {
      pendingEntry = { resolve, reject };
      contentResolvers.shift()?.(content);
    });
    if (contentResolvers.length === 0) await streamEnd;
    return concatenateBytes(chunks.splice(0));
  }

  return { encodeNextEntry };
}

/** Writes a zip to `path` with one entry in memory at a time, and yields to the UI after each. */
export async function writeZip(
  fileStorage: FileStorage,
  path: string,
  entries: readonly ZipEntry[],
  task: TaskControl,
): Promise<void> {
  const entryNames = entries.map(({ name }) => name);
  if (new Set(entryNames).size < entryNames.length) throw new Error("entries must have unique names");

  const encoder = createZipEncoder(entryNames);
  await fileStorage.remove(path);
  for (const [index, entry] of entries.entries()) {
    const content = await entry.readContent();
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    await fileStorage.appendBytes(path, await encoder.encodeNextEntry(bytes));
    await advanceTask(task, (index + 1) / entries.length);
  }
}

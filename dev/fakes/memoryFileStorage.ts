import type { FileStorage } from "../../app/types/deviceServices";

export type MemoryFileStorage = FileStorage & {
  files: Map<string, Uint8Array>;
  /** The prefix of every URI. Changing it simulates the relocation of the app's container on iOS. */
  rootUri: string;
  /** The inverse of `getUri`. */
  getPath(uri: string): string;
};

/** Appends in amortised constant time by doubling the capacity of the underlying buffer. */
function appendToBuffer(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const length = head.length + tail.length;
  const hasCapacity = head.byteOffset === 0 && head.buffer.byteLength >= length;
  const bytes = new Uint8Array(hasCapacity ? head.buffer : new ArrayBuffer(length + head.length), 0, length);
  if (!hasCapacity) bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}

export function createMemoryFileStorage(files = new Map<string, Uint8Array>()): MemoryFileStorage {
  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file exists at ${path}`);
    return bytes;
  }

  function listTree(path: string): string[] {
    return files.has(path) ? [path] : [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  function removeTree(path: string): void {
    for (const filePath of listTree(path)) files.delete(filePath);
  }

  const storage: MemoryFileStorage = {
    files,
    rootUri: "memory://container/",
    getUri: (path) => `${storage.rootUri}${path}`,
    getPath: (uri) => uri.replace(storage.rootUri, ""),
    // Like iOS, it rejects text that is not valid UTF-8.
    readText: async (path) => new TextDecoder("utf-8", { fatal: true }).decode(getBytes(path)),
    readBytes: async (path) => getBytes(path).slice(),
    getSize: async (path) => files.get(path)?.length ?? null,
    remove: async (path) => removeTree(path),
    moveFromUri: (sourceUri, destinationPath) => storage.move(storage.getPath(sourceUri), destinationPath),

    async writeText(path, text) {
      files.set(path, new TextEncoder().encode(text));
    },

    async appendBytes(path, bytes) {
      files.set(path, appendToBuffer(files.get(path) ?? new Uint8Array(), bytes));
    },

    async move(sourcePath, destinationPath) {
      const sourceFilePaths = listTree(sourcePath);
      if (sourceFilePaths.length === 0) throw new Error(`Nothing exists at ${sourcePath}`);
      removeTree(destinationPath);
      for (const filePath of sourceFilePaths) {
        files.set(`${destinationPath}${filePath.slice(sourcePath.length)}`, getBytes(filePath));
        files.delete(filePath);
      }
    },

    async listNames(directoryPath) {
      const relativePaths = listTree(directoryPath).map((filePath) =>
        filePath.slice(directoryPath.length + 1),
      );
      return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, "")))].filter(
        Boolean,
      );
    },
  };
  return storage;
}

import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStorage } from "../types/deviceServices";

const READ_CHUNK_BYTES = 2 ** 20;

function resolveSegments(path: string): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split("/");
  if (rootName === "documents") return [Paths.document, ...segments];
  if (rootName === "cache") return [Paths.cache, ...segments];
  throw new Error(`path "${path}" must start with "documents" or "cache"`);
}

function getFile(path: string): File {
  return new File(...resolveSegments(path));
}

function getDirectory(path: string): Directory {
  return new Directory(...resolveSegments(path));
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  if (!file.parentDirectory.exists) file.parentDirectory.create({ intermediates: true });
  return file;
}

function removePath(path: string): void {
  [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
}

/** On Android, File.bytes holds a file twice in the Java heap, which a 100 MB import would exhaust. */
function readFileInChunks(file: File): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(file.size);
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const expoFileStorage: FileStorage = {
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => readFileInChunks(getFile(path)),
  writeText: async (path, text) => getWritableFile(path).write(text),
  remove: async (path) => removePath(path),
  getUri: (path) => getFile(path).uri,

  // A file handle reports a full disk; File.write with bytes can truncate silently on Android.
  async appendBytes(path, bytes) {
    const file = getWritableFile(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async move(sourcePath, destinationPath) {
    const destination = getWritableFile(destinationPath);
    const sourceDirectory = getDirectory(sourcePath);
    if (sourceDirectory.exists) await sourceDirectory.move(destination.parentDirectory, { overwrite: true });
    else await getFile(sourcePath).move(destination, { overwrite: true });
  },

  async moveFromUri(sourceUri, destinationPath) {
    await new File(sourceUri).move(getWritableFile(destinationPath), { overwrite: true });
  },

  async listNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
};

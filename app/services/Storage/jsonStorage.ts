import type { FileStorage } from "../../types/deviceServices";
import { ignoreError } from "../../utils/ignoreError";

const FORMAT_VERSION = 1;
const CORRUPT_SUFFIX = ".corrupt";

/** Returns the typed value of a file's `data`, or throws. */
export type DataParser<Data> = (data: unknown) => Data;

export class NewerFormatError extends Error {
  constructor(path: string, formatVersion: number) {
    super(`${path} has formatVersion ${formatVersion}; the newest supported is ${FORMAT_VERSION}`);
  }
}

export type JsonStorage = ReturnType<typeof createJsonStorage>;

/** Versioned JSON files that survive an interrupted write. `onCorruptFile` reports each quarantined path. */
export function createJsonStorage(fileStorage: FileStorage, onCorruptFile: (path: string) => void) {
  async function fileExists(path: string): Promise<boolean> {
    return (await fileStorage.getSize(path)) !== null;
  }

  async function quarantineFile(path: string): Promise<void> {
    let corruptPath = `${path}${CORRUPT_SUFFIX}`;
    for (let copyNumber = 2; await fileExists(corruptPath); copyNumber++) {
      corruptPath = `${path}.${copyNumber}${CORRUPT_SUFFIX}`;
    }
    await fileStorage.move(path, corruptPath);
    onCorruptFile(path);
  }

  async function readOrQuarantineFile<Data>(
    path: string,
    parseData: DataParser<Data>,
  ): Promise<Data | undefined> {
    if (!(await fileExists(path))) return undefined;
    try {
      const { formatVersion, data } = JSON.parse(await fileStorage.readText(path));
      if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(path, formatVersion);
      return parseData(data);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      // An I/O failure rejects again here, so only a file with invalid content is quarantined.
      await fileStorage.readBytes(path);
      await quarantineFile(path);
      return undefined;
    }
  }

  return {
    /** Returns the file's data, else its backup's, else undefined. */
    async readFile<Data>(path: string, parseData: DataParser<Data>): Promise<Data | undefined> {
      const data = await readOrQuarantineFile(path, parseData);
      return data === undefined ? readOrQuarantineFile(`${path}.bak`, parseData) : data;
    },

    async writeFile(path: string, data: unknown): Promise<void> {
      const temporaryPath = `${path}.tmp`;
      try {
        await fileStorage.writeText(temporaryPath, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
      } catch (error) {
        await fileStorage.remove(temporaryPath).catch(ignoreError);
        throw error;
      }
      if (await fileExists(path)) await fileStorage.move(path, `${path}.bak`);
      await fileStorage.move(temporaryPath, path);
    },

    /** Removes the backup first, so that an interruption cannot restore an older version. */
    async removeFile(path: string): Promise<void> {
      await fileStorage.remove(`${path}.bak`);
      await fileStorage.remove(path);
    },

    /** Returns the sorted paths of the JSON files, including those of which only the backup exists. */
    async listFiles(directoryPath: string): Promise<string[]> {
      const names = (await fileStorage.listNames(directoryPath)).map((name) => name.replace(/\.bak$/, ""));
      const jsonNames = new Set(names.filter((name) => name.endsWith(".json")));
      return [...jsonNames].sort().map((name) => `${directoryPath}/${name}`);
    },

    async hasCorruptFile(directoryPath: string): Promise<boolean> {
      return (await fileStorage.listNames(directoryPath)).some((name) => name.endsWith(CORRUPT_SUFFIX));
    },
  };
}

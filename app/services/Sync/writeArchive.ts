import type { ExportPart } from "../../domain/Sync/planExportParts";
import { countEntries } from "../../domain/Sync/syncRecords";
import type { DeviceServices } from "../../types/deviceServices";
import { RECORD_TYPES, type SyncRecords } from "../../types/sync";
import { splitIntoChunks } from "../../utils/collections";
import { computeSha256Hex } from "../../utils/computeSha256Hex";
import type { TaskControl } from "../Files/taskControl";
import { writeZip, type ZipEntry } from "../Files/writeZip";
import { getVoyagePath } from "../Storage/storagePaths";
import { ARCHIVE_FORMAT, MANIFEST_NAME, type Header, type IndexedFile, type Manifest } from "./archiveFormat";

interface ArchiveFile {
  name: string;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Bounds the time for which compressing or validating one file blocks the UI. */
const RECORDS_PER_FILE = 500;

function createJsonFile(name: string, value: unknown): ArchiveFile {
  return { name, readBytes: async () => new TextEncoder().encode(JSON.stringify(value)) };
}

function createRecordFiles(records: SyncRecords): ArchiveFile[] {
  return RECORD_TYPES.flatMap((recordType) =>
    splitIntoChunks<unknown>(records[recordType], RECORDS_PER_FILE).map((chunk, index) =>
      createJsonFile(`records/${recordType}-${index + 1}.json`, { [recordType]: chunk }),
    ),
  );
}

/** Writes `part` as a zip at `path`. The manifest comes last, because it holds the other files' checksums. */
export function writeArchive(
  { fileStorage, cryptoProvider }: Pick<DeviceServices, "fileStorage" | "cryptoProvider">,
  path: string,
  { payload, photoNames, number, count }: ExportPart,
  task: TaskControl,
): Promise<void> {
  const { formatVersion, kind, exportedAt, voyage, records } = payload;
  const header: Header = { kind, exportedAt, voyage, part: { number, count } };
  const headerFile = createJsonFile("header.json", header);
  const recordFiles = createRecordFiles(records);
  const photoFiles = photoNames.map((name) => ({
    name,
    readBytes: () => fileStorage.readBytes(getVoyagePath(voyage.id, name)),
  }));
  const writtenFiles = new Map<string, IndexedFile>();

  function createIndexedEntry({ name, readBytes }: ArchiveFile): ZipEntry {
    async function readContent(): Promise<Uint8Array> {
      const bytes = await readBytes();
      const sha256 = await computeSha256Hex(cryptoProvider, bytes);
      writtenFiles.set(name, { name, byteCount: bytes.length, sha256 });
      return bytes;
    }
    return { name, readContent };
  }

  function getIndexedFile({ name }: ArchiveFile): IndexedFile {
    const indexedFile = writtenFiles.get(name);
    if (!indexedFile) throw new Error(`${name} must be written before the manifest`);
    return indexedFile;
  }

  function buildManifest(): Manifest {
    return {
      format: ARCHIVE_FORMAT,
      formatVersion,
      recordCount: countEntries(records),
      headerFile: getIndexedFile(headerFile),
      recordFiles: recordFiles.map(getIndexedFile),
      photoFiles: photoFiles.map(getIndexedFile),
    };
  }

  const entries = [headerFile, ...recordFiles, ...photoFiles].map(createIndexedEntry);
  entries.push({ name: MANIFEST_NAME, readContent: () => JSON.stringify(buildManifest(), null, 2) });
  return writeZip(fileStorage, path, entries, task);
}

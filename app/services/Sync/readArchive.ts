import {
  MAX_IMPORT_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_ENTRY_BYTES,
} from "../../constants/syncLimits";
import { ImportRefusedError } from "../../domain/Sync/importRefusal";
import { combineRecords, countEntries } from "../../domain/Sync/syncRecords";
import {
  checkFormatVersion,
  checkPayloadInvariants,
  checkRecordCount,
  parseImportData,
} from "../../domain/Sync/validatePayload";
import type { DeviceServices, FileStorage } from "../../types/deviceServices";
import { syncRecordsSchema, type ImportSource, type SyncRecords } from "../../types/sync";
import { sumValues } from "../../utils/collections";
import { computeSha256Hex } from "../../utils/computeSha256Hex";
import { ignoreError } from "../../utils/ignoreError";
import { advanceTask, type TaskControl } from "../Files/taskControl";
import { TEMPORARY_DIRECTORY } from "../Storage/storagePaths";
import {
  headerSchema,
  MANIFEST_NAME,
  manifestSchema,
  type IndexedFile,
  type Manifest,
} from "./archiveFormat";
import { openZip, type EntryReader } from "./openZip";

const IMPORT_PATH = `${TEMPORARY_DIRECTORY}/import.zip`;

/** Reads and removes the picker's copy of a file. One over the size limit is refused unread. */
async function consumePickedFile(fileStorage: FileStorage, uri: string): Promise<Uint8Array> {
  try {
    await fileStorage.moveFromUri(uri, IMPORT_PATH);
    const byteCount = (await fileStorage.getSize(IMPORT_PATH)) ?? 0;
    if (byteCount > MAX_IMPORT_FILE_BYTES)
      throw new ImportRefusedError("fileTooLarge", `byteCount is ${byteCount}`);
    return await fileStorage.readBytes(IMPORT_PATH);
  } finally {
    await fileStorage.remove(IMPORT_PATH).catch(ignoreError);
  }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new ImportRefusedError("damaged", String(error));
  }
}

/** Applies the limits to the declared sizes, before anything else is unpacked. */
function checkLimits({ recordCount, headerFile, recordFiles, photoFiles }: Manifest): void {
  checkRecordCount(recordCount);
  const files = [headerFile, ...recordFiles, ...photoFiles];
  const unpackedByteCount = sumValues(files, ({ byteCount }) => byteCount);
  if (unpackedByteCount > MAX_UNPACKED_BYTES) {
    throw new ImportRefusedError("unpackedTooLarge", `unpackedByteCount is ${unpackedByteCount}`);
  }
  const largeFile = files.find(({ byteCount }) => byteCount > MAX_UNPACKED_ENTRY_BYTES);
  if (largeFile)
    throw new ImportRefusedError("entryTooLarge", `${largeFile.name} has ${largeFile.byteCount} bytes`);
}

async function readManifest(readEntry: EntryReader): Promise<Manifest> {
  const data = parseJson(await readEntry(MANIFEST_NAME, MAX_UNPACKED_ENTRY_BYTES));
  parseImportData(manifestSchema.pick({ format: true }), data, "foreignFormat");
  checkFormatVersion(data);
  const manifest = parseImportData(manifestSchema, data, "damaged");
  checkLimits(manifest);
  return manifest;
}

/**
 * Validates the whole archive that the document picker copied to `uri`, and changes no record.
 * Throws ImportRefusedError. Photos are verified one at a time and unpacked again when they are copied.
 */
export async function readArchive(
  { fileStorage, cryptoProvider }: Pick<DeviceServices, "fileStorage" | "cryptoProvider">,
  uri: string,
  task: TaskControl,
): Promise<ImportSource> {
  const readEntry = await openZip(await consumePickedFile(fileStorage, uri));
  const { formatVersion, recordCount, headerFile, recordFiles, photoFiles } = await readManifest(readEntry);
  const fileCount = 1 + recordFiles.length + photoFiles.length;
  let verifiedFileCount = 0;

  async function readVerifiedFile({ name, byteCount, sha256 }: IndexedFile): Promise<Uint8Array> {
    const bytes = await readEntry(name, byteCount);
    if ((await computeSha256Hex(cryptoProvider, bytes)) !== sha256) {
      throw new ImportRefusedError("damaged", `${name} does not match its sha256`);
    }
    await advanceTask(task, ++verifiedFileCount / fileCount);
    return bytes;
  }

  const { part, ...header } = parseImportData(
    headerSchema,
    parseJson(await readVerifiedFile(headerFile)),
    "invalidRecords",
  );
  const chunks: SyncRecords[] = [];
  for (const file of recordFiles) {
    chunks.push(
      parseImportData(syncRecordsSchema, parseJson(await readVerifiedFile(file)), "invalidRecords"),
    );
  }
  const payload = { formatVersion, ...header, records: combineRecords(chunks) };
  checkPayloadInvariants(payload);
  if (countEntries(payload.records) !== recordCount) {
    throw new ImportRefusedError("damaged", `the record files do not hold recordCount ${recordCount}`);
  }

  for (const file of photoFiles) await readVerifiedFile(file);
  const photoReaders = new Map(
    photoFiles.map(({ name, byteCount }) => [name, () => readEntry(name, byteCount)]),
  );
  return { payload, photoReaders, part };
}

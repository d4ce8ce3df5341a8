import type { DeviceServices } from "../../types/deviceServices";
import { ignoreError } from "../../utils/ignoreError";
import { TEMPORARY_DIRECTORY } from "../Storage/storagePaths";
import { buildFileName } from "./buildFileName";
import { advanceTask, type TaskControl } from "./taskControl";
import { writeZip, type ZipEntry } from "./writeZip";

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

const MIME_TYPES = {
  zip: "application/zip",
  pdf: "application/pdf",
  csv: "text/csv",
  gpx: "application/gpx+xml",
};

type ExportServices = Pick<DeviceServices, "fileStorage" | "fileSharer">;

interface ExportFile {
  /** For example `[voyage.name, "trip report"]`. */
  nameParts: readonly string[];
  extension: keyof typeof MIME_TYPES;
  /** The file is a further part of the previous export, whose files therefore stay. */
  continuesExport?: boolean;
  writeFile(path: string): Promise<void>;
}

/**
 * Writes a temporary file and opens the share sheet. On Android the receiver can still be reading it
 * afterwards, so it is removed by the next export, by a failure or cancellation, or at start-up.
 */
export async function shareExport(
  { fileStorage, fileSharer }: ExportServices,
  file: ExportFile,
  task: TaskControl,
): Promise<void> {
  const path = `${EXPORT_DIRECTORY}/${buildFileName(file.nameParts, file.extension)}`;
  try {
    await fileStorage.remove(file.continuesExport ? path : EXPORT_DIRECTORY);
    await file.writeFile(path);
    await advanceTask(task, 1);
    await fileSharer.shareFile(fileStorage.getUri(path), MIME_TYPES[file.extension]);
  } catch (error) {
    await fileStorage.remove(EXPORT_DIRECTORY).catch(ignoreError);
    throw error;
  }
}

export function shareZip(
  services: ExportServices,
  nameParts: readonly string[],
  entries: readonly ZipEntry[],
  task: TaskControl,
): Promise<void> {
  const writeFile = (path: string) => writeZip(services.fileStorage, path, entries, task);
  return shareExport(services, { nameParts, extension: "zip", writeFile }, task);
}

export function sharePdf(
  services: ExportServices & Pick<DeviceServices, "pdfRenderer">,
  nameParts: readonly string[],
  html: string,
  task: TaskControl,
): Promise<void> {
  const writeFile = async (path: string) =>
    services.fileStorage.moveFromUri(await services.pdfRenderer.renderPdf(html), path);
  return shareExport(services, { nameParts, extension: "pdf", writeFile }, task);
}

import { planExportParts, type ExportPart } from "../../domain/Sync/planExportParts";
import { getPhotoNames } from "../../domain/Sync/syncRecords";
import { toShipDate, toShipTime } from "../../domain/Time/shipTime";
import type { DeviceServices, FileStorage } from "../../types/deviceServices";
import type { SyncKind, SyncPayload } from "../../types/sync";
import { splitIntoChunks } from "../../utils/collections";
import { shareExport } from "../Files/shareExport";
import { yieldToUi, type TaskControl } from "../Files/taskControl";
import { getVoyagePath } from "../Storage/storagePaths";
import { writeArchive } from "./writeArchive";

const PHOTOS_PER_YIELD = 100;

const KIND_FILE_NAMES: Record<SyncKind, string> = {
  traveller: "sightings",
  guide: "for travellers",
  team: "team",
  journey: "journey",
};

/** Plans the export of `payload` with every photo of its sightings that is on this device. */
export async function planExportWithPhotos(
  fileStorage: FileStorage,
  payload: SyncPayload,
): Promise<ExportPart[]> {
  const photoSizes = new Map<string, number>();
  for (const photoNames of splitIntoChunks(getPhotoNames(payload.records.sightings), PHOTOS_PER_YIELD)) {
    for (const photoName of photoNames) {
      const byteCount = await fileStorage.getSize(getVoyagePath(payload.voyage.id, photoName));
      if (byteCount) photoSizes.set(photoName, byteCount);
    }
    await yieldToUi();
  }
  return planExportParts(payload, photoSizes);
}

function getNameParts({ payload: { kind, voyage, exportedAt }, number, count }: ExportPart): string[] {
  return [
    voyage.name,
    KIND_FILE_NAMES[kind],
    toShipDate(voyage.utcOffsets, exportedAt),
    toShipTime(voyage.utcOffsets, exportedAt).replace(":", ""),
    count > 1 ? `part ${number} of ${count}` : "",
  ];
}

export function shareExportPart(
  services: Pick<DeviceServices, "fileStorage" | "fileSharer" | "cryptoProvider">,
  part: ExportPart,
  task: TaskControl,
): Promise<void> {
  return shareExport(
    services,
    {
      nameParts: getNameParts(part),
      extension: "zip",
      continuesExport: part.number > 1,
      writeFile: (path) => writeArchive(services, path, part, task),
    },
    task,
  );
}

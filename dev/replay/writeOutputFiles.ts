import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { TEMPORARY_DIRECTORY } from "../../app/services/Storage/storagePaths";
import { planExportWithPhotos } from "../../app/services/Sync/exportArchive";
import { writeArchive } from "../../app/services/Sync/writeArchive";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import type { SyncKind } from "../../app/types/sync";
import type { ReplayDevice } from "./replayDevice";
import { writeReportFiles } from "./writeReportFiles";

const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/replay.zip`;

/** Writes `${basePath}.zip`, and any further parts as `${basePath}-2.zip` and so on. */
async function writeSyncFiles({ services, stores }: ReplayDevice, kind: SyncKind, basePath: string) {
  const { fileStorage, clock } = services;
  const payload = buildExportPayload(stores, kind, clock.getInstant());
  for (const part of await planExportWithPhotos(fileStorage, payload)) {
    await writeArchive(services, ARCHIVE_PATH, part, UNOBSERVED_TASK);
    const suffix = part.number === 1 ? "" : `-${part.number}`;
    copyFileSync(fileURLToPath(fileStorage.getUri(ARCHIVE_PATH)), `${basePath}${suffix}.zip`);
  }
}

/** Writes the exports of the active voyage through the app's services. */
export async function writeOutputFiles(device: ReplayDevice, outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  await writeSyncFiles(device, "team", path.join(outputDirectory, "sync"));
  await writeSyncFiles(device, "journey", path.join(outputDirectory, "journey"));
  await writeReportFiles(device, outputDirectory);
}

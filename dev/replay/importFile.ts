import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { ImportRefusedError, REFUSAL_TITLE } from "../../app/domain/Sync/importRefusal";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { readArchive } from "../../app/services/Sync/readArchive";
import { prepareImport } from "../../app/stores/Sync/prepareImport";
import type { FileStorage } from "../../app/types/deviceServices";
import type { Voyage } from "../../app/types/voyage";
import type { ReplayDevice } from "./replayDevice";

/** Like the document picker, it returns the URI of a copy, which the import consumes. */
function copyFileToCache(fileStorage: FileStorage, filePath: string): string {
  const uri = fileStorage.getUri("cache/picked.zip");
  mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
  writeFileSync(fileURLToPath(uri), readFileSync(filePath));
  return uri;
}

/**
 * Replayed voyages share one `createdAt`, so the app's merge would select either by a random device id.
 * This keeps the ship time of `stored` and covers the dates of both.
 */
function combineVoyageFields(stored: Voyage, incoming: Voyage) {
  return {
    utcOffsets: stored.utcOffsets,
    startDate: stored.startDate < incoming.startDate ? stored.startDate : incoming.startDate,
    endDate: stored.endDate && incoming.endDate && [stored.endDate, incoming.endDate].sort().at(-1),
  };
}

/** Imports `filePath` with the preview's defaults, and returns whether it went into the active voyage. */
export async function importFile({ services, stores }: ReplayDevice, filePath: string): Promise<boolean> {
  try {
    const source = await readArchive(
      services,
      copyFileToCache(services.fileStorage, filePath),
      UNOBSERVED_TASK,
    );
    const { applyImport, defaultOptions } = await prepareImport(services.fileStorage, stores, source);
    const storedVoyage = stores.voyages.getState().voyages.find(({ id }) => id === defaultOptions.voyageId);
    await applyImport(defaultOptions, UNOBSERVED_TASK);
    if (storedVoyage)
      await stores.voyages.updateVoyage(
        storedVoyage.id,
        combineVoyageFields(storedVoyage, source.payload.voyage),
      );
    return stores.voyages.getState().activeVoyage?.id === defaultOptions.voyageId;
  } catch (cause) {
    if (!(cause instanceof ImportRefusedError)) throw cause;
    throw new Error(`${filePath}: ${REFUSAL_TITLE}\n${cause.explanation}`, { cause });
  }
}

import { createSyncFields } from "../../domain/Records/syncFields";
import { getPhoneOffset } from "../../domain/Time/shipTime";
import {
  getVoyageDirectory,
  getVoyagePath,
  TRASH_DIRECTORY,
  VOYAGES_DIRECTORY,
} from "../../services/Storage/storagePaths";
import { voyageSchema, type Voyage } from "../../types/voyage";
import { ignoreError } from "../../utils/ignoreError";
import type { StoreContext } from "../storeContext";

const VOYAGE_FILE_NAME = "voyage.json";
const EPOCH = new Date(0).toISOString();

/** Keeps a voyage's records reachable. Its `updatedAt` is the epoch, so any imported copy replaces it. */
function buildRecoveredVoyage({ services, getEditContext }: StoreContext, voyageId: string): Voyage {
  const { now, deviceId } = getEditContext();
  return {
    ...createSyncFields(voyageId, { now: EPOCH, deviceId }),
    name: "Recovered voyage",
    startDate: now.slice(0, 10),
    utcOffsets: [getPhoneOffset(services.clock)],
    linkedVoyageIds: [],
  };
}

export async function readVoyages(context: StoreContext): Promise<Voyage[]> {
  const { services, jsonStorage } = context;
  const voyages: Voyage[] = [];
  for (const voyageId of await services.fileStorage.listNames(VOYAGES_DIRECTORY)) {
    const voyage = await jsonStorage.readFile(getVoyagePath(voyageId, VOYAGE_FILE_NAME), voyageSchema.parse);
    if (voyage) {
      voyages.push(voyage);
    } else if (await jsonStorage.hasCorruptFile(getVoyageDirectory(voyageId))) {
      voyages.push(buildRecoveredVoyage(context, voyageId));
    }
  }
  return voyages;
}

export function writeVoyage({ jsonStorage }: StoreContext, voyage: Voyage): Promise<void> {
  return jsonStorage.writeFile(getVoyagePath(voyage.id, VOYAGE_FILE_NAME), voyage);
}

/** One rename deletes the voyage, so an interruption never leaves part of it. */
export async function removeVoyageDirectory({ services }: StoreContext, voyageId: string): Promise<void> {
  const directory = getVoyageDirectory(voyageId);
  try {
    await services.fileStorage.move(directory, `${TRASH_DIRECTORY}/${voyageId}`);
  } catch {
    // A full disk has no space for TRASH_DIRECTORY, and deleting a voyage is how the user frees some.
    await services.fileStorage.remove(directory);
  }
  await services.fileStorage.remove(TRASH_DIRECTORY).catch(ignoreError);
}

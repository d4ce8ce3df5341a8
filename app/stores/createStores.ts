import { createStore } from "zustand/vanilla";
import { createJsonStorage } from "../services/Storage/jsonStorage";
import { DOCUMENTS_DIRECTORY, TEMPORARY_DIRECTORY, TRASH_DIRECTORY } from "../services/Storage/storagePaths";
import type { DeviceServices } from "../types/deviceServices";
import { siteEditSchema } from "../types/landingSite";
import type { PositionFix } from "../types/position";
import { ignoreError } from "../utils/ignoreError";
import { createTaskQueue } from "../utils/taskQueue";
import { createRecordStore } from "./createRecordStore";
import { createSettingsStore } from "./createSettingsStore";
import { createGuideStore } from "./Guide/createGuideStore";
import type { StoreContext } from "./storeContext";
import { createPositionStore } from "./Tracking/createPositionStore";
import { createVoyageStore } from "./Voyage/createVoyageStore";

export type Stores = ReturnType<typeof createStores>;

/** Creates all app state. An entry point calls it once and shares the result with the background task. */
export function createStores(services: DeviceServices) {
  const recovery = createStore(() => ({ hasCorruptFile: false }));
  const jsonStorage = createJsonStorage(services.fileStorage, () =>
    recovery.setState({ hasCorruptFile: true }),
  );
  const writeQueue = createTaskQueue();
  const settings = createSettingsStore({ services, jsonStorage, writeQueue });
  const context: StoreContext = {
    services,
    jsonStorage,
    writeQueue,
    getEditContext: () => ({ now: services.clock.getInstant(), deviceId: settings.getState().deviceId }),
  };
  const voyages = createVoyageStore(context, settings);
  const siteEdits = createRecordStore(context, siteEditSchema, {
    filePath: `${DOCUMENTS_DIRECTORY}/landing-sites.json`,
  });
  const position = createPositionStore(services, settings, voyages);
  const guide = createGuideStore(services, settings);
  let loadPromise: Promise<void> | null = null;

  async function readStoredState(): Promise<void> {
    await services.fileStorage.remove(TRASH_DIRECTORY).catch(ignoreError);
    await services.fileStorage.remove(TEMPORARY_DIRECTORY).catch(ignoreError);
    const hasLaunchedBefore = await settings.loadSettings();
    // The iOS keychain outlives an uninstall, so a new installation can find an old PIN.
    if (!hasLaunchedBefore) await guide.clearPin().catch(ignoreError);
    await Promise.all([guide.loadPinState(), siteEdits.loadRecords(), voyages.loadVoyages()]);
    await position.startMonitoring();
  }

  /** Loads once, however often it is called. After a failure, the next call tries again. */
  function loadStores(): Promise<void> {
    loadPromise ??= readStoredState().catch((error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  /** The body of the background location task, which can run before loading and with no UI mounted. */
  async function receiveBackgroundFixes(fixes: readonly PositionFix[]): Promise<void> {
    await loadStores();
    for (const fix of fixes) await position.receiveFix(fix);
  }

  return { settings, voyages, siteEdits, position, guide, recovery, loadStores, receiveBackgroundFixes };
}

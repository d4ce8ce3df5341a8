import { createStore } from "zustand/vanilla";

import { DOCUMENTS_DIRECTORY } from "../services/Storage/storagePaths";
import { settingsSchema, type Settings } from "../types/settings";
import type { StoreContext } from "./storeContext";

const SETTINGS_PATH = `${DOCUMENTS_DIRECTORY}/settings.json`;

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore({
  services,
  jsonStorage,
  writeQueue,
}: Omit<StoreContext, "getEditContext">) {
  const store = createStore<Settings>(() => ({
    deviceId: services.cryptoProvider.createUuid(),
    outdoorMode: false,
    units: "nautical",
    activeVoyageId: null,
    trackingEnabled: false,
    backgroundTrackingEnabled: false,
    dismissedOffsetMinutes: null,
    hasGuidePin: false,
    biometricEnabled: false,
    guideName: "",
  }));

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return writeQueue.enqueue(async () => {
      await jsonStorage.writeFile(SETTINGS_PATH, { ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  return {
    ...store,
    updateSettings,

    /** Returns false if no settings were ever stored, which identifies the first launch. */
    async loadSettings(): Promise<boolean> {
      const storedSettings = await jsonStorage.readFile(SETTINGS_PATH, settingsSchema.parse);
      if (!storedSettings) return jsonStorage.hasCorruptFile(DOCUMENTS_DIRECTORY);
      store.setState(storedSettings);
      return true;
    },

    /** Applies `changes` at once, for switches that must work on a full disk. Rejects if they are not stored. */
    applySettings(changes: Partial<Settings>): Promise<void> {
      store.setState(changes);
      return updateSettings({});
    },
  };
}

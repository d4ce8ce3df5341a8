import { createStore } from "zustand/vanilla";
import { advanceSyncFields, createSyncFields } from "../../domain/Records/syncFields";
import { getVoyageDirectory } from "../../services/Storage/storagePaths";
import type { RecordContent } from "../../types/record";
import type { Track } from "../../types/track";
import { voyageSchema, type Voyage } from "../../types/voyage";
import { ignoreError } from "../../utils/ignoreError";
import type { SettingsStore } from "../createSettingsStore";
import type { StoreContext } from "../storeContext";
import { createTrackStore } from "../Tracking/createTrackStore";
import { createVoyageRecords, loadVoyageRecords, type VoyageRecords } from "./createVoyageRecords";
import { readVoyages, removeVoyageDirectory, writeVoyage } from "./voyageFiles";

interface VoyageState {
  voyages: readonly Voyage[];
  activeVoyage: Voyage | null;
  /** The active voyage's stores. Without an active voyage they are empty and must not be written. */
  activeRecords: VoyageRecords;
}

/** The settings that end when the active voyage changes. */
const VOYAGE_SETTINGS_RESET = { trackingEnabled: false, dismissedOffsetMinutes: null };

export type VoyageStore = ReturnType<typeof createVoyageStore>;

export function createVoyageStore(context: StoreContext, settings: SettingsStore) {
  const { services, writeQueue, getEditContext } = context;
  const noActiveVoyage = { activeVoyage: null, activeRecords: createVoyageRecords(context, "none") };
  const store = createStore<VoyageState>(() => ({ voyages: [], ...noActiveVoyage }));

  function getVoyage(voyageId: string): Voyage {
    const voyage = store.getState().voyages.find(({ id }) => id === voyageId);
    if (!voyage) throw new Error(`No voyage has id ${voyageId}`);
    return voyage;
  }

  function isActive(voyageId: string): boolean {
    return store.getState().activeVoyage?.id === voyageId;
  }

  /** Stores the voyage that `buildVoyage` returns in the write queue, with its sync fields unchanged. */
  function putVoyage(buildVoyage: () => Voyage): Promise<Voyage> {
    return writeQueue.enqueue(async () => {
      const voyage = voyageSchema.parse(buildVoyage());
      await writeVoyage(context, voyage);
      store.setState(({ voyages, activeVoyage }) => ({
        voyages: [...voyages.filter(({ id }) => id !== voyage.id), voyage],
        activeVoyage: isActive(voyage.id) ? voyage : activeVoyage,
      }));
      return voyage;
    });
  }

  /** Returns the live stores of the active voyage, or loads those of another. */
  async function openRecords(voyageId: string): Promise<VoyageRecords> {
    if (isActive(voyageId)) return store.getState().activeRecords;
    return writeQueue.enqueue(() => loadVoyageRecords(context, voyageId));
  }

  async function activateVoyage(voyageId: string): Promise<void> {
    if (isActive(voyageId)) return;
    const activeRecords = await openRecords(voyageId);
    await settings.updateSettings({ activeVoyageId: voyageId, ...VOYAGE_SETTINGS_RESET });
    store.setState({ activeVoyage: getVoyage(voyageId), activeRecords });
  }

  async function deleteVoyage(voyageId: string): Promise<void> {
    const wasActive = isActive(voyageId);
    await writeQueue.enqueue(async () => {
      await removeVoyageDirectory(context, voyageId);
      const voyages = store.getState().voyages.filter(({ id }) => id !== voyageId);
      store.setState(wasActive ? { voyages, ...noActiveVoyage } : { voyages });
    });
    // A write that was queued behind the deletion, such as a fix, creates the directory again.
    await writeQueue
      .enqueue(() => services.fileStorage.remove(getVoyageDirectory(voyageId)))
      .catch(ignoreError);
    // A failure is harmless: loading ignores an activeVoyageId without a voyage.
    if (wasActive)
      await settings.updateSettings({ activeVoyageId: null, ...VOYAGE_SETTINGS_RESET }).catch(ignoreError);
  }

  return {
    ...store,
    putVoyage,
    openRecords,
    activateVoyage,
    deleteVoyage,

    /** Reads every voyage's own record, and the other records of the active voyage only. */
    async loadVoyages(): Promise<void> {
      const voyages = await readVoyages(context);
      const activeVoyage = voyages.find(({ id }) => id === settings.getState().activeVoyageId);
      if (!activeVoyage) return store.setState({ voyages });
      store.setState({ voyages, activeVoyage, activeRecords: await openRecords(activeVoyage.id) });
    },

    /** Creates a voyage and makes it the active one. */
    async createVoyage(content: RecordContent<Voyage>): Promise<Voyage> {
      const voyageId = services.cryptoProvider.createUuid();
      const voyage = await putVoyage(() => ({ ...content, ...createSyncFields(voyageId, getEditContext()) }));
      try {
        await activateVoyage(voyageId);
      } catch (error) {
        // Otherwise a retry from the form would create the voyage twice.
        await deleteVoyage(voyageId).catch(ignoreError);
        throw error;
      }
      return voyage;
    },

    updateVoyage(voyageId: string, changes: Partial<RecordContent<Voyage>>): Promise<Voyage> {
      return putVoyage(() => {
        const voyage = getVoyage(voyageId);
        return { ...voyage, ...changes, ...advanceSyncFields(voyage, getEditContext()) };
      });
    },

    /** Reads the track of any voyage without its other records. */
    async readTrack(voyageId: string): Promise<Track> {
      const { utcOffsets } = getVoyage(voyageId);
      if (isActive(voyageId)) return store.getState().activeRecords.track.getTrack(utcOffsets);
      const track = createTrackStore(context, voyageId);
      await writeQueue.enqueue(track.loadPoints);
      return track.getTrack(utcOffsets);
    },
  };
}

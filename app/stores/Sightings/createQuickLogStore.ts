import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../constants/units";
import { getFreshPosition } from "../../domain/Sightings/sightingPosition";
import type { RecordContent } from "../../types/record";
import type { Sighting } from "../../types/sighting";
import { getOrCreate } from "../../utils/getOrCreate";
import type { ActionContext } from "../actionContext";
import { getActiveRecords, getSightingAuthor } from "../selectors";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

export type QuickSighting = RecordContent<Sighting> & { id: string };

interface QuickLogState {
  /** Saved in the last 5 seconds, oldest first. */
  undoableSightings: readonly QuickSighting[];
  /** Their write failed. They keep their time and position for a retry. */
  unsavedSightings: readonly QuickSighting[];
}

const UNDO_TIMEOUT_MS = 5 * SECOND_MS;

export type QuickLogStore = ReturnType<typeof createQuickLogStore>;

const storesByVoyage = new WeakMap<VoyageRecords, QuickLogStore>();

/** Returns the active voyage's store. It outlives the screen, so that locking keeps `unsavedSightings`. */
export function getQuickLogStore(context: ActionContext): QuickLogStore {
  return getOrCreate(storesByVoyage, getActiveRecords(context.stores), () => createQuickLogStore(context));
}

export function createQuickLogStore({ services, stores }: ActionContext) {
  const { voyageId, sightings } = getActiveRecords(stores);
  const store = createStore<QuickLogState>(() => ({ undoableSightings: [], unsavedSightings: [] }));

  function appendSighting(listName: keyof QuickLogState, sighting: QuickSighting): void {
    store.setState((state) => ({ [listName]: [...state[listName], sighting] }));
  }

  function removeSighting(listName: keyof QuickLogState, sighting: QuickSighting): void {
    store.setState((state) => ({ [listName]: state[listName].filter(({ id }) => id !== sighting.id) }));
  }

  async function saveSighting(sighting: QuickSighting): Promise<void> {
    await sightings.saveSighting(sighting.id, sighting);
    appendSighting("undoableSightings", sighting);
    setTimeout(() => removeSighting("undoableSightings", sighting), UNDO_TIMEOUT_MS);
  }

  return {
    ...store,

    /** Never waits for a fix and never rejects: a failed write adds the sighting to `unsavedSightings`. */
    async logSighting(speciesId: string, count: number): Promise<void> {
      const observedAt = services.clock.getInstant();
      const sighting = {
        id: services.cryptoProvider.createUuid(),
        voyageId,
        speciesId,
        count,
        observedAt,
        photos: [],
        ...getFreshPosition(stores.position.getState().latestFix, observedAt),
        ...getSightingAuthor(stores),
      };
      try {
        await saveSighting(sighting);
      } catch {
        services.hapticFeedback.playPattern("error");
        appendSighting("unsavedSightings", sighting);
      }
    },

    /** Rejects at the first failure. The remaining sightings stay in `unsavedSightings`. */
    async retryUnsavedSightings(): Promise<void> {
      for (const sighting of store.getState().unsavedSightings) {
        await saveSighting(sighting);
        removeSighting("unsavedSightings", sighting);
      }
    },

    discardUnsavedSightings(): void {
      store.setState({ unsavedSightings: [] });
    },

    async undoLatestSighting(): Promise<void> {
      const sighting = store.getState().undoableSightings.at(-1);
      if (!sighting) return;
      await sightings.deleteSighting(sighting.id, "guide");
      removeSighting("undoableSightings", sighting);
    },
  };
}

import { useStore, type StoreApi } from "zustand";
import { useStores } from "../../contexts/AppContext";
import type { VoyageRecords } from "../../stores/Voyage/createVoyageRecords";

/** The active voyage's stores; empty ones if no voyage is active. */
export function useVoyageRecords(): VoyageRecords {
  return useStore(useStores().voyages, (state) => state.activeRecords);
}

/** Subscribes to a record store: `useRecords(useVoyageRecords().diary)`. */
export function useRecords<Item>(store: StoreApi<{ records: readonly Item[] }>): readonly Item[] {
  return useStore(store, (state) => state.records);
}

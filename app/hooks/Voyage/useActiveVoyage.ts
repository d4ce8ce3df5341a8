import { useStore } from "zustand";

import { useStores } from "../../contexts/AppContext";
import type { Voyage } from "../../types/voyage";

export function useActiveVoyage(): Voyage | null {
  return useStore(useStores().voyages, (state) => state.activeVoyage);
}

import { useMemo } from "react";

import { getSpeciesIds, isOwnSighting } from "../../domain/Sightings/selectSightings";
import type { Sighting } from "../../types/sighting";
import { useFocusedStore } from "../Common/useFocusedStore";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's sightings, imported ones included, in no particular order. */
export function useSightings(): readonly Sighting[] {
  return useRecords(useVoyageRecords().sightings);
}

/** Home and the dashboard stay mounted under Quick Log, and must not render for each tap. */
export function useOwnSightings(): readonly Sighting[] {
  const sightings = useFocusedStore(useVoyageRecords().sightings, (state) => state.records);
  return useMemo(() => sightings.filter(isOwnSighting), [sightings]);
}

export function useSeenSpeciesIds(): ReadonlySet<string> {
  const ownSightings = useOwnSightings();
  return useMemo(() => getSpeciesIds(ownSightings), [ownSightings]);
}

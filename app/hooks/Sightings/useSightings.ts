import { useMemo } from "react";

import { getSpeciesIds, isOwnSighting } from "../../domain/Sightings/selectSightings";
import type { Sighting } from "../../types/sighting";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's sightings, imported ones included, in no particular order. */
export function useSightings(): readonly Sighting[] {
  return useRecords(useVoyageRecords().sightings);
}

export function useOwnSightings(): readonly Sighting[] {
  const sightings = useSightings();
  return useMemo(() => sightings.filter(isOwnSighting), [sightings]);
}

export function useSeenSpeciesIds(): ReadonlySet<string> {
  const ownSightings = useOwnSightings();
  return useMemo(() => getSpeciesIds(ownSightings), [ownSightings]);
}

import { useState } from "react";
import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { useStores } from "../../contexts/AppContext";
import { selectQuickLogSpecies } from "../../domain/QuickLog/selectQuickLogSpecies";
import { findSpeciesRegion } from "../../domain/Species/findSpeciesRegion";
import { getLastKnownFix } from "../../stores/selectors";
import type { Species } from "../../types/species";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** Selects the tiles' species once per mount, so that no tile moves while the screen is open. */
export function useQuickLogSpecies(): readonly Species[] {
  const stores = useStores();
  const { sightings } = useVoyageRecords();
  const [species] = useState(() => {
    const fix = getLastKnownFix(stores);
    return selectQuickLogSpecies(
      SPECIES_CATALOG,
      sightings.getState().records,
      fix && findSpeciesRegion(fix),
    );
  });
  return species;
}

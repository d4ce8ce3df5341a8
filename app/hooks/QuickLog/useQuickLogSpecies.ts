import { useState } from "react";

import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { useStores } from "../../contexts/AppContext";
import { selectQuickLogSpecies } from "../../domain/QuickLog/quickLogTiles";
import { findSpeciesRegion } from "../../domain/Species/findSpeciesRegion";
import type { Species } from "../../types/species";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** Selects the tiles' species once per mount, so that no tile moves while the screen is open. */
export function useQuickLogSpecies(): readonly Species[] {
  const { position } = useStores();
  const { sightings, track } = useVoyageRecords();
  const [species] = useState(() => {
    const fix = position.getState().latestFix ?? track.getState().points.at(-1);
    return selectQuickLogSpecies(
      SPECIES_CATALOG,
      sightings.getState().records,
      fix && findSpeciesRegion(fix),
    );
  });
  return species;
}

import { useMemo } from "react";
import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { listLikelySpecies } from "../../domain/Identification/localOccurrence";
import { useLocality } from "./useLocality";

/** Without a region, the list holds the species that voyages meet most often, and `title` says so. */
export function useLikelySpecies() {
  const locality = useLocality();
  const likelySpecies = useMemo(() => listLikelySpecies(SPECIES_CATALOG, locality), [locality]);
  return { title: locality.region ? "Likely here" : "Often seen", likelySpecies, locality };
}

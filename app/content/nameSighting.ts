import type { NamedSighting, Sighting } from "../types/sighting";
import { findSpecies, getSightingName } from "./speciesCatalog";

/** Every export takes its scientific names from here, so none can report an aggregate as one species. */
export function findExportedTaxon(speciesId: string | undefined): NamedSighting["taxon"] {
  const species = findSpecies(speciesId);
  return species?.isSpeciesAggregate ? undefined : species;
}

export function nameSighting(sighting: Sighting): NamedSighting {
  return {
    ...sighting,
    name: getSightingName(sighting),
    group: findSpecies(sighting.speciesId)?.group,
    taxon: findExportedTaxon(sighting.speciesId),
  };
}

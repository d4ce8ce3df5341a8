import type { IdentifiableSpecies, SpeciesTraits } from "../types/identification";
import { getSpecies } from "./speciesCatalog";
import speciesTraits from "./speciesTraits.json";

// identificationContent.test.ts checks the file against the catalogue and the questions.
const traitsBySpeciesId = speciesTraits as Record<string, SpeciesTraits>;

export const IDENTIFIABLE_SPECIES: readonly IdentifiableSpecies[] = Object.entries(traitsBySpeciesId).map(
  ([speciesId, traits]) => ({ ...getSpecies(speciesId), traits }),
);

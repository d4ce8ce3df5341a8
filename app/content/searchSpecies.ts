import { createNameSearch } from "../domain/Search/createNameSearch";
import { SPECIES_CATALOG } from "./speciesCatalog";

export const searchSpecies = createNameSearch(SPECIES_CATALOG, (species) => [
  species.commonName,
  species.scientificName,
  ...species.alternateNames,
  ...species.scientificSynonyms,
]);

import type { Species } from "../types/species";
import { indexById } from "../utils/collections";
import fish from "./species/fish.json";
import invertebrates from "./species/invertebrate.json";
import others from "./species/other.json";
import penguins from "./species/penguin.json";
import seabirds from "./species/seabird.json";
import seals from "./species/seal.json";
import whales from "./species/whale.json";

// speciesContent.test.ts checks these files against speciesSchema.
const speciesRecords = [
  ...penguins,
  ...seabirds,
  ...seals,
  ...whales,
  ...fish,
  ...invertebrates,
  ...others,
] as Species[];

/** In `encounterRank` order. */
export const SPECIES_CATALOG: readonly Species[] = speciesRecords.sort(
  (first, second) => first.encounterRank - second.encounterRank,
);

const speciesById = indexById(SPECIES_CATALOG);

export function findSpecies(speciesId: string | null | undefined): Species | undefined {
  return speciesId ? speciesById.get(speciesId) : undefined;
}

export function getSpecies(speciesId: string): Species {
  const species = findSpecies(speciesId);
  if (!species) throw new Error(`No species has id "${speciesId}"`);
  return species;
}

/** The name under which a sighting is shown. An imported `speciesId` can be missing from this catalogue. */
export function getSightingName(sighting: { speciesId?: string; unknownDescription?: string }): string {
  return (
    findSpecies(sighting.speciesId)?.commonName ??
    sighting.unknownDescription ??
    sighting.speciesId ??
    "Unknown"
  );
}

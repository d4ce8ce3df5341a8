import type { Sighting } from "../../types/sighting";
import { compareStrings } from "../../utils/collections";
import { countAnimals, groupSightingsBySpecies } from "../Sightings/selectSightings";

export interface Tally {
  /** Largest count first. */
  species: { speciesId: string; count: number }[];
  unknownAnimalCount: number;
}

export function tallySightings(sightings: readonly Sighting[]): Tally {
  const sightingsBySpeciesId = groupSightingsBySpecies(sightings);
  const species = [...sightingsBySpeciesId]
    .flatMap(([speciesId, group]) =>
      speciesId === undefined ? [] : [{ speciesId, count: countAnimals(group) }],
    )
    .sort((first, second) => second.count - first.count || compareStrings(first.speciesId, second.speciesId));
  return { species, unknownAnimalCount: countAnimals(sightingsBySpeciesId.get(undefined)) };
}

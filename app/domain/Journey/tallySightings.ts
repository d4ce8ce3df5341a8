import type { Sighting } from "../../types/sighting";
import { compareStrings, groupByKey, sumValues } from "../../utils/collections";

export interface Tally {
  /** Largest count first. */
  species: { speciesId: string; count: number }[];
  unknownAnimalCount: number;
}

function sumCounts(sightings: readonly Sighting[] = []): number {
  return sumValues(sightings, ({ count }) => count);
}

export function tallySightings(sightings: readonly Sighting[]): Tally {
  const sightingsBySpeciesId = groupByKey(sightings, ({ speciesId }) => speciesId);
  const species = [...sightingsBySpeciesId]
    .flatMap(([speciesId, group]) =>
      speciesId === undefined ? [] : [{ speciesId, count: sumCounts(group) }],
    )
    .sort((first, second) => second.count - first.count || compareStrings(first.speciesId, second.speciesId));
  return { species, unknownAnimalCount: sumCounts(sightingsBySpeciesId.get(undefined)) };
}

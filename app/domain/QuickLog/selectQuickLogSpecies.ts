import type { Sighting } from "../../types/sighting";
import type { Species, SpeciesRegion } from "../../types/species";
import { groupSightingsBySpecies } from "../Sightings/selectSightings";

const TILE_COUNT = 24;

/** Orders by number of sightings, then the species of `region` before the others, then by `encounterRank`. */
export function selectQuickLogSpecies(
  catalog: readonly Species[],
  sightings: readonly Sighting[],
  region: SpeciesRegion | undefined,
): Species[] {
  const sightingsBySpeciesId = groupSightingsBySpecies(sightings);
  const countSightings = ({ id }: Species) => sightingsBySpeciesId.get(id)?.length ?? 0;
  const getRegionOrder = ({ regions }: Species) => (region && regions.includes(region) ? 0 : 1);
  return [...catalog]
    .sort(
      (first, second) =>
        countSightings(second) - countSightings(first) ||
        getRegionOrder(first) - getRegionOrder(second) ||
        first.encounterRank - second.encounterRank,
    )
    .slice(0, TILE_COUNT);
}

import type { Locality } from "../../types/identification";
import type { LandingSite } from "../../types/landingSite";
import type { Coordinates } from "../../types/position";
import type { Species } from "../../types/species";
import { findNearestItem } from "../Geo/distance";

const MAX_SITE_DISTANCE_M = 20_000;
const LIKELY_SPECIES_COUNT = 30;
/** Flattens the top of the ranking: rank 1 is about twice as likely as rank 12, not twelve times. */
const RANK_OFFSET = 10;
const OUT_OF_RANGE_PENALTY = 4;

export function findNearbySite(
  sites: readonly LandingSite[],
  position: Coordinates,
): LandingSite | undefined {
  return findNearestItem(sites, position, MAX_SITE_DISTANCE_M);
}

export function isBreedingNearby(species: Species, { site }: Locality): boolean {
  return site?.breedingSpeciesIds.includes(species.id) ?? false;
}

export function isOutOfRange(species: Species, locality: Locality): boolean {
  if (!locality.region || isBreedingNearby(species, locality)) return false;
  return !species.regions.includes(locality.region);
}

/** How unlikely `species` is at `locality`, as a negative log weight. A local breeder counts as rank 0. */
export function calculateRarityPenalty(species: Species, locality: Locality): number {
  const rank = isBreedingNearby(species, locality) ? 0 : species.encounterRank;
  return Math.log(rank + RANK_OFFSET) + (isOutOfRange(species, locality) ? OUT_OF_RANGE_PENALTY : 0);
}

/** Returns the species to expect at `locality`, the most likely first. Ties keep the order of `catalog`. */
export function listLikelySpecies(catalog: readonly Species[], locality: Locality): Species[] {
  return catalog
    .filter((species) => !isOutOfRange(species, locality))
    .sort(
      (first, second) => calculateRarityPenalty(first, locality) - calculateRarityPenalty(second, locality),
    )
    .slice(0, LIKELY_SPECIES_COUNT);
}

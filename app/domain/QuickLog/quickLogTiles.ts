import type { Sighting } from "../../types/sighting";
import type { Species, SpeciesRegion } from "../../types/species";
import type { CalendarDate, UtcOffset } from "../../types/time";
import { groupByKey } from "../../utils/collections";
import { addDays } from "../Time/calendar";
import { toShipDate } from "../Time/shipTime";

const TILE_COUNT = 24;

/** Orders by number of sightings, then the species of `region` before the others, then by `encounterRank`. */
export function selectQuickLogSpecies(
  catalog: readonly Species[],
  sightings: readonly Sighting[],
  region: SpeciesRegion | undefined,
): Species[] {
  const sightingsBySpeciesId = groupByKey(sightings, ({ speciesId }) => speciesId);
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

/** Runs after every tap, so a string comparison first excludes the sightings that no UTC offset puts on `date`. */
export function selectSightingsOnDate(
  sightings: readonly Sighting[],
  utcOffsets: readonly UtcOffset[],
  date: CalendarDate,
): Sighting[] {
  const previousDate = addDays(date, -1);
  return sightings.filter(
    ({ observedAt }) => observedAt >= previousDate && toShipDate(utcOffsets, observedAt) === date,
  );
}

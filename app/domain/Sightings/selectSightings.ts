import type { Sighting } from "../../types/sighting";
import type { CalendarDate, UtcOffset } from "../../types/time";
import { compareStrings, groupByKey } from "../../utils/collections";
import { toShipDate } from "../Time/shipTime";

export function isOwnSighting(sighting: Sighting): boolean {
  return sighting.origin === "local";
}

export function getSpeciesIds(sightings: readonly Sighting[]): Set<string> {
  return new Set(sightings.map(({ speciesId }) => speciesId).filter((speciesId) => speciesId !== undefined));
}

/** Earliest first. Ties break on the id, so that every device gets the same order. */
export function compareByObservationTime(first: Sighting, second: Sighting): number {
  return compareStrings(first.observedAt, second.observedAt) || compareStrings(first.id, second.id);
}

/** Groups by date in ship time. Days, and the sightings of each, are ordered latest first. */
export function groupSightingsByDay(
  sightings: readonly Sighting[],
  utcOffsets: readonly UtcOffset[],
): Map<CalendarDate, Sighting[]> {
  const latestFirst = [...sightings].sort((first, second) =>
    compareStrings(second.observedAt, first.observedAt),
  );
  return groupByKey(latestFirst, ({ observedAt }) => toShipDate(utcOffsets, observedAt));
}

import type { Sighting } from "../../types/sighting";
import type { CalendarDate, UtcOffset } from "../../types/time";
import { compareStrings, groupByKey, sumValues } from "../../utils/collections";
import { addDays } from "../Time/calendar";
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

export function compareLatestFirst(first: Sighting, second: Sighting): number {
  return compareStrings(second.observedAt, first.observedAt);
}

/** Groups by date in ship time. Days, and the sightings of each, are ordered latest first. */
export function groupSightingsByDay(
  sightings: readonly Sighting[],
  utcOffsets: readonly UtcOffset[],
): Map<CalendarDate, Sighting[]> {
  const latestFirst = [...sightings].sort(compareLatestFirst);
  return groupByKey(latestFirst, ({ observedAt }) => toShipDate(utcOffsets, observedAt));
}

export function countAnimals(sightings: readonly Sighting[] = []): number {
  return sumValues(sightings, ({ count }) => count);
}

/** Unidentified sightings have the key undefined. */
export function groupSightingsBySpecies(sightings: readonly Sighting[]): Map<string | undefined, Sighting[]> {
  return groupByKey(sightings, ({ speciesId }) => speciesId);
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

import type { ReportSighting, SpeciesTotal } from "../../types/reportModel";
import type { NamedSighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";
import { compareStrings } from "../../utils/collections";
import { getOrCreate } from "../../utils/getOrCreate";
import { findExcludedDuplicates } from "../Duplicates/encounters";
import { compareByObservationTime } from "../Sightings/selectSightings";
import { createShareableSightingFilter } from "../Voyage/voyageDates";

/** Earliest first. The fields are an allowlist: photo names and device ids stay out of the report. */
export function listReportSightings(sightings: readonly NamedSighting[], voyage: Voyage): ReportSighting[] {
  const isShareable = createShareableSightingFilter(voyage);
  const countedIds = findExcludedDuplicates(sightings);
  return [...sightings].sort(compareByObservationTime).map((sighting) => ({
    id: sighting.id,
    observedAt: sighting.observedAt,
    speciesId: sighting.speciesId,
    commonName: sighting.name,
    scientificName: sighting.taxon?.scientificName,
    group: sighting.group,
    count: sighting.count,
    ...(isShareable(sighting) && { lat: sighting.lat, lon: sighting.lon, accuracyM: sighting.accuracyM }),
    note: sighting.note,
    loggedBy: sighting.loggedBy,
    guideName: sighting.guideName,
    duplicateOfId: countedIds.get(sighting.id),
  }));
}

export function isIdentified({ speciesId }: SpeciesTotal): boolean {
  return speciesId !== undefined;
}

/** One total per species, largest first, then one per description of the unidentified sightings. */
export function calculateSpeciesTotals(sightings: readonly ReportSighting[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const { speciesId, commonName, scientificName, group, count } of sightings) {
    const createTotal = () => ({
      speciesId,
      commonName,
      scientificName,
      group,
      sightingCount: 0,
      totalCount: 0,
    });
    const total = getOrCreate(totals, speciesId ?? `unidentified ${commonName.toLowerCase()}`, createTotal);
    total.sightingCount++;
    total.totalCount += count;
  }
  return [...totals.values()].sort(
    (first, second) =>
      Number(isIdentified(second)) - Number(isIdentified(first)) ||
      second.totalCount - first.totalCount ||
      compareStrings(first.commonName, second.commonName),
  );
}

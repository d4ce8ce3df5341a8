import type { Coordinates } from "../../types/position";
import type { NamedSighting } from "../../types/sighting";
import { findExcludedDuplicates } from "../Duplicates/encounters";
import { hasCoordinates } from "../Geo/distance";
import { compareByObservationTime } from "../Sightings/selectSightings";

export type OmissionReason = "duplicate" | "unidentified" | "notBird" | "speciesAggregate" | "noPosition";

export interface OpenSelection<Fields = unknown> {
  /** Earliest first. */
  records: (NamedSighting & Coordinates & Fields)[];
  /** Each omitted sighting is counted under one reason. */
  omissions: { reason: OmissionReason; count: number }[];
}

/**
 * Every open format omits duplicates and sightings without a position. `getFormatFields` returns what one
 * format needs besides, or the reason why the sighting does not qualify.
 */
export function selectOpenRecords<Fields extends object>(
  sightings: readonly NamedSighting[],
  getFormatFields: (sighting: NamedSighting) => Fields | OmissionReason,
): OpenSelection<Fields> {
  const duplicates = findExcludedDuplicates(sightings);
  const records: OpenSelection<Fields>["records"] = [];
  const omittedCounts = new Map<OmissionReason, number>();

  function countOmission(reason: OmissionReason): void {
    omittedCounts.set(reason, (omittedCounts.get(reason) ?? 0) + 1);
  }

  for (const sighting of [...sightings].sort(compareByObservationTime)) {
    const result = duplicates.has(sighting.id) ? "duplicate" : getFormatFields(sighting);
    if (typeof result === "string") countOmission(result);
    else if (hasCoordinates(sighting)) records.push({ ...sighting, ...result });
    else countOmission("noPosition");
  }
  return { records, omissions: [...omittedCounts].map(([reason, count]) => ({ reason, count })) };
}

import { selectCountedSighting } from "../../domain/Duplicates/encounters";
import type { Sighting } from "../../types/sighting";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

/** Writes only the sightings whose `duplicateOfId` changes, so that the others keep their `updatedAt`. */
function updateMarks(
  { sightings }: VoyageRecords,
  sightingIds: readonly string[],
  getDuplicateOfId: (sighting: Sighting, group: readonly Sighting[]) => string | undefined,
): Promise<void> {
  return sightings.saveRecords(() => {
    const group = sightingIds.map(sightings.getRecord).filter((sighting) => sighting !== undefined);
    return group.flatMap((sighting) => {
      const duplicateOfId = getDuplicateOfId(sighting, group);
      return duplicateOfId === sighting.duplicateOfId ? [] : [{ ...sighting, duplicateOfId }];
    });
  });
}

/** Marks the sightings as one encounter, of which totals count only the highest count. */
export function markDuplicates(records: VoyageRecords, sightingIds: readonly string[]): Promise<void> {
  return updateMarks(records, sightingIds, (sighting, group) => {
    const countedSighting = selectCountedSighting(group);
    return sighting === countedSighting ? undefined : countedSighting.id;
  });
}

export function unmarkDuplicates(records: VoyageRecords, sightingIds: readonly string[]): Promise<void> {
  return updateMarks(records, sightingIds, () => undefined);
}

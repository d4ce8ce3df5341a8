import type { Sighting } from "../../types/sighting";
import { groupByKey } from "../../utils/collections";

/** Returns the sighting that counts for an encounter: the highest count, then the lowest id. */
export function selectCountedSighting(sightings: readonly Sighting[]): Sighting {
  return sightings.reduce((best, sighting) =>
    sighting.count > best.count || (sighting.count === best.count && sighting.id < best.id) ? sighting : best,
  );
}

/** A union-find structure over ids. */
function createDisjointSets() {
  const parentIds = new Map<string, string>();

  function findRoot(id: string): string {
    const pathIds: string[] = [];
    let rootId = id;
    for (let parentId = parentIds.get(id); parentId !== undefined; parentId = parentIds.get(parentId)) {
      pathIds.push(rootId);
      rootId = parentId;
    }
    for (const pathId of pathIds) parentIds.set(pathId, rootId);
    return rootId;
  }

  function mergeSets(firstId: string, secondId: string): void {
    const firstRootId = findRoot(firstId);
    const secondRootId = findRoot(secondId);
    if (firstRootId !== secondRootId) parentIds.set(firstRootId, secondRootId);
  }

  return { findRoot, mergeSets };
}

/**
 * Partitions `sightings` into encounters: the sightings of one species that `duplicateOfId` connects.
 * Later edits and merges can leave a chain, a cycle or a missing target, so the direction of a link is ignored.
 */
export function groupEncounters(sightings: readonly Sighting[]): Sighting[][] {
  const { findRoot, mergeSets } = createDisjointSets();
  for (const { id, duplicateOfId } of sightings) {
    if (duplicateOfId !== undefined) mergeSets(id, duplicateOfId);
  }
  return [...groupByKey(sightings, ({ id, speciesId }) => `${findRoot(id)} ${speciesId}`).values()];
}

/** Maps the id of each sighting that totals exclude to the id of the one that counts in its place. */
export function findExcludedDuplicates(sightings: readonly Sighting[]): Map<string, string> {
  const sharedEncounters = groupEncounters(sightings).filter((encounter) => encounter.length > 1);
  return new Map(
    sharedEncounters.flatMap((encounter) => {
      const countedId = selectCountedSighting(encounter).id;
      return encounter.filter(({ id }) => id !== countedId).map(({ id }) => [id, countedId] as const);
    }),
  );
}

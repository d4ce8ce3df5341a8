import { SPECIES_CATALOG } from "../../content/speciesCatalog";

export function formatSeenCount(seenCount: number): string {
  const speciesCount = SPECIES_CATALOG.length;
  return seenCount > 0 ? `${seenCount} of ${speciesCount} seen` : `${speciesCount} to discover`;
}

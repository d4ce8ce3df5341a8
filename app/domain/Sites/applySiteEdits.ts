import type { LandingSite } from "../../types/landingSite";
import { indexById } from "../../utils/collections";

/** Returns `bundledSites` with the edited copies in their place, followed by the added sites. */
export function applySiteEdits(
  bundledSites: readonly LandingSite[],
  siteEdits: readonly LandingSite[],
): LandingSite[] {
  return [...indexById([...bundledSites, ...siteEdits]).values()];
}

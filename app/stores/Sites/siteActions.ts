import type { LandingSite } from "../../types/landingSite";
import type { Stores } from "../createStores";

/** Stores an added site, or the edited copy that overrides the bundled site `siteId`. */
export async function saveSite(
  { siteEdits }: Stores,
  siteId: string,
  content: Omit<LandingSite, "id">,
): Promise<void> {
  await siteEdits.addRecord(content, siteId);
}

/** Restores a bundled site, or deletes an added one. The tombstone does the same on other devices. */
export function removeSiteEdit({ siteEdits }: Stores, siteId: string): Promise<void> {
  return siteEdits.deleteRecord(siteId, { role: "guide" });
}

import { useMemo } from "react";

import { BUNDLED_SITES } from "../../content/bundledSites";
import { useStores } from "../../contexts/AppContext";
import { applySiteEdits } from "../../domain/Sites/applySiteEdits";
import type { LandingSite } from "../../types/landingSite";
import { useRecords } from "../Voyage/useVoyageRecords";

export function useLandingSites(): readonly LandingSite[] {
  const siteEdits = useRecords(useStores().siteEdits);
  return useMemo(() => applySiteEdits(BUNDLED_SITES, siteEdits), [siteEdits]);
}

export function useLandingSite(siteId: string | undefined): LandingSite | undefined {
  return useLandingSites().find(({ id }) => id === siteId);
}

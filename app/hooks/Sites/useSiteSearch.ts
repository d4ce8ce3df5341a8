import { useMemo, useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { createSiteSearch } from "../../domain/Sites/createSiteSearch";
import { useLandingSites } from "./useLandingSites";

/** Searches the sites. `origin` is the last known position at mount, so that rows never move under a finger. */
export function useSiteSearch(query: string) {
  const { position, voyages } = useStores();
  const sites = useLandingSites();
  const [origin] = useState(
    () => position.getState().latestFix ?? voyages.getState().activeRecords.track.getState().points.at(-1),
  );
  const searchSites = useMemo(() => createSiteSearch(sites, origin), [sites, origin]);
  return { matches: searchSites(query), hasOrigin: origin !== undefined };
}

import { useMemo, useState } from "react";
import { useStores } from "../../contexts/AppContext";
import { createSiteSearch } from "../../domain/Sites/createSiteSearch";
import { getLastKnownFix } from "../../stores/selectors";
import { useLandingSites } from "./useLandingSites";

/** Searches the sites. `origin` is the last known position at mount, so that rows never move under a finger. */
export function useSiteSearch(query: string) {
  const stores = useStores();
  const sites = useLandingSites();
  const [origin] = useState(() => getLastKnownFix(stores));
  const searchSites = useMemo(() => createSiteSearch(sites, origin), [sites, origin]);
  return { matches: searchSites(query), hasOrigin: origin !== undefined };
}

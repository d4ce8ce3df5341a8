import type { LandingSite } from "../../types/landingSite";
import type { Coordinates } from "../../types/position";
import { sortByDistance } from "../Geo/distance";
import { createNameSearch } from "../Search/createNameSearch";

export interface SiteMatch {
  site: LandingSite;
  /** Absent without a position. */
  distanceM?: number;
  /** The nearest site, if it is within `MAX_SUGGESTION_DISTANCE_M`. */
  isSuggested: boolean;
}

const MAX_SUGGESTION_DISTANCE_M = 50_000;
const NAME_COLLATOR = new Intl.Collator("en-GB");

function orderSites(sites: readonly LandingSite[], origin: Coordinates | undefined): SiteMatch[] {
  if (!origin) {
    return [...sites]
      .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))
      .map((site) => ({ site, isSuggested: false }));
  }
  return sortByDistance(sites, origin).map(({ item, distanceM }, index) => ({
    site: item,
    distanceM,
    isSuggested: index === 0 && distanceM <= MAX_SUGGESTION_DISTANCE_M,
  }));
}

/** Returns a name search. Equally good matches are nearest to `origin` first, or alphabetical without it. */
export function createSiteSearch(sites: readonly LandingSite[], origin: Coordinates | undefined) {
  return createNameSearch(orderSites(sites, origin), ({ site }) => [site.name, ...site.alternateNames]);
}

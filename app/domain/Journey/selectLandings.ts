import type { LandingSite } from "../../types/landingSite";
import type { MapSite } from "../../types/map";
import type { ScheduleItem } from "../../types/schedule";
import { indexById } from "../../utils/collections";
import { compareStartTimes } from "../Schedule/scheduleOrder";

export interface Landing extends ScheduleItem {
  site?: LandingSite;
  /** The site's name, or the item's title if it has no site. */
  name: string;
}

/** Returns the landings that are marked done, earliest first. */
export function selectLandings(
  scheduleItems: readonly ScheduleItem[],
  sites: readonly LandingSite[],
): Landing[] {
  const sitesById = indexById(sites);
  return scheduleItems
    .filter(({ type, status }) => type === "landing" && status === "done")
    .sort(compareStartTimes)
    .map((item) => {
      const site = item.landingSiteId === undefined ? undefined : sitesById.get(item.landingSiteId);
      return { ...item, site, name: site?.name ?? item.title };
    });
}

export function markVisitedSites(
  sites: readonly LandingSite[],
  landings: readonly Landing[],
): (LandingSite & MapSite)[] {
  const visitedIds = new Set(landings.map(({ landingSiteId }) => landingSiteId));
  return sites.map((site) => ({ ...site, isVisited: visitedIds.has(site.id) }));
}

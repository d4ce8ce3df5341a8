import { METERS_PER_NAUTICAL_MILE } from "../../constants/units";
import type { LandingSite } from "../../types/landingSite";
import { findNearestItem } from "../Geo/distance";
import type { JourneyDay } from "./buildJourney";

const MAX_NEARBY_DISTANCE_M = 25 * METERS_PER_NAUTICAL_MILE;

/** Names a day after its landings, or else after where it ended. Empty for a day without either. */
export function formatDayTitle(
  { landings, lastPosition }: JourneyDay,
  sites: readonly LandingSite[],
): string {
  if (landings.length > 0) return [...new Set(landings.map(({ name }) => name))].join(" · ");
  if (!lastPosition) return "";
  const nearbySite = findNearestItem(sites, lastPosition, MAX_NEARBY_DISTANCE_M);
  return nearbySite ? `Near ${nearbySite.name}` : "At sea";
}

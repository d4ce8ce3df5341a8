import type { Units } from "../../types/settings";
import { buildCountStatistic, formatNumber } from "../../utils/formatText";
import { buildDistanceStatistic, formatLatitude } from "../Geo/formatGeo";
import type { Journey } from "./buildJourney";

/** The totals that head the Journey screen and the book. */
export function buildJourneyStatistics(
  { distanceM, tally, landingCount, southernmostLat }: Journey,
  units: Units,
) {
  return {
    distance: buildDistanceStatistic(distanceM, units),
    species: { value: formatNumber(tally.species.length), label: "Species" },
    landings: buildCountStatistic(landingCount, "Landing"),
    latitude: {
      value: southernmostLat === null ? "–" : formatLatitude(southernmostLat, 0),
      label: "Furthest south",
    },
  };
}

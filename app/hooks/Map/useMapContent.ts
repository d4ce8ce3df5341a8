import { useMemo } from "react";

import { hasCoordinates } from "../../domain/Geo/distance";
import { markVisitedSites } from "../../domain/Journey/selectLandings";
import { getTrackCorners } from "../../domain/Map/trackGeometry";
import type { MapSelection } from "../../types/map";
import { useLandings } from "../Journey/useLandings";
import { useSightings } from "../Sightings/useSightings";
import { useLandingSites } from "../Sites/useLandingSites";
import { useTrack } from "../Tracking/useTrack";

export type MapContent = ReturnType<typeof useMapContent>;

/** What the map shows. `sites` is ordered by which one is drawn where several crowd together. */
export function useMapContent({ sightingId, siteId }: MapSelection) {
  const trackDays = useTrack().days;
  const allSightings = useSightings();
  const landingSites = useLandingSites();
  const landings = useLandings();

  const sightings = useMemo(() => allSightings.filter(hasCoordinates), [allSightings]);
  const sites = useMemo(
    () =>
      markVisitedSites(landingSites, landings).sort(
        (first, second) =>
          Number(second.id === siteId) - Number(first.id === siteId) ||
          Number(second.isVisited) - Number(first.isVisited) ||
          Number(second.hasSiteGuideline) - Number(first.hasSiteGuideline),
      ),
    [landingSites, landings, siteId],
  );

  return {
    trackDays,
    sightings,
    sites,
    selectedSighting: sightings.find(({ id }) => id === sightingId),
    selectedSite: sites.find(({ id }) => id === siteId),
    getVoyagePositions: () => [
      ...getTrackCorners(trackDays),
      ...sightings,
      ...sites.filter((site) => site.isVisited),
    ],
  };
}

import type { RouteDay } from "../../types/reportModel";
import type { Track, TrackDay } from "../../types/track";
import type { VoyageDates } from "../../types/voyage";
import { sumValues } from "../../utils/collections";
import { calculateDistanceM, normalizeLongitude } from "../Geo/distance";
import { getSimplifiedVertices, getTrackLines } from "../Map/trackGeometry";
import { isVoyageDate } from "../Time/calendar";
import { omitTripHome } from "../Voyage/voyageDates";

/** About 110 m, which is less than a pixel on the report's closest map. */
const TOLERANCE_DEG = 0.001;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(4));
}

/** The report leaves the ship, so it omits the days outside the voyage, which can show a home address. */
export function limitTrackToVoyage(track: Track, voyage: VoyageDates): Track {
  const datedDays = track.days.filter(({ date }) => isVoyageDate(voyage, date));
  const days = omitTripHome(voyage, datedDays, ({ southernmostLat }) => southernmostLat);
  return { days, distanceM: sumValues(days, ({ distanceM }) => distanceM) };
}

export function toRouteDay(day: TrackDay): RouteDay {
  const { date, distanceM, isPartlyEstimated, southernmostLat } = day;
  return {
    date,
    distanceM,
    isPartlyEstimated,
    southernmostLat,
    lines: getTrackLines(day).map((line) => ({
      isEstimated: line.isEstimated,
      positions: getSimplifiedVertices(line, TOLERANCE_DEG).map(([lon, lat]) => [
        roundDegrees(lat),
        roundDegrees(normalizeLongitude(lon)),
      ]),
    })),
  };
}

/** Restores the form that the maps draw, in which consecutive segments share an end point object. */
export function toTrackDay({ lines, ...day }: RouteDay): TrackDay {
  const segments = lines.flatMap(({ isEstimated, positions }) => {
    const points = positions.map(([lat, lon]) => ({ lat, lon }));
    return points.slice(1).map((end, index) => {
      const start = points[index] ?? end;
      return { start, end, date: day.date, distanceM: calculateDistanceM(start, end), isEstimated };
    });
  });
  return { ...day, segments };
}

import type { Coordinates } from "../../types/position";
import { normalizeLongitude } from "./distance";

/** Returns the position at `fraction` of the shorter straight line from `start` to `end`. */
export function interpolateCoordinates(start: Coordinates, end: Coordinates, fraction: number): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: normalizeLongitude(start.lon + normalizeLongitude(end.lon - start.lon) * fraction),
  };
}

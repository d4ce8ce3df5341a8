import type { GeoBounds } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { SpeciesRegion } from "../../types/species";
import { normalizeLongitude } from "../Geo/distance";

/** Approximate, overlapping bounds. The first match wins. */
const REGION_BOUNDS: readonly (GeoBounds & { region: SpeciesRegion })[] = [
  { region: "weddell", north: -63.1, south: -90, west: -58, east: 0 },
  { region: "weddell", north: -64.3, south: -90, west: -60.5, east: -58 },
  { region: "peninsula", north: -60.4, south: -90, west: -110, east: -40 },
  { region: "falklands", north: -45, south: -54, west: -66, east: -50 },
  { region: "drake", north: -45, south: -60.4, west: -110, east: -50 },
  { region: "south-georgia", north: -45, south: -63.1, west: -50, east: -20 },
  // The catalogue has no region for East Antarctica, whose wildlife is closest to the Ross Sea's.
  { region: "ross-sea", north: -60, south: -90, west: -180, east: 180 },
  { region: "subantarctic", north: -45, south: -60, west: -180, east: 180 },
];

/** Returns undefined north of 45°S. */
export function findSpeciesRegion({ lat, lon }: Coordinates): SpeciesRegion | undefined {
  const normalizedLon = normalizeLongitude(lon);
  return REGION_BOUNDS.find(
    ({ north, south, west, east }) =>
      lat <= north && lat >= south && normalizedLon >= west && normalizedLon <= east,
  )?.region;
}

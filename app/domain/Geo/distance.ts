import type { Coordinates } from "../../types/position";

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  "worklet";
  return (degrees * Math.PI) / 180;
}

/** Wraps `lon` into [−180, 180). */
export function normalizeLongitude(lon: number): number {
  "worklet";
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Returns the haversine distance. */
export function calculateDistanceM(start: Coordinates, end: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns `items` with their distances from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(items: readonly Item[], origin: Coordinates) {
  return items
    .map((item) => ({ item, distanceM: calculateDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function hasCoordinates<Item extends Partial<Coordinates>>(item: Item): item is Item & Coordinates {
  return item.lat !== undefined && item.lon !== undefined;
}

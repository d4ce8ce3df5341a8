import type { Coordinates } from "../../types/position";

export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(degrees: number): number {
  "worklet";
  return degrees * RADIANS_PER_DEGREE;
}

/** Wraps `lon` into [−180, 180). */
export function normalizeLongitude(lon: number): number {
  "worklet";
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Returns the haversine distance. It runs for every track point at launch, so it avoids calls and `**`. */
export function calculateDistanceM(start: Coordinates, end: Coordinates): number {
  const latitudeSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns `items` with their distances from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(items: readonly Item[], origin: Coordinates) {
  return items
    .map((item) => ({ item, distanceM: calculateDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the nearest of `items`, unless it is over `maxDistanceM` from `origin`. */
export function findNearestItem<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  maxDistanceM: number,
): Item | undefined {
  const [nearest] = sortByDistance(items, origin);
  return nearest && nearest.distanceM <= maxDistanceM ? nearest.item : undefined;
}

export function hasCoordinates<Item extends Partial<Coordinates>>(item: Item): item is Item & Coordinates {
  return item.lat !== undefined && item.lon !== undefined;
}

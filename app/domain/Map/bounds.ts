import type { GeoBounds } from "../../types/map";
import type { Coordinates } from "../../types/position";

/** Returns the equivalent of `lon` that is nearest to `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  "worklet";
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Unwraps each longitude from the one before, so that the bounds of a route across 180° stay local. */
export function calculateBounds(positions: readonly Coordinates[]): GeoBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  let lon = positions[0]?.lon ?? 0;
  for (const position of positions) {
    lon = unwrapLongitude(position.lon, lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (position.lat < bounds.south) bounds.south = position.lat;
    if (position.lat > bounds.north) bounds.north = position.lat;
  }
  return bounds;
}

export function getBoundsCenter({ west, south, east, north }: GeoBounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Tests `bounds`, moved east by `lonShift` degrees, against `visibleBounds`. */
export function intersectsBounds(bounds: GeoBounds, lonShift: number, visibleBounds: GeoBounds): boolean {
  return (
    bounds.west + lonShift <= visibleBounds.east &&
    bounds.east + lonShift >= visibleBounds.west &&
    bounds.south <= visibleBounds.north &&
    bounds.north >= visibleBounds.south
  );
}

// An equirectangular projection whose standard parallel is the viewport's centre latitude.
// The "worklet" directive lets gestures call a function on the UI thread; elsewhere it has no effect.
import type { Camera, GeoBounds, ScreenPoint, Size, Viewport } from "../../types/map";
import type { Coordinates } from "../../types/position";
import { EARTH_RADIUS_M, normalizeLongitude, toRadians } from "../Geo/distance";

export const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Returns pixels per degree of longitude (`x`) and of latitude (`y`). */
export function getPixelsPerDegree({ lat, zoom }: Omit<Camera, "lon">): ScreenPoint {
  "worklet";
  return { x: 2 ** zoom * Math.cos(toRadians(lat)), y: 2 ** zoom };
}

export function projectPosition(viewport: Viewport, { lat, lon }: Coordinates): ScreenPoint {
  "worklet";
  const scale = getPixelsPerDegree(viewport);
  return {
    x: viewport.width / 2 + normalizeLongitude(lon - viewport.lon) * scale.x,
    y: viewport.height / 2 - (lat - viewport.lat) * scale.y,
  };
}

export function getMetersPerPixel({ zoom }: Camera): number {
  return METERS_PER_DEGREE / 2 ** zoom;
}

export function getViewportBounds(viewport: Viewport): GeoBounds {
  const scale = getPixelsPerDegree(viewport);
  const halfWidthDeg = viewport.width / 2 / scale.x;
  const halfHeightDeg = viewport.height / 2 / scale.y;
  return {
    west: viewport.lon - halfWidthDeg,
    south: viewport.lat - halfHeightDeg,
    east: viewport.lon + halfWidthDeg,
    north: viewport.lat + halfHeightDeg,
  };
}

/** Pixels drawn beyond each edge of the interactive map. Android allocates a bitmap for the whole drawing. */
export const OVERSCAN = 80;

export function addOverscan(viewport: Viewport): Viewport {
  return { ...viewport, width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN };
}

export function containsPoint({ width, height }: Size, { x, y }: ScreenPoint): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

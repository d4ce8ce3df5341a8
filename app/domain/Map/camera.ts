import type { Camera, Padding, ScreenPoint, Size, Viewport } from "../../types/map";
import type { Coordinates } from "../../types/position";
import { clamp } from "../../utils/clamp";
import { calculateBounds, getBoundsCenter } from "./bounds";
import { getPixelsPerDegree, METERS_PER_DEGREE, projectPosition } from "./projection";

/** The coastline's median segment is 520 m, so a narrower viewport shows no more detail. */
const MIN_VIEWPORT_WIDTH_KM = 5;
const MAX_VIEWPORT_WIDTH_KM = 6000;
/** The projection collapses as its standard parallel approaches a pole. */
const MAX_CENTER_LAT = 80;

/** Cape Horn to Marguerite Bay: what a map shows when it has nothing else to fit. */
const DEFAULT_POSITIONS = [
  { lat: -54.5, lon: -70 },
  { lat: -68, lon: -54 },
];

function getZoomForWidth(widthKm: number, { width }: Size): number {
  "worklet";
  return Math.log2((width * METERS_PER_DEGREE) / (widthKm * 1000));
}

export function getZoomRange(size: Size) {
  "worklet";
  return {
    minZoom: getZoomForWidth(MAX_VIEWPORT_WIDTH_KM, size),
    maxZoom: getZoomForWidth(MIN_VIEWPORT_WIDTH_KM, size),
  };
}

/** Returns the camera that shows `position` at `offset` pixels from the centre of the viewport. */
function anchorCamera(position: Coordinates, offset: ScreenPoint, zoom: number): Camera {
  "worklet";
  const lat = clamp(position.lat + offset.y / 2 ** zoom, -MAX_CENTER_LAT, MAX_CENTER_LAT);
  return { lat, lon: position.lon - offset.x / getPixelsPerDegree({ lat, zoom }).x, zoom };
}

/** Moves the map's content by `translation` pixels. */
export function panCamera(camera: Camera, translation: ScreenPoint): Camera {
  "worklet";
  return anchorCamera(camera, translation, camera.zoom);
}

/** Changes the zoom and keeps the position under `focus` where it is. */
export function zoomCamera(camera: Camera, size: Size, zoomChange: number, focus: ScreenPoint): Camera {
  "worklet";
  const { minZoom, maxZoom } = getZoomRange(size);
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  const scale = getPixelsPerDegree(camera);
  const position = { lat: camera.lat - offset.y / scale.y, lon: camera.lon + offset.x / scale.x };
  return anchorCamera(position, offset, clamp(camera.zoom + zoomChange, minZoom, maxZoom));
}

/** Returns the transform, about its centre, that aligns a drawing of `drawnViewport` with `camera`. */
export function getDrawingTransform(drawnViewport: Viewport, camera: Camera) {
  "worklet";
  const translation = projectPosition({ ...camera, width: 0, height: 0 }, drawnViewport);
  const scale = getPixelsPerDegree(camera);
  const drawnScale = getPixelsPerDegree(drawnViewport);
  return {
    translateX: translation.x,
    translateY: translation.y,
    scaleX: scale.x / drawnScale.x,
    scaleY: scale.y / drawnScale.y,
  };
}

/** True once a gesture has moved half the viewport's width or doubled the scale, and should not wait for its end. */
export function hasLeftDrawing(drawnViewport: Viewport, camera: Camera): boolean {
  "worklet";
  const { translateX, translateY } = getDrawingTransform(drawnViewport, camera);
  return (
    Math.abs(translateX) > drawnViewport.width / 2 ||
    Math.abs(translateY) > drawnViewport.width / 2 ||
    Math.abs(camera.zoom - drawnViewport.zoom) > 1
  );
}

export function createPadding(margin: number): Padding {
  return { top: margin, right: margin, bottom: margin, left: margin };
}

/** Returns the camera that shows `position` in the middle of the area inside `padding`. */
export function centerCamera(position: Coordinates, zoom: number, padding: Padding): Camera {
  const offset = { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
  return anchorCamera(position, offset, zoom);
}

export interface FitOptions {
  padding: Padding;
  /** The narrowest result, which decides the scale for a single position. */
  minWidthKm?: number;
}

/** Returns the closest camera that shows all of `positions` inside the padding. */
export function fitCamera(
  positions: readonly Coordinates[],
  size: Size,
  { padding, minWidthKm = MIN_VIEWPORT_WIDTH_KM }: FitOptions,
): Camera {
  const bounds = calculateBounds(positions.length > 0 ? positions : DEFAULT_POSITIONS);
  const center = getBoundsCenter(bounds);
  const innerWidth = Math.max(size.width - padding.left - padding.right, size.width / 4);
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, size.height / 4);
  const fitCameraAtParallel = (lat: number) => {
    const pixelsPerDegree = Math.min(
      innerWidth / ((bounds.east - bounds.west) * getPixelsPerDegree({ lat, zoom: 0 }).x),
      innerHeight / (bounds.north - bounds.south),
    );
    const zoom = clamp(
      Math.log2(pixelsPerDegree),
      getZoomRange(size).minZoom,
      getZoomForWidth(minWidthKm, size),
    );
    return centerCamera(center, zoom, padding);
  };
  // Uneven padding moves the standard parallel, so the first result only estimates it.
  return fitCameraAtParallel(fitCameraAtParallel(center.lat).lat);
}

/** Rounds the centre to about a pixel, so that a position that barely moves causes no new drawing. */
export function snapCamera({ lat, lon, zoom }: Camera): Camera {
  const snapAngle = (degrees: number) => Math.round(degrees * 2 ** zoom) / 2 ** zoom;
  return { lat: snapAngle(lat), lon: snapAngle(lon), zoom };
}

import type { Viewport } from "../../types/map";
import { normalizeLongitude } from "../Geo/distance";
import { formatLatitude, formatLongitude } from "../Geo/formatGeo";
import { getPixelsPerDegree, getViewportBounds } from "./projection";
import { formatPolyline } from "./svgPath";

const STEPS_IN_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1200, 1800];
const MAX_STEP_IN_MINUTES = 3600;
const MIN_LINE_SPACING = 96;

export interface GraticuleLine {
  degrees: number;
  label: string;
}

function listLines(
  [minDegrees, maxDegrees]: [number, number],
  pixelsPerDegree: number,
  formatAngle: typeof formatLatitude,
): GraticuleLine[] {
  const step =
    STEPS_IN_MINUTES.find((minutes) => (minutes / 60) * pixelsPerDegree >= MIN_LINE_SPACING) ??
    MAX_STEP_IN_MINUTES;
  const lines: GraticuleLine[] = [];
  for (
    let minutes = Math.ceil((minDegrees * 60) / step) * step;
    minutes <= maxDegrees * 60;
    minutes += step
  ) {
    const degrees = minutes / 60;
    lines.push({ degrees, label: formatAngle(normalizeLongitude(degrees), 0).replace("00′", "") });
  }
  return lines;
}

/** Returns the visible parallels and meridians at round intervals, and SVG path data for them. */
export function buildGraticule(viewport: Viewport) {
  const scale = getPixelsPerDegree(viewport);
  const { west, south, east, north } = getViewportBounds(viewport);
  const parallels = listLines([Math.max(south, -90), Math.min(north, 90)], scale.y, formatLatitude);
  const meridians = listLines([west, east], scale.x, formatLongitude);
  const path = [
    ...parallels
      .map(({ degrees }) => (north - degrees) * scale.y)
      .map((y) =>
        formatPolyline([
          [0, y],
          [viewport.width, y],
        ]),
      ),
    ...meridians
      .map(({ degrees }) => (degrees - west) * scale.x)
      .map((x) =>
        formatPolyline([
          [x, 0],
          [x, viewport.height],
        ]),
      ),
  ].join("");
  return { parallels, meridians, path };
}

import { clipPolyline } from "lineclip";

import type { Viewport } from "../../types/map";
import type { TrackDay } from "../../types/track";
import { sumValues } from "../../utils/collections";
import { intersectsBounds, unwrapLongitude } from "./bounds";
import { getPixelsPerDegree, getViewportBounds } from "./projection";
import { formatPolyline } from "./svgPath";
import { getDayGeometry, getSimplifiedLines } from "./trackGeometry";

const MAX_TRACK_VERTEX_COUNT = 2000;
/** Tried in turn until the track is within its vertex count. */
const TOLERANCES_PX = [1, 2, 4, 8, 16, 32];
/** Keeps the round caps of clipped lines out of view. */
const CLIP_MARGIN = 8;

function projectVisibleLines(days: readonly TrackDay[], viewport: Viewport, toleranceDeg: number) {
  const scale = getPixelsPerDegree(viewport);
  const visibleBounds = getViewportBounds(viewport);
  const { west, north } = visibleBounds;

  return days.map(getDayGeometry).flatMap((geometry) => {
    const lonShift = unwrapLongitude(geometry.bounds.west, viewport.lon) - geometry.bounds.west;
    if (!intersectsBounds(geometry.bounds, lonShift, visibleBounds)) return [];

    return getSimplifiedLines(geometry, toleranceDeg).flatMap((line) =>
      clipPolyline(
        line.points.map(({ x, y }) => [(x + lonShift - west) * scale.x, (north - y) * scale.y]),
        [-CLIP_MARGIN, -CLIP_MARGIN, viewport.width + CLIP_MARGIN, viewport.height + CLIP_MARGIN],
      ).map((points) => ({ points, isEstimated: line.isEstimated })),
    );
  });
}

/** Returns SVG path data for the recorded and the estimated parts of the track. */
export function buildTrackPaths(days: readonly TrackDay[], viewport: Viewport) {
  let lines: ReturnType<typeof projectVisibleLines> = [];
  let vertexCount = 0;
  for (const tolerancePx of TOLERANCES_PX) {
    // A whole zoom level keeps the number of cached simplifications small.
    lines = projectVisibleLines(days, viewport, tolerancePx / 2 ** Math.round(viewport.zoom));
    vertexCount = sumValues(lines, ({ points }) => points.length);
    if (vertexCount <= MAX_TRACK_VERTEX_COUNT) break;
  }

  const formatLines = (isEstimated: boolean) =>
    lines.map((line) => (line.isEstimated === isEstimated ? formatPolyline(line.points) : "")).join("");
  return { recordedPath: formatLines(false), estimatedPath: formatLines(true), vertexCount };
}

import { clipPolyline } from "lineclip";

import type { Viewport } from "../../types/map";
import type { TrackDay } from "../../types/track";
import { sumValues } from "../../utils/collections";
import { intersectsBounds, unwrapLongitude } from "./bounds";
import { getPixelsPerDegree, getViewportBounds } from "./projection";
import { formatPolyline } from "./svgPath";
import { getSimplifiedVertices, getTrackLines } from "./trackGeometry";

const MAX_TRACK_VERTEX_COUNT = 2000;
/** Tried in turn until the track is within its vertex count. */
const TOLERANCES_PX = [1, 2, 4, 8, 16, 32];
/** Keeps the round caps of clipped lines out of view. */
const CLIP_MARGIN = 8;

/** Clips in degrees, so that only the vertices that are drawn need projecting. */
function clipVisibleLines(days: readonly TrackDay[], viewport: Viewport, toleranceDeg: number) {
  const clipBounds = getViewportBounds({
    ...viewport,
    width: viewport.width + 2 * CLIP_MARGIN,
    height: viewport.height + 2 * CLIP_MARGIN,
  });
  const { west, south, east, north } = clipBounds;

  return days.flatMap(getTrackLines).flatMap((line) => {
    const lonShift = unwrapLongitude(line.bounds.west, viewport.lon) - line.bounds.west;
    if (!intersectsBounds(line.bounds, lonShift, clipBounds)) return [];

    return clipPolyline(getSimplifiedVertices(line, toleranceDeg), [
      west - lonShift,
      south,
      east - lonShift,
      north,
    ]).map((vertices) => ({ vertices, lonShift, isEstimated: line.isEstimated }));
  });
}

/** Returns SVG path data for the recorded and the estimated parts of the track. */
export function buildTrackPaths(days: readonly TrackDay[], viewport: Viewport) {
  let lines: ReturnType<typeof clipVisibleLines> = [];
  let vertexCount = 0;
  for (const tolerancePx of TOLERANCES_PX) {
    // A whole zoom level keeps the number of cached simplifications small.
    lines = clipVisibleLines(days, viewport, tolerancePx / 2 ** Math.round(viewport.zoom));
    vertexCount = sumValues(lines, ({ vertices }) => vertices.length);
    if (vertexCount <= MAX_TRACK_VERTEX_COUNT) break;
  }

  const scale = getPixelsPerDegree(viewport);
  const { west, north } = getViewportBounds(viewport);
  const formatLines = (isEstimated: boolean) =>
    lines
      .filter((line) => line.isEstimated === isEstimated)
      .map(({ vertices, lonShift }) =>
        formatPolyline(
          vertices.map((vertex) => [(vertex[0] + lonShift - west) * scale.x, (north - vertex[1]) * scale.y]),
        ),
      )
      .join("");
  return { recordedPath: formatLines(false), estimatedPath: formatLines(true), vertexCount };
}

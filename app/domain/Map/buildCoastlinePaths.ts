import type { Viewport } from "../../types/map";
import type { VisibleRing } from "./coastlineTiles";
import { getPixelsPerDegree, getViewportBounds } from "./projection";
import { formatPolyline, PATH_UNITS_PER_PIXEL } from "./svgPath";

/** Returns SVG path data for the land's fill, and for its outline without the tile borders. */
export function buildCoastlinePaths(rings: readonly VisibleRing[], viewport: Viewport) {
  const scale = getPixelsPerDegree(viewport);
  const unitsPerDegreeLon = scale.x * PATH_UNITS_PER_PIXEL;
  const unitsPerDegreeLat = scale.y * PATH_UNITS_PER_PIXEL;
  const { west, south, north } = getViewportBounds(viewport);
  let landPath = "";
  let coastPath = "";
  let vertexCount = 0;

  for (const { ring, lonShift } of rings) {
    const originLon = west - lonShift;
    // This loop dominates a viewport change, so it truncates with "| 0" and calls no function per vertex.
    const coasts = ring.coasts.map((coast) => {
      const values: number[] = [];
      for (const { lat, lon } of coast) {
        values.push(((lon - originLon) * unitsPerDegreeLon) | 0, ((north - lat) * unitsPerDegreeLat) | 0);
      }
      return values.join(" ");
    });
    landPath += `M${coasts.join(" ")}`;
    coastPath += `M${coasts.join("M")}`;
    vertexCount += ring.vertexCount;
  }

  // The ice sheet continues to the bottom of a viewport that extends beyond the pole.
  if (south < -90) {
    const { width, height } = viewport;
    const poleY = (north + 90) * scale.y;
    landPath += formatPolyline([
      [0, poleY],
      [width, poleY],
      [width, height],
      [0, height],
    ]);
  }
  return { landPath, coastPath, vertexCount };
}

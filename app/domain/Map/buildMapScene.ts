import type { CoastlineLevel } from "../../types/coastline";
import type { Viewport } from "../../types/map";
import type { TrackDay } from "../../types/track";
import { buildCoastlinePaths } from "./buildCoastlinePaths";
import { buildGraticule } from "./buildGraticule";
import { buildTrackPaths } from "./buildTrackPaths";
import { selectLandRings } from "./coastlineTiles";

const MAX_SCENE_VERTEX_COUNT = 10_000;
const MAX_COASTLINE_VERTEX_COUNT = 8000;

/** SVG path data for one viewport, in units of `1 / PATH_UNITS_PER_PIXEL` pixels. */
export interface MapScene {
  landPath: string;
  coastPath: string;
  graticulePath: string;
  recordedPath: string;
  estimatedPath: string;
  vertexCount: number;
}

export function buildMapScene(
  viewport: Viewport,
  coastlineLevels: readonly CoastlineLevel[],
  trackDays: readonly TrackDay[],
): MapScene {
  const track = buildTrackPaths(trackDays, viewport);
  const maxVertexCount = Math.min(MAX_COASTLINE_VERTEX_COUNT, MAX_SCENE_VERTEX_COUNT - track.vertexCount);
  const coastline = buildCoastlinePaths(selectLandRings(coastlineLevels, viewport, maxVertexCount), viewport);
  return {
    ...coastline,
    ...track,
    graticulePath: buildGraticule(viewport).path,
    vertexCount: coastline.vertexCount + track.vertexCount,
  };
}

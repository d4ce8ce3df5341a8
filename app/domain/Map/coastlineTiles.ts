import type { CoastlineLevel } from "../../types/coastline";
import type { GeoBounds, Viewport } from "../../types/map";
import type { Coordinates } from "../../types/position";
import { sumValues } from "../../utils/collections";
import { getOrCreate } from "../../utils/getOrCreate";
import { calculateBounds, intersectsBounds } from "./bounds";
import { getMetersPerPixel, getViewportBounds } from "./projection";

interface LandRing {
  /** The outline, divided wherever it follows a tile border. The last vertex repeats the first. */
  coasts: Coordinates[][];
  vertexCount: number;
  bounds: GeoBounds;
}

export interface VisibleRing {
  ring: LandRing;
  /** The multiple of 360 that brings the ring's longitudes into the viewport. */
  lonShift: number;
}

const decodedTiles = new WeakMap<CoastlineLevel, Map<number, LandRing[]>>();

function decodeRing(deltas: number[], level: CoastlineLevel, column: number, row: number): LandRing {
  const { tileExtent, tileWidthDeg, tileHeightDeg } = level;
  const [firstX = 0, firstY = 0] = deltas;
  const coasts: Coordinates[][] = [];
  let coast: Coordinates[] = [];
  let x = 0;
  let y = 0;
  // The iteration after the last pair returns to the first vertex.
  for (let index = 0; index <= deltas.length; index += 2) {
    const deltaX = deltas[index] ?? firstX - x;
    const deltaY = deltas[index + 1] ?? firstY - y;
    x += deltaX;
    y += deltaY;
    const followsBorder = (deltaX === 0 && x % tileExtent === 0) || (deltaY === 0 && y % tileExtent === 0);
    if (index === 0 || followsBorder) {
      coast = [];
      coasts.push(coast);
    }
    coast.push({
      lat: (row + y / tileExtent) * tileHeightDeg - 90,
      lon: (column + x / tileExtent) * tileWidthDeg - 180,
    });
  }
  const vertices = coasts.flat();
  return { coasts, vertexCount: vertices.length, bounds: calculateBounds(vertices) };
}

function readEncodedRings(
  { coastTiles, landTileRanges, tileExtent }: CoastlineLevel,
  tileId: number,
): number[][] {
  const json = coastTiles[tileId];
  if (json !== undefined) return JSON.parse(json);
  const isLand = landTileRanges.some(([firstId = 0, lastId = 0]) => tileId >= firstId && tileId <= lastId);
  return isLand ? [[0, 0, tileExtent, 0, 0, tileExtent, -tileExtent, 0]] : [];
}

function findVisibleRings(level: CoastlineLevel, visibleBounds: GeoBounds): VisibleRing[] {
  const { tileWidthDeg, tileHeightDeg } = level;
  const { west, south, east, north } = visibleBounds;
  const tiles = getOrCreate(decodedTiles, level, () => new Map<number, LandRing[]>());
  const columnCount = 360 / tileWidthDeg;
  const visibleRings: VisibleRing[] = [];

  for (let row = Math.floor((south + 90) / tileHeightDeg); row * tileHeightDeg < north + 90; row++) {
    for (let index = Math.floor((west + 180) / tileWidthDeg); index * tileWidthDeg < east + 180; index++) {
      const wrapCount = Math.floor(index / columnCount);
      const column = index - wrapCount * columnCount;
      const tileId = row * columnCount + column;
      const rings = getOrCreate(tiles, tileId, () =>
        readEncodedRings(level, tileId).map((deltas) => decodeRing(deltas, level, column, row)),
      );
      const lonShift = wrapCount * 360;
      for (const ring of rings) {
        if (intersectsBounds(ring.bounds, lonShift, visibleBounds)) visibleRings.push({ ring, lonShift });
      }
    }
  }
  return visibleRings;
}

/** Selects from `levels` (finest first) by the viewport's width, then goes coarser while over `maxVertexCount`. */
export function selectLandRings(
  levels: readonly CoastlineLevel[],
  viewport: Viewport,
  maxVertexCount: number,
): VisibleRing[] {
  const bounds = getViewportBounds(viewport);
  const widthKm = (viewport.width * getMetersPerPixel(viewport)) / 1000;
  let rings: VisibleRing[] = [];
  for (const level of levels) {
    if (widthKm > level.maxViewportWidthKm || Math.min(bounds.north, 90) > level.northLimit) continue;
    rings = findVisibleRings(level, bounds);
    if (sumValues(rings, ({ ring }) => ring.vertexCount) <= maxVertexCount) break;
  }
  return rings;
}

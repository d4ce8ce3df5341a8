import { clipPolygon, type Point } from "lineclip";
import type { CoastlineLevel } from "../../app/types/coastline";
import { calculateRingArea, getRingBounds, type Ring } from "./ring";

export type TileGrid = Omit<CoastlineLevel, "landTileRanges" | "coastTiles">;

function quantizeRing(ring: Ring, column: number, row: number, tileExtent: number): Ring {
  return ring
    .map(([x, y]): Point => [Math.round((x - column) * tileExtent), Math.round((y - row) * tileExtent)])
    .filter(([x, y], index, vertices) => {
      const previous = vertices.at(index - 1);
      return x !== previous?.[0] || y !== previous[1];
    });
}

/** Returns the parts of `ring` in tile coordinates, each with its tile's id. */
function cutRing(ring: Ring, grid: TileGrid): [number, Ring][] {
  const columnCount = 360 / grid.tileWidthDeg;
  const rowCount = (grid.northLimit + 90) / grid.tileHeightDeg;
  const gridRing = ring.map(([lon, lat]): Point => [
    (lon + 180) / grid.tileWidthDeg,
    (lat + 90) / grid.tileHeightDeg,
  ]);
  const [west, south, east, north] = getRingBounds(gridRing);
  if (south >= rowCount) return [];

  const parts: [number, Ring][] = [];
  for (let column = Math.floor(west); column < east; column++) {
    const strip = clipPolygon(gridRing, [column, 0, column + 1, rowCount]);
    if (strip.length === 0) continue;
    for (let row = Math.floor(south); row < Math.min(north, rowCount); row++) {
      const clippedRing = clipPolygon(strip, [column, row, column + 1, row + 1]);
      const part = quantizeRing(clippedRing, column, row, grid.tileExtent);
      if (calculateRingArea(part) > 0) parts.push([row * columnCount + column, part]);
    }
  }
  return parts;
}

function encodeDeltas(ring: Ring): number[] {
  return ring.flatMap(([x, y], index) => {
    const [previousX, previousY] = ring[index - 1] ?? [0, 0];
    return [x - previousX, y - previousY];
  });
}

export function buildLevel(rings: Ring[], grid: TileGrid): CoastlineLevel {
  const ringsByTileId = new Map<number, Ring[]>();
  for (const [tileId, part] of rings.flatMap((ring) => cutRing(ring, grid))) {
    ringsByTileId.set(tileId, [...(ringsByTileId.get(tileId) ?? []), part]);
  }

  const level: CoastlineLevel = { ...grid, landTileRanges: [], coastTiles: {} };
  for (const [tileId, parts] of [...ringsByTileId].sort(([a], [b]) => a - b)) {
    const isEntirelyLand = parts.some((part) => calculateRingArea(part) === grid.tileExtent ** 2);
    const lastRange = level.landTileRanges.at(-1);
    if (!isEntirelyLand) level.coastTiles[tileId] = JSON.stringify(parts.map(encodeDeltas));
    else if (lastRange?.[1] === tileId - 1) lastRange[1] = tileId;
    else level.landTileRanges.push([tileId, tileId]);
  }
  return level;
}

import simplify from "simplify-js";

import { getRingBounds, type Ring } from "./ring";

const KM_PER_DEGREE = 111.2;
/** An island narrower than this many tolerances is dropped, unless it is remote. */
const MIN_ISLAND_TOLERANCES = 3;
/** An island is remote when no larger land is kept within about this many tolerances. */
const REMOTE_TOLERANCES = 12;
/** A small island is simplified less than its level, so that it keeps an outline. */
const MAX_TOLERANCE_TO_SIZE_RATIO = 1 / 6;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

interface MeasuredRing {
  ring: Ring;
  sizeKm: number;
  kmPerDegreeLon: number;
}

function measureRing(ring: Ring): MeasuredRing {
  const [west, south, east, north] = getRingBounds(ring);
  const meanLat = ring.reduce((sum, [, lat]) => sum + Math.abs(lat), 0) / ring.length;
  const kmPerDegreeLon = KM_PER_DEGREE * Math.cos((meanLat * Math.PI) / 180);
  const sizeKm = Math.hypot((east - west) * kmPerDegreeLon, (north - south) * KM_PER_DEGREE);
  return { ring, sizeKm, kmPerDegreeLon };
}

function simplifyRing({ ring, sizeKm, kmPerDegreeLon }: MeasuredRing, toleranceKm: number): Ring {
  const points = ring.map(([lon, lat]) => ({ x: lon * kmPerDegreeLon, y: lat * KM_PER_DEGREE }));
  const ringToleranceKm = Math.min(toleranceKm, sizeKm * MAX_TOLERANCE_TO_SIZE_RATIO);
  const keptPoints = new Set(simplify(points, ringToleranceKm, true));
  return points.flatMap((point, index) => (keptPoints.has(point) ? ring.slice(index, index + 1) : []));
}

function dropInshoreIslets(rings: MeasuredRing[], toleranceKm: number): MeasuredRing[] {
  const cellSizeDeg = (REMOTE_TOLERANCES * toleranceKm) / KM_PER_DEGREE;
  const getCellKey = (lon: number, lat: number) =>
    `${Math.floor(lon / cellSizeDeg)},${Math.floor(lat / cellSizeDeg)}`;
  const occupiedCells = new Set<string>();
  const isNearKeptLand = ([lon, lat]: Ring[number]) =>
    NEIGHBOUR_OFFSETS.some((column) =>
      NEIGHBOUR_OFFSETS.some((row) =>
        occupiedCells.has(getCellKey(lon + column * cellSizeDeg, lat + row * cellSizeDeg)),
      ),
    );

  const keptRings: MeasuredRing[] = [];
  for (const measuredRing of [...rings].sort((a, b) => b.sizeKm - a.sizeKm)) {
    const { ring, sizeKm } = measuredRing;
    if (sizeKm < MIN_ISLAND_TOLERANCES * toleranceKm && ring.some(isNearKeptLand)) continue;
    keptRings.push(measuredRing);
    for (const [lon, lat] of ring) occupiedCells.add(getCellKey(lon, lat));
  }
  return keptRings;
}

export function simplifyRings(rings: Ring[], toleranceKm: number): Ring[] {
  if (toleranceKm === 0) return rings;
  return dropInshoreIslets(rings.map(measureRing), toleranceKm).map((ring) =>
    simplifyRing(ring, toleranceKm),
  );
}

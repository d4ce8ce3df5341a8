import simplify from "simplify-js";

import type { GeoBounds } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { TrackDay } from "../../types/track";
import { getOrCreate } from "../../utils/getOrCreate";
import { calculateBounds, unwrapLongitude } from "./bounds";

/** A viewport skips the lines outside it, so shorter lines mean fewer positions to simplify and clip. */
const MAX_LINE_POSITION_COUNT = 200;
/** About 55 m. Positions are over 200 m apart, so a finer tolerance removes too few to repay its cost. */
const MIN_TOLERANCE_DEG = 0.0005;

type Vertex = [unwrappedLon: number, lat: number];

/** A run of connected segments. */
interface TrackLine {
  positions: Coordinates[];
  isEstimated: boolean;
  bounds: GeoBounds;
  /** `positions` in the form that simplify-js reads. Set when the line is first drawn. */
  points?: { x: number; y: number }[];
  verticesByTolerance: Map<number, Vertex[]>;
}

const linesByDay = new WeakMap<TrackDay, TrackLine[]>();

function buildTrackLines({ segments }: TrackDay): TrackLine[] {
  const runs: Pick<TrackLine, "positions" | "isEstimated">[] = [];
  let run: (typeof runs)[number] | undefined;
  let previousEnd: Coordinates | undefined;

  for (const { start, end, isEstimated } of segments) {
    if (
      start !== previousEnd ||
      run?.isEstimated !== isEstimated ||
      run.positions.length === MAX_LINE_POSITION_COUNT
    ) {
      run = { positions: [start], isEstimated };
      runs.push(run);
    }
    run.positions.push(end);
    previousEnd = end;
  }
  return runs.map((line) => ({
    ...line,
    bounds: calculateBounds(line.positions),
    verticesByTolerance: new Map(),
  }));
}

/** Cached by the identity of `day`, so a new fix rebuilds one day. */
export function getTrackLines(day: TrackDay): TrackLine[] {
  return getOrCreate(linesByDay, day, () => buildTrackLines(day));
}

/** The longitudes lie within `line.bounds`. */
export function getSimplifiedVertices(line: TrackLine, toleranceDeg: number): Vertex[] {
  return getOrCreate(line.verticesByTolerance, toleranceDeg, () => {
    line.points ??= line.positions.map(({ lat, lon }) => ({
      x: unwrapLongitude(lon, line.bounds.west),
      y: lat,
    }));
    const keptPoints = toleranceDeg < MIN_TOLERANCE_DEG ? line.points : simplify(line.points, toleranceDeg);
    return keptPoints.map(({ x, y }): Vertex => [x, y]);
  });
}

/** Returns two corners for each line: a camera that fits them fits the track. */
export function getTrackCorners(days: readonly TrackDay[]): Coordinates[] {
  return days.flatMap(getTrackLines).flatMap(({ bounds }) => [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ]);
}

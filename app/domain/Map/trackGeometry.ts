import simplify from "simplify-js";

import type { GeoBounds } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { TrackDay } from "../../types/track";
import { getOrCreate } from "../../utils/getOrCreate";
import { calculateBounds, unwrapLongitude } from "./bounds";

/** A run of connected segments. `x` is the unwrapped longitude and `y` the latitude. */
export interface TrackLine {
  points: { x: number; y: number }[];
  isEstimated: boolean;
}

export interface DayGeometry {
  bounds: GeoBounds;
  lines: TrackLine[];
  linesByTolerance: Map<number, TrackLine[]>;
}

const geometries = new WeakMap<TrackDay, DayGeometry>();

function buildDayGeometry({ segments }: TrackDay): DayGeometry {
  const referenceLon = segments[0]?.start.lon ?? 0;
  const positions: Coordinates[] = [];
  const lines: TrackLine[] = [];
  let line: TrackLine | undefined;
  let previousEnd: Coordinates | undefined;

  function addPosition(position: Coordinates) {
    positions.push(position);
    line?.points.push({ x: unwrapLongitude(position.lon, referenceLon), y: position.lat });
  }

  for (const { start, end, isEstimated } of segments) {
    if (start !== previousEnd || line?.isEstimated !== isEstimated) {
      line = { points: [], isEstimated };
      lines.push(line);
      addPosition(start);
    }
    addPosition(end);
    previousEnd = end;
  }
  return { bounds: calculateBounds(positions), lines, linesByTolerance: new Map() };
}

/** Cached by the identity of `day`, so a new fix rebuilds one day. */
export function getDayGeometry(day: TrackDay): DayGeometry {
  return getOrCreate(geometries, day, () => buildDayGeometry(day));
}

export function getSimplifiedLines(
  { lines, linesByTolerance }: DayGeometry,
  toleranceDeg: number,
): TrackLine[] {
  return getOrCreate(linesByTolerance, toleranceDeg, () =>
    lines.map((line) => ({ ...line, points: simplify(line.points, toleranceDeg) })),
  );
}

/** Returns two corners for each day: a camera that fits them fits the track. */
export function getTrackCorners(days: readonly TrackDay[]): Coordinates[] {
  return days.flatMap((day) => {
    const { west, south, east, north } = getDayGeometry(day).bounds;
    return [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
  });
}

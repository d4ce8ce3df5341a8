import { HOUR_MS, MINUTE_MS } from "../../constants/units";
import type { TrackPoint } from "../../types/position";
import type { UtcOffset } from "../../types/time";
import type { TrackSegment } from "../../types/track";
import { calculateDistanceM } from "../Geo/distance";
import { createMidnightSplitter } from "./createMidnightSplitter";
import { selectSourcePoints } from "./selectSourcePoints";
import { MAX_OUTLIER_RUN_LENGTH, skipOutliers } from "./skipOutliers";

/** A longer interval between two fixes is a gap in the recording. */
export const MAX_FIX_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_GAP_MS = 72 * HOUR_MS;
const MIN_MOVEMENT_M = 200;

/** The state between two batches of points. */
export interface TrackCursor {
  /** The last accepted point, followed by the points that have not been judged yet. */
  remainingPoints: readonly TrackPoint[];
  lastCountedPoint: TrackPoint | null;
}

export const INITIAL_CURSOR: TrackCursor = { remainingPoints: [], lastCountedPoint: null };

interface BatchOptions {
  /** The cursor that the previous batch returned. */
  cursor?: TrackCursor;
  /** False if another batch follows. A batch must not end inside a UTC hour. */
  isLastBatch?: boolean;
}

/** Applies the source, outlier, gap, jitter and midnight rules to `points`, sorted by `recordedAt`. */
export function buildTrackSegments(
  points: readonly TrackPoint[],
  utcOffsets: readonly UtcOffset[],
  { cursor = INITIAL_CURSOR, isLastBatch = true }: BatchOptions = {},
): { segments: TrackSegment[]; cursor: TrackCursor } {
  const { legs, remainingPoints } = skipOutliers(
    cursor.remainingPoints.concat(selectSourcePoints(points)),
    isLastBatch ? 0 : MAX_OUTLIER_RUN_LENGTH,
  );
  const splitAtMidnight = createMidnightSplitter(utcOffsets);
  const segments: TrackSegment[] = [];
  let { lastCountedPoint } = cursor;

  for (const leg of legs) {
    const start = lastCountedPoint ?? leg.start;
    const { end } = leg;
    const distanceM = start === leg.start ? leg.distanceM : calculateDistanceM(start, end);
    const isGap = leg.durationMs > MAX_FIX_INTERVAL_MS;
    const isBreak = isGap && (leg.isFasterThanShip || leg.durationMs > MAX_GAP_MS);
    const isJitter = distanceM <= Math.max(MIN_MOVEMENT_M, 2 * (start.accuracyM + end.accuracyM));

    if (!isBreak && !isJitter) {
      segments.push(...splitAtMidnight({ start, end, distanceM, isEstimated: isGap }, leg));
    }
    lastCountedPoint = isJitter ? start : end;
  }
  return { segments, cursor: { remainingPoints, lastCountedPoint } };
}

import type { TrackPoint } from "../../types/position";
import type { UtcOffset } from "../../types/time";
import type { Track } from "../../types/track";
import { appendSegments, type buildTrack, EMPTY_TRACK } from "./buildTrack";
import { buildTrackSegments, INITIAL_CURSOR, type TrackCursor } from "./buildTrackSegments";
import { getUtcHour } from "./selectSourcePoints";

/** The result for the first `pointCount` points, which no appended point can change. */
interface Checkpoint {
  pointCount: number;
  cursor: TrackCursor;
  track: Track;
}

const INITIAL_CHECKPOINT: Checkpoint = { pointCount: 0, cursor: INITIAL_CURSOR, track: EMPTY_TRACK };

/** Moves `checkpoint` to the start of the last UTC hour, whose source device can still change. */
function advanceCheckpoint(
  checkpoint: Checkpoint,
  points: readonly TrackPoint[],
  utcOffsets: readonly UtcOffset[],
): Checkpoint {
  const lastPoint = points.at(-1);
  if (!lastPoint) return checkpoint;
  const lastHour = getUtcHour(lastPoint);
  const pointCount = points.findLastIndex((point) => getUtcHour(point) !== lastHour) + 1;
  const { segments, cursor } = buildTrackSegments(
    points.slice(checkpoint.pointCount, pointCount),
    utcOffsets,
    {
      cursor: checkpoint.cursor,
      isLastBatch: false,
    },
  );
  return { pointCount, cursor, track: appendSegments(checkpoint.track, segments) };
}

/**
 * Returns a memoised `buildTrack`. After points are appended it processes the last hour only; after any
 * other change it starts again. Points are compared by identity.
 */
export function createTrackBuilder(): typeof buildTrack {
  let lastPoints: readonly TrackPoint[] = [];
  let lastUtcOffsets: readonly UtcOffset[] = [];
  let checkpoint = INITIAL_CHECKPOINT;
  let track = EMPTY_TRACK;

  return (points, utcOffsets) => {
    const isSameShipTime = utcOffsets === lastUtcOffsets;
    if (isSameShipTime && points === lastPoints) return track;

    const isAppend = isSameShipTime && lastPoints.every((point, index) => point === points[index]);
    checkpoint = advanceCheckpoint(isAppend ? checkpoint : INITIAL_CHECKPOINT, points, utcOffsets);
    const { pointCount, cursor } = checkpoint;
    const { segments } = buildTrackSegments(points.slice(pointCount), utcOffsets, { cursor });
    track = appendSegments(checkpoint.track, segments);
    lastPoints = points;
    lastUtcOffsets = utcOffsets;
    return track;
  };
}

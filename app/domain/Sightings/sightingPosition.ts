import { HOUR_MS, MINUTE_MS } from "../../constants/units";
import type { PositionFix, TrackPoint } from "../../types/position";
import type { SightingPosition } from "../../types/sighting";
import type { Instant } from "../../types/time";
import { interpolateCoordinates } from "../Geo/interpolateCoordinates";
import { addMilliseconds, getElapsedMs } from "../Time/instant";
import { MAX_FIX_INTERVAL_MS } from "../Track/buildTrackSegments";
import { selectSourcePoints } from "../Track/selectSourcePoints";
import { skipOutliers } from "../Track/skipOutliers";

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export function isWithinFixAge(first: Instant, second: Instant): boolean {
  return Math.abs(getElapsedMs(first, second)) <= MAX_FIX_AGE_MS;
}

/** Returns the position of `fix` if it was recorded within 5 minutes of `instant`. */
export function getFreshPosition(
  fix: PositionFix | null | undefined,
  instant: Instant,
): SightingPosition | null {
  if (!fix || !isWithinFixAge(fix.recordedAt, instant)) return null;
  return { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM };
}

/** Interpolates the track at `instant`. Inside a gap, only a point within 5 minutes counts. */
export function findTrackPosition(points: readonly TrackPoint[], instant: Instant): SightingPosition | null {
  const windowStart = addMilliseconds(instant, -HOUR_MS);
  const windowEnd = addMilliseconds(instant, HOUR_MS);
  const nearbyPoints = selectSourcePoints(
    points.filter(({ recordedAt }) => recordedAt >= windowStart && recordedAt <= windowEnd),
  );
  const leg = skipOutliers(nearbyPoints, 0).legs.find(
    ({ start, end }) => start.recordedAt <= instant && instant < end.recordedAt,
  );
  if (leg && leg.durationMs <= MAX_FIX_INTERVAL_MS) {
    return interpolateCoordinates(
      leg.start,
      leg.end,
      getElapsedMs(leg.start.recordedAt, instant) / leg.durationMs,
    );
  }
  const previousPoint = nearbyPoints.findLast(({ recordedAt }) => recordedAt <= instant);
  const nextPoint = nearbyPoints.find(({ recordedAt }) => recordedAt > instant);
  return getFreshPosition(previousPoint, instant) ?? getFreshPosition(nextPoint, instant);
}

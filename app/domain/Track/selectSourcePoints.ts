import type { TrackPoint } from "../../types/position";
import { compareStrings, groupByKey } from "../../utils/collections";

/** Returns the UTC hour of `recordedAt`, as YYYY-MM-DDTHH. */
export function getUtcHour({ recordedAt }: TrackPoint): string {
  return recordedAt.slice(0, 13);
}

function selectLargestSource(points: TrackPoint[]): TrackPoint[] {
  const [largestSource] = [...groupByKey(points, ({ sourceDeviceId }) => sourceDeviceId)].sort(
    ([firstId, firstPoints], [secondId, secondPoints]) =>
      secondPoints.length - firstPoints.length || compareStrings(firstId, secondId),
  );
  return largestSource?.[1] ?? [];
}

/** Keeps one device's points for each UTC hour, so that an imported track never doubles the distance. */
export function selectSourcePoints(points: readonly TrackPoint[]): TrackPoint[] {
  const firstSourceId = points[0]?.sourceDeviceId;
  if (points.every((point) => point.sourceDeviceId === firstSourceId)) return points.slice();
  return [...groupByKey(points, getUtcHour).values()].flatMap(selectLargestSource);
}

import type { TrackPoint } from "../../types/position";
import type { CalendarDate, UtcOffset } from "../../types/time";
import type { Track, TrackDay, TrackSegment } from "../../types/track";
import { compareStrings, groupByKey, sumValues } from "../../utils/collections";
import { buildTrackSegments } from "./buildTrackSegments";

export const EMPTY_TRACK: Track = { days: [], distanceM: 0 };

function createEmptyDay(date: CalendarDate): TrackDay {
  return { date, segments: [], distanceM: 0, isPartlyEstimated: false, southernmostLat: 90 };
}

function extendDay(day: TrackDay, segments: readonly TrackSegment[]): TrackDay {
  const extendedDay = { ...day, segments: day.segments.concat(segments) };
  for (const { start, end, distanceM, isEstimated } of segments) {
    extendedDay.distanceM += distanceM;
    extendedDay.isPartlyEstimated ||= isEstimated;
    extendedDay.southernmostLat = Math.min(extendedDay.southernmostLat, start.lat, end.lat);
  }
  return extendedDay;
}

/** Days that receive no segment keep their identity, and with it their cached map geometry. */
export function appendSegments(track: Track, segments: readonly TrackSegment[]): Track {
  const daysByDate = new Map(track.days.map((day) => [day.date, day]));
  for (const [date, daySegments] of groupByKey(segments, (segment) => segment.date)) {
    daysByDate.set(date, extendDay(daysByDate.get(date) ?? createEmptyDay(date), daySegments));
  }
  const days = [...daysByDate.values()].sort((first, second) => compareStrings(first.date, second.date));
  return { days, distanceM: sumValues(days, ({ distanceM }) => distanceM) };
}

/** Returns the segments and distances of `points`, sorted by `recordedAt`, by day of ship time. */
export function buildTrack(points: readonly TrackPoint[], utcOffsets: readonly UtcOffset[]): Track {
  return appendSegments(EMPTY_TRACK, buildTrackSegments(points, utcOffsets).segments);
}

export function getDayDistanceM({ days }: Track, date: CalendarDate): number {
  return days.find((day) => day.date === date)?.distanceM ?? 0;
}

export function getEndPosition(days: readonly TrackDay[]) {
  return days.at(-1)?.segments.at(-1)?.end;
}

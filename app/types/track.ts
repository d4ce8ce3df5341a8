import type { Coordinates } from "./position";
import type { CalendarDate } from "./time";

/** A counted part of the track within one day of ship time. Consecutive segments share an end point object. */
export interface TrackSegment {
  start: Coordinates;
  end: Coordinates;
  date: CalendarDate;
  distanceM: number;
  /** The segment is a straight line across a gap in the recording. */
  isEstimated: boolean;
}

export interface TrackDay {
  date: CalendarDate;
  distanceM: number;
  isPartlyEstimated: boolean;
  southernmostLat: number;
  segments: readonly TrackSegment[];
}

export interface Track {
  /** The days on which the ship moved, oldest first. */
  days: readonly TrackDay[];
  distanceM: number;
}

import type { DiaryNote } from "../../types/diary";
import type { Coordinates } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import type { CalendarDate } from "../../types/time";
import type { Track, TrackDay } from "../../types/track";
import type { Voyage } from "../../types/voyage";
import { groupByKey } from "../../utils/collections";
import { hasCoordinates } from "../Geo/distance";
import { groupSightingsByDay } from "../Sightings/selectSightings";
import { listJourneyDates } from "./listJourneyDates";
import type { Landing } from "./selectLandings";
import { tallySightings, type Tally } from "./tallySightings";

export interface JourneyDay {
  date: CalendarDate;
  /** Absent if the ship did not move. */
  trackDay?: TrackDay;
  distanceM: number;
  /** The end of the track, or else the position of the latest sighting. */
  lastPosition?: Coordinates;
  landings: Landing[];
  /** Latest first. */
  sightings: Sighting[];
  tally: Tally;
  diaryText: string;
}

export interface Journey {
  distanceM: number;
  landingCount: number;
  tally: Tally;
  southernmostLat: number | null;
  /** Earliest first. */
  days: JourneyDay[];
}

interface JourneyRecords {
  voyage: Voyage;
  track: Track;
  sightings: readonly Sighting[];
  landings: readonly Landing[];
  diaryNotes: readonly DiaryNote[];
}

/** Sightings and landings count too, because Tracking can be off. */
function findSouthernmostLat({ track, sightings, landings }: JourneyRecords): number | null {
  const latitudes = [
    ...track.days.map((day) => day.southernmostLat),
    ...sightings.map(({ lat }) => lat),
    ...landings.map(({ site }) => site?.lat),
  ].filter((lat) => lat !== undefined);
  return latitudes.length > 0 ? latitudes.reduce((first, second) => Math.min(first, second)) : null;
}

export function buildJourney(records: JourneyRecords, today: CalendarDate): Journey {
  const { voyage, track, sightings, landings, diaryNotes } = records;
  const trackDaysByDate = new Map(track.days.map((day) => [day.date, day]));
  const sightingsByDate = groupSightingsByDay(sightings, voyage.utcOffsets);
  const landingsByDate = groupByKey(landings, ({ date }) => date);
  const diaryTextsByDate = new Map(diaryNotes.map(({ date, text }) => [date, text]));
  const recordedDates = [trackDaysByDate, sightingsByDate, landingsByDate, diaryTextsByDate].flatMap(
    (map) => [...map.keys()],
  );

  function buildDay(date: CalendarDate): JourneyDay {
    const trackDay = trackDaysByDate.get(date);
    const daySightings = sightingsByDate.get(date) ?? [];
    return {
      date,
      trackDay,
      distanceM: trackDay?.distanceM ?? 0,
      lastPosition: trackDay?.segments.at(-1)?.end ?? daySightings.find(hasCoordinates),
      landings: landingsByDate.get(date) ?? [],
      sightings: daySightings,
      tally: tallySightings(daySightings),
      diaryText: diaryTextsByDate.get(date) ?? "",
    };
  }

  return {
    distanceM: track.distanceM,
    landingCount: landings.length,
    tally: tallySightings(sightings),
    southernmostLat: findSouthernmostLat(records),
    days: listJourneyDates(voyage, recordedDates, today).map(buildDay),
  };
}

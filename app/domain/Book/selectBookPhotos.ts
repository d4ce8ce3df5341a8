import type { Sighting } from "../../types/sighting";
import type { CalendarDate } from "../../types/time";
import { sumValues } from "../../utils/collections";
import type { JourneyDay } from "../Journey/buildJourney";

/** The book's HTML holds every photo in memory, so these limits bound its size. */
const MAX_PHOTOS_PER_DAY = 6;
export const MAX_BOOK_PHOTO_COUNT = 120;

export interface BookPhoto {
  date: CalendarDate;
  photoName: string;
  sighting: Sighting;
}

/** Earliest first. */
export function listDayPhotos({ date, sightings }: JourneyDay): BookPhoto[] {
  return [...sightings]
    .reverse()
    .flatMap((sighting) => sighting.photos.map((photoName) => ({ date, photoName, sighting })));
}

function sampleItemsEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const step = Math.max(1, items.length / maxCount);
  const indexes = new Set(Array.from({ length: maxCount }, (_, index) => Math.floor(index * step)));
  return items.filter((_, index) => indexes.has(index));
}

/** Returns the highest limit per day that keeps the book within its total, and at least 1. */
export function getDailyPhotoLimit(days: readonly JourneyDay[]): number {
  const photoCounts = days.map((day) => listDayPhotos(day).length);
  const countPhotos = (limit: number) => sumValues(photoCounts, (count) => Math.min(count, limit));
  let limit = MAX_PHOTOS_PER_DAY;
  while (limit > 1 && countPhotos(limit) > MAX_BOOK_PHOTO_COUNT) limit--;
  return limit;
}

/** Spreads the selection across each day. A record can name a photo that an import left out. */
export function selectBookPhotos(
  days: readonly JourneyDay[],
  storedPhotoNames: ReadonlySet<string>,
): BookPhoto[] {
  const dailyLimit = getDailyPhotoLimit(days);
  const photos = days.flatMap((day) => {
    const storedPhotos = listDayPhotos(day).filter(({ photoName }) => storedPhotoNames.has(photoName));
    return sampleItemsEvenly(storedPhotos, dailyLimit);
  });
  return sampleItemsEvenly(photos, MAX_BOOK_PHOTO_COUNT);
}

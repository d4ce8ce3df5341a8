import type { TrackPoint } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import type { Instant } from "../../types/time";
import type { Voyage, VoyageDates } from "../../types/voyage";
import { addDays } from "../Time/calendar";
import { toInstant } from "../Time/shipTime";

const NORTHERN_LIMIT_LAT = -40;

/** Returns a test of whether an instant falls on one of the voyage's dates in ship time. */
function createVoyageDateFilter({ utcOffsets, startDate, endDate }: Voyage) {
  const start = toInstant(utcOffsets, startDate, "00:00");
  const end = endDate && toInstant(utcOffsets, addDays(endDate, 1), "00:00");
  return (instant: Instant) => instant >= start && (!end || instant < end);
}

/** Returns a test that fails for a position taken outside the voyage's dates, which can be a home address. */
export function createShareableSightingFilter(voyage: Voyage) {
  const isDuringVoyage = createVoyageDateFilter(voyage);
  return ({ lat, observedAt }: Sighting) => lat === undefined || isDuringVoyage(observedAt);
}

/**
 * Without an `endDate`, no date separates the voyage from the trip home. If any of `items` is south of
 * NORTHERN_LIMIT_LAT, this then omits those north of it.
 */
export function omitTripHome<Item>(
  { endDate }: VoyageDates,
  items: Item[],
  getLatitude: (item: Item) => number,
): Item[] {
  if (endDate) return items;
  const southernItems = items.filter((item) => getLatitude(item) <= NORTHERN_LIMIT_LAT);
  return southernItems.length > 0 ? southernItems : items;
}

/** Omits the points outside the voyage, which can show a home address. */
export function selectShareablePoints(voyage: Voyage, points: readonly TrackPoint[]): TrackPoint[] {
  const isDuringVoyage = createVoyageDateFilter(voyage);
  const datedPoints = points.filter(({ recordedAt }) => isDuringVoyage(recordedAt));
  return omitTripHome(voyage, datedPoints, ({ lat }) => lat);
}

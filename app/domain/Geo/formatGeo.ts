import { METERS_PER_NAUTICAL_MILE } from "../../constants/units";
import type { LandingSite } from "../../types/landingSite";
import type { Coordinates, PositionFix } from "../../types/position";
import type { Units } from "../../types/settings";
import type { Statistic } from "../../types/statistic";
import { formatOneDecimal, joinParts } from "../../utils/formatText";
import { sortByDistance } from "./distance";

export const UNIT_SYSTEMS = {
  nautical: { metersPerUnit: METERS_PER_NAUTICAL_MILE, distanceSymbol: "nm", speedSymbol: "kn" },
  metric: { metersPerUnit: 1000, distanceSymbol: "km", speedSymbol: "km/h" },
} as const;

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** Rounds before splitting into degrees and minutes, so that 59.99′ carries into the degrees. */
function formatAngle(angle: number, minuteDecimals: number): string {
  const totalMinutes = Number((Math.abs(angle) * 60).toFixed(minuteDecimals));
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}°${minutes < 10 ? "0" : ""}${minutes.toFixed(minuteDecimals)}′`;
}

export function formatLatitude(lat: number, minuteDecimals = 1): string {
  return `${formatAngle(lat, minuteDecimals)}${lat < 0 ? "S" : "N"}`;
}

export function formatLongitude(lon: number, minuteDecimals = 1): string {
  return `${formatAngle(lon, minuteDecimals)}${lon < 0 ? "W" : "E"}`;
}

/** "64°46.8′S 63°00.0′W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatLatitude(lat)} ${formatLongitude(lon)}`;
}

/** "812.4", without the unit symbol. */
export function formatDistanceValue(distanceM: number, units: Units): string {
  return formatOneDecimal(distanceM / UNIT_SYSTEMS[units].metersPerUnit);
}

export function formatDistance(distanceM: number, units: Units): string {
  return `${formatDistanceValue(distanceM, units)} ${UNIT_SYSTEMS[units].distanceSymbol}`;
}

/** 812.4 over "nm sailed". */
export function buildDistanceStatistic(distanceM: number, units: Units): Statistic {
  return {
    value: formatDistanceValue(distanceM, units),
    label: `${UNIT_SYSTEMS[units].distanceSymbol} sailed`,
  };
}

export function formatSpeed(speedKn: number, units: Units): string {
  return `${formatDistanceValue(speedKn * METERS_PER_NAUTICAL_MILE, units)} ${UNIT_SYSTEMS[units].speedSymbol}`;
}

function formatHeading(heading: number): string {
  return COMPASS_POINTS[Math.round(heading / 45) % COMPASS_POINTS.length] ?? "";
}

/** "9.6 kn · heading SW", without the parts that the fix lacks. */
export function formatMotion({ speedKn, heading }: PositionFix, units: Units): string {
  return joinParts(
    speedKn !== undefined && formatSpeed(speedKn, units),
    heading !== undefined && `heading ${formatHeading(heading)}`,
  );
}

/** "5.1 nm from Useful Island". */
export function formatNearestSite(
  sites: readonly LandingSite[],
  position: Coordinates,
  units: Units,
): string {
  const [nearest] = sortByDistance(sites, position);
  return nearest ? `${formatDistance(nearest.distanceM, units)} from ${nearest.item.name}` : "";
}

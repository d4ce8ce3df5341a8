import { METERS_PER_NAUTICAL_MILE, MINUTE_MS } from "../../app/constants/units";
import { addMilliseconds } from "../../app/domain/Time/instant";
import { buildTrackPoint, TEST_INSTANT } from "./factories";

export const UTC_OFFSETS = [{ effectiveAt: TEST_INSTANT, offsetMinutes: 0 }];

const DEGREES_PER_NAUTICAL_MILE = METERS_PER_NAUTICAL_MILE / 111_195.08;

/** Builds points due south of 60°S 63°W from `[minutes after TEST_INSTANT, nautical miles]` pairs. */
export function buildMeridianPoints(entries: number[][], overrides = {}) {
  return entries.map(([minutes, distanceNm]) =>
    buildTrackPoint({
      lat: -60 - distanceNm * DEGREES_PER_NAUTICAL_MILE,
      lon: -63,
      recordedAt: addMilliseconds(TEST_INSTANT, minutes * MINUTE_MS),
      ...overrides,
    }),
  );
}

/** Builds a track that loops around the Peninsula with a point every 82 s: 22,000 points take 21 days. */
export function buildLoopingPoints(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) =>
    buildTrackPoint({
      lat: -63.8 + 1.4 * Math.sin(index / 410) + 0.02 * Math.sin(index / 7),
      lon: -61.5 + 3 * Math.cos(index / 530) + 0.04 * Math.cos(index / 11),
      recordedAt: addMilliseconds(TEST_INSTANT, index * 82_000),
    }),
  );
}

export function toNauticalMiles({ distanceM }: { distanceM: number }) {
  return Number((distanceM / METERS_PER_NAUTICAL_MILE).toFixed(1));
}

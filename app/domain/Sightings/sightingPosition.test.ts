import { buildPositionFix, buildTrackPoint } from "../../../tests/helpers/factories";
import { findTrackPosition, getFreshPosition } from "./sightingPosition";

const toInstant = (time) => `2027-01-09T${time}.000Z`;
const buildPoint = (time, lat) => buildTrackPoint({ recordedAt: toInstant(time), lat });

it("uses a fix that is 5 minutes old", () => {
  const fix = buildPositionFix({ recordedAt: toInstant("15:00:00") });

  expect(getFreshPosition(fix, toInstant("15:05:00"))).toMatchObject({ lat: fix.lat, lon: fix.lon });
});

it("ignores a fix older than 5 minutes", () => {
  const fix = buildPositionFix({ recordedAt: toInstant("15:00:00") });

  expect(getFreshPosition(fix, toInstant("15:05:01"))).toBeNull();
});

it("interpolates between two track points", () => {
  const points = [buildPoint("15:00:00", -64), buildPoint("15:20:00", -64.04)];

  expect(findTrackPosition(points, toInstant("15:05:00")).lat).toBeCloseTo(-64.01, 6);
});

it("does not interpolate towards an outlier", () => {
  const points = [buildPoint("15:00:00", -64), buildPoint("15:05:00", -65), buildPoint("15:10:00", -64.02)];

  expect(findTrackPosition(points, toInstant("15:05:00")).lat).toBeCloseTo(-64.01, 6);
});

it("finds no position in the middle of a gap", () => {
  const points = [buildPoint("15:00:00", -64), buildPoint("15:50:00", -64.1)];

  expect(findTrackPosition(points, toInstant("15:25:00"))).toBeNull();
});

it("uses the last point within 5 minutes of the track's end", () => {
  expect(findTrackPosition([buildPoint("15:00:00", -64)], toInstant("15:03:00")).lat).toBe(-64);
});

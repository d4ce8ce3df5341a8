import fc from "fast-check";
import { TEST_INSTANT } from "../../../tests/helpers/factories";
import { buildLoopingPoints, buildMeridianPoints, UTC_OFFSETS } from "../../../tests/helpers/trackFactories";
import { buildTrack } from "./buildTrack";
import { createTrackBuilder } from "./createTrackBuilder";

const stepArbitrary = fc.record({
  intervalMinutes: fc.constantFrom(0.1, 2, 5, 5, 20, 45, 600),
  distanceNm: fc.constantFrom(0, 0.05, 1, 2, 30),
  sourceDeviceId: fc.constantFrom("a", "a", "b"),
});

it("equals buildTrack after every appended point", () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }), (steps) => {
      const buildTrackIncrementally = createTrackBuilder();
      let points = [];
      let minutes = 0;
      for (const { intervalMinutes, distanceNm, sourceDeviceId } of steps) {
        minutes += intervalMinutes;
        points = [...points, ...buildMeridianPoints([[minutes, distanceNm]], { sourceDeviceId })];

        expect(buildTrackIncrementally(points, UTC_OFFSETS)).toEqual(buildTrack(points, UTC_OFFSETS));
      }
    }),
    { numRuns: 40 },
  );
});

describe("after a first build", () => {
  const points = buildLoopingPoints(3000);
  let buildTrackIncrementally;
  let firstTrack;

  beforeEach(() => {
    buildTrackIncrementally = createTrackBuilder();
    firstTrack = buildTrackIncrementally(points.slice(1, -1), UTC_OFFSETS);
  });

  it("keeps the identity of earlier days when a fix is appended", () => {
    expect(buildTrackIncrementally(points.slice(1), UTC_OFFSETS).days[0]).toBe(firstTrack.days[0]);
  });

  it("starts again when an earlier point is inserted", () => {
    expect(buildTrackIncrementally(points, UTC_OFFSETS)).toEqual(buildTrack(points, UTC_OFFSETS));
  });

  it("starts again when ship time changes", () => {
    const utcOffsets = [{ effectiveAt: TEST_INSTANT, offsetMinutes: -180 }];

    expect(buildTrackIncrementally(points.slice(1), utcOffsets)).toEqual(
      buildTrack(points.slice(1), utcOffsets),
    );
  });
});

it("reads only the last hour's points for a new fix on a 22,000-point track", () => {
  const readPoints = new Set();
  const recordRead = (point, key) => {
    readPoints.add(point);
    return point[key];
  };
  const points = buildLoopingPoints(22_000).map((point) => new Proxy(point, { get: recordRead }));
  const buildTrackIncrementally = createTrackBuilder();
  buildTrackIncrementally(points.slice(0, -1), UTC_OFFSETS);
  readPoints.clear();

  buildTrackIncrementally(points, UTC_OFFSETS);

  expect(readPoints.size).toBeLessThan(60);
});

import { buildTrackPoint, TEST_INSTANT } from "../../../tests/helpers/factories";
import { buildMeridianPoints, toNauticalMiles, UTC_OFFSETS } from "../../../tests/helpers/trackFactories";
import { compareStrings } from "../../utils/collections";
import { addMilliseconds } from "../Time/instant";
import { buildTrack, EMPTY_TRACK } from "./buildTrack";
import { shouldStoreFix } from "./shouldStoreFix";

// TEST_INSTANT is 15:00 UTC, so minute 540 is midnight.
function buildMeridianTrack(entries: number[][], utcOffsets = UTC_OFFSETS) {
  return buildTrack(buildMeridianPoints(entries), utcOffsets);
}

describe("distance", () => {
  it("is empty for a single point", () => {
    expect(buildMeridianTrack([[0, 0]])).toEqual(EMPTY_TRACK);
  });

  it("counts fixes that are 1 nm and 5 s apart on a straight course", () => {
    const track = buildMeridianTrack([0, 1, 2, 3].map((index) => [index / 12, index]));

    expect(toNauticalMiles(track)).toBe(3);
  });

  it("crosses 180° in one segment of 2.7 nm (R8)", () => {
    const points = [
      buildTrackPoint({ lat: -77, lon: 179.9 }),
      buildTrackPoint({ lat: -77, lon: -179.9, recordedAt: "2027-01-09T15:15:00.000Z" }),
    ];

    expect(buildTrack(points, UTC_OFFSETS).days[0].segments.map(toNauticalMiles)).toEqual([2.7]);
  });
});

describe("outliers", () => {
  const buildFiveMinuteTrack = (distancesNm: number[]) =>
    buildMeridianTrack(distancesNm.map((distanceNm, index) => [index * 5, distanceNm]));

  it("adds no distance and no segment for one fix 20 nm off the track (R11)", () => {
    const points = buildMeridianPoints([0, 1, 2, 3].map((index) => [index * 5, index]));
    points[2] = { ...points[2], lon: -62.33, accuracyM: 30 };

    const track = buildTrack(points, UTC_OFFSETS);

    expect(toNauticalMiles(track)).toBe(3);
    expect(track.days[0].segments.map(({ end }) => end)).toEqual([points[1], points[3]]);
  });

  it("skips a run of three", () => {
    expect(toNauticalMiles(buildFiveMinuteTrack([0, 1, 30, 30.5, 31, 4, 5]))).toBe(5);
  });

  it("skips a fix whose return is the only fast leg", () => {
    expect(
      buildMeridianTrack([
        [0, 0],
        [5, 2],
        [5.02, 0],
      ]).distanceM,
    ).toBe(0);
  });

  it("keeps a return trip at ship speed", () => {
    expect(toNauticalMiles(buildFiveMinuteTrack([0, 1, 2, 1, 0]))).toBe(4);
  });

  it("excludes an outlier from southernmostLat", () => {
    expect(buildFiveMinuteTrack([0, 60, 0.6]).days[0].southernmostLat).toBeCloseTo(-60.01);
  });
});

describe("jitter", () => {
  it("gives 13 points and no distance for a stationary hour at 1 Hz with 15 m of noise (R10)", () => {
    const points = [];
    for (let second = 0; second <= 3600; second++) {
      const point = buildTrackPoint({
        lat: -64.78 + 0.000135 * Math.sin(second * 1.7),
        lon: -63 + 0.000317 * Math.cos(second * 2.3),
        accuracyM: 15,
        recordedAt: addMilliseconds(TEST_INSTANT, second * 1000),
      });
      if (shouldStoreFix(point, points.at(-1) ?? null)) points.push(point);
    }

    expect(points).toHaveLength(13);
    expect(buildTrack(points, UTC_OFFSETS).distanceM).toBe(0);
  });

  it("accumulates a drift whose steps are each under 200 m", () => {
    const entries = Array.from({ length: 21 }, (_, index) => [index * 5, index * 0.1]);

    expect(toNauticalMiles(buildMeridianTrack(entries))).toBe(2);
  });

  it("ignores a move within twice the summed accuracies", () => {
    const points = buildMeridianPoints(
      [
        [0, 0],
        [5, 0.3],
      ],
      { accuracyM: 150 },
    );

    expect(buildTrack(points, UTC_OFFSETS).distanceM).toBe(0);
  });
});

describe("gaps and midnight", () => {
  const OVERNIGHT_GAP = [
    [420, 0],
    [900, 80],
  ];

  it("divides an 8-hour gap between its days by time (R9)", () => {
    const track = buildMeridianTrack(OVERNIGHT_GAP);

    expect(track.days.map(toNauticalMiles)).toEqual([20, 60]);
    expect(toNauticalMiles(track)).toBe(80);
  });

  it("marks both days of a gap as partly estimated (R9)", () => {
    expect(buildMeridianTrack(OVERNIGHT_GAP).days.map((day) => day.isPartlyEstimated)).toEqual([true, true]);
  });

  it("splits at midnight in ship time", () => {
    const track = buildMeridianTrack(OVERNIGHT_GAP, [{ effectiveAt: TEST_INSTANT, offsetMinutes: -180 }]);

    expect(track.days.map(toNauticalMiles)).toEqual([50, 30]);
  });

  it.each([
    [780, -660],
    [-660, 780],
  ])("keeps the total when ship time changes from %d to %d minutes in a gap", (before, after) => {
    const track = buildMeridianTrack(OVERNIGHT_GAP, [
      { effectiveAt: TEST_INSTANT, offsetMinutes: before },
      { effectiveAt: "2027-01-10T01:00:00.000Z", offsetMinutes: after },
    ]);

    expect(toNauticalMiles(track)).toBe(80);
  });

  it("treats exactly 30 minutes as recorded", () => {
    expect(
      buildMeridianTrack([
        [0, 0],
        [30, 5],
      ]).days[0].isPartlyEstimated,
    ).toBe(false);
  });

  it.each([
    ["faster than 40 kn", 120],
    ["longer than 72 hours", 73 * 60],
  ])("drops a gap that is %s", (_, minutes) => {
    const track = buildMeridianTrack([
      [0, 0],
      [minutes, 500],
      [minutes + 5, 501],
    ]);

    expect(track.days.flatMap((day) => day.segments).map(toNauticalMiles)).toEqual([1]);
  });
});

describe("sources", () => {
  function buildTwoSourceTrack(entriesOfA: number[][], entriesOfB: number[][]) {
    const points = [
      ...buildMeridianPoints(entriesOfA, { sourceDeviceId: "a" }),
      ...buildMeridianPoints(entriesOfB, { sourceDeviceId: "b" }),
    ].sort((first, second) => compareStrings(first.recordedAt, second.recordedAt));
    return buildTrack(points, UTC_OFFSETS);
  }
  const THREE_MILES = [
    [1, 0],
    [21, 3],
  ];

  it("uses the device with the most points in each UTC hour", () => {
    const track = buildTwoSourceTrack(
      THREE_MILES,
      [0, 1, 2].map((index) => [index * 5, index]),
    );

    expect(toNauticalMiles(track)).toBe(2);
  });

  it("breaks a tie by the lowest device id", () => {
    const track = buildTwoSourceTrack(
      THREE_MILES,
      [0, 1].map((index) => [index * 5, index]),
    );

    expect(toNauticalMiles(track)).toBe(3);
  });
});

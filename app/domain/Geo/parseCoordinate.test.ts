import fc from "fast-check";

import { formatLongitude } from "./formatGeo";
import { formatCoordinateInput, parseCoordinate } from "./parseCoordinate";

it.each([
  "-64.8383",
  "-64,8383",
  "−64.8383°",
  "64.8383 S",
  " 64.8383° south ",
  "S 64.8383",
  "-64.8383 S",
  "64°50.3'S",
  "64°50.3’S",
  "64°50.3′S",
  "64º 50,3' s",
  "64°50'.3S",
  "64 50 18 S",
  "64:50:18S",
  "64°50'18\"S",
  "64°50’18”S",
  "-64 50 18",
])("reads the latitude %s as 64.8383 south (R21)", (text) => {
  expect(parseCoordinate(text, "lat").degrees).toBeCloseTo(-64.8383, 4);
});

it.each([
  ["058°48'W", -58.8],
  ["166.15 E", 166.15],
  ["+166.15", 166.15],
  ["-0 30", -0.5],
  ["0", 0],
])("reads the longitude %s as %d", (text, expected) => {
  expect(parseCoordinate(text, "lon").degrees).toBeCloseTo(expected, 6);
});

it("does not guess the hemisphere of 64.8383 (R21)", () => {
  expect(parseCoordinate("64.8383", "lat")).toEqual({ problem: "missingHemisphere" });
});

it.each([
  ["", "unreadable"],
  ["Neko", "unreadable"],
  ["-64.8383, -62.53", "unreadable"],
  ["64.8 50 S", "unreadable"],
  ["N 64 S", "unreadable"],
  ["62.53 W", "wrongAxis"],
  ["-64.8 N", "conflictingSign"],
  ["64 60 S", "minutesOutOfRange"],
  ["64 50 61 S", "minutesOutOfRange"],
  ["90 01 S", "degreesOutOfRange"],
])("rejects the latitude '%s' as %s", (text, problem) => {
  expect(parseCoordinate(text, "lat")).toEqual({ problem });
});

it.each([
  ["the form", (lon) => formatCoordinateInput(lon, "lon")],
  ["the site page", formatLongitude],
])("reads back any longitude as %s shows it", (_source, formatValue) => {
  fc.assert(
    fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (lon) => {
      expect(parseCoordinate(formatValue(lon), "lon").degrees).toBeCloseTo(lon, 2);
    }),
  );
});

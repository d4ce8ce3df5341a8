import { buildPositionFix } from "../../../tests/helpers/factories";
import { formatCoordinates, formatDistance, formatMotion } from "./formatGeo";

it("formats coordinates as degrees and decimal minutes", () => {
  expect(formatCoordinates({ lat: -64.78, lon: -63 })).toBe("64°46.8′S 63°00.0′W");
});

it("carries minutes that round to 60 into the degrees", () => {
  expect(formatCoordinates({ lat: -64.9999, lon: 166.9999 })).toBe("65°00.0′S 167°00.0′E");
});

it.each([
  ["nautical", "1,000.0 nm"],
  ["metric", "1,852.0 km"],
])("formats a distance in %s units", (units, expectedText) => {
  expect(formatDistance(1_852_000, units)).toBe(expectedText);
});

it("formats a heading of 359° as north", () => {
  expect(formatMotion(buildPositionFix({ speedKn: 9.64, heading: 359 }), "nautical")).toBe(
    "9.6 kn · heading N",
  );
});

import { buildPositionFix } from "../../../tests/helpers/factories";
import { shouldStoreFix } from "./shouldStoreFix";

const lastStoredFix = buildPositionFix({ lat: -64, recordedAt: "2027-01-09T15:00:00.000Z" });

it("stores a first fix with accuracyM of 200", () => {
  expect(shouldStoreFix(buildPositionFix({ accuracyM: 200 }), null)).toBe(true);
});

it.each([
  { accuracyM: 201 },
  { accuracyM: -1 },
  { lat: 0, lon: 0 },
  { lat: -91 },
  { lon: 181 },
  { lat: NaN },
])("drops a fix with %o", (overrides) => {
  expect(shouldStoreFix(buildPositionFix(overrides), null)).toBe(false);
});

it("drops a fix within 5 minutes and 500 m", () => {
  const fix = buildPositionFix({ lat: -64.0044, recordedAt: "2027-01-09T15:04:59.000Z" });

  expect(shouldStoreFix(fix, lastStoredFix)).toBe(false);
});

it("stores a fix after 5 minutes", () => {
  const fix = buildPositionFix({ lat: -64, recordedAt: "2027-01-09T15:05:00.000Z" });

  expect(shouldStoreFix(fix, lastStoredFix)).toBe(true);
});

it("stores a fix after 500 m", () => {
  const fix = buildPositionFix({ lat: -64.0046, recordedAt: "2027-01-09T15:00:05.000Z" });

  expect(shouldStoreFix(fix, lastStoredFix)).toBe(true);
});

it("stores a fix after one whose timestamp lay in the future", () => {
  const futureFix = { ...lastStoredFix, recordedAt: "2046-08-25T15:00:00.000Z" };

  expect(shouldStoreFix(lastStoredFix, futureFix)).toBe(true);
});

import { buildVoyage } from "../../../tests/helpers/factories";
import { reviseShipTime } from "./reviseShipTime";

const FIRST_DAY_OFFSET = { effectiveAt: "2027-01-05T12:00:00.000Z", offsetMinutes: -180 };
const CLOCK_CHANGE = { effectiveAt: "2027-01-09T15:00:00.000Z", offsetMinutes: -120 };

it.each([
  ["within an hour of setup", FIRST_DAY_OFFSET.effectiveAt, "2027-01-05T12:30:00.000Z"],
  ["on boarding after a setup at home", "2026-12-20T12:00:00.000Z", "2027-01-05T20:00:00.000Z"],
  ["after the voyage", FIRST_DAY_OFFSET.effectiveAt, "2027-02-01T12:00:00.000Z"],
])("replaces an offset that is corrected %s", (_, setupAt, correctedAt) => {
  const voyage = buildVoyage({ utcOffsets: [{ effectiveAt: setupAt, offsetMinutes: 60 }] });

  expect(reviseShipTime(voyage, { effectiveAt: correctedAt, offsetMinutes: -180 })).toEqual([
    { effectiveAt: setupAt, offsetMinutes: -180 },
  ]);
});

it("appends a clock change during the voyage", () => {
  const voyage = buildVoyage({ utcOffsets: [FIRST_DAY_OFFSET] });

  expect(reviseShipTime(voyage, CLOCK_CHANGE)).toEqual([FIRST_DAY_OFFSET, CLOCK_CHANGE]);
});

it("removes a clock change that is reverted within an hour", () => {
  const voyage = buildVoyage({ utcOffsets: [FIRST_DAY_OFFSET, CLOCK_CHANGE] });
  const reversal = { effectiveAt: "2027-01-09T15:10:00.000Z", offsetMinutes: -180 };

  expect(reviseShipTime(voyage, reversal)).toEqual([FIRST_DAY_OFFSET]);
});

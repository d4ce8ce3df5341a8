import { changeShipTime, getOffsetMinutes, toInstant, toShipDate, toShipTime } from "./shipTime";

const utcOffsets = [
  { effectiveAt: "2027-01-05T12:00:00.000Z", offsetMinutes: -180 },
  { effectiveAt: "2027-01-10T05:00:00.000Z", offsetMinutes: -120 },
];

it("applies the first offset to earlier instants", () => {
  expect(getOffsetMinutes(utcOffsets, "2026-12-01T00:00:00.000Z")).toBe(-180);
});

it("applies an offset from its effectiveAt", () => {
  expect(toShipTime(utcOffsets, "2027-01-10T05:00:00.000Z")).toBe("03:00");
});

it("dates 23:30 in UTC−3 on the day before the UTC date", () => {
  expect(toShipDate(utcOffsets, "2027-01-07T02:30:00.000Z")).toBe("2027-01-06");
});

it.each([
  ["2027-01-09", "23:30", "2027-01-10T02:30:00.000Z"],
  ["2027-01-10", "09:00", "2027-01-10T11:00:00.000Z"],
])("converts %s %s with the offset in effect then", (date, time, expectedInstant) => {
  expect(toInstant(utcOffsets, date, time)).toBe(expectedInstant);
});

it("keeps earlier times when ship time changes", () => {
  const changedOffsets = changeShipTime(utcOffsets, {
    effectiveAt: "2027-01-12T00:00:00.000Z",
    offsetMinutes: 0,
  });

  expect(toShipTime(changedOffsets, "2027-01-11T12:00:00.000Z")).toBe("10:00");
});

it("adds no entry for an unchanged offset", () => {
  expect(
    changeShipTime(utcOffsets, { effectiveAt: "2027-01-12T00:00:00.000Z", offsetMinutes: -120 }),
  ).toEqual(utcOffsets);
});

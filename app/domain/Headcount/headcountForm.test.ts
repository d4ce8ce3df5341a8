import { buildVoyage, TEST_INSTANT } from "../../../tests/helpers/factories";
import { buildHeadcountFormSchema, correctRecordedTime } from "./headcountForm";

function getFirstError(overrides) {
  const values = { direction: "out", passengerCount: 10, staffCount: 0, crewCount: 0, recordedAt: null };
  return buildHeadcountFormSchema(() => TEST_INSTANT).safeParse({ ...values, ...overrides }).error?.issues[0]
    .message;
}

describe("the headcount form schema", () => {
  it("accepts a number above the visitor limit", () => {
    expect(getFirstError({ passengerCount: 250 })).toBeUndefined();
  });

  it.each([
    [{ passengerCount: 0 }, "Enter at least one person"],
    [{ crewCount: 1000 }, "Each number must be at most 999"],
    [{ recordedAt: "2027-01-09T15:01:00.000Z" }, "That time hasn't come yet"],
  ])("rejects %j", (overrides, expectedMessage) => {
    expect(getFirstError(overrides)).toBe(expectedMessage);
  });
});

describe("correctRecordedTime in UTC−3", () => {
  const { utcOffsets } = buildVoyage();

  it("keeps the ship date when an evening entry moves to the morning", () => {
    expect(correctRecordedTime(utcOffsets, "2027-01-10T00:30:00.000Z", "08:00")).toBe(
      "2027-01-09T11:00:00.000Z",
    );
  });

  it("moves an entry from 00:10 back to 23:50 of the previous day", () => {
    expect(correctRecordedTime(utcOffsets, "2027-01-10T03:10:00.000Z", "23:50")).toBe(
      "2027-01-10T02:50:00.000Z",
    );
  });
});

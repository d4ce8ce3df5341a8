import { listJourneyDates } from "./listJourneyDates";

const VOYAGE = { startDate: "2027-01-05", endDate: "2027-01-07" };

it("ends today during the voyage", () => {
  expect(listJourneyDates(VOYAGE, [], "2027-01-06")).toEqual(["2027-01-05", "2027-01-06"]);
});

it("ends on endDate after the voyage", () => {
  expect(listJourneyDates(VOYAGE, [], "2027-06-01").at(-1)).toBe("2027-01-07");
});

it("has only recorded dates before the voyage", () => {
  expect(listJourneyDates(VOYAGE, ["2026-12-01"], "2027-01-01")).toEqual(["2026-12-01"]);
});

it("ends an open voyage at its last record after 30 idle days", () => {
  expect(listJourneyDates({ startDate: "2027-01-05" }, ["2027-01-08"], "2027-06-01").at(-1)).toBe(
    "2027-01-08",
  );
});

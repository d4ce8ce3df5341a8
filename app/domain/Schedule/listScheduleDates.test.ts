import { buildVoyage } from "../../../tests/helpers/factories";
import { listScheduleDates } from "./listScheduleDates";

const voyage = buildVoyage({ startDate: "2027-01-05", endDate: "2027-01-06" });

it.each(["2026-01-01", "2027-01-05", "2028-06-01"])("lists the voyage's dates on %s", (today) => {
  expect(listScheduleDates(voyage, today, [])).toEqual(["2027-01-05", "2027-01-06"]);
});

it("includes an extra date outside the voyage", () => {
  expect(listScheduleDates(voyage, "2027-01-05", ["2027-01-02"])[0]).toBe("2027-01-02");
});

it("lists 60 days ahead for a voyage without an end date", () => {
  expect(listScheduleDates({ ...voyage, endDate: undefined }, "2027-01-05", [])).toHaveLength(61);
});

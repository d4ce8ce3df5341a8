import { buildSighting, buildVoyage } from "../../../tests/helpers/factories";
import { selectSightingsOnDate } from "./selectSightings";

describe("selectSightingsOnDate", () => {
  it("ends the day at midnight in ship time", () => {
    const lastSighting = buildSighting({ observedAt: "2027-01-10T02:59:00.000Z" });
    const sightings = [lastSighting, buildSighting({ observedAt: "2027-01-10T03:00:00.000Z" })];

    expect(selectSightingsOnDate(sightings, buildVoyage().utcOffsets, "2027-01-09")).toEqual([lastSighting]);
  });

  it("includes the previous UTC date in UTC+13", () => {
    const sightings = [buildSighting({ observedAt: "2027-01-08T11:00:00.000Z" })];
    const utcOffsets = [{ effectiveAt: "2027-01-01T00:00:00.000Z", offsetMinutes: 780 }];

    expect(selectSightingsOnDate(sightings, utcOffsets, "2027-01-09")).toEqual(sightings);
  });
});

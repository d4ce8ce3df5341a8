import { limitTrackToVoyage } from "./reportRoute";

it("omits a day at home from a voyage without an end date", () => {
  const voyageDay = { date: "2027-01-09", southernmostLat: -64.8, distanceM: 9000 };
  const homeDay = { date: "2027-01-20", southernmostLat: 51.5, distanceM: 1000 };

  const track = limitTrackToVoyage(
    { days: [voyageDay, homeDay], distanceM: 10_000 },
    { startDate: "2027-01-05" },
  );

  expect(track).toEqual({ days: [voyageDay], distanceM: 9000 });
});

import { buildScheduleItem, buildSighting, buildVoyage } from "../../../tests/helpers/factories";
import { getBundledSite } from "../../../tests/helpers/landingRecords";
import { buildMeridianPoints } from "../../../tests/helpers/trackFactories";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { buildTrack } from "../Track/buildTrack";
import { buildJourney } from "./buildJourney";
import { formatDayTitle } from "./formatDayTitle";
import { selectLandings } from "./selectLandings";

const NEKO_HARBOUR = getBundledSite("Neko Harbour");
const NEKO_HARBOUR_POSITION = { lat: NEKO_HARBOUR.lat, lon: NEKO_HARBOUR.lon };
const DRAKE_POINTS = buildMeridianPoints([
  [0, 0],
  [360, 60],
]);

function buildTestJourney({ points = [], sightings = [], scheduleItems = [] }) {
  const voyage = buildVoyage();
  const track = buildTrack(points, voyage.utcOffsets);
  const landings = selectLandings(scheduleItems, BUNDLED_SITES);
  return buildJourney({ voyage, track, sightings, landings, diaryNotes: [] }, "2027-01-09");
}

it("tallies species by count, apart from unknown animals", () => {
  const sightings = [
    buildSighting({ count: 2 }),
    buildSighting({ count: 3 }),
    buildSighting({ speciesId: "snow-petrel", count: 9 }),
    buildSighting({ speciesId: undefined, unknownDescription: "Prion", count: 4 }),
  ];

  expect(buildTestJourney({ sightings }).tally).toEqual({
    species: [
      { speciesId: "snow-petrel", count: 9 },
      { speciesId: "gentoo-penguin", count: 5 },
    ],
    unknownAnimalCount: 4,
  });
});

it("puts a sighting at 23:30 in UTC−3 on its date in ship time (R7)", () => {
  const sightings = [buildSighting({ observedAt: "2027-01-09T02:30:00.000Z" })];

  expect(buildTestJourney({ sightings }).days.find((day) => day.sightings.length > 0).date).toBe(
    "2027-01-08",
  );
});

it("counts only landings that are marked done", () => {
  const scheduleItems = [
    buildScheduleItem({ status: "done" }),
    buildScheduleItem({ status: "planned" }),
    buildScheduleItem({ status: "cancelled" }),
    buildScheduleItem({ status: "done", type: "zodiac" }),
  ];

  expect(buildTestJourney({ scheduleItems }).landingCount).toBe(1);
});

describe("southernmostLat", () => {
  it("is null without a position", () => {
    expect(buildTestJourney({ sightings: [buildSighting()] }).southernmostLat).toBeNull();
  });

  it("comes from a sighting south of the track", () => {
    const journey = buildTestJourney({
      points: DRAKE_POINTS,
      sightings: [buildSighting(NEKO_HARBOUR_POSITION)],
    });

    expect(journey.southernmostLat).toBe(NEKO_HARBOUR.lat);
  });
});

it.each([
  [
    "Neko Harbour",
    { scheduleItems: [buildScheduleItem({ status: "done", landingSiteId: NEKO_HARBOUR.id })] },
  ],
  ["Near Neko Harbour", { sightings: [buildSighting(NEKO_HARBOUR_POSITION)] }],
  ["At sea", { points: DRAKE_POINTS }],
  ["", {}],
])('titles a day "%s"', (expectedTitle, records) => {
  expect(formatDayTitle(buildTestJourney(records).days.at(-1), BUNDLED_SITES)).toBe(expectedTitle);
});

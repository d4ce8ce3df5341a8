import { buildSighting, TEST_INSTANT } from "../../../tests/helpers/factories";
import { MINUTE_MS } from "../../constants/units";
import { addMilliseconds } from "../Time/instant";
import { findDuplicateGroups } from "./findDuplicateGroups";

const METERS_PER_DEGREE = 111_195;

/** The first letter of `id` names the phone. */
function buildWhale(id, { minutes = 0, meters = 0, ...overrides } = {}) {
  return buildSighting({
    id,
    sourceDeviceId: id[0],
    speciesId: "humpback-whale",
    count: 3,
    observedAt: addMilliseconds(TEST_INSTANT, minutes * MINUTE_MS),
    lat: -64 - meters / METERS_PER_DEGREE,
    lon: -63,
    ...overrides,
  });
}

function listGroupIds(...sightings) {
  return findDuplicateGroups(sightings).map((group) => group.sightings.map(({ id }) => id));
}

describe("findDuplicateGroups", () => {
  it("groups two phones' sightings that are 10 minutes and 999 m apart", () => {
    expect(listGroupIds(buildWhale("a"), buildWhale("b", { minutes: 10, meters: 999 }))).toEqual([
      ["a", "b"],
    ]);
  });

  it.each([
    ["more than 10 minutes later", { minutes: 10.1 }],
    ["more than 1 km away", { meters: 1001 }],
    ["of another species", { speciesId: "fin-whale" }],
    ["from the same phone", { sourceDeviceId: "a" }],
    ["without a position", { lat: undefined, lon: undefined }],
  ])("does not group a sighting %s", (_, overrides) => {
    expect(listGroupIds(buildWhale("a"), buildWhale("b", overrides))).toEqual([]);
  });

  it("does not group unidentified sightings", () => {
    const unidentified = { speciesId: undefined, unknownDescription: "Whale" };

    expect(listGroupIds(buildWhale("a", unidentified), buildWhale("b", unidentified))).toEqual([]);
  });

  it("groups across the 180° meridian", () => {
    const sightings = [buildWhale("a", { lon: 179.999 }), buildWhale("b", { lon: -179.999 })];

    expect(listGroupIds(...sightings)).toEqual([["a", "b"]]);
  });

  it("does not chain sightings beyond the limits", () => {
    const sightings = [buildWhale("a"), buildWhale("b", { meters: 800 }), buildWhale("c", { meters: 1600 })];

    expect(listGroupIds(...sightings)).toEqual([["a", "b"]]);
  });

  it("pairs repeated taps from two phones one to one", () => {
    const taps = ["a1", "a2", "b1", "b2"].map((id) => buildWhale(id, { count: 1 }));

    expect(listGroupIds(...taps)).toEqual([
      ["a1", "b1"],
      ["a2", "b2"],
    ]);
  });

  it("prefers the sighting with the same count", () => {
    const sightings = [
      buildWhale("a1"),
      buildWhale("a2", { minutes: 1, count: 1 }),
      buildWhale("b", { minutes: 2 }),
    ];

    expect(listGroupIds(...sightings)).toEqual([["a1", "b"]]);
  });

  it("does not depend on the order of the records", () => {
    const sightings = ["a1", "a2", "b", "c"].map((id) => buildWhale(id));

    expect(listGroupIds(...[...sightings].reverse())).toEqual(listGroupIds(...sightings));
  });

  it("keeps a marked group whose sightings were later moved apart", () => {
    const sightings = [buildWhale("a"), buildWhale("b", { minutes: 90, duplicateOfId: "a" })];

    expect(findDuplicateGroups(sightings)).toMatchObject([{ status: "marked", reportedCount: 3 }]);
  });

  it("offers a marked group again when a matching sighting arrives", () => {
    const sightings = [buildWhale("a"), buildWhale("b", { duplicateOfId: "a" }), buildWhale("c")];

    expect(findDuplicateGroups(sightings)).toMatchObject([{ status: "partlyMarked", reportedCount: 6 }]);
  });
});

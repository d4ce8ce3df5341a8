import { buildSighting } from "../../../tests/helpers/factories";
import { findExcludedDuplicates, selectCountedSighting } from "./encounters";

function listExcludedIds(...overrides) {
  return [...findExcludedDuplicates(overrides.map(buildSighting)).keys()];
}

describe("selectCountedSighting", () => {
  it("selects the highest count", () => {
    const sightings = [buildSighting({ id: "a", count: 2 }), buildSighting({ id: "b", count: 3 })];

    expect(selectCountedSighting(sightings).id).toBe("b");
  });

  it("breaks a tie by id", () => {
    expect(selectCountedSighting([buildSighting({ id: "b" }), buildSighting({ id: "a" })]).id).toBe("a");
  });
});

describe("findExcludedDuplicates", () => {
  it("excludes nothing that is not marked", () => {
    expect(listExcludedIds({ id: "a" }, { id: "b" })).toEqual([]);
  });

  it("counts one sighting of a chain", () => {
    const chain = [{ id: "c", duplicateOfId: "b" }, { id: "b", duplicateOfId: "a" }, { id: "a" }];

    expect(listExcludedIds(...chain)).toEqual(["c", "b"]);
  });

  it("counts one sighting of a cycle", () => {
    expect(listExcludedIds({ id: "a", duplicateOfId: "b" }, { id: "b", duplicateOfId: "a" })).toEqual(["b"]);
  });

  it("counts one of the remaining sightings after the counted one is deleted", () => {
    expect(listExcludedIds({ id: "b", duplicateOfId: "a" }, { id: "c", duplicateOfId: "a" })).toEqual(["c"]);
  });

  it("counts a duplicate in place of its target once its count is higher", () => {
    expect(listExcludedIds({ id: "a" }, { id: "b", duplicateOfId: "a", count: 2 })).toEqual(["a"]);
  });

  it("counts a duplicate again once its species differs", () => {
    expect(listExcludedIds({ id: "a" }, { id: "b", duplicateOfId: "a", speciesId: "fin-whale" })).toEqual([]);
  });
});

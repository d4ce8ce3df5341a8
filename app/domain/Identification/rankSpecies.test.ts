import { IDENTIFIABLE_SPECIES } from "../../content/identifiableSpecies";
import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { rankSpecies } from "./rankSpecies";

const rankIds = (answers, locality = {}) =>
  rankSpecies(IDENTIFIABLE_SPECIES, answers, locality).map(({ species }) => species.id);

it("orders by encounterRank when every question is skipped", () => {
  expect(rankIds({})).toEqual(SPECIES_CATALOG.map(({ id }) => id));
});

it("treats an empty colour list as skipped", () => {
  expect(rankIds({ colors: [] })).toEqual(rankIds({}));
});

it("returns only the answered kind", () => {
  expect(rankIds({ kind: "seal" })).toEqual(
    SPECIES_CATALOG.filter(({ group }) => group === "seal").map(({ id }) => id),
  );
});

it("ranks a rare species that fits above common ones that do not", () => {
  expect(rankIds({ kind: "whale", size: "large", feature: "bluntHead" })[0]).toBe("sperm-whale");
});

it("prefers a species with no main colour beyond those answered", () => {
  expect(rankIds({ kind: "bird", size: "small", colors: ["white"] })[0]).toBe("snowy-sheathbill");
});

it.each([
  ["peninsula", "antarctic-shag"],
  ["south-georgia", "south-georgia-shag"],
  ["falklands", "imperial-shag"],
])("separates identical traits by region %s", (region, expectedId) => {
  expect(rankIds({ kind: "bird", feature: "longNeck" }, { region })[0]).toBe(expectedId);
});

it("prefers a species that breeds at the nearby site", () => {
  const locality = {
    region: "subantarctic",
    site: { name: "Test Site", breedingSpeciesIds: ["snares-penguin"] },
  };

  expect(rankIds({ kind: "penguin", feature: "yellowCrest" }, locality)[0]).toBe("snares-penguin");
});

it("reports the answers that a match does not fit", () => {
  const [bestMatch] = rankSpecies(
    IDENTIFIABLE_SPECIES,
    { kind: "penguin", size: "small", colors: ["black", "white"], feature: "whiteFace" },
    {},
  );

  expect(bestMatch).toMatchObject({ species: { id: "chinstrap-penguin" }, mismatches: ["size"] });
});

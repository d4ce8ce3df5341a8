import { searchSpecies } from "./searchSpecies";
import { SPECIES_CATALOG } from "./speciesCatalog";

it.each([
  ["adelie", "adelie-penguin"],
  [" ORCA ", "killer-whale"],
  ["black browed", "black-browed-albatross"],
  ["wilsons storm-petrel", "wilsons-storm-petrel"],
  ["Wilson’s", "wilsons-storm-petrel"],
  ["gray-headed", "grey-headed-albatross"],
  ["pintado", "cape-petrel"],
  ["pygoscelis papua", "gentoo-penguin"],
  ["chin strap", "chinstrap-penguin"],
  ["penguin king", "king-penguin"],
])("ranks the query %j with %s first (R20)", (query, expectedId) => {
  expect(searchSpecies(query)[0].id).toBe(expectedId);
});

it("ranks every species first for its own common name", () => {
  expect(SPECIES_CATALOG.filter((species) => searchSpecies(species.commonName)[0] !== species)).toEqual([]);
});

it("returns the whole catalogue for a blank query", () => {
  expect(searchSpecies("  ")).toHaveLength(160);
});

it.each(["polar bear", "[a-z]*", "企鹅"])("finds nothing for %j", (query) => {
  expect(searchSpecies(query)).toEqual([]);
});

import { buildSighting } from "../../../tests/helpers/factories";
import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { SPECIES_REGIONS } from "../../types/species";
import { selectQuickLogSpecies } from "./selectQuickLogSpecies";

describe("selectQuickLogSpecies", () => {
  it("selects the 24 best-ranked species without sightings or a region", () => {
    expect(selectQuickLogSpecies(SPECIES_CATALOG, [], undefined)).toEqual(SPECIES_CATALOG.slice(0, 24));
  });

  it.each(SPECIES_REGIONS)("selects the 24 best-ranked species of %s", (region) => {
    const regionalSpecies = SPECIES_CATALOG.filter(({ regions }) => regions.includes(region));

    expect(selectQuickLogSpecies(SPECIES_CATALOG, [], region)).toEqual(regionalSpecies.slice(0, 24));
  });

  it("orders logged species first, by number of sightings and not by count", () => {
    const sightings = [
      buildSighting({ speciesId: "gentoo-penguin", count: 500 }),
      buildSighting({ speciesId: "king-penguin" }),
      buildSighting({ speciesId: "king-penguin" }),
    ];

    const [first, second] = selectQuickLogSpecies(SPECIES_CATALOG, sightings, "ross-sea");

    expect([first.id, second.id]).toEqual(["king-penguin", "gentoo-penguin"]);
  });

  it("selects 24 species when more were logged", () => {
    const sightings = SPECIES_CATALOG.map(({ id }) => buildSighting({ speciesId: id }));

    expect(selectQuickLogSpecies(SPECIES_CATALOG, sightings, "drake")).toHaveLength(24);
  });
});

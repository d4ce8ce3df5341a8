import { BUNDLED_SITES } from "../../content/bundledSites";
import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { findNearbySite, listLikelySpecies } from "./localOccurrence";

describe("findNearbySite", () => {
  it("returns the nearest site", () => {
    expect(findNearbySite(BUNDLED_SITES, { lat: -63.6, lon: -55.8 }).name).toBe("Paulet Island");
  });

  it("returns undefined on the open sea", () => {
    expect(findNearbySite(BUNDLED_SITES, { lat: -59, lon: -63 })).toBeUndefined();
  });
});

describe("listLikelySpecies", () => {
  it("returns the 30 most encountered species without a region", () => {
    expect(listLikelySpecies(SPECIES_CATALOG, {})).toEqual(SPECIES_CATALOG.slice(0, 30));
  });

  it("omits species from other regions", () => {
    const likelySpecies = listLikelySpecies(SPECIES_CATALOG, { region: "ross-sea" });

    expect(likelySpecies.filter(({ regions }) => !regions.includes("ross-sea"))).toEqual([]);
  });

  it("puts a local breeder first, even outside its listed regions", () => {
    const site = { name: "Test Site", breedingSpeciesIds: ["royal-penguin"] };

    expect(listLikelySpecies(SPECIES_CATALOG, { region: "peninsula", site })[0].id).toBe("royal-penguin");
  });
});

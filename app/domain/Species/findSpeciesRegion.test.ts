import { BUNDLED_SITES } from "../../content/bundledSites";
import { findSpeciesRegion } from "./findSpeciesRegion";

describe("findSpeciesRegion", () => {
  it.each([
    ["Antarctic Peninsula", "peninsula"],
    ["South Shetland Islands", "peninsula"],
    ["South Orkney Islands", "peninsula"],
    ["Weddell Sea", "weddell"],
    ["South Georgia", "south-georgia"],
    ["Falkland Islands", "falklands"],
    ["Ross Sea", "ross-sea"],
    ["East Antarctica", "ross-sea"],
    ["Subantarctic Islands", "subantarctic"],
  ])("maps every bundled site of %s to %s", (siteRegion, expectedRegion) => {
    const sites = BUNDLED_SITES.filter(({ region }) => region === siteRegion);

    expect(new Set(sites.map(findSpeciesRegion))).toEqual(new Set([expectedRegion]));
  });

  it("finds the Drake Passage", () => {
    expect(findSpeciesRegion({ lat: -58, lon: -64 })).toBe("drake");
  });

  it("returns undefined far from the Southern Ocean", () => {
    expect(findSpeciesRegion({ lat: 51.5, lon: -0.1 })).toBeUndefined();
  });
});

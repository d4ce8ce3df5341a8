import { landingSiteSchema, type LandingSite, type SiteRegion } from "../types/landingSite";
import siteRecords from "./landingSites.json";
import other from "./species/other.json";
import penguin from "./species/penguin.json";
import seabird from "./species/seabird.json";
import seal from "./species/seal.json";
import { REGIONAL_VISIT_RULES } from "./visitRules";

const SITE_COUNT = 76;
const TREATY_AREA_MAX_LATITUDE = -60;
const NON_TREATY_REGIONS: SiteRegion[] = ["South Georgia", "Falkland Islands", "Subantarctic Islands"];
const TREATY_TERM_PATTERN = /Treaty|ASPA|ASMA|Historic Sites? and Monuments?/;

const sites = siteRecords as LandingSite[];
const nonTreatySites = sites.filter(({ region }) => NON_TREATY_REGIONS.includes(region));

function findSiteNames(candidates: LandingSite[], predicate: (site: LandingSite) => boolean): string[] {
  return candidates.filter(predicate).map(({ name }) => name);
}

describe("landing sites", () => {
  it("match the landing site schema", () => {
    expect(landingSiteSchema.strict().array().safeParse(siteRecords).error).toBeUndefined();
  });

  it("total 76", () => {
    expect(sites).toHaveLength(SITE_COUNT);
  });

  it("include the 45 sites that have a Treaty site guideline", () => {
    expect(sites.filter(({ hasSiteGuideline }) => hasSiteGuideline)).toHaveLength(45);
  });

  it.each(["id", "name", "notes"] as const)("have no duplicate %s", (field) => {
    expect(new Set(sites.map((site) => site[field])).size).toBe(sites.length);
  });

  it("are marked as unedited bundled records", () => {
    expect(findSiteNames(sites, ({ bundled, edited }) => !bundled || edited)).toEqual([]);
  });

  it("have notes of 35 to 90 words", () => {
    const invalidNames = findSiteNames(sites, ({ notes }) => {
      const wordCount = notes.split(/\s+/).length;
      return wordCount < 35 || wordCount > 90;
    });

    expect(invalidNames).toEqual([]);
  });

  it.each(["hazards", "rules"] as const)("all have %s", (field) => {
    expect(findSiteNames(sites, (site) => !site[field])).toEqual([]);
  });

  it("link breeding species to catalogue ids", () => {
    const speciesIds = new Set([...penguin, ...seabird, ...seal, ...other].map(({ id }) => id));
    const linkedIds = sites.flatMap(({ breedingSpeciesIds }) => breedingSpeciesIds);

    expect(linkedIds.filter((id) => !speciesIds.has(id))).toEqual([]);
  });
});

describe("sites outside the Treaty area", () => {
  it("are exactly the sites north of 60°S", () => {
    expect(sites.filter(({ lat }) => lat > TREATY_AREA_MAX_LATITUDE)).toEqual(nonTreatySites);
  });

  it("have no Treaty site guideline", () => {
    expect(findSiteNames(nonTreatySites, ({ hasSiteGuideline }) => hasSiteGuideline)).toEqual([]);
  });

  it("cite no Treaty designation in their rules", () => {
    expect(findSiteNames(nonTreatySites, ({ rules = "" }) => TREATY_TERM_PATTERN.test(rules))).toEqual([]);
  });
});

describe("regional visit rules", () => {
  it("name the Treaty as the authority for every site south of 60°S", () => {
    const invalidNames = findSiteNames(
      sites,
      ({ lat, region }) =>
        lat < TREATY_AREA_MAX_LATITUDE && !REGIONAL_VISIT_RULES[region].authority.includes("Treaty"),
    );

    expect(invalidNames).toEqual([]);
  });

  it.each(NON_TREATY_REGIONS)("name an authority other than the Treaty for %s", (region) => {
    expect(REGIONAL_VISIT_RULES[region].authority).not.toContain("Treaty");
  });

  it.each(NON_TREATY_REGIONS)("contain no Treaty rule for %s", (region) => {
    const treatyRules = REGIONAL_VISIT_RULES["Antarctic Peninsula"].rules;

    expect(REGIONAL_VISIT_RULES[region].rules.filter((rule) => treatyRules.includes(rule))).toEqual([]);
  });
});

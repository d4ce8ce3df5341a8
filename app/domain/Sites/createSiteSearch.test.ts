import { getBundledSite } from "../../../tests/helpers/landingRecords";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { createSiteSearch } from "./createSiteSearch";

const jouglaPoint = getBundledSite("Jougla Point");

it("lists the nearest site first", () => {
  expect(createSiteSearch(BUNDLED_SITES, jouglaPoint)("")[0]).toMatchObject({
    site: jouglaPoint,
    distanceM: 0,
  });
});

it("suggests only the nearest site", () => {
  const suggestions = createSiteSearch(
    BUNDLED_SITES,
    jouglaPoint,
  )("").filter(({ isSuggested }) => isSuggested);

  expect(suggestions.map(({ site }) => site)).toEqual([jouglaPoint]);
});

it("suggests no site in the middle of the Drake Passage", () => {
  expect(createSiteSearch(BUNDLED_SITES, { lat: -59, lon: -64 })("")[0].isSuggested).toBe(false);
});

it("lists the sites alphabetically without a position", () => {
  const sites = ["Yankee Harbour", "Île Charcot", "Baily Head"].map((name) => ({ ...jouglaPoint, name }));

  const names = createSiteSearch(sites, undefined)("").map(({ site }) => site.name);

  expect(names).toEqual(["Baily Head", "Île Charcot", "Yankee Harbour"]);
});

it("finds a site by its American spelling", () => {
  expect(createSiteSearch(BUNDLED_SITES, undefined)(" neko HARBOR")[0].site.name).toBe("Neko Harbour");
});

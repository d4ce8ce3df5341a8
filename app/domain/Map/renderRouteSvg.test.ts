import { buildLoopingPoints, UTC_OFFSETS } from "../../../tests/helpers/trackFactories";
import { STANDARD_THEME } from "../../constants/theme";
import { COASTLINE_LEVELS } from "../../content/coastline";
import { buildTrack } from "../Track/buildTrack";
import { renderRouteSvg } from "./renderRouteSvg";

function renderSvg(overrides = {}) {
  return renderRouteSvg({
    width: 640,
    height: 400,
    coastlineLevels: COASTLINE_LEVELS,
    trackDays: buildTrack(buildLoopingPoints(500), UTC_OFFSETS).days,
    sites: [],
    colors: STANDARD_THEME.map,
    units: "nautical",
    ...overrides,
  });
}

it("draws the track", () => {
  expect(renderSvg()).toMatch(/<path class="track" d="M\d/);
});

it("escapes a site's name", () => {
  const sites = [{ id: "a", name: "<b>Cove</b>", lat: -63, lon: -59, isVisited: true }];

  expect(renderSvg({ sites })).toContain("&#60;b&#62;Cove");
});

it("has only finite coordinates without a track or a site", () => {
  expect(renderSvg({ trackDays: [] })).not.toMatch(/NaN|Infinity|undefined/);
});

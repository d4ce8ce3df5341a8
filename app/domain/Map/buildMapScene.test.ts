import { buildTrackPoint } from "../../../tests/helpers/factories";
import { isOnLand } from "../../../tests/helpers/isOnLand";
import { buildLoopingPoints, buildMeridianPoints, UTC_OFFSETS } from "../../../tests/helpers/trackFactories";
import { COASTLINE_LEVELS } from "../../content/coastline";
import landingSites from "../../content/landingSites.json";
import { buildTrack } from "../Track/buildTrack";
import { buildMapScene } from "./buildMapScene";
import { getZoomRange } from "./camera";
import { addOverscan } from "./projection";
import { PATH_UNITS_PER_PIXEL } from "./svgPath";

const SIZE = { width: 390, height: 730 };

function buildScene(camera, points = []) {
  return buildMapScene({ ...camera, ...SIZE }, COASTLINE_LEVELS, buildTrack(points, UTC_OFFSETS).days);
}

function parsePixels(path: string): number[] {
  return path.match(/-?\d+/g).map((value) => Math.round(Number(value) / PATH_UNITS_PER_PIXEL));
}

describe("coastline", () => {
  it.each([
    ["Cuverville Island", -64.688, -62.62, true],
    ["Paulet Island", -63.58, -55.77, true],
    ["the polar plateau", -85.2, 10.3, true],
    ["Paris", 48.85, 2.35, true],
    ["the caldera of Deception Island", -62.955, -60.64, false],
    ["the Drake Passage", -58.2, -64.3, false],
  ])("classifies %s", (_, lat, lon, expected) => {
    expect(isOnLand({ lat, lon })).toBe(expected);
  });

  it("strokes no tile border inland", () => {
    const { landPath, coastPath } = buildScene({ lat: -78, lon: 60, zoom: 9 });

    expect(landPath).not.toBe("");
    expect(coastPath).toMatch(/^(M-?\d+ -?\d+)*$/);
  });

  it.each(COASTLINE_LEVELS.map((_, index) => index))("keeps Bouvet Island at level %d", (index) => {
    const viewport = { lat: -54.42, lon: 3.36, zoom: 9, ...SIZE };

    expect(buildMapScene(viewport, [COASTLINE_LEVELS[index]], []).vertexCount).toBeGreaterThan(3);
  });

  it("draws the same land from either side of 180°", () => {
    const [eastScene, westScene] = [180, -180].map((lon) => buildScene({ lat: -77.7, lon, zoom: 8 }));

    expect(eastScene.vertexCount).toBeGreaterThan(0);
    expect(eastScene.vertexCount).toBe(westScene.vertexCount);
  });
});

describe("track", () => {
  it("draws a short line across 180° (R8)", () => {
    const points = [
      buildTrackPoint({ lat: -77, lon: 179.9 }),
      buildTrackPoint({ lat: -77, lon: -179.9, recordedAt: "2027-01-09T15:15:00.000Z" }),
    ];

    const { recordedPath } = buildScene({ lat: -77, lon: -180, zoom: 10 }, points);

    expect(parsePixels(recordedPath)).toEqual([172, 365, 218, 365]);
  });

  it("draws a gap as an estimated line, clipped to the viewport (R9)", () => {
    const scene = buildScene(
      { lat: -60.5, lon: -63, zoom: 12 },
      buildMeridianPoints([
        [0, 0],
        [480, 80],
      ]),
    );

    expect(scene.recordedPath).toBe("");
    expect(parsePixels(scene.estimatedPath)).toEqual([195, -8, 195, 738]);
  });
});

it("has at most 10,000 vertices at every site and zoom level with a 22,000-point track", () => {
  const { days } = buildTrack(buildLoopingPoints(22_000), UTC_OFFSETS);
  const { minZoom, maxZoom } = getZoomRange(SIZE);
  const vertexCounts = [];

  for (const { lat, lon } of landingSites) {
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      const viewport = addOverscan({ lat, lon, zoom, ...SIZE });
      vertexCounts.push(buildMapScene(viewport, COASTLINE_LEVELS, days).vertexCount);
    }
  }

  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(10_000);
});

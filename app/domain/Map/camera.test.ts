import { createPadding, fitCamera, getDrawingTransform, panCamera, zoomCamera } from "./camera";
import { getMetersPerPixel, projectPosition } from "./projection";

const SIZE = { width: 390, height: 700 };
const CAMERA = { lat: -64, lon: -62, zoom: 8 };
const CUVERVILLE = { lat: -64.684, lon: -62.626 };

function projectPositionOnScreen(camera, position) {
  return projectPosition({ ...camera, ...SIZE }, position);
}

function getWidthKm(camera) {
  return (SIZE.width * getMetersPerPixel(camera)) / 1000;
}

function expectSamePoint(actual, expected) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
}

it("moves the centre position by the translation of a pan", () => {
  expectSamePoint(projectPositionOnScreen(panCamera(CAMERA, { x: 30, y: -50 }), CAMERA), { x: 225, y: 300 });
});

it("stops a pan at 80°S", () => {
  expect(panCamera(CAMERA, { x: 0, y: -100_000 }).lat).toBe(-80);
});

it("keeps the position under the focus of a zoom", () => {
  const focus = projectPositionOnScreen(CAMERA, CUVERVILLE);

  expectSamePoint(projectPositionOnScreen(zoomCamera(CAMERA, SIZE, 1.5, focus), CUVERVILLE), focus);
});

it("stops a zoom at a viewport of 5 km", () => {
  expect(getWidthKm(zoomCamera(CAMERA, SIZE, 20, { x: 0, y: 0 }))).toBeCloseTo(5);
});

it("transforms an earlier drawing onto the current projection", () => {
  const camera = { lat: -64.4, lon: -63, zoom: 8.7 };
  const drawnPoint = projectPositionOnScreen(CAMERA, CUVERVILLE);

  const { translateX, translateY, scaleX, scaleY } = getDrawingTransform({ ...CAMERA, ...SIZE }, camera);

  expectSamePoint(
    {
      x: 195 + translateX + (drawnPoint.x - 195) * scaleX,
      y: 350 + translateY + (drawnPoint.y - 350) * scaleY,
    },
    projectPositionOnScreen(camera, CUVERVILLE),
  );
});

describe("fitCamera", () => {
  it("fills the area inside uneven padding", () => {
    const positions = [{ lat: -55, lon: -66 }, CUVERVILLE];

    const camera = fitCamera(positions, SIZE, { padding: { ...createPadding(40), bottom: 200 } });

    expect(positions.map((position) => Math.round(projectPositionOnScreen(camera, position).y))).toEqual([
      40, 500,
    ]);
  });

  it("uses minWidthKm for a single position", () => {
    expect(
      getWidthKm(fitCamera([CUVERVILLE], SIZE, { padding: createPadding(0), minWidthKm: 40 })),
    ).toBeCloseTo(40);
  });

  it("stays local for a track across 180° (R8)", () => {
    const positions = [179.9, -179.9].map((lon) => ({ lat: -77, lon }));

    expect(getWidthKm(fitCamera(positions, SIZE, { padding: createPadding(40) }))).toBeLessThan(10);
  });
});

import { drawEllipse, drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import { createDefinition, flattenDrawing, type Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import type { Point } from "../../../drawing/geometry";

/** Where a body crosses the surface. */
interface Waterline {
  left: number;
  right: number;
  level: number;
}

const HORIZON_Y = 250;
const SKY = {
  outline: "0,0! 1200,0! 1200,255! 0,255!",
  fill: { axis: "0,40 0,250", colors: ["#b2c9db00", "#b2c9dbaa", "#b2c9db"] },
};
const WATER = {
  outline: "0,250! 1200,250! 1200,900! 0,900!",
  fill: { axis: "0,250 0,900", colors: ["#86abc4", "#6c9bbb", "#7aa8c6"] },
};
const VIGNETTE = {
  outline: "66,480 100,200 250,80 600,50 950,80 1100,200 1134,480 1100,720 950,804 600,826 250,804 100,720",
  fill: "#fff",
  roughness: 60,
  frequency: ".004 .03",
  blur: 24,
};
const WAVE_COUNT = 1300;
const WAVE_TROUGH_COLOR = "#2c5c80";
const WAVE_CREST_COLOR = "#dcecf6";
const SUBMERGED_DEPTH = 100;
const EXPOSED_HEIGHT = 700;

function applyMask(mask: Drawing, drawing: Drawing): string {
  const { markup, reference } = createDefinition("mask", "", flattenDrawing(mask));
  return `${markup}<g mask="${reference}">${flattenDrawing(drawing)}</g>`;
}

function buildWavePath(center: Point, halfLength: number, height: number): Point[] {
  return [
    { x: center.x - halfLength, y: center.y },
    { x: center.x - halfLength * 0.2, y: center.y - height },
    { x: center.x + halfLength * 0.4, y: center.y - height * 0.3 },
    { x: center.x + halfLength, y: center.y },
  ];
}

function drawWaves(): string {
  return scatterElements(WATER.outline, WAVE_COUNT, (center, getRandom) => {
    const size = (0.25 + (center.y - HORIZON_Y) / 460) * getRandom(0.5, 1.3);
    const isCrest = getRandom() < 0.45;
    return drawStroke({
      path: buildWavePath(center, 52 * size, size * getRandom(1, 6)),
      fill: isCrest ? WAVE_CREST_COLOR : WAVE_TROUGH_COLOR,
      width: size * (isCrest ? 3 : 6),
      opacity: getRandom(0.1, 0.34),
    });
  });
}

function buildBand(
  { left, right, level }: Waterline,
  top: number,
  bottom: number,
  overhang: number,
): Point[] {
  return [
    { x: left - overhang, y: level + top },
    { x: right + overhang, y: level + top },
    { x: right + overhang, y: level + bottom },
    { x: left - overhang, y: level + bottom },
  ].map((point) => ({ ...point, isCorner: true }));
}

function drawFoam(waterline: Waterline): Drawing {
  const length = waterline.right - waterline.left;
  const drawStreaks = (region: Point[], count: number, width: number) =>
    scatterElements(region, Math.round(count), (center, getRandom) =>
      drawStroke({
        path: buildWavePath(center, getRandom(10, 42), getRandom(-2, 6)),
        fill: "#fff",
        width: width * getRandom(0.3, 1),
        opacity: getRandom(0.3, 0.85),
      }),
    );
  return [
    drawStreaks(buildBand(waterline, 6, 34, 70), 12 + length / 22, 2.6),
    drawStreaks(buildBand(waterline, -1, 7, 10), 8 + length / 12, 5),
    scatterElements(buildBand(waterline, -9, 12, 24), Math.round(length / 2), (center, getRandom) =>
      drawEllipse({ center, radiusX: getRandom(0.5, 1.8), fill: "#fff", opacity: getRandom(0.3, 0.9) }),
    ),
  ];
}

/** Shows `body` above `waterline`, fades it out below, and surrounds it with its reflection and foam. */
export function submergeBody(body: Drawing, waterline: Waterline): Drawing {
  const depthAxis = [
    { x: 0, y: waterline.level },
    { x: 0, y: waterline.level + SUBMERGED_DEPTH },
  ];
  const mask = [
    drawShape({
      outline: buildBand(waterline, -30, SUBMERGED_DEPTH, 20),
      blur: 14,
      fill: { axis: depthAxis, colors: ["#383838", "#101010", "#000"] },
    }),
    drawShape({ outline: buildBand(waterline, -EXPOSED_HEIGHT, 1, EXPOSED_HEIGHT), fill: "#fff" }),
  ];
  const reflection = drawMarking({
    outline: buildBand(waterline, 8, 36, -10),
    fill: "#173650",
    opacity: 0.4,
    roughness: 44,
    frequency: ".008 .14",
    blur: 1.5,
  });
  return [reflection, applyMask(mask, body), drawFoam(waterline)];
}

/** Draws `subjects` on open water that fades out towards the edges of the view box. */
export function drawSeascape(subjects: Drawing, scenery: Drawing = []): Drawing {
  return [
    applyMask(drawMarking(VIGNETTE), [drawShape(SKY), drawShape(WATER), drawWaves(), scenery]),
    subjects,
  ];
}

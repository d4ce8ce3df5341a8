// The surfaces under a resting bird, in body coordinates.
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import { fadeDrawing } from "./compositing";

const WATER = {
  surface: {
    outline: "-280,172 -170,138 30,128 240,138 326,170 220,212 20,226 -180,212",
    fill: "#6fa3c2",
    opacity: 0.6,
    blur: 9,
  },
  reflection: {
    outline: "-190,160 -20,150 160,156 120,190 -20,200 -150,192",
    fill: "#28506e",
    opacity: 0.5,
    blur: 7,
  },
  waterline: {
    path: "-226,160 -176,166 -120,164 -60,168 10,165 80,167 140,163 196,158",
    fill: "#f4fafd",
    width: 4.5,
    opacity: 0.9,
    blur: 0.6,
  },
  submersionAxis: "0,170 0,162",
  rippleColors: { crest: "#f2f9fd", trough: "#3f7396" },
  rippleCount: 70,
};
const ICE_SHAPES = [
  {
    outline: "-274,186! -268,212! -190,236! -110,232! -20,250! 110,242! 190,228! 290,220! 316,196! 320,174!",
    fill: { axis: "0,200 0,250", colors: ["#cbe6f2", "#8fc2dc"] },
  },
  {
    outline:
      "-274,186! -226,156! -110,142! 140,140! 262,150! 320,174! 284,200! 196,208! 116,224! -16,230! -104,214! -186,217!",
    fill: { axis: "0,140 0,226", colors: ["#e9f3fa", "#ffffff"] },
  },
  { outline: "-180,176 -20,156 230,164 150,186 20,196 -120,192", fill: "#5f88ad", opacity: 0.5, blur: 7 },
];
const ICE_CONTACT_AXIS = "0,188 0,178";

function drawRipples(): string {
  return scatterElements(WATER.surface.outline, WATER.rippleCount, ({ x, y }, getRandom) => {
    const halfLength = getRandom(12, 32);
    return drawStroke({
      path: [
        { x: x - halfLength, y },
        { x, y: y + getRandom(-2, 2) },
        { x: x + halfLength, y },
      ],
      fill: getRandom() < 0.6 ? WATER.rippleColors.crest : WATER.rippleColors.trough,
      width: getRandom(1, 2.6),
      opacity: getRandom(0.25, 0.6),
    });
  });
}

function drawOnWater(bird: Drawing): Drawing {
  return [
    drawShape(WATER.surface),
    drawShape(WATER.reflection),
    drawRipples(),
    fadeDrawing(WATER.submersionAxis, bird),
    drawStroke(WATER.waterline),
  ];
}

function drawOnIce(bird: Drawing): Drawing {
  return [ICE_SHAPES.map(drawShape), fadeDrawing(ICE_CONTACT_AXIS, bird)];
}

export const HABITATS = {
  water: { caption: "On the water", drawScene: drawOnWater },
  ice: { caption: "Resting on ice", drawScene: drawOnIce },
};

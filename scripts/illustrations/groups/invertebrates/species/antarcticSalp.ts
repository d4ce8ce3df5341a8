import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLine, drawSetae, translateDrawing } from "../template/appendages";
import { buildEllipse, drawGlassPart, type GlassPart } from "../template/surfaces";
import { buildTubeOutline, createTubeSurface, type Tube } from "../template/tube";

const TUNIC: GlassPart = {
  outline:
    "110,290! 150,226 260,160 440,120 640,120 820,160 940,214 1010,222! 1016,280! 1100,350! 980,400 900,476 760,506 560,516 360,498 220,444 120,372! 146,332!",
  tint: "#e9f4fb",
  rimColor: "#37709b",
  rimWidth: 26,
};
const BODY_WALL: Tube = {
  axis: "150,328 400,314 700,312 1006,254",
  radii: [44, 128, 156, 158, 144, 100, 30],
};
/** Position of each muscle band at the back and at the belly; the bands converge in groups on the back. */
const MUSCLE_BANDS = [
  [0.05, 0.04],
  [0.13, 0.11],
  [0.29, 0.2],
  [0.32, 0.31],
  [0.35, 0.42],
  [0.54, 0.52],
  [0.57, 0.63],
  [0.74, 0.73],
  [0.9, 0.9],
] as const;
const GILL_BAR = "300,236 480,280 660,350 790,392";
const ENDOSTYLE = { path: "230,400 400,444 580,452 730,432", fill: "#fff", width: 10 };
const GUT_CENTER = "836,396";
const GUT_FILL = { axis: "800,340 870,450", colors: ["#f0a23c", "#c25a1e", "#76351a"] };
const CHAIN = {
  path: "170,716 440,700 740,720 1030,690",
  count: 10,
  transform: "rotate(62) scale(.25) translate(-600 -320)",
};

function drawZooid(): Drawing {
  const surface = createTubeSurface(BODY_WALL);
  const wall = buildTubeOutline(surface);
  return drawGlassPart(TUNIC, [
    drawShape({ outline: wall, fill: "#9cc0dc", opacity: 0.55 }),
    drawLine(wall, { color: TUNIC.rimColor, width: 2, opacity: 0.55 }),
    drawSetae(GILL_BAR, {
      color: "#7e93b4",
      width: 2.4,
      opacity: 0.7,
      count: 64,
      length: 11,
      angles: [-80, 80],
    }),
    drawStroke(ENDOSTYLE),
    MUSCLE_BANDS.map(([back, belly]) => {
      const buildBand = (bow: number) => [
        surface(back, -1),
        surface((back + belly) / 2 + bow, 0),
        surface(belly, 1),
      ];
      return [
        drawStroke({ path: buildBand(0.03), fill: TUNIC.rimColor, width: 16, opacity: 0.18 }),
        drawStroke({ path: buildBand(-0.03), fill: TUNIC.rimColor, width: 27, opacity: 0.4 }),
        drawStroke({ path: buildBand(-0.03), fill: "#fff", width: 21, opacity: 0.72 }),
      ];
    }),
    drawShape({ outline: buildEllipse(GUT_CENTER, 76, 68), fill: "#f0b060", opacity: 0.55, blur: 9 }),
    drawPart({ outline: buildEllipse(GUT_CENTER, 58, 52), fill: GUT_FILL, gloss: 0.3, grain: 0.12 }),
  ]);
}

function drawSalps(): Drawing {
  const zooid = drawZooid();
  const getChainPoint = createCurve(CHAIN.path);
  return [
    zooid,
    repeatElement(CHAIN.count, (fraction) =>
      translateDrawing(getChainPoint(fraction), transformGroup(CHAIN.transform, zooid)),
    ),
  ];
}

export const antarcticSalp: SpeciesIllustration = {
  speciesId: "antarctic-salp",
  mainView: { caption: "Single salp and chain", draw: drawSalps },
};

import { parsePoint, type Point } from "../../../drawing/geometry";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { addMirrorImage, drawLine, getPolarPoint } from "../template/appendages";
import { drawGlassPart, drawGranules, type GlassPart } from "../template/surfaces";
import { listFractions } from "../template/tube";

interface Wing extends GlassPart {
  root: string;
  /** Path that the muscle fibres fan out to. */
  margin: string;
}

const WING_FIBRE_COUNT = 26;

function drawWing(wing: Wing): Drawing {
  const getMarginPoint = createCurve(wing.margin);
  const fibres = repeatElement(WING_FIBRE_COUNT, (fraction) =>
    drawStroke({
      path: [parsePoint(wing.root), getMarginPoint(fraction)],
      fill: wing.rimColor,
      width: 2.2,
      opacity: 0.26,
    }),
  );
  return drawGlassPart(wing, fibres);
}

const ANGEL_TISSUE = { tint: "#fbf6f8", rimColor: "#56759f", rimWidth: 18 };
const ANGEL = {
  transform: "translate(10 36) rotate(24 600 450)",
  body: "250,392 330,366 440,342 570,346 720,382 880,420 1020,440 1120,450! 1020,462 880,484 720,520 570,554 440,558 330,534 250,508",
  head: "112,450 124,396 176,368 240,376 282,410 288,450 282,490 240,524 176,532 124,504",
  tentacle: "134,414! 108,392 94,362 124,368 160,390!",
  wing: {
    ...ANGEL_TISSUE,
    outline: "290,410! 300,320 346,230 420,166 490,150 516,190 516,260 490,330 450,390!",
    root: "356,420",
    margin: "306,300 380,160 490,110 530,230 470,340",
  },
  viscera: "350,450 380,406 460,392 550,412 620,450 550,490 460,508 380,494",
  visceraFill: { axis: "350,440 620,460", colors: ["#f08a2c", "#d8401c", "#ee7a34"] },
  footLobe: "296,448! 320,418 362,420 346,444",
  mouthCones: ["140,426 190,420 244,440", "132,450 190,450 250,450", "140,474 190,480 244,460"],
  glows: [
    { path: "230,450 300,450 400,450", fill: "#ee7a34", width: 30, opacity: 0.7, blur: 6 },
    { path: "320,450 500,450 760,450", fill: "#f5a061", width: 150, opacity: 0.5, blur: 20 },
    { path: "880,452 1020,450 1140,450", fill: "#ee6a34", width: 36, opacity: 0.65, blur: 9 },
  ],
};

function drawSeaAngel(): Drawing {
  return transformGroup(ANGEL.transform, [
    addMirrorImage([
      drawWing(ANGEL.wing),
      drawGlassPart({ ...ANGEL_TISSUE, outline: ANGEL.tentacle, tint: "#f6b58a", rimWidth: 6 }),
    ]),
    drawGlassPart({ ...ANGEL_TISSUE, outline: ANGEL.body }, [
      ANGEL.glows.map(drawStroke),
      drawShape({ outline: ANGEL.viscera, fill: ANGEL.visceraFill, blur: 5 }),
      drawGranules({ region: ANGEL.body, count: 120, radius: 1.7, color: "#fff", shadowColor: "#8fa5c4" }),
      addMirrorImage(drawShape({ outline: ANGEL.footLobe, fill: "#f4a672", opacity: 0.8 })),
    ]),
    drawGlassPart(
      { ...ANGEL_TISSUE, outline: ANGEL.head, tint: "#fbdcc6" },
      ANGEL.mouthCones.map((path) =>
        drawStroke({ path, fill: "#e85a24", width: 24, opacity: 0.85, blur: 4 }),
      ),
    ),
  ]);
}

const BUTTERFLY_TISSUE = { rimColor: "#625a86", rimWidth: 16 };
const BUTTERFLY_WINGS: Wing[] = [
  {
    ...BUTTERFLY_TISSUE,
    outline: "540,440! 580,320 690,190 850,96 1010,72 1080,124 1040,220 930,296 830,330! 780,390 640,460!",
    tint: { axis: "560,430 900,180", colors: ["#3f2f52", "#bdb0cf", "#f3eef8"] },
    root: "540,460",
    margin: "600,260 830,80 1080,70 1040,250 780,410",
  },
  {
    ...BUTTERFLY_TISSUE,
    outline: "560,430! 500,320 390,210 250,140 120,140 76,206 130,290 240,350 320,370! 370,430 490,480!",
    tint: { axis: "530,440 220,220", colors: ["#3f2f52", "#bdb0cf", "#f3eef8"] },
    root: "560,470",
    margin: "490,280 280,120 70,130 110,310 370,450",
  },
];
const BUTTERFLY_FOOT = "440,470 480,396 546,414 606,380 640,430 600,480 550,530 470,540";
const SHELL_SPIRAL = {
  center: { x: 660, y: 620 },
  apertureDegrees: 222,
  turnCount: 3,
  outerRadius: 176,
  shrinkPerTurn: 0.4,
  tubeRatio: 0.46,
};
const GROWTH_LINES_PER_WHORL = 60;

function getSpiralPoint(turns: number, across: number): Point {
  const { center, apertureDegrees, outerRadius, shrinkPerTurn, tubeRatio } = SHELL_SPIRAL;
  return getPolarPoint(
    center,
    apertureDegrees - turns * 360,
    outerRadius * shrinkPerTurn ** turns * (1 + across * tubeRatio) * 1.2,
  );
}

function buildSpiralLine(startTurns: number, endTurns: number, across: number): Point[] {
  return listFractions(70).map((fraction) =>
    getSpiralPoint(startTurns + (endTurns - startTurns) * fraction, across),
  );
}

function drawSeaButterfly(): Drawing {
  const { turnCount } = SHELL_SPIRAL;
  const softBody = [...buildSpiralLine(0, turnCount, 0.62), ...buildSpiralLine(turnCount, 0, -0.72)];
  return [
    BUTTERFLY_WINGS.map(drawWing),
    drawGlassPart({ ...BUTTERFLY_TISSUE, outline: buildSpiralLine(0, 1, 1), tint: "#efe6dc" }, [
      drawShape({
        outline: softBody,
        fill: {
          axis: [getSpiralPoint(0.1, 0), getSpiralPoint(0.6, 0)],
          colors: ["#2d2038", "#43282f", "#8a5226"],
        },
        opacity: 0.92,
        blur: 5,
      }),
      repeatElement(GROWTH_LINES_PER_WHORL * 2, (fraction) =>
        drawLine(
          [
            getSpiralPoint(fraction * 2, -1),
            getSpiralPoint(fraction * 2 + 0.012, 0),
            getSpiralPoint(fraction * 2, 1),
          ],
          { color: "#fff", width: 1.2, opacity: 0.22 },
        ),
      ),
      drawStroke({ path: buildSpiralLine(0.03, 0.8, -0.1), fill: "#fff", width: 20, opacity: 0.3, blur: 6 }),
      drawLine(buildSpiralLine(1, turnCount + 1, 1), { color: "#4a3f63", width: 3 }),
    ]),
    drawShape({ outline: BUTTERFLY_FOOT, fill: "#3d2f4d", blur: 9 }),
  ];
}

export const antarcticSeaAngel: SpeciesIllustration = {
  speciesId: "antarctic-sea-angel",
  mainView: { caption: "Adult, swimming", draw: drawSeaAngel },
};

export const antarcticSeaButterfly: SpeciesIllustration = {
  speciesId: "antarctic-sea-butterfly",
  mainView: { caption: "Adult, magnified", draw: drawSeaButterfly },
};

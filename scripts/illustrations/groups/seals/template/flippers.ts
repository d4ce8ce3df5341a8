import { interpolatePoint } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { drawBlurredStrokes, drawRelief, HIGHLIGHT_COLOR, SHADOW_COLOR, type Relief } from "./relief";

interface FlipperAnatomy extends Relief {
  outline: string;
  fadeAxis?: string;
  colorAxis: string;
  castShadow?: string;
  furAngle: number;
  digits: readonly string[];
  /** Start of each claw as a fraction of its digit. */
  clawPosition?: number;
}

const EARED_FORE_BLADE =
  "-46,-34 -26,8 40,36 130,56 220,64 268,58 250,42 228,37! 214,24 192,19! 176,5 152,-2! 134,-16 98,-30 74,-56";

const EARED_FORE: FlipperAnatomy = {
  outline: `-76,-270! -70,-170 -50,-92 ${EARED_FORE_BLADE} 84,-110 116,-180 140,-270!`,
  fadeAxis: "20,-240 14,-110",
  colorAxis: "0,-110 70,20",
  castShadow: "-50,0 60,-10 200,30 280,66 130,70 10,40",
  furAngle: 80,
  digits: [
    "-14,-8 70,26 160,44 250,54",
    "6,-18 90,12 200,30",
    "26,-26 96,-4 164,10",
    "44,-36 86,-20 126,-10",
  ],
  creases: ["-42,-44 0,-32 56,-50", "-44,-68 4,-58 62,-76"],
  ridges: ["-30,-220 -24,-140 -14,-70"],
};

// The root leans towards the body, which hides it.
const EARED_FAR_FORE: FlipperAnatomy = {
  ...EARED_FORE,
  outline: `-150,-250! -110,-150 -62,-84 ${EARED_FORE_BLADE} 58,-110 36,-180 10,-260!`,
  fadeAxis: undefined,
};

const EARED_HIND: FlipperAnatomy = {
  outline:
    "-60,-70! 0,-52 50,-30 120,-32 190,-40 244,-42 250,-34 208,-24! 252,-23 255,-13 210,-8! 255,-3 255,7 208,9! 252,18 250,28 202,26! 246,40 240,51 180,46 110,36 40,32 -20,30 -56,4",
  fadeAxis: "-30,-50 20,0",
  colorAxis: "0,0 110,0",
  castShadow: "-40,20 100,0 250,-20 256,56 100,50",
  furAngle: 0,
  digits: [
    "40,-18 130,-24 236,-37",
    "44,-8 130,-12 240,-17",
    "46,2 130,1 240,2",
    "44,12 130,14 238,22",
    "40,20 130,28 232,43",
  ],
  clawPosition: 0.62,
};

const TRUE_FORE: FlipperAnatomy = {
  outline:
    "-60,-56! 10,-44 70,-42 116,-44 134,-34 136,-26! 154,-20 156,-10! 174,-3 175,6! 194,14 194,22! 214,32 204,42 140,50 70,48 10,48 -60,56!",
  fadeAxis: "-40,0 44,0",
  colorAxis: "10,0 190,0",
  castShadow: "20,40 120,-30 170,-16 224,44 140,66",
  furAngle: 4,
  digits: [
    "76,-28 104,-31 134,-33",
    "84,-13 120,-15 154,-16",
    "92,3 134,2 174,1",
    "96,18 146,19 194,17",
    "120,36 166,37 212,34",
  ],
  clawPosition: 0.8,
  creases: ["30,-36 38,0 30,40"],
};

const LONG_TRUE_FORE: FlipperAnatomy = {
  ...TRUE_FORE,
  outline:
    "-60,-56! 10,-44 80,-46 140,-44 178,-34 184,-27! 218,-20 224,-12! 260,-4 265,4! 300,14 304,21! 338,35 324,44 240,52 150,52 70,46 10,48 -60,56!",
  colorAxis: "10,0 260,0",
  castShadow: "60,40 180,-20 260,0 348,48 220,70",
  digits: [
    "90,-28 134,-32 178,-32",
    "100,-13 160,-16 218,-17",
    "110,2 186,0 260,-1",
    "120,17 210,18 300,16",
    "140,34 240,37 332,34",
  ],
  clawPosition: undefined,
  ridges: ["30,20 140,30 280,36"],
};

const TRUE_HIND: FlipperAnatomy = {
  outline:
    "-80,-36! -14,-29 30,-36 84,-43 140,-41 180,-33 184,-23 166,-15 158,-4 157,8 170,20 194,30 196,41 160,49 100,50 40,41 -14,32 -80,38!",
  fadeAxis: "-70,0 -14,0",
  colorAxis: "-10,0 150,0",
  furAngle: 0,
  digits: ["30,-22 100,-29 180,-26", "84,-10 124,-12 164,-11", "94,3 128,3 162,2", "44,10 110,18 180,16"],
  ridges: ["0,-10 50,-16 110,-24"],
  creases: ["-6,-28 2,0 -6,30"],
};

const ANATOMY_BY_KIND = {
  earedFore: EARED_FORE,
  earedFarFore: EARED_FAR_FORE,
  earedHind: EARED_HIND,
  trueFore: TRUE_FORE,
  longTrueFore: LONG_TRUE_FORE,
  trueHind: TRUE_HIND,
};
const CLAW_LENGTH_FRACTION = 0.16;

export interface Flipper {
  kind: keyof typeof ANATOMY_BY_KIND;
  /** SVG transform from flipper coordinates, in which the digits point along the positive x axis. */
  transform: string;
  /** Colours from the root to the tip. */
  colors: readonly string[];
}

function drawDigits(paths: readonly string[]): Drawing {
  return [
    transformGroup(
      "translate(0 8)",
      drawBlurredStrokes(paths, { fill: SHADOW_COLOR, width: 5, opacity: 0.3, blur: 2.2 }),
    ),
    drawBlurredStrokes(paths, { fill: HIGHLIGHT_COLOR, width: 8, opacity: 0.1, blur: 3 }),
  ];
}

function drawClaw(digit: string, position: number): Drawing {
  const getDigitPoint = createCurve(digit);
  const base = getDigitPoint(position);
  const tip = getDigitPoint(position + CLAW_LENGTH_FRACTION);
  return [
    drawStroke({ path: [base, tip], fill: "#171312", width: 5 }),
    drawStroke({ path: [interpolatePoint(base, tip, 0.3), tip], fill: "#a2957f", width: 1.6, opacity: 0.7 }),
  ];
}

export function drawFlipper({ kind, transform, colors }: Flipper): Drawing {
  const anatomy = ANATOMY_BY_KIND[kind];
  const { outline, fadeAxis, digits, clawPosition, castShadow } = anatomy;
  return transformGroup(transform, [
    castShadow ? drawShape({ outline: castShadow, fill: "#16202c", opacity: 0.3, blur: 6 }) : [],
    drawPart({
      outline,
      fadeAxis,
      fill: { axis: anatomy.colorAxis, colors },
      grain: 0.08,
      light: 0.08,
      gloss: 0.08,
      edgeOpacity: 0.2,
      details: [
        drawHatching({
          region: outline,
          count: 900,
          angle: anatomy.furAngle,
          length: 8,
          colors: [HIGHLIGHT_COLOR, SHADOW_COLOR],
          opacity: 0.12,
        }),
        drawRelief(anatomy, 30),
        drawDigits(digits),
        clawPosition ? digits.map((digit) => drawClaw(digit, clawPosition)) : [],
      ],
    }),
  ]);
}

import { interpolatePoint, type Point } from "../../../drawing/geometry";
import { drawPart, type Part } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawEllipse, drawShape, drawStroke, type Shape } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { Gape } from "./gape";
import { drawRelief, HIGHLIGHT_COLOR, SHADOW_COLOR, type Relief } from "./relief";

interface SealEye {
  center: string;
  /** Negative mirrors the eye, so that its inner corner points right. */
  radiusX: number;
  radiusY: number;
  angle?: number;
}

interface WhiskerFan {
  topRow: string;
  bottomRow: string;
  /** Direction of the top row and of the bottom row, in degrees clockwise from the positive x axis. */
  angles: readonly [number, number];
  length: number;
  color: string;
}

/** Head coordinates have their origin at the tip of the nose. A head is 300 to 400 units long. */
export interface SealHead extends Relief {
  /** Open path from the throat over the nose to the nape. */
  contour: string;
  patches: readonly Shape[];
  eyes: readonly SealEye[];
  nosePad?: string;
  nostrils: readonly string[];
  lips: readonly string[];
  whiskers: readonly WhiskerFan[];
  earFlap?: { transform: string; fill: string };
  proboscis?: Part & Relief;
  gape?: Gape;
}

const RELIEF_WIDTH = 22;
const WHISKER_ROW_COUNT = 4;
const WHISKER_COLUMN_COUNT = 5;
const WHISKER_DROOP = 0.22;

const EYE_RADIUS = 21.5;
const EYE_SHAPES: Shape[] = [
  { outline: "-42,12 -22,-24 12,-28 38,0 16,26 -14,26", fill: SHADOW_COLOR, opacity: 0.42, blur: 6 },
  { outline: "-26,-14! -6,-31 16,-29 30,-12! 14,-24 -6,-25", fill: HIGHLIGHT_COLOR, opacity: 0.3, blur: 1.6 },
  { outline: "-18,19! 4,22 25,10! 6,27", fill: HIGHLIGHT_COLOR, opacity: 0.3, blur: 1.2 },
  { outline: "-29,9! -17,-13 2,-21 18,-14 26,1! 15,16 -6,19", fill: "#1d1817" },
  { outline: "-21,5! -13,-11 2,-17 15,-11 21,1! 12,13 -6,15", fill: "#050405" },
  { outline: "-15,5! 0,8 16,1! 10,11 -5,13", fill: "#5a3a26", opacity: 0.65, blur: 1.4 },
  { outline: "-14,-4! -4,-13 9,-12 16,-4! 2,-7", fill: "#a9c4dc", opacity: 0.35, blur: 1 },
  { outline: "-10,-7 -6,-11 -1,-10 -4,-6", fill: "#fff", opacity: 0.92 },
];
const NOSE_PAD_FILL = { axis: "0,-26 4,16", colors: ["#5a5658", "#2b2728", "#1b1818"] };
const EAR_FLAP = {
  outline: "-14,-12! 12,-14 38,-8 62,5! 36,11 12,12 -14,9!",
  fadeAxis: "-14,0 4,0",
  opening: { path: "4,4 24,4 48,4", fill: SHADOW_COLOR, width: 5, opacity: 0.7, blur: 0.8 },
  shadow: { path: "0,10 26,16 56,12", fill: SHADOW_COLOR, width: 12, opacity: 0.45, blur: 3 },
};

function drawSealEye({ center, radiusX, radiusY, angle = 0 }: SealEye): Drawing {
  return transformGroup(
    `translate(${center}) rotate(${angle}) scale(${radiusX / EYE_RADIUS} ${radiusY / EYE_RADIUS})`,
    EYE_SHAPES.map(drawShape),
  );
}

function drawNosePad(outline: string): Drawing {
  return [
    drawShape({ outline, fill: SHADOW_COLOR, opacity: 0.85, blur: 8 }),
    drawShape({ outline, fill: NOSE_PAD_FILL, opacity: 0.7, blur: 2 }),
  ];
}

function buildWhiskerPath(root: Point, degrees: number, length: number): Point[] {
  const direction = { x: Math.cos((degrees * Math.PI) / 180), y: Math.sin((degrees * Math.PI) / 180) };
  return [0, 0.35, 0.7, 1].map((fraction) => {
    const droop = WHISKER_DROOP * fraction ** 2 * Math.sign(direction.x);
    return {
      x: root.x + length * (direction.x * fraction - direction.y * droop),
      y: root.y + length * (direction.y * fraction + direction.x * droop),
    };
  });
}

function drawWhiskerFan(fan: WhiskerFan): Drawing {
  const [topAngle, bottomAngle] = fan.angles;
  const getRandom = createRandomGenerator(fan);
  const getTopRoot = createCurve(fan.topRow);
  const getBottomRoot = createCurve(fan.bottomRow);
  return repeatElement(WHISKER_ROW_COUNT, (rowFraction) =>
    repeatElement(WHISKER_COLUMN_COUNT, (columnFraction) => {
      const position = columnFraction + getRandom(-0.07, 0.07);
      const root = interpolatePoint(getTopRoot(position), getBottomRoot(position), rowFraction);
      const angle = topAngle + (bottomAngle - topAngle) * rowFraction + getRandom(-8, 8);
      const length = fan.length * (0.25 + 0.5 * columnFraction + 0.25 * rowFraction) * getRandom(0.7, 1.1);
      const whisker = { path: buildWhiskerPath(root, angle, length), width: 1.1 + length / 220 };
      return [
        transformGroup("translate(-.7 .7)", drawStroke({ ...whisker, fill: SHADOW_COLOR, opacity: 0.35 })),
        drawEllipse({ center: root, radiusX: 1.2, fill: SHADOW_COLOR, opacity: 0.5 }),
        drawStroke({ ...whisker, fill: fan.color, opacity: 0.85 }),
      ];
    }),
  );
}

function drawEarFlap({ transform, fill }: NonNullable<SealHead["earFlap"]>): Drawing {
  const { outline, fadeAxis, opening, shadow } = EAR_FLAP;
  return transformGroup(transform, [
    drawStroke(shadow),
    drawPart({ outline, fadeAxis, fill, light: 0.26, shade: 0.3, details: drawStroke(opening) }),
  ]);
}

/** Draws the features that are clipped to the body outline. */
export function drawFaceSurface(head: SealHead): Drawing {
  return [
    drawRelief(head, RELIEF_WIDTH),
    head.lips.map((path) => [
      transformGroup(
        "translate(0 4)",
        drawStroke({ path, fill: SHADOW_COLOR, width: 13, opacity: 0.42, blur: 4 }),
      ),
      drawStroke({ path, fill: SHADOW_COLOR, width: 4, opacity: 0.85, blur: 0.6 }),
    ]),
    head.nosePad ? drawNosePad(head.nosePad) : [],
    head.eyes.map(drawSealEye),
  ];
}

/** Draws the features that can project beyond the body outline. */
export function drawFaceProjections({ proboscis, nostrils, earFlap, whiskers }: SealHead): Drawing {
  return [
    proboscis ? drawPart({ ...proboscis, details: drawRelief(proboscis, RELIEF_WIDTH * 1.6) }) : [],
    nostrils.map((path) => [
      transformGroup(
        "translate(1 3)",
        drawStroke({ path, fill: HIGHLIGHT_COLOR, width: 7, opacity: 0.2, blur: 1 }),
      ),
      drawStroke({ path, fill: "#030303", width: 8, blur: 0.5 }),
    ]),
    earFlap ? drawEarFlap(earFlap) : [],
    whiskers.map(drawWhiskerFan),
  ];
}

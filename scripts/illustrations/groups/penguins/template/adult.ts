import {
  getAngleDegrees,
  getElement,
  getUnitVector,
  mapLandmarks,
  parseLandmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { drawFace } from "./face";
import { drawRock, GROUND_SHADOW } from "./ground";
import { drawFarFlipper, drawFeet, drawFlipperShadow, drawNearFlipper, drawTail } from "./limbs";
import { drawPattern } from "./pattern";
import { transformDrawing, transformLandmarks, transformPoint } from "./placement";
import type { Pattern, Penguin } from "./types";

const LEG_CONTOUR = "716,782 688,787 662,797 643,815 607,815 590,799 566,803 538,797 521,768";
/** Closes the dark plumage outside the body, from below the tail to above the bill. */
const DORSAL_CLOSURE = "920,830! 920,0! 280,0!";
const DORSAL_GRADIENT_AXIS = "580,170 660,380";
const LEG_PATTERN: Pattern = {
  washes: [{ outline: "500,690 620,640 690,760 560,810", fill: "#c9b48c", opacity: 0.22, blur: 24 }],
  lines: [
    { path: "604,676 586,738 591,802", fill: "#4a5260", width: 15, opacity: 0.24, blur: 7 },
    { path: "500,722 545,768 590,790", fill: "#5b5a58", width: 14, opacity: 0.18, blur: 6 },
  ],
  streaks: [
    {
      region: "510,720 690,720 660,810 540,800",
      count: 260,
      angle: 88,
      length: 11,
      colors: ["#8b8574", "#fff"],
      opacity: 0.25,
    },
  ],
};
const THIGH_HIGHLIGHT = { path: "634,660 622,730 624,794", fill: "#fff", width: 36, opacity: 0.4, blur: 12 };
const SHEEN_INSET = 26;
/** Contour feathers point away from the bill, in head coordinates, and converge below the feet. */
const FEATHER_SOURCE = { x: -170, y: 20 };
const FEATHER_SINK = { x: 680, y: 960 };
const CROWN_SHEEN = { path: "-70,-24 20,-52 110,-30 156,40", width: 26, opacity: 0.2, blur: 10 };
const HEAD_FEATHERS = {
  region: "-130,-10 20,-90 200,-20 220,230 -80,230",
  count: 3000,
  length: 8,
  width: 1.1,
  opacity: 0.17,
};
const HEAD_FOLDS: Pattern = {
  lines: [{ path: "-70,76 0,100 80,76", fill: "#10141c", width: 22, opacity: 0.1, blur: 10 }],
};

export function buildOutline({ head, headPlacement, back, front }: Penguin): Point[] {
  return [transformLandmarks(head.profile, headPlacement), back, LEG_CONTOUR, front].flatMap(parseLandmarks);
}

function drawUnderparts({ front, flank, breastWash }: Penguin): Drawing {
  return [
    breastWash ? drawShape(breastWash) : [],
    drawStroke({ path: front, fill: "#75849b", width: 26, opacity: 0.26, blur: 10 }),
    drawStroke({ path: flank, fill: "#75849b", width: 70, opacity: 0.16, blur: 18 }),
    drawPattern(LEG_PATTERN),
  ];
}

function drawUpperparts({ head, headPlacement, flank, colors }: Penguin): string {
  return drawMarking({
    outline: [transformLandmarks(head.hood, headPlacement), flank, DORSAL_CLOSURE].flatMap(parseLandmarks),
    fill: { axis: DORSAL_GRADIENT_AXIS, colors: [colors.hood, colors.back] },
    roughness: 4,
    frequency: ".5 .2",
    blur: 0.35,
  });
}

function drawBackSheen({ back, flank, colors }: Penguin): Drawing {
  const path = mapLandmarks(back, ({ x, y }) => ({ x: x - SHEEN_INSET, y })).slice(0, -1);
  const region = [...parseLandmarks(back), ...[...parseLandmarks(flank)].reverse()];
  return [
    drawStroke({ path, fill: colors.sheen, width: 30, opacity: 0.27, blur: 11 }),
    drawHatching({
      region,
      count: 3200,
      angle: 74,
      length: 3,
      colors: [colors.sheen, colors.hood],
      opacity: 0.34,
      width: 0.7,
    }),
  ];
}

function drawContourFeathers({ headPlacement }: Penguin, outline: Point[]): Drawing {
  const source = transformPoint(FEATHER_SOURCE, headPlacement);
  const getBodyAngle = (point: Point) =>
    getAngleDegrees(getUnitVector(point, source), getUnitVector(point, FEATHER_SINK));
  const getHeadAngle = (point: Point) =>
    getAngleDegrees(FEATHER_SOURCE, point) + Math.max(0, point.x + point.y) / 6;
  const colors = ["#9aa1ab", "#7c838e"];
  return [
    drawHatching({
      region: outline,
      count: 5000,
      angle: getBodyAngle,
      length: 6,
      colors,
      opacity: 0.13,
      width: 0.7,
    }),
    transformDrawing(drawHatching({ ...HEAD_FEATHERS, angle: getHeadAngle, colors }), headPlacement),
  ];
}

function drawBody(penguin: Penguin): string {
  const { head, headPlacement, colors } = penguin;
  const outline = buildOutline(penguin);
  const crownSheen = drawStroke({ ...CROWN_SHEEN, fill: colors.sheen });
  return drawPart({
    outline,
    fill: "#fefdfa",
    shade: 0.42,
    light: 0.1,
    grain: 0.02,
    markings: [
      drawUnderparts(penguin),
      drawUpperparts(penguin),
      drawPattern(penguin.pattern),
      transformDrawing([crownSheen, drawPattern(head.pattern), drawPattern(HEAD_FOLDS)], headPlacement),
    ],
    details: [
      drawStroke(THIGH_HIGHLIGHT),
      drawBackSheen(penguin),
      drawContourFeathers(penguin, outline),
      drawFlipperShadow(penguin.flipper),
    ],
  });
}

export function drawAdult(penguin: Penguin): Drawing {
  const back = parseLandmarks(penguin.back);
  return [
    penguin.isOnRock ? drawRock() : drawShape(GROUND_SHADOW),
    drawFarFlipper(penguin),
    drawFeet(penguin.colors.feet, penguin.footScale),
    drawBody(penguin),
    drawTail(penguin, getElement(back, back.length - 1)),
    drawNearFlipper(penguin),
    transformDrawing(drawFace(penguin.head), penguin.headPlacement),
  ];
}

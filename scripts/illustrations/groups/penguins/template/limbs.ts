import { drawFeatherRow } from "../../../drawing/feathers";
import { mapLandmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { drawPattern } from "./pattern";
import { transformDrawing, transformLandmarks } from "./placement";
import type { Flipper, Pattern, Penguin } from "./types";

const FOOT_OUTLINE =
  "-16,-40! -20,-8 -48,1 -84,6 -90,12! -78,15 -98,23! -72,27 -66,35! -30,30 10,24 24,10 20,-40!";
const FOOT_PATTERN: Pattern = {
  lines: [
    { path: "-22,5 -52,11 -80,16", fill: "#30140a", width: 5, opacity: 0.45, blur: 1 },
    { path: "-12,13 -45,21 -72,28", fill: "#30140a", width: 5, opacity: 0.45, blur: 1 },
    { path: "-18,7 -55,15 -92,22", fill: "#fff", width: 3, opacity: 0.3, blur: 1 },
    { path: "-66,36 -20,30 22,20", fill: "#241a1a", width: 6, opacity: 0.6 },
  ],
  streaks: [
    {
      region: "-85,8 15,-15 15,20 -65,30",
      count: 90,
      angle: 80,
      length: 4,
      colors: ["#30140a"],
      opacity: 0.35,
    },
  ],
};
const CLAWS = ["-84,8 -94,10 -101,16", "-92,21 -103,23 -110,29", "-62,32 -73,34 -80,40"];
const FEET = [
  { origin: "552,808", scale: 0.92 },
  { origin: "624,820", scale: 1 },
];

// Flipper coordinates: the origin is the shoulder, and the tip points down.
const FLIPPER_OUTLINE =
  "-32,-4! -46,54 -60,114 -62,164 -52,224 -38,286 -18,342 0,366 9,352 14,304 14,244 7,184 8,134 22,79 32,4!";
const FLIPPER_FADE_AXIS = "-4,6 -8,58";
const FLIPPER_CROSS_AXIS = "-64,180 -10,176";
const TRAILING_EDGE = "24,70 8,134 7,184 14,244 14,304 8,354 -2,368";
const LEADING_EDGE = "-48,60 -60,114 -62,164 -52,224 -38,286 -16,346";
const FLIPPER_SHEEN = { path: "-26,46 -44,140 -34,224 -10,324", width: 12, opacity: 0.35, blur: 4 };
const FLIPPER_FEATHERS = { region: FLIPPER_OUTLINE, count: 900, angle: 85, length: 3.2, opacity: 0.35 };
const FLIPPER_SHADOW = "-36,80 -48,166 -30,276 8,376 28,294 26,134";
const UNDERSIDE_FLUSH = { path: "-14,80 -26,190 -6,320", fill: "#eeb0a4", width: 36, opacity: 0.6, blur: 7 };
const UNDERSIDE_TIP = "-30,330 -4,336 24,326 4,384";

// Tail coordinates: the origin is the rump, and the feathers point along the x axis.
const TAIL_BASE = "-40,30 -40,-2";
const TAIL_TIPS = "-44,46 -18,30 0,10 -8,-5";
const TAIL_COVERTS = "-84,-22! -36,-12 0,-3 26,2! 12,8! 30,13! 10,18! 20,26! -20,32 -48,34! -84,26!";
const TAIL_FADE_AXIS = "-84,0 -50,0";

export function drawFeet(fill: string, footScale: number): Drawing {
  const foot = [
    drawPart({ outline: FOOT_OUTLINE, fill, shade: 0.5, grain: 0.2, details: drawPattern(FOOT_PATTERN) }),
    CLAWS.map((path) => drawStroke({ path, fill: "#2b2523", width: 5.5 })),
  ];
  return FEET.map(({ origin, scale }) => transformDrawing(foot, { origin, scale: scale * footScale }));
}

export function drawFlipperShadow(flipper: Flipper): string {
  return drawShape({
    outline: transformLandmarks(FLIPPER_SHADOW, flipper),
    fill: "#1a2030",
    opacity: 0.27,
    blur: 8,
  });
}

export function drawNearFlipper({ flipper, colors }: Penguin): string {
  const part = drawPart({
    outline: FLIPPER_OUTLINE,
    fill: { axis: FLIPPER_CROSS_AXIS, colors: [colors.hood, colors.back] },
    fadeAxis: FLIPPER_FADE_AXIS,
    shade: 0.22,
    light: 0.08,
    gloss: 0.03,
    markings: [
      drawStroke({ ...FLIPPER_SHEEN, fill: colors.sheen }),
      drawHatching({ ...FLIPPER_FEATHERS, colors: [colors.sheen, "#000"] }),
      drawStroke({ path: TRAILING_EDGE, fill: "#fbfaf5", width: flipper.trailingEdgeWidth * 2 }),
      drawStroke({ path: LEADING_EDGE, fill: "#fbfaf5", width: (flipper.leadingEdgeWidth ?? 0) * 2 }),
    ],
  });
  return transformDrawing(part, flipper);
}

export function drawFarFlipper({ flipper, colors }: Penguin): Drawing {
  if (flipper.farAngle === undefined) return [];
  const part = drawPart({
    outline: FLIPPER_OUTLINE,
    fill: "#f6f1ec",
    shade: 0.35,
    markings: [
      drawStroke(UNDERSIDE_FLUSH),
      drawStroke({ path: LEADING_EDGE, fill: colors.back, width: 12 }),
      drawShape({ outline: UNDERSIDE_TIP, fill: colors.back, blur: 2 }),
    ],
  });
  return transformDrawing(part, { ...flipper, angle: flipper.farAngle, scale: flipper.scale * 0.94 });
}

export function drawTail({ tail, colors }: Penguin, rump: Point): string {
  const feathers = drawFeatherRow({
    baseCurve: TAIL_BASE,
    tipCurve: mapLandmarks(TAIL_TIPS, ({ x, y }) => ({ x: x + tail.length, y })),
    count: 12,
    width: 6,
    fill: colors.hood,
    edgeColor: colors.sheen,
    edgeOpacity: 0.6,
    isPointed: true,
  });
  const coverts = drawPart({
    outline: TAIL_COVERTS,
    fill: { axis: TAIL_BASE, colors: [colors.hood, colors.back] },
    fadeAxis: TAIL_FADE_AXIS,
    shade: 0,
    light: 0,
    edgeOpacity: 0,
    details: drawHatching({
      region: TAIL_COVERTS,
      count: 160,
      angle: 0,
      length: 8,
      colors: [colors.sheen],
      opacity: 0.2,
    }),
  });
  return transformDrawing([feathers, coverts], { origin: rump, scale: 1, angle: tail.angle });
}

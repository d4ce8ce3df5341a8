import {
  getDistance,
  interpolatePoint,
  parseLandmarks,
  parsePoint,
  type Point,
} from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLine, getPolarPoint } from "../template/appendages";
import { buildEllipse, drawGlassPart, drawGranules } from "../template/surfaces";
import { buildTubeOutline, createTubeSurface, listFractions } from "../template/tube";

const POSE = "translate(-10 20) rotate(16 600 450)";
const BELL_CROWN = "400,730 270,704 160,620 112,480 150,330 260,236 400,206";
const BELL_MARGIN = "400,206 446,320 460,470 446,620 400,730";
const BELL_APEX = "170,474";
const BELL_TISSUE = { tint: "#f0f6fb", rimColor: "#4f7ba3", rimWidth: 26 };
const LAPPET_COUNT = 14;
const STOMACH = {
  outline: "226,472 246,396 306,362 350,400 390,430 390,510 350,546 306,582 246,548",
  fill: "#ec8a34",
  opacity: 0.9,
  blur: 8,
};
const GONAD_CENTERS = ["300,402", "272,450", "272,500", "300,546"];
const ORAL_ARM_AXES = [
  "340,450 520,400 700,370 860,310 1010,316",
  "340,490 520,540 690,540 850,590 1010,560",
  "340,464 540,452 720,420 900,430 1090,390",
  "340,480 530,490 720,500 900,480 1070,490",
];
const ORAL_ARM_RADII = [20, 40, 42, 34, 22, 4];
const FRILL_COUNT = 170;
const FRILL_COLORS = ["#d8702a", "#f3a04c", "#ffdcae"];

function drawOralArm(axis: string): Drawing {
  const surface = createTubeSurface({ axis, radii: ORAL_ARM_RADII });
  const getRandom = createRandomGenerator(axis);
  const frills = repeatElement(FRILL_COUNT, (progress) => {
    const along = 1 - progress;
    const center = surface(along, getRandom(-0.8, 0.8));
    const radius = 4 + getDistance(surface(along, 0), surface(along, 0.46));
    const outline = listFractions(11)
      .slice(1)
      .map((turn) => getPolarPoint(center, turn * 360, radius * getRandom(0.6, 1.2)));
    return drawShape({
      outline,
      fill: {
        axis: [getPolarPoint(center, 150, radius), getPolarPoint(center, -30, radius)],
        colors: FRILL_COLORS,
      },
    });
  });
  return [
    drawShape({ outline: buildTubeOutline(surface), fill: "#ea9448" }),
    frills,
    drawStroke({ path: axis, fill: "#cf5a1c", width: 16, opacity: 0.6, blur: 5 }),
  ];
}

function drawTentacle(root: Point): Drawing {
  const getRandom = createRandomGenerator(root);
  const length = getRandom(440, 640);
  const drift = getRandom(-90, 10);
  const path = listFractions(6).map((fraction) => ({
    x: root.x + length * fraction,
    y: root.y + (drift + getRandom(-40, 40)) * fraction,
  }));
  return [
    drawLine(path, { color: BELL_TISSUE.rimColor, width: 5.4, opacity: 0.65 }),
    drawLine(path, { color: "#fff", width: 3 }),
  ];
}

function drawJellyfish(): Drawing {
  const getMarginPoint = createCurve(BELL_MARGIN);
  const apex = parsePoint(BELL_APEX);
  const scallops = listFractions(LAPPET_COUNT * 2 + 1)
    .map((fraction, index) =>
      index % 2 === 0
        ? { ...getMarginPoint(fraction), isCorner: true }
        : getPolarPoint(getMarginPoint(fraction), 0, 15),
    )
    .slice(1, -1);
  const canals = repeatElement(LAPPET_COUNT + 1, (fraction) => {
    const end = getMarginPoint(fraction);
    const shoulder = { x: interpolatePoint(apex, end, 0.42).x, y: interpolatePoint(apex, end, 0.76).y };
    return drawStroke({ path: [apex, shoulder, end], fill: BELL_TISSUE.rimColor, width: 3.4, opacity: 0.4 });
  });
  const outline = [...parseLandmarks(BELL_CROWN), ...scallops];
  return transformGroup(POSE, [
    ORAL_ARM_AXES.map(drawOralArm),
    repeatElement(LAPPET_COUNT + 1, (fraction) => drawTentacle(getMarginPoint(fraction))),
    drawGlassPart({ ...BELL_TISSUE, outline }, [
      ORAL_ARM_AXES.map((path) =>
        drawStroke({ path, fill: STOMACH.fill, width: 110, opacity: 0.3, blur: 8 }),
      ),
      drawShape(STOMACH),
      GONAD_CENTERS.map((center) =>
        drawShape({ outline: buildEllipse(center, 34, 22), fill: "#d2571c", opacity: 0.7, blur: 4 }),
      ),
      canals,
      drawGranules({ region: outline, count: 240, radius: 2.6, color: "#fff", shadowColor: "#9db7cf" }),
    ]),
  ]);
}

export const antarcticJellyfish: SpeciesIllustration = {
  speciesId: "antarctic-jellyfish",
  mainView: { caption: "Adult, swimming", draw: drawJellyfish },
  thumbnailCrop: { left: 40, top: 70, size: 760 },
};

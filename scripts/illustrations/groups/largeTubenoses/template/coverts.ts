import {
  findCrossings,
  getAngleDegrees,
  getDistance,
  getUnitVector,
  interpolatePoint,
  isBetweenCrossings,
  mapLandmarks,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { createRandomGenerator, type RandomGenerator } from "../../../drawing/random";
import { drawShape } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";
import { mixColors, scaleByLightness, SHADOW_COLOR } from "./colors";
import { scaleLandmarks, transformDrawing } from "./placement";
import type { WingBuild, WingPatch, WingPattern } from "./types";
import type { WingProjection } from "./wingSurface";

interface CovertRow {
  /** The curve through the feather tips, in wing coordinates. */
  tips: string;
  /** As a fraction of the chord at the wrist. */
  length: number;
  /** As a fraction of the width of a secondary. */
  width: number;
}

// Greater, median, lesser and marginal coverts, in painting order.
const COVERT_ROWS: readonly CovertRow[] = [
  { tips: "-3,80 25,77 50,75 63,70 73,55 78,32 79,4", length: 0.44, width: 1.15 },
  { tips: "-3,63 25,60 50,58 62,52 70,36 75,4", length: 0.3, width: 1.05 },
  { tips: "-3,52 25,50 50,48 60,42 67,26 71,3", length: 0.22, width: 0.95 },
  { tips: "-3,43 25,41 50,39 59,33 65,18 68,2", length: 0.18, width: 0.85 },
  { tips: "-3,35 25,33 50,31 58,25 65,2", length: 0.16, width: 0.8 },
  { tips: "-3,27 25,26 50,24 57,18 62,2", length: 0.14, width: 0.72 },
  { tips: "-3,20 25,19 50,18 56,13 60,2", length: 0.12, width: 0.64 },
  { tips: "-3,14 25,13 50,12 62,9 70,5", length: 0.1, width: 0.56 },
  { tips: "-3,8 25,8 50,7 68,3", length: 0.08, width: 0.5 },
  { tips: "-3,4 25,4 50,3 72,1", length: 0.07, width: 0.45 },
];
const COVERT_OUTLINE = "-1,-0.4! -0.5,-0.72 -0.14,-0.52 0,0 -0.14,0.52 -0.5,0.72 -1,0.4!";
const COVERT_SHADOW = "-0.7,-0.7! -0.12,-0.62 0.07,0 -0.12,0.62 -0.7,0.7!";
const COVERT_FRINGE = "-0.5,-0.72! -0.14,-0.52 0,0 -0.14,0.52 -0.5,0.72! -0.18,0.42 -0.07,0 -0.18,-0.42";
const FRINGE_COLOR = "#fff6ea";
const BLEND_OFFSETS = parseLandmarks(
  "-1,0.25 -0.75,-0.5 -0.5,1 -0.25,-1 0,0 0.25,0.75 0.5,-0.75 0.75,0.5 1,-0.25",
);
/** The length of one percent of the chord in percent of the span. */
const CHORD_TO_SPAN_RATIO = 0.35;
const WRIST_SPAN = 50;
const ROW_SAMPLE_COUNT = 900;
const SWEEP = { startSpan: 38, endSpan: 70, maximum: 0.86 };

function getPatchCoverage(patch: WingPatch, position: Point, getRandom: RandomGenerator): number {
  const { softness = 3, scatter = 0 } = patch;
  const polygon = parseLandmarks(patch.polygon);
  const shift = { x: getRandom(-scatter, scatter), y: getRandom(-scatter, scatter) };
  const coveredOffsets = BLEND_OFFSETS.filter(({ x, y }) =>
    isBetweenCrossings(
      findCrossings(polygon, position.y + shift.y + y * softness),
      position.x + (shift.x + x * softness) * CHORD_TO_SPAN_RATIO,
    ),
  );
  return coveredOffsets.length / BLEND_OFFSETS.length;
}

function getCovertColor(
  { covertColor, patches = [] }: WingPattern,
  position: Point,
  getRandom: RandomGenerator,
): string {
  const color = patches.reduce(
    (baseColor, patch) => mixColors(baseColor, patch.color, getPatchCoverage(patch, position, getRandom)),
    covertColor,
  );
  return mixColors(color, SHADOW_COLOR, getRandom(0, scaleByLightness(color, 0.2, 0.01)));
}

/** Coverts lie along the chord on the arm and turn towards the wing tip on the hand. */
function getCovertAngle(project: WingProjection, { x, y }: Point): number {
  const chordDirection = getUnitVector(project({ x, y: 0 }), project({ x, y: 100 }));
  const spanDirection = getUnitVector(project({ x, y }), project({ x: x + 2, y }));
  const sweep = Math.max(0, Math.min(1, (x - SWEEP.startSpan) / (SWEEP.endSpan - SWEEP.startSpan)));
  return getAngleDegrees(
    { x: 0, y: 0 },
    interpolatePoint(chordDirection, spanDirection, sweep * SWEEP.maximum),
  );
}

/** Returns positions on `tips`, outermost first, that lie `spacing` apart in body coordinates. */
function listTipPositions(project: WingProjection, tips: Landmarks, spacing: number): Point[] {
  const getTip = createCurve(tips);
  let previous = getTip(1);
  const positions = [previous];
  for (let index = ROW_SAMPLE_COUNT; index >= 0; index--) {
    const position = getTip(index / ROW_SAMPLE_COUNT);
    if (getDistance(project(previous), project(position)) < spacing) continue;
    positions.push(position);
    previous = position;
  }
  return positions;
}

function drawCovert(color: string, length: number, width: number, contrast: number): Drawing {
  return [
    { outline: COVERT_SHADOW, fill: SHADOW_COLOR, opacity: contrast * scaleByLightness(color, 0.5, 0.11) },
    { outline: COVERT_OUTLINE, fill: color },
    { outline: COVERT_FRINGE, fill: FRINGE_COLOR, opacity: contrast * scaleByLightness(color, 0.07, 0.4) },
  ].map((shape) => drawShape({ ...shape, outline: scaleLandmarks(shape.outline, length, width) }));
}

export function drawCoverts(
  project: WingProjection,
  pattern: WingPattern,
  { secondaryCount, covertScale = 1 }: WingBuild,
): Drawing {
  const getRandom = createRandomGenerator(pattern);
  const chordLength = getDistance(project({ x: WRIST_SPAN, y: 0 }), project({ x: WRIST_SPAN, y: 100 }));
  const secondaryWidth =
    getDistance(project({ x: 0, y: 50 }), project({ x: WRIST_SPAN, y: 50 })) / secondaryCount;
  const scaleTip = ({ x, y }: Point) => ({
    x: Math.min(x, WRIST_SPAN + (x - WRIST_SPAN) * covertScale),
    y: y * covertScale,
  });
  return COVERT_ROWS.map(({ tips, length, width }) =>
    listTipPositions(project, mapLandmarks(tips, scaleTip), width * secondaryWidth).map(({ x, y }) => {
      const position = { x, y: y + getRandom(-1.6, 1.6) };
      const angle = getCovertAngle(project, position) + getRandom(-4, 4);
      const color = getCovertColor(pattern, position, getRandom);
      return transformDrawing(
        { origin: project(position), scale: 1, angle },
        drawCovert(
          color,
          length * chordLength * covertScale,
          width * secondaryWidth,
          width * getRandom(0.4, 1),
        ),
      );
    }),
  );
}

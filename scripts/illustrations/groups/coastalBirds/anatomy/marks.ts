import { getBounds, getDistance, type Landmarks, type Point } from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import {
  drawEllipse,
  drawMarking,
  drawStroke,
  type Ellipse,
  type Marking,
  type Stroke,
} from "../../../drawing/shapes";
import { samplePath } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import { drawFeather, type FeatherStyle } from "./feather";
import type { FlowField } from "./flowField";
import { applyMask, containsPoint, movePoint, placeLandmarks } from "./placement";

/** Small marks, about one per feather, that follow the flow field. */
interface Pattern {
  pattern: keyof typeof PATTERN_STROKES;
  region: Landmarks;
  fill: string;
  size: number;
  spacing: number;
  opacity?: number;
}

/** Overlapping contour feathers whose length grows from the left of `region` to its right. */
interface Scalloping {
  region: Landmarks;
  feather: FeatherStyle;
  lengthRange: readonly [number, number];
}

/** Parallel bars at right angles to the flow field. */
interface Barring {
  region: Landmarks;
  barSpacing: number;
  fill: string;
}

/** Warty bare skin. */
interface Caruncles {
  region: Landmarks;
  wartCount: number;
  radius: number;
  fill: string;
  shadowColor: string;
}

export type Mark = Marking | Stroke | Ellipse | Pattern | Barring | Scalloping | Caruncles;

// Strokes of size 1, with the flow along the positive x axis.
const PATTERN_STROKES = {
  streaks: { path: "-.5,0 0,.03 .5,0", width: 0.15 },
  spots: { path: "-.5,0 0,.03 .5,0", width: 0.55 },
  crescents: { path: "-.15,-.45 .14,0 -.15,.45", width: 0.14 },
  bars: { path: "-.04,-.5 .04,0 -.04,.5", width: 0.13 },
};
const MIN_BAR_STEP_COUNT = 5;
const MAX_BAR_STEP_COUNT = 12;

/** Returns a staggered, jittered grid inside `region`, ordered from right to left. */
function buildGrid(region: Landmarks, leftSpacing: number, rightSpacing = leftSpacing) {
  const polygon = samplePath(region);
  const { left, top, right, bottom } = getBounds(polygon);
  const getRandom = createRandomGenerator([region, leftSpacing]);
  const cells: { center: Point; spacing: number }[] = [];
  for (let columnX = right, columnIndex = 0; columnX > left; columnIndex++) {
    const spacing = leftSpacing + ((rightSpacing - leftSpacing) * (columnX - left)) / (right - left);
    for (let rowY = bottom - ((columnIndex % 2) * spacing) / 2; rowY > top; rowY -= spacing) {
      const center = {
        x: columnX + getRandom(-0.3, 0.3) * spacing,
        y: rowY + getRandom(-0.3, 0.3) * spacing,
      };
      if (containsPoint(polygon, center)) cells.push({ center, spacing });
    }
    columnX -= spacing;
  }
  return cells;
}

function drawPattern(
  { pattern, region, fill, size, spacing, opacity = 1 }: Pattern,
  getAngle: FlowField,
): Drawing {
  const getRandom = createRandomGenerator(region);
  const { path, width } = PATTERN_STROKES[pattern];
  return buildGrid(region, spacing).map(({ center }) => {
    const scale = size * getRandom(0.6, 1.25);
    const placement = { origin: center, scale, angle: getAngle(center) + getRandom(-7, 7) };
    return drawStroke({
      path: placeLandmarks(path, placement),
      fill,
      width: width * scale,
      opacity: opacity * getRandom(0.5, 1),
    });
  });
}

/** Extends each bar from a grid point until it leaves `region` or approaches an earlier bar. */
function drawBarring({ region, barSpacing, fill }: Barring, getAngle: FlowField): Drawing {
  const polygon = samplePath(region);
  const getRandom = createRandomGenerator(region);
  const bars: Point[][] = [];
  const isFree = (point: Point) =>
    containsPoint(polygon, point) &&
    bars.every((bar) => bar.slice(2, -2).every((other) => getDistance(point, other) > barSpacing * 0.75));
  for (const { center } of buildGrid(region, barSpacing / 3)) {
    const bar: Point[] = [];
    for (let point = center; bar.length < MAX_BAR_STEP_COUNT && isFree(point);) {
      bar.push(point);
      point = movePoint(point, getAngle(point) - 90 + getRandom(-20, 20), barSpacing / 2);
    }
    if (bar.length >= MIN_BAR_STEP_COUNT) bars.push(bar);
  }
  return bars.map((path) =>
    drawStroke({ path, fill, width: barSpacing * getRandom(0.32, 0.48), opacity: 0.92 }),
  );
}

export function drawContourFeathers(
  { region, feather, lengthRange }: Scalloping,
  getAngle: FlowField,
): Drawing {
  const spacingRatio = 0.38;
  const cells = buildGrid(region, lengthRange[0] * spacingRatio, lengthRange[1] * spacingRatio);
  cells.sort((first, second) => second.center.x + second.center.y - first.center.x - first.center.y);
  return cells.map(({ center, spacing }) => {
    const halfLength = spacing / spacingRatio / 2;
    const angle = getAngle(center);
    return drawFeather({
      base: movePoint(center, angle, -halfLength),
      tip: movePoint(center, angle, halfLength),
      width: halfLength * 1.15,
      style: feather,
    });
  });
}

function drawScalloping(scalloping: Scalloping, getAngle: FlowField): Drawing {
  return applyMask(
    drawContourFeathers(scalloping, getAngle),
    drawMarking({ outline: scalloping.region, fill: "#fff", blur: 14 }),
  );
}

function drawCaruncles({ region, wartCount, radius, fill, shadowColor }: Caruncles): Drawing {
  return [
    drawMarking({ outline: region, fill, roughness: 2 }),
    scatterElements(region, wartCount, (center, getRandom) => {
      const radiusX = radius * getRandom(0.35, 1.15);
      const getCenter = (shift: number) => ({ x: center.x + radiusX * shift, y: center.y + radiusX * shift });
      return [
        drawEllipse({ center: getCenter(0.22), radiusX, fill: shadowColor, opacity: getRandom(0.25, 0.75) }),
        drawEllipse({ center, radiusX: radiusX * 0.9, fill }),
        drawEllipse({ center: getCenter(-0.25), radiusX: radiusX * 0.4, fill: "#fff", opacity: 0.22 }),
      ];
    }),
  ];
}

export function drawMarks(marks: readonly Mark[] = [], getAngle: FlowField = () => 0): Drawing {
  return marks.map((mark) => {
    if ("outline" in mark) return drawMarking({ frequency: ".14 .3", ...mark });
    if ("path" in mark) return drawStroke(mark);
    if ("center" in mark) return drawEllipse(mark);
    if ("pattern" in mark) return drawPattern(mark, getAngle);
    if ("barSpacing" in mark) return drawBarring(mark, getAngle);
    return "feather" in mark ? drawScalloping(mark, getAngle) : drawCaruncles(mark);
  });
}

import { formatPoint, getAngleDegrees, getElement, type Landmarks, type Point } from "../../drawing/geometry";
import type { RandomGenerator } from "../../drawing/random";
import { buildPath, createCurve } from "../../drawing/spline";
import { transformGroup, type Drawing } from "../../drawing/svg";

/** Angles are degrees clockwise from the positive x axis. */
interface Shoot {
  base: Point;
  angle: number;
  length: number;
  /** Total change of direction, most of it near the tip. */
  curl: number;
}

export const UPWARD_ANGLE = -90;
const SHOOT_SEGMENT_COUNT = 6;
const RIBBON_SAMPLE_COUNT = 48;

export function movePoint(point: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: point.x + Math.cos(radians) * distance, y: point.y + Math.sin(radians) * distance };
}

export function traceShoot({ base, angle, length, curl }: Shoot): { path: Point[]; tip: Point } {
  const path = [base];
  let tip = base;
  for (let index = 1; index <= SHOOT_SEGMENT_COUNT; index++) {
    tip = movePoint(tip, angle + curl * (index / SHOOT_SEGMENT_COUNT) ** 2, length / SHOOT_SEGMENT_COUNT);
    path.push(tip);
  }
  return { path, tip };
}

/** Returns a function from a fraction of the arc length to the point and direction of `path`. */
export function createAxis(path: Landmarks): (fraction: number) => { point: Point; angle: number } {
  const getPoint = createCurve(path);
  return (fraction) => ({
    point: getPoint(fraction),
    angle: getAngleDegrees(getPoint(fraction - 0.01), getPoint(fraction + 0.01)),
  });
}

/** Returns the curve that runs beside `path` at the signed distance `getOffset(fraction)`. */
export function offsetPath(path: Landmarks, getOffset: (fraction: number) => number): Point[] {
  const getFrame = createAxis(path);
  return Array.from({ length: RIBBON_SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / RIBBON_SAMPLE_COUNT;
    const { point, angle } = getFrame(fraction);
    return movePoint(point, angle + 90, getOffset(fraction));
  });
}

export function buildRibbon(path: Landmarks, getHalfWidth: (fraction: number) => number): Point[] {
  return [
    ...offsetPath(path, getHalfWidth),
    ...offsetPath(path, (fraction) => -getHalfWidth(fraction)).reverse(),
  ];
}

export function pickColor(colors: readonly string[], getRandom: RandomGenerator): string {
  return getElement(colors, Math.floor(getRandom(0, colors.length)));
}

export function placeDrawing(origin: Point, angle: number, scale: number, drawing: Drawing): string {
  return transformGroup(`translate(${formatPoint(origin)}) rotate(${angle}) scale(${scale})`, drawing);
}

/** Draws a line of constant width. */
export function drawLine(path: Landmarks, color: string, width: number, opacity = 1): string {
  const pathData = buildPath(path, { isClosed: false });
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** Draws a cylindrical stem, lit from the upper left. */
export function drawStem(path: Landmarks, color: string, width: number): Drawing {
  return [
    drawLine(path, "#241c0c", width + 1.6, 0.5),
    drawLine(path, color, width),
    transformGroup(
      `translate(${-width * 0.16} ${-width * 0.16})`,
      drawLine(path, "#fff6d0", width * 0.3, 0.3),
    ),
  ];
}

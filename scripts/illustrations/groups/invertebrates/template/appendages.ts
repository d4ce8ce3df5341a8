import {
  formatPoint,
  getAngleDegrees,
  getElement,
  interpolatePoint,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape } from "../../../drawing/shapes";
import { buildPath, createCurve } from "../../../drawing/spline";
import { VIEW_BOX, repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";

interface LineStyle {
  color: string;
  width: number;
  opacity?: number;
}

interface Setae extends LineStyle {
  count: number;
  length: number;
  /** One row of bristles per entry, in degrees clockwise from the direction of the path. */
  angles: readonly number[];
}

export interface LimbStyle {
  rootWidth: number;
  tipWidth: number;
  /** Highlight, base and shadow colours. */
  colors: readonly [string, string, string];
  setae?: Setae;
}

export function drawLine(path: Landmarks, { color, width, opacity = 1 }: LineStyle): string {
  const pathData = buildPath(path, { isClosed: false });
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function getPolarPoint(center: Point, degrees: number, radius: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + Math.cos(radians) * radius, y: center.y + Math.sin(radians) * radius };
}

export function drawSetae(path: Landmarks, setae: Setae): Drawing {
  const getRoot = createCurve(path);
  const getRandom = createRandomGenerator(path);
  return repeatElement(setae.count, (fraction) => {
    const root = getRoot(fraction);
    const direction = getAngleDegrees(getRoot(fraction - 0.02), getRoot(fraction + 0.02));
    return setae.angles.map((angle) => {
      const length = setae.length * getRandom(0.7, 1.1);
      const degrees = direction + angle + getRandom(-5, 5);
      return drawLine(
        [root, getPolarPoint(root, degrees, length / 2), getPolarPoint(root, degrees - angle / 8, length)],
        setae,
      );
    });
  });
}

function drawLimbSegment(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
  [highlight, base, shadow]: LimbStyle["colors"],
): Drawing {
  const angle = getAngleDegrees(start, end);
  const middle = interpolatePoint(start, end, 0.5);
  const middleRadius = (startRadius + endRadius) / 2;
  const buildSide = (turn: number) => [
    getPolarPoint(start, angle + turn, startRadius * 0.74),
    ...[0.15, 0.5, 0.85].map((fraction) =>
      getPolarPoint(
        interpolatePoint(start, end, fraction),
        angle + turn,
        startRadius * 0.9 + (endRadius - startRadius * 0.9) * fraction,
      ),
    ),
    getPolarPoint(end, angle + turn, endRadius * 0.94),
  ];
  const root = getPolarPoint(start, angle + 180, startRadius * 0.6);
  const outline = [
    root,
    ...buildSide(-90),
    getPolarPoint(end, angle, endRadius * 0.6),
    ...buildSide(90).reverse(),
  ];
  const litSide = angle + (angle > -135 && angle < 45 ? -90 : 90);
  const axis = [
    getPolarPoint(middle, litSide, middleRadius),
    getPolarPoint(middle, litSide + 180, middleRadius),
  ];
  return [
    drawShape({ outline, fill: { axis, colors: [base, highlight, base, base, shadow] } }),
    drawLine([...outline, root], { color: shadow, width: 1.2, opacity: 0.8 }),
  ];
}

/** Draws a limb with one straight segment between each pair of `joints`. */
export function drawLimb(joints: Landmarks, { rootWidth, tipWidth, colors, setae }: LimbStyle): Drawing {
  const points = parseLandmarks(joints);
  const getRadius = (index: number) =>
    (rootWidth + (tipWidth - rootWidth) * (index / (points.length - 1)) ** 1.6) / 2;
  const segments = points
    .slice(1)
    .map((end, index) =>
      drawLimbSegment(getElement(points, index), end, getRadius(index), getRadius(index + 1), colors),
    );
  const polyline = points.map((point) => ({ ...point, isCorner: true }));
  return [setae ? drawSetae(polyline, setae) : [], segments.reverse()];
}

export interface LimbSet extends LimbStyle {
  limbs: readonly string[];
}

export function drawLimbSet(limbSet: LimbSet): Drawing {
  return limbSet.limbs.map((joints) => drawLimb(joints, limbSet));
}

export function translateDrawing(origin: Point, drawing: Drawing): Drawing {
  return transformGroup(`translate(${formatPoint(origin)})`, drawing);
}

/** Adds the reflection of `drawing` in the horizontal centre line of the view box. */
export function addMirrorImage(drawing: Drawing): Drawing {
  return [drawing, transformGroup(`translate(0 ${VIEW_BOX.height}) scale(1 -1)`, drawing)];
}

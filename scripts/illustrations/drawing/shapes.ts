import { formatPoint, getUnitVector, parsePoint, type Landmarks, type Point } from "./geometry";
import { buildPath, createCurve } from "./spline";
import { applyFilter, resolvePaint, type Paint } from "./svg";

export interface Shape {
  outline: Landmarks;
  fill: Paint;
  opacity?: number;
  blur?: number;
}

export interface Marking extends Shape {
  /** Maximum displacement of the boundary, in view box units. */
  roughness?: number;
  /** The feTurbulence baseFrequency, "x y". */
  frequency?: string;
}

export interface Stroke {
  path: Landmarks;
  fill: Paint;
  width: number;
  opacity?: number;
  blur?: number;
}

export interface Ellipse {
  center: string | Point;
  radiusX: number;
  radiusY?: number;
  fill: string;
  opacity?: number;
  angle?: number;
}

const STROKE_STEP_COUNT = 32;

function fillPath(pathData: string, fill: Paint, opacity: number): string {
  const paint = resolvePaint(fill);
  return `${paint.markup}<path d="${pathData}" fill="${paint.reference}" fill-opacity="${opacity}"/>`;
}

function applyBlur(markup: string, region: Landmarks, blur: number, padding = 0): string {
  if (blur === 0) return markup;
  return applyFilter(markup, region, blur * 3 + padding, `<feGaussianBlur stdDeviation="${blur}"/>`);
}

export function buildDisplacementPrimitives(frequency: string, scale: number, blur: number): string {
  return (
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="4"/>` +
    `<feDisplacementMap in="SourceGraphic" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/>` +
    `<feGaussianBlur stdDeviation="${blur}"/>`
  );
}

export function drawShape({ outline, fill, opacity = 1, blur = 0 }: Shape): string {
  return applyBlur(fillPath(buildPath(outline), fill, opacity), outline, blur);
}

/** Draws a shape whose boundary is displaced by noise, like the edge between two plumage colours. */
export function drawMarking(marking: Marking): string {
  const { outline, fill, opacity = 1, roughness = 6, frequency = ".4 .12", blur = 0.5 } = marking;
  const primitives = buildDisplacementPrimitives(frequency, roughness, blur);
  return applyFilter(fillPath(buildPath(outline), fill, opacity), outline, roughness + blur * 3, primitives);
}

/** Draws a stroke that tapers to zero width at both ends. */
export function drawStroke({ path, fill, width, opacity = 1, blur = 0 }: Stroke): string {
  const getCurvePoint = createCurve(path);
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let step = 0; step <= STROKE_STEP_COUNT; step++) {
    const fraction = step / STROKE_STEP_COUNT;
    const center = getCurvePoint(fraction);
    const tangent = getUnitVector(getCurvePoint(fraction - 0.01), getCurvePoint(fraction + 0.01));
    const halfWidth = (width / 2) * Math.abs(Math.sin(Math.PI * fraction)) ** 0.6;
    leftEdge.push({ x: center.x - tangent.y * halfWidth, y: center.y + tangent.x * halfWidth });
    rightEdge.unshift({ x: center.x + tangent.y * halfWidth, y: center.y - tangent.x * halfWidth });
  }
  const pathData = `M${[...leftEdge, ...rightEdge].map(formatPoint).join(" ")}Z`;
  return applyBlur(fillPath(pathData, fill, opacity), path, blur, width);
}

export function drawEllipse({
  center,
  radiusX,
  radiusY = radiusX,
  fill,
  opacity = 1,
  angle = 0,
}: Ellipse): string {
  return (
    `<ellipse transform="translate(${formatPoint(parsePoint(center))}) rotate(${Math.round(angle)})" ` +
    `rx="${radiusX.toFixed(1)}" ry="${radiusY.toFixed(1)}" fill="${fill}" fill-opacity="${opacity.toFixed(2)}"/>`
  );
}

import {
  findCrossings,
  formatPoint,
  getBounds,
  getElement,
  isBetweenCrossings,
  type Landmarks,
  type Point,
} from "./geometry";
import { createRandomGenerator, type RandomGenerator } from "./random";
import { buildDisplacementPrimitives, drawEllipse } from "./shapes";
import { samplePath } from "./spline";
import { applyFilter, flattenDrawing, type Drawing } from "./svg";

export interface Hatching {
  region: Landmarks;
  count: number;
  /** Degrees clockwise from the positive x axis. */
  angle: number | ((point: Point) => number);
  length: number;
  colors: readonly string[];
  opacity: number;
  width?: number;
}

export interface Spots {
  region: Landmarks;
  count: number;
  radius: number;
  fill: string;
  opacity?: number;
  angle?: number;
}

const MAX_SAMPLE_COUNT = 100_000;

/** Calls `drawElement` at `count` random points inside `region`. */
export function scatterElements(
  region: Landmarks,
  count: number,
  drawElement: (point: Point, getRandom: RandomGenerator) => Drawing,
): string {
  const getRandom = createRandomGenerator([region, count]);
  const polygon = samplePath(region);
  const { left, top, right, bottom } = getBounds(polygon);
  const elements: Drawing[] = [];
  for (let sampleCount = 0; elements.length < count && sampleCount < MAX_SAMPLE_COUNT; sampleCount++) {
    const point = { x: getRandom(left, right), y: getRandom(top, bottom) };
    if (isBetweenCrossings(findCrossings(polygon, point.y), point.x))
      elements.push(drawElement(point, getRandom));
  }
  return flattenDrawing(elements);
}

/** Draws short strokes for fur or contour feathers. */
export function drawHatching({ region, count, angle, length, colors, opacity, width = 1 }: Hatching): string {
  return scatterElements(region, count, (point, getRandom) => {
    const degrees = (typeof angle === "number" ? angle : angle(point)) + getRandom(-11, 11);
    const radians = (degrees * Math.PI) / 180;
    const strokeLength = length * getRandom(0.5, 1.3);
    const offset = { x: Math.cos(radians) * strokeLength, y: Math.sin(radians) * strokeLength };
    const color = getElement(colors, Math.floor(getRandom(0, colors.length)));
    return (
      `<path d="M${formatPoint(point)}l${formatPoint(offset)}" stroke="${color}" stroke-width="${width}" ` +
      `stroke-opacity="${(opacity * getRandom(0.3, 1)).toFixed(2)}"/>`
    );
  });
}

export function drawSpots({ region, count, radius, fill, opacity = 1, angle = 0 }: Spots): string {
  const spots = scatterElements(region, count, (center, getRandom) => {
    const size = radius * (0.3 + getRandom() ** 2 * 0.8);
    return drawEllipse({
      center,
      radiusX: size * getRandom(1, 1.8),
      radiusY: size * 0.8,
      fill,
      opacity: opacity * getRandom(0.5, 1),
      angle: angle + getRandom(-25, 25),
    });
  });
  return applyFilter(spots, region, 20, buildDisplacementPrimitives(".13", Math.min(12, radius * 2), 0.6));
}

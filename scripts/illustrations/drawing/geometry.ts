export interface Point {
  x: number;
  y: number;
  isCorner?: boolean;
}

/** Points, or their text form "x,y x,y!", in which the suffix "!" marks a corner. */
export type Landmarks = string | readonly Point[];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function parseLandmark(token: string): Point {
  const [x = NaN, y = NaN] = token.replace("!", "").split(",").map(Number);
  if (Number.isNaN(x) || Number.isNaN(y)) throw new Error(`Landmark "${token}" is not of the form x,y`);
  return { x, y, isCorner: token.endsWith("!") };
}

export function parseLandmarks(landmarks: Landmarks): readonly Point[] {
  return typeof landmarks === "string" ? landmarks.trim().split(/\s+/).map(parseLandmark) : landmarks;
}

export function getElement<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside 0..${items.length - 1}`);
  return item;
}

export function parsePoint(point: string | Point): Point {
  return typeof point === "string" ? parseLandmark(point) : point;
}

/** Moves each landmark with `transformPoint` and keeps the corners. */
export function mapLandmarks(landmarks: Landmarks, transformPoint: (point: Point) => Point): Point[] {
  return parseLandmarks(landmarks).map((point) => ({ ...point, ...transformPoint(point) }));
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getUnitVector(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

export function getAngleDegrees(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function getBounds(points: readonly Point[]): Bounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns the x coordinates at which the horizontal line at `y` crosses `polygon`. */
export function findCrossings(polygon: readonly Point[], y: number): number[] {
  const crossings: number[] = [];
  let previous = getElement(polygon, polygon.length - 1);
  for (const current of polygon) {
    if (current.y > y !== previous.y > y) {
      crossings.push(current.x + ((previous.x - current.x) * (y - current.y)) / (previous.y - current.y));
    }
    previous = current;
  }
  return crossings;
}

/** Applies the even-odd rule to the result of `findCrossings`. */
export function isBetweenCrossings(crossings: readonly number[], x: number): boolean {
  return crossings.filter((crossing) => x < crossing).length % 2 === 1;
}

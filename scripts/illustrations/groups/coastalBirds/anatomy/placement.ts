import {
  findCrossings,
  formatPoint,
  getBounds,
  isBetweenCrossings,
  mapLandmarks,
  parseLandmarks,
  parsePoint,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import {
  createDefinition,
  flattenDrawing,
  transformGroup,
  VIEW_BOX,
  type Drawing,
} from "../../../drawing/svg";

/** Maps local coordinates to those of the parent. `angle` is in degrees clockwise. */
export interface Placement {
  origin: string | Point;
  scale: number;
  angle?: number;
}

const VIEW_MARGIN = 50;

export function placeLandmarks(landmarks: Landmarks, { origin, scale, angle = 0 }: Placement): Point[] {
  const offset = parsePoint(origin);
  const cosine = Math.cos((angle * Math.PI) / 180) * scale;
  const sine = Math.sin((angle * Math.PI) / 180) * scale;
  return mapLandmarks(landmarks, (point) => ({
    x: offset.x + point.x * cosine - point.y * sine,
    y: offset.y + point.x * sine + point.y * cosine,
  }));
}

export function placeDrawing(drawing: Drawing, { origin, scale, angle = 0 }: Placement): string {
  return transformGroup(
    `translate(${formatPoint(parsePoint(origin))}) rotate(${angle}) scale(${scale})`,
    drawing,
  );
}

/** Returns the placement that centres `extent` in the view box and scales it to the margin. */
export function fitToViewBox(extent: readonly Point[]): Placement {
  const { left, top, right, bottom } = getBounds(extent);
  const { width, height } = VIEW_BOX;
  const scale = Math.min(
    (width - 2 * VIEW_MARGIN) / (right - left),
    (height - 2 * VIEW_MARGIN) / (bottom - top),
  );
  return {
    origin: { x: (width - (left + right) * scale) / 2, y: (height - (top + bottom) * scale) / 2 },
    scale,
  };
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: point.x + Math.cos(radians) * distance, y: point.y + Math.sin(radians) * distance };
}

export function containsPoint(polygon: readonly Point[], point: Point): boolean {
  return isBetweenCrossings(findCrossings(polygon, point.y), point.x);
}

/** Joins two edges that run in the same direction into a closed outline. */
export function joinEdges(firstEdge: Landmarks, secondEdge: Landmarks): Point[] {
  return [...parseLandmarks(firstEdge), ...[...parseLandmarks(secondEdge)].reverse()];
}

/** Shows `drawing` in proportion to the luminance of `mask`. */
export function applyMask(drawing: Drawing, mask: Drawing): string {
  const { markup, reference } = createDefinition("mask", "", flattenDrawing(mask));
  return `${markup}<g mask="${reference}">${flattenDrawing(drawing)}</g>`;
}

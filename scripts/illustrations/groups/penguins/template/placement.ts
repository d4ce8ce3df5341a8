import { formatPoint, mapLandmarks, parsePoint, type Landmarks, type Point } from "../../../drawing/geometry";
import { transformGroup, type Drawing } from "../../../drawing/svg";

/** Maps local coordinates into those of a parent. */
export interface Placement {
  origin: string | Point;
  scale: number;
  /** Degrees clockwise. */
  angle?: number;
}

export function transformPoint(point: Point, { origin, scale, angle = 0 }: Placement): Point {
  const offset = parsePoint(origin);
  const cosine = Math.cos((angle * Math.PI) / 180) * scale;
  const sine = Math.sin((angle * Math.PI) / 180) * scale;
  return { x: offset.x + point.x * cosine - point.y * sine, y: offset.y + point.x * sine + point.y * cosine };
}

export function transformLandmarks(landmarks: Landmarks, placement: Placement): Point[] {
  return mapLandmarks(landmarks, (point) => transformPoint(point, placement));
}

export function transformDrawing(drawing: Drawing, { origin, scale, angle = 0 }: Placement): string {
  return transformGroup(
    `translate(${formatPoint(parsePoint(origin))}) rotate(${angle}) scale(${scale})`,
    drawing,
  );
}

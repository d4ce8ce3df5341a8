import { formatPoint, getBounds, mapLandmarks, type Landmarks, type Point } from "../../../drawing/geometry";
import { transformGroup, VIEW_BOX, type Drawing } from "../../../drawing/svg";
import type { Placement } from "./types";

const FRAME_MARGIN = 50;
const ORIGIN = { x: 0, y: 0 };

export function transformPoint({ x, y }: Point, { origin, scale, angle }: Placement): Point {
  const cosine = Math.cos((angle * Math.PI) / 180) * scale;
  const sine = Math.sin((angle * Math.PI) / 180) * scale;
  return { x: origin.x + x * cosine - y * sine, y: origin.y + x * sine + y * cosine };
}

export function transformLandmarks(landmarks: Landmarks, placement: Placement): Point[] {
  return mapLandmarks(landmarks, (point) => transformPoint(point, placement));
}

export function scaleLandmarks(landmarks: Landmarks, scaleX: number, scaleY: number): Point[] {
  return mapLandmarks(landmarks, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
}

export function transformDrawing({ origin, scale, angle }: Placement, drawing: Drawing): string {
  return transformGroup(`translate(${formatPoint(origin)}) rotate(${angle}) scale(${scale})`, drawing);
}

/** Returns the placement that centres `silhouette`, rotated by `angle`, and fills the view box. */
export function fitToFrame(silhouette: Landmarks, angle: number): Placement {
  const { left, top, right, bottom } = getBounds(
    transformLandmarks(silhouette, { origin: ORIGIN, scale: 1, angle }),
  );
  const { width, height } = VIEW_BOX;
  const scale = Math.min(
    (width - 2 * FRAME_MARGIN) / (right - left),
    (height - 2 * FRAME_MARGIN) / (bottom - top),
  );
  return {
    origin: { x: (width - (left + right) * scale) / 2, y: (height - (top + bottom) * scale) / 2 },
    scale,
    angle,
  };
}

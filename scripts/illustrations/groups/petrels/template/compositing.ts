import { getBounds, type Landmarks, type Point } from "../../../drawing/geometry";
import { drawShape } from "../../../drawing/shapes";
import { buildPath } from "../../../drawing/spline";
import { createDefinition, flattenDrawing, VIEW_BOX, type Drawing } from "../../../drawing/svg";
import { SHADOW_COLOR } from "./pigment";

const VIEW_MARGIN = 50;
const MASK_EXTENT = "-900,-900! 900,-900! 900,900! -900,900!";

function buildPathElements(outlines: readonly Landmarks[]): string {
  return outlines.map((outline) => `<path d="${buildPath(outline)}"/>`).join("");
}

/** Shows `drawing` where `maskContent` is white. */
export function applyMask(maskContent: string, drawing: Drawing): string {
  const mask = createDefinition("mask", "", maskContent);
  return `${mask.markup}<g mask="${mask.reference}">${flattenDrawing(drawing)}</g>`;
}

/** Fades `drawing` from transparent at the first landmark of `axis` to opaque at the second. */
export function fadeDrawing(axis: Landmarks, drawing: Drawing): string {
  const gradient = drawShape({ outline: MASK_EXTENT, fill: { axis, colors: ["#000", "#fff"] } });
  return applyMask(gradient, drawing);
}

export function rotatePoint(point: Point, degrees: number, pivot: Point = { x: 0, y: 0 }): Point {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const offset = { x: point.x - pivot.x, y: point.y - pivot.y };
  return {
    x: pivot.x + offset.x * cosine - offset.y * sine,
    y: pivot.y + offset.x * sine + offset.y * cosine,
  };
}

/** Returns the transform that centres `extremities` in the view box and scales them to its margin. */
export function fitToViewBox(extremities: readonly Point[]) {
  const { left, top, right, bottom } = getBounds(extremities);
  const scale = Math.min(
    (VIEW_BOX.width - 2 * VIEW_MARGIN) / (right - left),
    (VIEW_BOX.height - 2 * VIEW_MARGIN) / (bottom - top),
  );
  const offsetX = (VIEW_BOX.width - (left + right) * scale) / 2;
  const offsetY = (VIEW_BOX.height - (top + bottom) * scale) / 2;
  return {
    scale,
    transform: `translate(${offsetX} ${offsetY}) scale(${scale})`,
    transformPoint: ({ x, y }: Point): Point => ({ x: offsetX + x * scale, y: offsetY + y * scale }),
  };
}

/** Limits `drawing` to the union of `outlines`. */
export function maskToOutlines(outlines: readonly Landmarks[], drawing: Drawing): string {
  // A clipPath would leave holes where outlines of opposite winding overlap.
  return applyMask(`<g fill="#fff">${buildPathElements(outlines)}</g>`, drawing);
}

/** Draws the contour of the union of `outlines`. The part drawn over it hides the interior lines. */
export function drawContour(outlines: readonly Landmarks[]): string {
  return `<g opacity=".3" fill="none" stroke="${SHADOW_COLOR}" stroke-width="1.6">${buildPathElements(outlines)}</g>`;
}

import { getElement, getUnitVector, type Landmarks, type Point } from "../../../drawing/geometry";
import { drawPart, type Part } from "../../../drawing/part";
import { createCurve } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";

/** An elongated body. `radii` are evenly spaced along `axis`. */
export interface Tube {
  axis: Landmarks;
  radii: readonly number[];
}

/** `along` runs from 0 to 1. `across` runs from -1 to 1, which is below an axis that points right. */
export type TubeSurface = (along: number, across: number) => Point;

const LINE_POINT_COUNT = 90;
const MAX_OVERLAP_LENGTH = 0.14;

export function listFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

export function createTubeSurface({ axis, radii }: Tube): TubeSurface {
  const getCenter = createCurve(axis);
  // The wide spacing makes the arc length of the radius profile proportional to its x coordinate.
  const getProfile = createCurve(radii.map((radius, index) => ({ x: index * 1000, y: radius })));
  return (along, across) => {
    const fraction = Math.max(0, Math.min(1, along));
    const center = getCenter(fraction);
    const tangent = getUnitVector(getCenter(fraction - 0.01), getCenter(fraction + 0.01));
    const offset = getProfile(fraction).y * across;
    return { x: center.x - tangent.y * offset, y: center.y + tangent.x * offset };
  };
}

export function buildLengthwiseLine(surface: TubeSurface, across: number, start = 0, end = 1): Point[] {
  return listFractions(LINE_POINT_COUNT).map((fraction) => surface(start + (end - start) * fraction, across));
}

/** `bow` shifts the middle of the ring along the axis, which suggests a round cross-section. */
export function buildRing(surface: TubeSurface, along: number, bow: number): Point[] {
  return [-1, -0.6, 0, 0.6, 1].map((across) => surface(along + bow * (1 - across ** 2), across));
}

export function buildTubeOutline(surface: TubeSurface, start = 0, end = 1): Point[] {
  return [...buildLengthwiseLine(surface, -1, start, end), ...buildLengthwiseLine(surface, 1, end, start)];
}

/** Draws one plate between each pair of `boundaries`. Each plate overlaps the one behind it. */
export function drawSegments(
  surface: TubeSurface,
  boundaries: readonly number[],
  style: Omit<Part, "outline">,
): Drawing {
  const plates = boundaries.slice(1).map((end, index) => {
    const start = getElement(boundaries, index);
    const length = end - start;
    const overlap = Math.min(length, MAX_OVERLAP_LENGTH);
    const buildSide = (side: number) => [
      surface(start - length * 0.2, side * 0.86),
      surface(start + length * 0.4, side * 1.03),
      surface(end - overlap * 0.08, side),
      surface(end + overlap * 0.06, side * 0.7),
    ];
    return [
      surface(start - length * 0.4, 0),
      ...buildSide(-1),
      surface(end + overlap * 0.14, 0),
      ...buildSide(1).reverse(),
    ];
  });
  return plates.reverse().map((outline) => drawPart({ ...style, outline }));
}

import { getElement, interpolatePoint, parseLandmarks, type Point } from "../../../drawing/geometry";
import { samplePath } from "../../../drawing/spline";
import type { FlightPose, WingBuild, WingShape } from "./types";

/** Converts wing coordinates (percentages of span and chord) to body coordinates. */
export type WingProjection = (point: Point) => Point;

/** Returns a curve on which the landmarks of `edge` lie at equal steps of `percentage`. */
function createEdgeCurve(edge: readonly Point[]): (percentage: number) => Point {
  const samples = samplePath(edge, { isClosed: false });
  const segmentCount = edge.length - 1;
  const samplesPerSegment = samples.length / segmentCount;
  return (percentage) => {
    if (percentage < 0)
      return interpolatePoint(getElement(edge, 0), getElement(edge, 1), (percentage / 100) * segmentCount);
    const position = Math.min(0.99999, percentage / 100) * segmentCount;
    const sampleIndex = Math.floor(position) * samplesPerSegment + (position % 1) * (samplesPerSegment - 1);
    const index = Math.floor(sampleIndex);
    return interpolatePoint(getElement(samples, index), getElement(samples, index + 1), sampleIndex % 1);
  };
}

export function createWingProjection({ leadingEdge, trailingEdge }: WingShape): WingProjection {
  const getLeadingPoint = createEdgeCurve(leadingEdge);
  const getTrailingPoint = createEdgeCurve(trailingEdge);
  return ({ x, y }) => interpolatePoint(getLeadingPoint(x), getTrailingPoint(x), y / 100);
}

/** Applies the proportions of a species to the wing of a pose. The root stays on the body. */
export function buildWingShape(
  wing: FlightPose["nearWing"],
  { spanScale, chordScale, tipWidth = 0.07 }: WingBuild,
): WingShape {
  const leadingEdge = parseLandmarks(wing.leadingEdge);
  const trailingEdge = parseLandmarks(wing.trailingEdge);
  const centers = leadingEdge.map((point, index) =>
    interpolatePoint(point, getElement(trailingEdge, index), 0.5),
  );
  const scalePoint = (edge: readonly Point[], index: number): Point => {
    const isTip = index === edge.length - 1;
    const chordIndex = isTip ? index - 1 : index;
    const point = getElement(edge, chordIndex);
    const center = getElement(centers, chordIndex);
    const scale = isTip ? tipWidth : chordScale;
    const { x, y } = interpolatePoint(getElement(centers, 0), getElement(centers, index), spanScale);
    return { x: x + (point.x - center.x) * scale, y: y + (point.y - center.y) * scale };
  };
  return {
    leadingEdge: centers.map((_, index) => scalePoint(leadingEdge, index)),
    trailingEdge: centers.map((_, index) => scalePoint(trailingEdge, index)),
  };
}

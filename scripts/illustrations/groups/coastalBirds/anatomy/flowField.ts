import { getDistance, getUnitVector, type Landmarks, type Point } from "../../../drawing/geometry";
import { createCurve } from "../../../drawing/spline";

/** Returns the direction in which the feathers lie at `point`, in degrees clockwise. */
export type FlowField = (point: Point) => number;

const FLOW_SAMPLE_COUNT = 36;

/** Interpolates the tangents of `edges`, which run from the bill to the tail, by inverse distance. */
export function createFlowField(edges: readonly Landmarks[]): FlowField {
  const samples = edges.map(createCurve).flatMap((getPoint) =>
    Array.from({ length: FLOW_SAMPLE_COUNT }, (_, index) => {
      const position = getPoint(index / FLOW_SAMPLE_COUNT);
      return { position, tangent: getUnitVector(position, getPoint((index + 1) / FLOW_SAMPLE_COUNT)) };
    }),
  );
  return (point) => {
    const sum = { x: 0, y: 0 };
    for (const { position, tangent } of samples) {
      const weight = (getDistance(point, position) + 10) ** -3;
      sum.x += tangent.x * weight;
      sum.y += tangent.y * weight;
    }
    return (Math.atan2(sum.y, sum.x) * 180) / Math.PI;
  };
}

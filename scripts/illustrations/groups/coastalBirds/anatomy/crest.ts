import { interpolatePoint, type Landmarks } from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import type { Stroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";

const PLUME_COUNT = 56;
const CURVATURE = 0.17;

/** Builds fine, curved plumes from `bases` to `tips`. */
export function buildCrest(bases: Landmarks, tips: Landmarks, fill: string): Stroke[] {
  const getBase = createCurve(bases);
  const getTip = createCurve(tips);
  const getRandom = createRandomGenerator(tips);
  return Array.from({ length: PLUME_COUNT }, (_, index) => {
    const fraction = index / (PLUME_COUNT - 1);
    const base = getBase(fraction);
    const tip = interpolatePoint(base, getTip(fraction), getRandom(0.45, 1.05));
    const middle = interpolatePoint(base, tip, 0.55);
    const apex = {
      x: middle.x + Math.abs(tip.y - base.y) * CURVATURE,
      y: middle.y - Math.abs(tip.x - base.x) * CURVATURE,
    };
    return { path: [base, apex, tip], fill, width: getRandom(0.8, 2.4) };
  });
}

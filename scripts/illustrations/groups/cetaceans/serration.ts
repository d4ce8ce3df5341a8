import { formatPoint, type Point } from "../../drawing/geometry";
import { createRandomGenerator } from "../../drawing/random";
import { createCurve } from "../../drawing/spline";

/** Returns landmarks that follow `edge` with `count` irregular bumps, each displaced by about `offset`. */
export function serrateEdge(edge: string, count: number, offset: Point): string {
  const getRandom = createRandomGenerator(edge);
  const getEdgePoint = createCurve(edge);
  return Array.from({ length: count * 2 + 1 }, (_, index) => {
    const point = getEdgePoint((index + getRandom(-0.25, 0.25)) / (count * 2));
    const scale = (index % 2) * getRandom(0.5, 1.2);
    return formatPoint({ x: point.x + offset.x * scale, y: point.y + offset.y * scale });
  }).join(" ");
}

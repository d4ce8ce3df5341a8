import { findCrossings, getBounds, isBetweenCrossings } from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { buildDisplacementPrimitives, drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import { samplePath } from "../../../drawing/spline";
import { applyFilter, type Drawing } from "../../../drawing/svg";
import { scaleLandmarks, transformLandmarks } from "./placement";
import type { Mark, Scallops } from "./types";

const FEATHER_TIP = "0,-0.6! 0.8,-0.42 1.2,0 0.8,0.42 0,0.6!";
const COLUMN_SPACING_RATIO = 1.6;

function drawScallops({
  region,
  spacing,
  fill,
  opacity,
  thickness = 0.2,
  angle = 0,
  blur,
}: Scallops): Drawing {
  const getRandom = createRandomGenerator([region, spacing]);
  const polygon = samplePath(region);
  const { left, top, right, bottom } = getBounds(polygon);
  const crescent = [
    ...scaleLandmarks(FEATHER_TIP, 1, 1),
    ...scaleLandmarks(FEATHER_TIP, 1 - thickness, 1).reverse(),
  ];
  const columnSpacing = spacing * COLUMN_SPACING_RATIO;
  const getJitter = () => getRandom(-0.4, 0.4) * spacing;
  const scallops: string[] = [];
  for (let y = top; y < bottom; y += spacing) {
    const crossings = findCrossings(polygon, y);
    for (let x = left + getRandom(0, columnSpacing); x < right; x += columnSpacing) {
      if (!isBetweenCrossings(crossings, x)) continue;
      const outline = transformLandmarks(crescent, {
        origin: { x: x + getJitter(), y: y + getJitter() },
        scale: spacing * getRandom(0.6, 1.1),
        angle: angle + getRandom(-12, 12),
      });
      scallops.push(drawShape({ outline, fill, opacity: opacity * getRandom(0.25, 1) }));
    }
  }
  return blur
    ? applyFilter(scallops, region, spacing, buildDisplacementPrimitives(".12", spacing * 0.8, blur))
    : scallops;
}

export function drawMarks(marks: readonly Mark[] = []): Drawing {
  return marks.map((mark) => {
    if ("path" in mark) return drawStroke(mark);
    if ("region" in mark) return drawScallops(mark);
    return mark.roughness ? drawMarking(mark) : drawShape(mark);
  });
}

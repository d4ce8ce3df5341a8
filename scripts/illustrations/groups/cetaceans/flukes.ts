import { mapLandmarks, parsePoint, type Point } from "../../drawing/geometry";
import { drawPart } from "../../drawing/part";
import type { PointTransform } from "./pose";
import { serrateEdge } from "./serration";
import type { Cetacean, Flukes } from "./types";

const SERRATED_TRAILING_EDGE = "22,92 11,72 13,42 13,20 5,5";

/** One lobe from above, from the tail stock round the tip. The notch is the origin and the half span 100. */
const LOBE_OUTLINES: Record<Flukes["shape"], string> = {
  slender: "-55,32 -33,57 -6,85 26,100! 15,76 10,48 9,20 6,7",
  curved: "-59,33 -40,59 -10,88 32,100! 19,78 12,52 12,24 7,8",
  triangular: "-56,32 -34,57 -8,86 18,100! 17,76 15,48 13,20 8,6",
  unnotched: "-58,33 -37,59 -8,86 26,100! 17,74 9,46 3,18",
  serrated: `-55,31 -37,56 -12,86 30,100! ${serrateEdge(SERRATED_TRAILING_EDGE, 11, { x: 1.6, y: 0 })}`,
};
const LOBE_ROOT = "0,0! -30,-8! -84,-8! -84,22!";
const ROOT_FADE_AXIS = "-40,-4 -38.5,8";
const TIP_COLOR_AXIS = "-16,50 6,96";

/** Screen displacement per unit of span. Both lobes are foreshortened, the far one more. */
const SPAN_AXES = { near: { x: 0.16, y: 0.47 }, far: { x: -0.16, y: -0.35 } };
const LOBE_SURFACE = { shade: 0.34, light: 0.1, gloss: 0.05, grain: 0.03, edgeOpacity: 0.15 };

type Side = keyof typeof SPAN_AXES;

/** Returns the transform from coordinates relative to the fluke notch to posed coordinates. */
export function createTailTransform(flukes: Flukes, applyPose: PointTransform): PointTransform {
  const notch = parsePoint(flukes.notch);
  return (point) => applyPose({ x: notch.x + point.x, y: notch.y + point.y });
}

function createLobeTransform(flukes: Flukes, side: Side, applyPose: PointTransform): PointTransform {
  const applyTailPose = createTailTransform(flukes, applyPose);
  const axis = SPAN_AXES[side];
  const scale = flukes.halfSpan / 100;
  return (point) => applyTailPose({ x: (point.x + point.y * axis.x) * scale, y: point.y * axis.y * scale });
}

export function buildLobeOutline(flukes: Flukes, side: Side, applyPose: PointTransform): Point[] {
  return mapLandmarks(
    `${LOBE_OUTLINES[flukes.shape]} ${LOBE_ROOT}`,
    createLobeTransform(flukes, side, applyPose),
  );
}

export function drawFlukeLobe(
  { flukes, color: bodyColor }: Cetacean,
  side: Side,
  applyPose: PointTransform,
): string {
  const { color = bodyColor, tipColor = color } = flukes;
  const projectPoint = createLobeTransform(flukes, side, applyPose);
  return drawPart({
    ...LOBE_SURFACE,
    outline: buildLobeOutline(flukes, side, applyPose),
    fill: { axis: mapLandmarks(TIP_COLOR_AXIS, projectPoint), colors: [color, tipColor] },
    fadeAxis:
      side === "near" ? mapLandmarks(ROOT_FADE_AXIS, createTailTransform(flukes, applyPose)) : undefined,
  });
}

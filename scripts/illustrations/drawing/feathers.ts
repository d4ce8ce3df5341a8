import { formatPoint, getAngleDegrees, getDistance, type Landmarks, type Point } from "./geometry";
import { createRandomGenerator } from "./random";
import { buildPath, createCurve } from "./spline";
import { repeatElement, resolvePaint, transformGroup, type Drawing, type Paint } from "./svg";

/** One feather, in coordinates that run from its base at the origin along the positive x axis. */
interface Feather {
  /** Position in the row, 0 to 1. */
  fraction: number;
  length: number;
  halfWidth: number;
}

export interface FeatherRow {
  baseCurve: Landmarks;
  tipCurve: Landmarks;
  count: number;
  width: number;
  fill: Paint | ((feather: Feather) => Paint);
  edgeColor?: string;
  edgeOpacity?: number;
  edgeWidth?: number;
  isPointed?: boolean;
  drawOverlay?: (feather: Feather) => Drawing;
}

function buildFeatherOutline({ length, halfWidth }: Feather, isPointed: boolean): Point[] {
  return [
    { x: 0, y: -halfWidth * 0.6, isCorner: true },
    { x: length * 0.45, y: -halfWidth },
    { x: length - halfWidth * (isPointed ? 2.6 : 0.9), y: -halfWidth * 0.8 },
    { x: length, y: 0 },
    { x: length - halfWidth * (isPointed ? 1.8 : 0.9), y: halfWidth * 0.8 },
    { x: length * 0.45, y: halfWidth },
    { x: 0, y: halfWidth * 0.6, isCorner: true },
  ];
}

/** Draws overlapping feathers from `baseCurve` to `tipCurve`. The first feather lies on top. */
export function drawFeatherRow(row: FeatherRow): string {
  const { edgeColor = "#000", edgeOpacity = 0.3, edgeWidth = 0.9, isPointed = false } = row;
  const getRandom = createRandomGenerator([row.baseCurve, row.tipCurve]);
  const getBase = createCurve(row.baseCurve);
  const getTip = createCurve(row.tipCurve);
  return repeatElement(row.count, (progress) => {
    const fraction = 1 - progress;
    const base = getBase(fraction);
    const tip = getTip(fraction);
    const length = getDistance(base, tip) + getRandom(-1.6, 1.6);
    const feather = { fraction, length, halfWidth: (row.width / 2) * getRandom(0.92, 1.08) };
    const angle = getAngleDegrees(base, tip) + (isPointed ? 0 : getRandom(-3, 3));
    const paint = resolvePaint(typeof row.fill === "function" ? row.fill(feather) : row.fill);
    const vane =
      `<path d="${buildPath(buildFeatherOutline(feather, isPointed), { isClosed: false })}" fill="${paint.reference}" ` +
      `stroke="${edgeColor}" stroke-opacity="${(edgeOpacity * getRandom(0.5, 1)).toFixed(2)}" stroke-width="${edgeWidth}"/>`;
    const shaft = `<path d="M0,0L${length * 0.94},-1" stroke="${edgeColor}" stroke-opacity="${edgeOpacity / 2}" stroke-width=".7"/>`;
    return transformGroup(`translate(${formatPoint(base)}) rotate(${angle.toFixed(1)})`, [
      paint.markup,
      vane,
      isPointed ? shaft : [],
      row.drawOverlay?.(feather) ?? [],
    ]);
  });
}

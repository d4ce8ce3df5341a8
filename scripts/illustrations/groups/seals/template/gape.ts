import { formatPoint } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";

// Crowns point along the positive y axis from the gum line at the origin.
const CROWN_OUTLINES = {
  canine: "-7,-6! -7,8 -3,22 4,33! 5,18 8,4 8,-6!",
  threeCusped: "-9,-6! -11,4 -10,14! -5,7! 0,22! 5,7! 10,14! 11,4 9,-6!",
  lobed: "-9,-6! -12,4 -10,12 -7,7! -6,16 -1,22 1,17 0,9! 4,17 7,15 5,7! 10,12 12,9 9,4! 13,4 10,-6!",
};
const ENAMEL = { axis: "-8,0 9,6", colors: ["#fffaf0", "#efe4c9", "#b9a683"] };
const CAVITY_COLORS = ["#b07a76", "#6a3839", "#261214"];
const TONGUE_COLORS = ["#d8a39d", "#bd7f7d", "#51282b"];

interface ToothRow {
  crown: keyof typeof CROWN_OUTLINES;
  gumLine: string;
  count: number;
  angle: number;
  /** Negative in the lower jaw, where the crowns point up. */
  scale: number;
}

/** The inside of an open mouth, visible through a notch in the head contour. */
export interface Gape {
  cavity: string;
  depthAxis: string;
  tongue: string;
  gums: readonly string[];
  toothRows: readonly ToothRow[];
}

function drawToothRow({ crown, gumLine, count, angle, scale }: ToothRow): Drawing {
  const getRoot = createCurve(gumLine);
  return repeatElement(count, (fraction) =>
    transformGroup(
      `translate(${formatPoint(getRoot(fraction))}) rotate(${angle}) scale(${Math.abs(scale)} ${scale})`,
      drawShape({ outline: CROWN_OUTLINES[crown], fill: ENAMEL }),
    ),
  );
}

export function drawGape({ cavity, depthAxis, tongue, gums, toothRows }: Gape): Drawing {
  return [
    drawPart({ outline: cavity, fill: { axis: depthAxis, colors: CAVITY_COLORS }, grain: 0.1, light: 0 }),
    drawPart({ outline: tongue, fill: { axis: depthAxis, colors: TONGUE_COLORS }, gloss: 0.3 }),
    toothRows.map(drawToothRow),
    gums.map((path) => drawStroke({ path, fill: "#b3817f", width: 6 })),
  ];
}

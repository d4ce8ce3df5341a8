import { parsePoint, type Landmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawEllipse } from "../../../drawing/shapes";
import { buildPath } from "../../../drawing/spline";
import { applyFilter, type Drawing, type Paint } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import { getPolarPoint } from "./appendages";
import { listFractions } from "./tube";

/**
 * Transparent tissue. The darker rim keeps the outline legible on a pale background.
 * `tint` is opaque, because partial alpha multiplies the size of the WebP file.
 */
export interface GlassPart {
  outline: Landmarks;
  tint: Paint;
  rimColor: string;
  rimWidth: number;
}

export function buildEllipse(center: string | Point, radiusX: number, radiusY = radiusX): Point[] {
  const { x, y } = parsePoint(center);
  return listFractions(13)
    .slice(1)
    .map((turn) => ({
      x: x + Math.cos(turn * 2 * Math.PI) * radiusX,
      y: y + Math.sin(turn * 2 * Math.PI) * radiusY,
    }));
}

export function drawGlassPart(
  { outline, tint, rimColor, rimWidth }: GlassPart,
  contents: Drawing = [],
): Drawing {
  const pathData = buildPath(outline);
  const strokeOutline = (color: string, width: number, opacity: number) =>
    `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
  const rim = applyFilter(
    strokeOutline(rimColor, rimWidth * 1.4, 0.62),
    outline,
    rimWidth * 2,
    `<feGaussianBlur stdDeviation="${rimWidth / 2}"/>`,
  );
  return [
    drawPart({
      outline,
      fill: tint,
      markings: [rim, contents],
      details: strokeOutline("#fff", 8, 0.4),
      shade: 0.08,
      light: 0.06,
      gloss: 0.5,
      edgeOpacity: 0,
    }),
    strokeOutline(rimColor, 2.2, 0.9),
  ];
}

export function drawCompoundEye(outline: Landmarks, fill: Paint): Drawing {
  const facets = scatterElements(outline, 260, (center) =>
    drawEllipse({ center, radiusX: 1.1, fill: "#c9a58f", opacity: 0.16 }),
  );
  return drawPart({ outline, fill, markings: facets, gloss: 0.75, light: 0.06 });
}

interface Granules {
  region: Landmarks;
  count: number;
  radius: number;
  color: string;
  shadowColor: string;
}

export function drawGranule(center: Point, radius: number, color: string, shadowColor: string): Drawing {
  return [
    drawEllipse({
      center: getPolarPoint(center, 56, radius * 0.4),
      radiusX: radius * 1.1,
      fill: shadowColor,
      opacity: 0.5,
    }),
    drawEllipse({ center, radiusX: radius, fill: color, opacity: 0.85 }),
  ];
}

export function drawGranules({ region, count, radius, color, shadowColor }: Granules): Drawing {
  return scatterElements(region, count, (center, getRandom) =>
    drawGranule(center, radius * getRandom(0.6, 1.2), color, shadowColor),
  );
}

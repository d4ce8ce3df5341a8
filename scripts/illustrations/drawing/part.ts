import type { Landmarks } from "./geometry";
import { drawShading, type Lighting } from "./shading";
import { buildPath } from "./spline";
import { applyFilter, createDefinition, flattenDrawing, resolvePaint, type Drawing, type Paint } from "./svg";

export interface Part extends Partial<Lighting> {
  outline: Landmarks;
  fill: Paint;
  /** Drawn under the shading and clipped to `outline`. */
  markings?: Drawing;
  /** Drawn over the shading and clipped to `outline`. */
  details?: Drawing;
  /** Opacity of the noise texture. Keep it at or below 0.03 on white. */
  grain?: number;
  edgeOpacity?: number;
  /** Two landmarks, from transparent to opaque, that blend the root of a limb into its parent. */
  fadeAxis?: Landmarks;
  /** Replaces `outline` as the shape from which the shading is derived. */
  volume?: Landmarks;
}

const EDGE_COLOR = "#1c222c";
const GRAIN_PRIMITIVES =
  '<feTurbulence type="fractalNoise" baseFrequency=".035 .05" numOctaves="5"/>' +
  '<feColorMatrix values="2.4 0 0 0 -.75 2.4 0 0 0 -.74 2.4 0 0 0 -.72 0 1.8 0 0 -.3"/>';

function fillWithBleed(pathData: string, fill: Paint, bleedWidth: number): string {
  const { markup, reference } = resolvePaint(fill);
  return `${markup}<path d="${pathData}" fill="${reference}" stroke="${reference}" stroke-width="${bleedWidth}"/>`;
}

function drawGrain(pathData: string, outline: Landmarks, opacity: number): string {
  return `<g opacity="${opacity}">${applyFilter(`<path d="${pathData}"/>`, outline, 0, GRAIN_PRIMITIVES)}</g>`;
}

/** Draws one anatomical part, such as a body, a limb or a bill, with volume shading. */
export function drawPart(part: Part): string {
  const { outline, fill, markings = [], details = [], grain = 0, edgeOpacity = 0.3, fadeAxis } = part;
  const { shade = 0.45, light = 0.12, gloss = 0, volume = outline } = part;
  const pathData = buildPath(outline);
  const layers = flattenDrawing([
    fillWithBleed(pathData, fill, 3),
    markings,
    grain > 0 ? drawGrain(pathData, outline, grain) : [],
    shade > 0 || light > 0 ? drawShading(volume, { shade, light, gloss }) : [],
    details,
    `<path d="${pathData}" fill="none" stroke="${EDGE_COLOR}" stroke-width="1.8" stroke-opacity="${edgeOpacity}"/>`,
  ]);
  const clip = createDefinition("clipPath", "", `<path d="${pathData}"/>`);
  // The inner group composites the layers before clipping, which prevents a pale fringe.
  const clippedPart = `${clip.markup}<g clip-path="${clip.reference}"><g opacity=".999">${layers}</g></g>`;
  if (!fadeAxis) return clippedPart;
  const mask = createDefinition(
    "mask",
    "",
    fillWithBleed(pathData, { axis: fadeAxis, colors: ["#000", "#fff"] }, 6),
  );
  return `${mask.markup}<g mask="${mask.reference}">${clippedPart}</g>`;
}

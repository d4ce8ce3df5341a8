import { drawStroke, type Stroke } from "../../../drawing/shapes";
import { applyFilter, transformGroup, type Drawing } from "../../../drawing/svg";

/** Open paths that model the surface inside an outline. */
export interface Relief {
  hollows?: readonly string[];
  ridges?: readonly string[];
  creases?: readonly string[];
}

export type StrokeStyle = Required<Omit<Stroke, "path">>;

export const SHADOW_COLOR = "#120f10";
export const HIGHLIGHT_COLOR = "#fff8ec";

/** Draws `paths` under one blur filter, because the render time grows with the filter count. */
export function drawBlurredStrokes(paths: readonly string[], { blur, ...style }: StrokeStyle): Drawing {
  if (paths.length === 0) return [];
  return applyFilter(
    paths.map((path) => drawStroke({ ...style, path })),
    paths.join(" "),
    blur * 3 + style.width,
    `<feGaussianBlur stdDeviation="${blur}"/>`,
  );
}

/** `width` is the stroke width of a hollow or ridge. Creases are proportionally narrower. */
export function drawRelief({ hollows = [], ridges = [], creases = [] }: Relief, width: number): Drawing {
  const blur = width * 0.36;
  return [
    drawBlurredStrokes(hollows, { fill: SHADOW_COLOR, width, opacity: 0.3, blur }),
    drawBlurredStrokes(ridges, { fill: HIGHLIGHT_COLOR, width, opacity: 0.18, blur }),
    transformGroup(
      `translate(${width * 0.25} ${width * 0.25})`,
      drawBlurredStrokes(creases, {
        fill: HIGHLIGHT_COLOR,
        width: width * 0.4,
        opacity: 0.1,
        blur: blur / 2,
      }),
    ),
    drawBlurredStrokes(creases, { fill: SHADOW_COLOR, width: width * 0.4, opacity: 0.2, blur: blur / 2 }),
    drawBlurredStrokes(creases, { fill: SHADOW_COLOR, width: width * 0.08, opacity: 0.2, blur: blur / 8 }),
  ];
}

import { createHash } from "node:crypto";

import { getBounds, getElement, parseLandmarks, type Landmarks } from "./geometry";

export const VIEW_BOX = { width: 1200, height: 900 };

/** SVG markup, or a nested list of it in painting order. */
export type Drawing = string | readonly Drawing[];

/** Evenly spaced `colors` between the two landmarks of `axis`. */
interface LinearGradient {
  axis: Landmarks;
  colors: readonly string[];
}

export type Paint = string | LinearGradient;

const FILTER_MARGIN = 25;

export function flattenDrawing(drawing: Drawing): string {
  return typeof drawing === "string" ? drawing : drawing.map(flattenDrawing).join("");
}

/** Returns a definition and its url(). The id is a content hash, so no counter is needed. */
export function createDefinition(tagName: string, attributes: string, content: string) {
  const id = `d${createHash("sha1").update(`${tagName}${attributes}${content}`).digest("hex").slice(0, 12)}`;
  return {
    markup: `<defs><${tagName} id="${id}" ${attributes}>${content}</${tagName}></defs>`,
    reference: `url(#${id})`,
  };
}

export function resolvePaint(paint: Paint) {
  if (typeof paint === "string") return { markup: "", reference: paint };
  const axis = parseLandmarks(paint.axis);
  const start = getElement(axis, 0);
  const end = getElement(axis, 1);
  const stops = paint.colors.map(
    (color, index) => `<stop offset="${index / (paint.colors.length - 1)}" stop-color="${color}"/>`,
  );
  return createDefinition(
    "linearGradient",
    `gradientUnits="userSpaceOnUse" x1="${start.x}" y1="${start.y}" x2="${end.x}" y2="${end.y}"`,
    stops.join(""),
  );
}

/** Applies SVG filter `primitives` to `drawing` within the bounds of `region` plus `padding`. */
export function applyFilter(
  drawing: Drawing,
  region: Landmarks,
  padding: number,
  primitives: string,
): string {
  const { left, top, right, bottom } = getBounds(parseLandmarks(region));
  const margin = padding + FILTER_MARGIN;
  const filter = createDefinition(
    "filter",
    `filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB" x="${left - margin}" y="${top - margin}" ` +
      `width="${right - left + 2 * margin}" height="${bottom - top + 2 * margin}"`,
    primitives,
  );
  return `${filter.markup}<g filter="${filter.reference}">${flattenDrawing(drawing)}</g>`;
}

export function transformGroup(transform: string, drawing: Drawing): string {
  return `<g transform="${transform}">${flattenDrawing(drawing)}</g>`;
}

/** Calls `drawElement` `count` times with a fraction that runs from 0 to 1. */
export function repeatElement(
  count: number,
  drawElement: (fraction: number, index: number) => Drawing,
): string {
  return flattenDrawing(
    Array.from({ length: count }, (_, index) => drawElement(count > 1 ? index / (count - 1) : 0, index)),
  );
}

export function buildDocument(drawing: Drawing): string {
  const { width, height } = VIEW_BOX;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" ` +
    `height="${height}" stroke-linecap="round">${flattenDrawing(drawing)}</svg>`
  );
}

import {
  findCrossings,
  getDistance,
  getElement,
  interpolatePoint,
  isBetweenCrossings,
  mapLandmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawShape } from "../../../drawing/shapes";
import { samplePath } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";
import type { Plumage, Projection } from "./types";

export const BODY_LIGHTING = { shade: 0.48, light: 0.17, gloss: 0 };
export const SHADOW_COLOR = "#0a0f1c";
export const HIGHLIGHT_COLOR = "#ffffff";

const DEFAULT_SOFTNESS = 4;
const TEXTURE_GAIN = { black: 2.8, white: 0.7 };
const CHANNEL_OFFSETS = [1, 3, 5];

function clampFraction(value: number): number {
  return Math.max(0, Math.min(1, value));
}

/** Returns 0 at `start`, 1 at `end` and a Hermite interpolation between them. */
export function computeSmoothstep(start: number, end: number, value: number): number {
  const fraction = clampFraction((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Returns the factor by which texture on `color` is scaled: dark plumage needs more than white. */
export function getTextureGain(color: string): number {
  const brightness = Math.max(...CHANNEL_OFFSETS.map((offset) => readChannel(color, offset))) / 255;
  return TEXTURE_GAIN.black + (TEXTURE_GAIN.white - TEXTURE_GAIN.black) * brightness;
}

/** Interpolates between two colours of the form #rrggbb. */
function mixColors(start: string, end: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value = readChannel(start, offset) * (1 - fraction) + readChannel(end, offset) * fraction;
    return Math.round(value).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

/** Lightens `color` for a positive `amount` and darkens it for a negative one. */
export function adjustLightness(color: string, amount: number): string {
  return amount > 0
    ? mixColors(color, HIGHLIGHT_COLOR, amount)
    : mixColors(color, SHADOW_COLOR, -amount * getTextureGain(color));
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const dotProduct = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clampFraction(dotProduct / (getDistance(start, end) ** 2 || 1));
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Returns a function that gives the distance to the boundary of `region`, positive inside it. */
export function createDistanceField(region: string): (point: Point) => number {
  const polygon = samplePath(region).filter((_, index) => index % 2 === 0);
  return (point) => {
    const distance = polygon.reduce(
      (minimum, start, index) =>
        Math.min(
          minimum,
          getSegmentDistance(point, start, getElement(polygon, (index + 1) % polygon.length)),
        ),
      Infinity,
    );
    return isBetweenCrossings(findCrossings(polygon, point.y), point.x) ? distance : -distance;
  };
}

/** Returns a function that gives the colour of `plumage` at a point. */
export function createColorSampler(plumage: Plumage): (point: Point) => string {
  const patches = (plumage.patches ?? []).map((patch) => ({
    ...patch,
    getDepth: createDistanceField(patch.region),
  }));
  return (point) =>
    patches.reduce(
      (baseColor, { color, getDepth, softness = DEFAULT_SOFTNESS, opacity = 1 }) =>
        mixColors(baseColor, color, opacity * computeSmoothstep(-softness, softness, getDepth(point))),
      plumage.color,
    );
}

/** Draws the patches of `plumage` as a smooth base layer for the feathers. */
export function drawPatches({ patches = [] }: Plumage, project: Projection): Drawing {
  return patches.map(({ region, color, softness = DEFAULT_SOFTNESS, opacity }) =>
    drawShape({ outline: mapLandmarks(region, project), fill: color, opacity, blur: softness / 2 }),
  );
}

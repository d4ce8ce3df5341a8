import {
  getDistance,
  getElement,
  getUnitVector,
  interpolatePoint,
  mapLandmarks,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShading } from "../../../drawing/shading";
import { drawShape } from "../../../drawing/shapes";
import { buildPath } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";
import { drawContour, maskToOutlines } from "./compositing";
import {
  adjustLightness,
  BODY_LIGHTING,
  createColorSampler,
  createDistanceField,
  getTextureGain,
  SHADOW_COLOR,
} from "./pigment";
import type { Plumage, Projection } from "./types";

// Vane coordinates: x runs from the base (0) to the tip (1), y across the vane from -1 to 1.
const VANE_OUTLINES = {
  primary: "0,-.6! .3,-.95 .6,-1 .84,-.88 .955,-.4 1,.25 .975,.52 .86,.72 .6,.85 .3,.85 0,.6!",
  secondary: "0,-.7! .45,-1 .84,-.95 .97,-.55 1,0 .97,.55 .84,.95 .45,1 0,.7!",
  covert: "0,-.6! .4,-1 .76,-.85 .95,-.4 1,0 .95,.4 .76,.85 .4,1 0,.6!",
};
const SHAFT = ".05,.1 .3,.1 .6,.1 .95,.05";
const INNER_WEB = "0,-.6! .3,-.92 .6,-.95 .84,-.75 .97,0! .6,.1 .3,.1 0,.1!";
const TERMINAL_SPOT = "-1.35,0! -.7,-.65 -.25,-.72 0,0 -.25,.72 -.7,.65";
const GRADIENT_STOP_COUNTS = { primary: 16, secondary: 12, covert: 3 };
const SHADOW_LENGTH = 2.2;

/** A row of feathers. The nth landmark of `bases` pairs with the nth of `tips`. The last feather lies on top. */
export interface Tract {
  kind: keyof typeof VANE_OUTLINES;
  bases: Landmarks;
  tips: Landmarks;
  count: number;
  width: number;
  /** Strength of the edges and shadows, 0 to 1. */
  relief: number;
  /** Sideways bow as a fraction of the feather length. */
  curvature?: number;
}

interface Feather {
  length: number;
  /** A random value from -1 to 1 that varies the tone and the spot size. */
  variation: number;
  /** Maps vane coordinates to the coordinates of the part. */
  locatePoint: Projection;
}

function interpolatePolyline(landmarks: Landmarks, fraction: number): Point {
  const points = parseLandmarks(landmarks);
  const position = fraction * (points.length - 1);
  const index = Math.min(points.length - 2, Math.floor(position));
  return interpolatePoint(getElement(points, index), getElement(points, index + 1), position - index);
}

function buildFeathers({ kind, bases, tips, count, width, curvature = 0.03 }: Tract): Feather[] {
  const getRandom = createRandomGenerator([bases, tips]);
  const jitter = kind === "covert" ? 2.8 : 1;
  return Array.from({ length: count }, (_, index) => {
    const base = interpolatePolyline(bases, index / (count - 1));
    const exactTip = interpolatePolyline(tips, index / (count - 1));
    const tip = { x: exactTip.x + getRandom(-jitter, jitter), y: exactTip.y + getRandom(-jitter, jitter) };
    const length = getDistance(base, tip);
    const direction = getUnitVector(base, tip);
    const locatePoint = ({ x, y }: Point) => {
      const center = interpolatePoint(base, tip, x);
      const offset = (y * width) / 2 + curvature * length * 4 * x * (1 - x);
      return { x: center.x + direction.y * offset, y: center.y - direction.x * offset };
    };
    return { length, variation: getRandom(-1, 1), locatePoint };
  });
}

/** Returns `tract` with the opposite overlap, as seen from the other surface. */
export function reverseTract(tract: Tract): Tract {
  const reverseLandmarks = (landmarks: Landmarks) => [...parseLandmarks(landmarks)].reverse();
  return { ...tract, bases: reverseLandmarks(tract.bases), tips: reverseLandmarks(tract.tips) };
}

/** Returns `rowCount` rows from `first` to `last`. Alternate rows gain a feather, which staggers them. */
export function interpolateTracts(first: Tract, last: Tract, rowCount: number): Tract[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const fraction = rowIndex / (rowCount - 1);
    const blendNumber = (key: "count" | "width" | "relief") =>
      first[key] + (last[key] - first[key]) * fraction;
    const blendLandmarks = (key: "bases" | "tips") =>
      parseLandmarks(first[key]).map((point, index) =>
        interpolatePoint(point, getElement(parseLandmarks(last[key]), index), fraction),
      );
    return {
      ...first,
      bases: blendLandmarks("bases"),
      tips: blendLandmarks("tips"),
      count: Math.round(blendNumber("count")) + (rowIndex % 2),
      width: blendNumber("width"),
      relief: blendNumber("relief"),
    };
  });
}

export function listVaneOutlines(tract: Tract): Point[][] {
  return buildFeathers(tract).map(({ locatePoint }) => mapLandmarks(VANE_OUTLINES[tract.kind], locatePoint));
}

export function drawLine(path: Landmarks, color: string, width: number, opacity: number): string {
  return (
    `<path d="${buildPath(path, { isClosed: false })}" fill="none" stroke="${color}" ` +
    `stroke-width="${width}" stroke-opacity="${opacity.toFixed(2)}"/>`
  );
}

function buildSpotOutline({ length, variation }: Feather, width: number): Point[] {
  const scale = 0.72 + variation * 0.3;
  return mapLandmarks(TERMINAL_SPOT, ({ x, y }) => ({ x: 1 + (x * scale * width) / length, y: y * scale }));
}

/** Draws each feather in the colours that `plumage` has along its shaft, so patterns follow the feathers. */
export function drawTracts(tracts: readonly Tract[], plumage: Plumage, project: Projection): Drawing {
  const getColor = createColorSampler(plumage);
  const spots = plumage.spots && { ...plumage.spots, getDepth: createDistanceField(plumage.spots.region) };

  function drawFeather(feather: Feather, { kind, relief, width }: Tract): Drawing {
    const { length, variation, locatePoint } = feather;
    const projectVane = (landmarks: Landmarks) =>
      mapLandmarks(landmarks, (point) => project(locatePoint(point)));
    const stopCount = GRADIENT_STOP_COUNTS[kind];
    const stops = Array.from({ length: stopCount }, (_, index) =>
      locatePoint({ x: index / (stopCount - 1), y: 0 }),
    );
    const colors = stops.map((stop) => adjustLightness(getColor(stop), variation * 0.035 * relief));
    const tip = getElement(stops, stopCount - 1);
    const outline = projectVane(VANE_OUTLINES[kind]);
    const shadow = mapLandmarks(VANE_OUTLINES[kind], ({ x, y }) => ({
      x: x * (1 + SHADOW_LENGTH / length),
      y: y * (1 + (x * 2 * SHADOW_LENGTH) / width),
    }));
    const tipColor = getElement(colors, stopCount - 1);
    const plainFringe = { color: adjustLightness(tipColor, 0.28), opacity: 0.5 };
    const fringe = kind === "covert" ? (plumage.fringe ?? plainFringe) : plainFringe;
    return [
      drawShape({
        outline: projectVane(shadow),
        fill: SHADOW_COLOR,
        opacity: 0.15 * relief * getTextureGain(tipColor),
      }),
      drawShape({ outline, fill: { axis: [getElement(stops, 0), tip].map(project), colors } }),
      kind === "covert"
        ? []
        : [
            drawShape({ outline: projectVane(INNER_WEB), fill: SHADOW_COLOR, opacity: 0.06 * relief }),
            drawLine(projectVane(SHAFT), SHADOW_COLOR, 0.8, 0.2 * relief),
          ],
      drawLine(outline.slice(1, -1), fringe.color, 1.2, fringe.opacity * relief),
      spots && spots.getDepth(tip) > 0
        ? drawShape({ outline: projectVane(buildSpotOutline(feather, width)), fill: spots.color })
        : [],
    ];
  }

  return tracts.map((tract) => buildFeathers(tract).map((feather) => drawFeather(feather, tract)));
}

/** Draws `tracts` with the light and shadow of a rounded body whose outline is `volume`. */
export function drawShadedTracts(
  tracts: readonly Tract[],
  plumage: Plumage,
  project: Projection,
  volume: Landmarks,
): string {
  const outlines = tracts.flatMap(listVaneOutlines).map((outline) => mapLandmarks(outline, project));
  const shading = drawShading(mapLandmarks(volume, project), BODY_LIGHTING);
  return drawContour(outlines) + maskToOutlines(outlines, [drawTracts(tracts, plumage, project), shading]);
}

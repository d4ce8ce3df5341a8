import { getDistance, getElement, interpolatePoint, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { applyFilter, type Drawing } from "../../../drawing/svg";
import type { Fin } from "./types";

type Ray = [root: Point, middle: Point, tip: Point];

/** The ratio of a ray's angle at its middle to that at its tip, which curves it towards the tail. */
const RAY_CURVATURE = 1.1;
const NOTCH_DEPTH = 3.4;

function offsetPoint({ x, y }: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: x + Math.cos(radians) * distance, y: y + Math.sin(radians) * distance };
}

function buildRays({ base, angles, lengths, rayCount }: Fin): Ray[] {
  const getRandom = createRandomGenerator(lengths);
  const getRoot = createCurve(base);
  // The wide x spacing makes the arc length of this graph proportional to the index.
  const getLengthGraphPoint = createCurve(lengths.map((length, index) => ({ x: index * 1000, y: length })));
  return Array.from({ length: rayCount }, (_, index) => {
    const fraction = index / (rayCount - 1);
    const root = getRoot(fraction);
    const angle = angles[0] + (angles[1] - angles[0]) * fraction + getRandom(-0.8, 0.8);
    const length = getLengthGraphPoint(fraction).y + getRandom(-1.5, 1.5);
    return [root, offsetPoint(root, angle * RAY_CURVATURE, length / 2), offsetPoint(root, angle, length)];
  });
}

export function buildFinOutline(fin: Fin): Point[] {
  const rays = buildRays(fin);
  const margin = rays.flatMap(([root, middle, tip], index) => {
    const corner = { ...tip, isCorner: true };
    const previousRay = rays[index - 1];
    if (!previousRay) return [middle, corner];
    return [
      interpolatePoint(
        interpolatePoint(previousRay[2], tip, 0.5),
        root,
        NOTCH_DEPTH / getDistance(root, tip),
      ),
      corner,
    ];
  });
  const roots = rays.map(([root]) => ({ ...root, isCorner: true })).reverse();
  return [...margin, getElement(rays, rays.length - 1)[1], ...roots];
}

function drawBands({ bands }: Fin, rays: readonly Ray[]): Drawing {
  if (!bands) return [];
  const getRandom = createRandomGenerator(bands);
  return rays.map((ray, index) => {
    const getRayPoint = createCurve(ray);
    return bands.positions.map((position) => {
      const center = (position + index * (bands.slope ?? 0) + getRandom(-0.025, 0.025)) % 1;
      const path = [getRayPoint(center - 0.07), getRayPoint(center + 0.07)];
      return drawStroke({ path, fill: bands.color, width: getRandom(10, 18), opacity: getRandom(0.3, 0.8) });
    });
  });
}

function drawRay(path: Ray): Drawing {
  return [
    drawStroke({ path, fill: "#14110e", width: 4, opacity: 0.32 }),
    drawStroke({ path, fill: "#fff8e6", width: 1.4, opacity: 0.26 }),
  ];
}

/** Draws a rayed fin. `hasFadedRoot` blends a fin that lies over the body into it. */
export function drawFin(fin: Fin, { hasFadedRoot = false } = {}): string {
  const rays = buildRays(fin);
  const outline = buildFinOutline(fin);
  const [root, middle] = getElement(rays, Math.floor(rays.length / 2));
  const membrane = drawPart({
    outline,
    fill: fin.color,
    shade: 0,
    light: 0,
    grain: 0.12,
    edgeOpacity: 0.5,
    fadeAxis: hasFadedRoot ? [root, interpolatePoint(root, middle, 0.3)] : undefined,
    markings: [
      applyFilter(drawBands(fin, rays), outline, 0, '<feGaussianBlur stdDeviation="2.6"/>'),
      drawStroke({ path: fin.base, fill: "#14110e", width: 44, opacity: 0.18, blur: 8 }),
      drawStroke({ path: rays.map((ray) => ray[2]), fill: "#fff", width: 26, opacity: 0.2, blur: 6 }),
      rays.map(drawRay),
    ],
  });
  return `<g opacity="${fin.opacity ?? 0.95}">${membrane}</g>`;
}

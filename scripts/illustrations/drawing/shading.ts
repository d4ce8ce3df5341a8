import { PNG } from "pngjs";

import { findCrossings, getBounds, isBetweenCrossings, type Landmarks, type Point } from "./geometry";
import { samplePath } from "./spline";
import { applyFilter } from "./svg";

/** Strengths, 0 to 1, of the shadow, the diffuse highlight and the specular highlight. */
export interface Lighting {
  shade: number;
  light: number;
  gloss: number;
}

interface Grid {
  left: number;
  top: number;
  cellSize: number;
  width: number;
  height: number;
}

const GRID_RESOLUTION = 190;
const GRID_MARGIN_CELLS = 4;
const DILATION_CELLS = 2;
const RELAXATION_PASS_COUNT = 260;
const OVER_RELAXATION_FACTOR = 1.9;
const POISSON_SOURCE = 2.4;
const LIGHT_DIRECTION = { x: -0.4, y: -0.6, z: 0.69 };
const SPECULAR_DIRECTION = { x: -0.15, y: -0.68, z: 0.72 };

function buildGrid(polygon: readonly Point[]): Grid {
  const bounds = getBounds(polygon);
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  const cellSize = Math.max(0.6, Math.sqrt(area) / GRID_RESOLUTION);
  const left = bounds.left - GRID_MARGIN_CELLS * cellSize;
  const top = bounds.top - GRID_MARGIN_CELLS * cellSize;
  const width = Math.ceil((bounds.right - left) / cellSize) + GRID_MARGIN_CELLS + 1;
  const height = Math.ceil((bounds.bottom - top) / cellSize) + GRID_MARGIN_CELLS + 1;
  return { left, top, cellSize, width, height };
}

/** Returns the indices of the cells inside `polygon`, dilated so that the shading reaches the clip edge. */
function findInteriorCells(polygon: readonly Point[], grid: Grid): number[] {
  const mask = new Uint8Array(grid.width * grid.height);
  const margin = DILATION_CELLS + 1;
  for (let row = margin; row < grid.height - margin; row++) {
    const crossings = findCrossings(polygon, grid.top + (row + 0.5) * grid.cellSize);
    for (let column = margin; column < grid.width - margin; column++) {
      if (!isBetweenCrossings(crossings, grid.left + (column + 0.5) * grid.cellSize)) continue;
      for (let dilatedRow = row - DILATION_CELLS; dilatedRow <= row + DILATION_CELLS; dilatedRow++) {
        const index = dilatedRow * grid.width + column;
        mask.fill(1, index - DILATION_CELLS, index + DILATION_CELLS + 1);
      }
    }
  }
  return [...mask.keys()].filter((index) => mask[index] === 1);
}

/** Solves a Poisson equation over `cells`. Its square root is a rounded height field. */
function solveHeightField(cells: readonly number[], { width, height }: Grid): Float32Array {
  const field = new Float32Array(width * height);
  const getValue = (index: number) => field[index] ?? 0;
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const index of cells) {
      const neighborSum =
        getValue(index - 1) + getValue(index + 1) + getValue(index - width) + getValue(index + width);
      const residual = (neighborSum + POISSON_SOURCE) / 4 - getValue(index);
      field[index] = getValue(index) + OVER_RELAXATION_FACTOR * residual;
    }
  }
  return field.map((value) => Math.sqrt(Math.max(0, value)));
}

function computePixel(slope: Point, { shade, light, gloss }: Lighting): number[] {
  const getIncidence = (direction: typeof LIGHT_DIRECTION) =>
    (direction.x * slope.x + direction.y * slope.y + direction.z) / Math.hypot(slope.x, slope.y, 1);
  const diffuse = getIncidence(LIGHT_DIRECTION);
  const diffuseWithBounce = Math.max(diffuse, -diffuse * 0.45);
  const shadow = shade * Math.min(1, Math.max(0, (0.88 - diffuseWithBounce) / 0.88)) ** 1.35;
  const highlight =
    light * Math.max(0, diffuse) ** 4 + gloss * Math.max(0, getIncidence(SPECULAR_DIRECTION)) ** 36;
  const alpha = shadow + highlight;
  const highlightRatio = highlight / (alpha || 1);
  return [
    14 + 218 * highlightRatio,
    20 + 222 * highlightRatio,
    36 + 219 * highlightRatio,
    Math.min(255, alpha * 255),
  ];
}

/** Draws the light and shadow of a rounded body with `outline` as a translucent layer. */
export function drawShading(outline: Landmarks, lighting: Lighting): string {
  const polygon = samplePath(outline);
  const grid = buildGrid(polygon);
  const cells = findInteriorCells(polygon, grid);
  const heights = solveHeightField(cells, grid);
  const getSlope = (index: number, stride: number) =>
    ((heights[index - stride] ?? 0) - (heights[index + stride] ?? 0)) / 2;
  const png = new PNG({ width: grid.width, height: grid.height });
  for (const index of cells) {
    png.data.set(
      computePixel({ x: getSlope(index, 1), y: getSlope(index, grid.width) }, lighting),
      index * 4,
    );
  }
  const image =
    `<image x="${grid.left}" y="${grid.top}" width="${grid.width * grid.cellSize}" ` +
    `height="${grid.height * grid.cellSize}" href="data:image/png;base64,${PNG.sync.write(png).toString("base64")}"/>`;
  const blur = grid.cellSize * 0.8;
  return applyFilter(image, outline, blur * 3, `<feGaussianBlur stdDeviation="${blur}"/>`);
}

import { formatPoint, interpolatePoint, parseLandmarks, type Point } from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { drawEllipse, drawMarking, drawShape } from "../../../drawing/shapes";
import { buildPath, createCurve } from "../../../drawing/spline";
import { applyFilter, createDefinition, repeatElement, type Drawing } from "../../../drawing/svg";
import { drawSpots } from "../../../drawing/textures";
import type { Fish, Mottling } from "./types";

/** Maps a fraction of the length, from the snout, and of the depth, from the back, to a point. */
type Surface = (lengthFraction: number, depthFraction: number) => Point;

const CONTOUR_SAMPLE_COUNT = 24;
const VENTRAL_CLOSURE = "1100,460! 1100,700! 0,700! 0,470!";
const TRUNK_CLOSURE = "250,700! 1200,700! 1200,200! 260,200!";
const MOTTLING_CONTRAST = 7;

function createSurface({ back, belly }: Fish): Surface {
  const getBackPoint = createCurve(back);
  const getBellyPoint = createCurve(belly);
  return (lengthFraction, depthFraction) =>
    interpolatePoint(getBackPoint(lengthFraction), getBellyPoint(lengthFraction), depthFraction);
}

function drawCountershading({ back, belly, colors }: Fish, getSurfacePoint: Surface): string {
  const zones = colors.slice(1).map((fill, zoneIndex) => {
    const boundary = Array.from({ length: CONTOUR_SAMPLE_COUNT + 1 }, (_, index) =>
      getSurfacePoint(index / CONTOUR_SAMPLE_COUNT, (zoneIndex + 1) / colors.length),
    );
    return drawShape({ outline: [...boundary, ...parseLandmarks(VENTRAL_CLOSURE)], fill });
  });
  return applyFilter(zones, `${back} ${belly}`, 30, '<feGaussianBlur stdDeviation="13"/>');
}

function drawMottling({ region, color, frequency, coverage, opacity }: Mottling, seed: number): string {
  // Fractal noise lies mostly between 0.3 and 0.7.
  const threshold = 0.7 - 0.4 * coverage;
  const primitives =
    '<feGaussianBlur stdDeviation="16" result="region"/>' +
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="${seed + 2}"/>` +
    `<feComponentTransfer><feFuncA type="linear" slope="${MOTTLING_CONTRAST}" intercept="${0.5 - MOTTLING_CONTRAST * threshold}"/></feComponentTransfer>` +
    '<feComposite in="region" operator="in"/>';
  return applyFilter(drawShape({ outline: region, fill: color, opacity }), region, 40, primitives);
}

function drawScales({ scales, head }: Fish, getSurfacePoint: Surface): Drawing {
  if (!scales) return [];
  const { rowCount, columnCount, opacity } = scales;
  const getRandom = createRandomGenerator(scales);
  const halfDepth = 0.5 / (rowCount - 1);
  const arcs = repeatElement(columnCount, (lengthFraction, columnIndex) =>
    repeatElement(rowCount, (rowFraction) => {
      const depth = rowFraction + (columnIndex % 2) * halfDepth;
      const top = getSurfacePoint(lengthFraction, depth - halfDepth);
      const bottom = getSurfacePoint(lengthFraction, depth + halfDepth);
      const bulge = (getRandom(0.85, 1.15) * 1150) / columnCount;
      const handles = [top, bottom].map(({ x, y }) => formatPoint({ x: x + bulge, y }));
      return (
        `<path d="M${formatPoint(top)}C${handles.join(" ")} ${formatPoint(bottom)}" ` +
        `stroke-opacity="${(opacity * getRandom(0.4, 1)).toFixed(2)}" fill-opacity="${(opacity * 0.4 * getRandom() ** 2).toFixed(2)}"/>`
      );
    }),
  );
  const trunk = createDefinition(
    "clipPath",
    "",
    `<path d="${buildPath(`${head.operculum} ${TRUNK_CLOSURE}`)}"/>`,
  );
  return `${trunk.markup}<g clip-path="${trunk.reference}" fill="#fff" stroke="#14161a">${arcs}</g>`;
}

function drawLateralLine(line: string): string {
  const attributes = `d="${buildPath(line, { isClosed: false })}" fill="none"`;
  return (
    `<path ${attributes} stroke="#14110e" stroke-width="4" stroke-opacity=".2"/>` +
    `<path ${attributes} stroke="#fff8e6" stroke-width="1.6" stroke-opacity=".24" stroke-dasharray="5 2.5"/>`
  );
}

export function drawPhotophore(center: Point): Drawing {
  return [
    drawEllipse({ center, radiusX: 10, fill: "#8fe3ff", opacity: 0.22 }),
    drawEllipse({ center, radiusX: 6.6, fill: "#18222f" }),
    drawEllipse({ center, radiusX: 4.8, fill: "#9fe2f7" }),
    drawEllipse({ center, radiusX: 2.6, fill: "#fff" }),
  ];
}

export function drawSkin(fish: Fish): Drawing {
  const { blotches = [], mottling = [], spots = [] } = fish;
  const getSurfacePoint = createSurface(fish);
  return [
    drawCountershading(fish, getSurfacePoint),
    blotches.map(({ outlines, ...style }) =>
      outlines.map((outline) =>
        drawMarking({ outline, roughness: 34, frequency: ".035", blur: 2.5, ...style }),
      ),
    ),
    mottling.map(drawMottling),
    spots.map(drawSpots),
    drawScales(fish, getSurfacePoint),
    fish.lateralLines.map(drawLateralLine),
  ];
}

import {
  getBounds,
  getElement,
  interpolatePoint,
  parseLandmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawEllipse, drawShape } from "../../../drawing/shapes";
import { samplePath } from "../../../drawing/spline";
import { transformGroup, VIEW_BOX, type Drawing } from "../../../drawing/svg";
import { buildFinOutline, drawFin } from "./fins";
import { drawHeadProjections, drawHeadSurface, translateLandmarks } from "./head";
import { drawPhotophore, drawSkin } from "./skin";
import type { Fin, Fish, MedianFin } from "./types";

const MARGIN = 50;
const FIN_ROOT_INSET = 6;
/** The distance over which the body fades into the caudal fin. */
const TAIL_OVERLAP = 34;

function getLastPoint(contour: string): Point {
  const points = parseLandmarks(contour);
  return getElement(points, points.length - 1);
}

function attachFin({ span, ...fin }: MedianFin, contour: string, inset: number): Fin {
  const base = samplePath(contour, { isClosed: false }).filter(({ x }) => x >= span[0] && x <= span[1]);
  return { ...fin, base: translateLandmarks(base, 0, inset) };
}

function drawBody(fish: Fish, tailBase: readonly [Point, Point]): string {
  const tailCenter = interpolatePoint(...tailBase, 0.5);
  const buildOutline = (tailExtension: number) => [
    ...parseLandmarks(fish.back),
    ...translateLandmarks(tailBase, tailExtension, 0),
    ...parseLandmarks(fish.belly).slice(1).reverse(),
  ];
  const pectoralShadow = translateLandmarks(buildFinOutline(fish.pectoralFin), 5, 10);
  return drawPart({
    outline: buildOutline(TAIL_OVERLAP),
    volume: buildOutline(TAIL_OVERLAP * 3),
    fadeAxis: [...translateLandmarks([tailCenter], TAIL_OVERLAP, 0), tailCenter],
    fill: getElement(fish.colors, 0),
    shade: 0.38,
    edgeOpacity: 0.45,
    light: 0.1,
    gloss: fish.gloss,
    grain: 0.06,
    markings: drawSkin(fish),
    details: [
      drawShape({
        outline: pectoralShadow,
        fill: "#10131a",
        opacity: 0.34 * (fish.pectoralFin.opacity ?? 1) ** 2,
        blur: 7,
      }),
      drawHeadSurface(fish.head),
      parseLandmarks(fish.photophores ?? []).map(drawPhotophore),
    ],
  });
}

function fitToWidth(drawing: Drawing, extremities: readonly Point[]): string {
  const { left, top, right, bottom } = getBounds(extremities);
  const scale = (VIEW_BOX.width - 2 * MARGIN) / (right - left);
  return transformGroup(
    `translate(${MARGIN} ${VIEW_BOX.height / 2}) scale(${scale}) translate(${-left} ${-(top + bottom) / 2})`,
    drawing,
  );
}

export function drawFish(fish: Fish): string {
  const tailBase = [getLastPoint(fish.back), getLastPoint(fish.belly)] as const;
  const finsBehindBody = [
    ...fish.dorsalFins.map((fin) => attachFin(fin, fish.back, FIN_ROOT_INSET)),
    attachFin(fish.analFin, fish.belly, -FIN_ROOT_INSET),
    { ...fish.caudalFin, base: tailBase },
  ];
  const drawing = [
    finsBehindBody.map((fin) => drawFin(fin)),
    drawBody(fish, tailBase),
    [fish.pelvicFin, fish.pectoralFin].map((fin) => drawFin(fin, { hasFadedRoot: true })),
    (fish.pectoralSpots ?? []).map(drawEllipse),
    drawHeadProjections(fish.head),
  ];
  return fitToWidth(drawing, [
    ...parseLandmarks(fish.belly),
    ...[...finsBehindBody, fish.pelvicFin].flatMap(buildFinOutline),
  ]);
}

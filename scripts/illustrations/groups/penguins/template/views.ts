import { getBounds, parseLandmarks, type Point } from "../../../drawing/geometry";
import { drawShape } from "../../../drawing/shapes";
import { createDefinition, VIEW_BOX } from "../../../drawing/svg";
import type { IllustrationView, SpeciesIllustration } from "../../../types";
import { buildOutline, drawAdult } from "./adult";
import { GROUND_SHADOW, ROCK_OUTLINE } from "./ground";
import { transformDrawing, transformLandmarks, transformPoint, type Placement } from "./placement";
import type { Penguin } from "./types";

const MARGIN = 50;
const VIEW_CENTER = { x: VIEW_BOX.width / 2, y: VIEW_BOX.height / 2 };
/** The centre and the side of the head-and-shoulders square, in head coordinates. */
const PORTRAIT_CENTER = { x: -5, y: 105 };
const PORTRAIT_SIZE = 640;
const CLOSE_UP_CENTER = { x: 560, y: 410 };
const CLOSE_UP_HEAD_SCALE = 1.65;
const CLOSE_UP_FADE = {
  outline: "0,0! 1200,0! 1200,900! 0,900!",
  fill: { axis: "0,700 0,850", colors: ["#fff", "#000"] },
};

function alignPoint(point: Point, target: Point, scale: number): Placement {
  return { origin: { x: target.x - point.x * scale, y: target.y - point.y * scale }, scale };
}

function fitToViewBox(penguin: Penguin): Placement {
  const { bill, crest = [] } = penguin.head;
  const headExtremities = [bill.upper.outline, ...crest.flatMap((tuft) => tuft.guides)].flatMap(
    parseLandmarks,
  );
  const { left, top, right, bottom } = getBounds([
    ...buildOutline(penguin),
    ...transformLandmarks(headExtremities, penguin.headPlacement),
    ...parseLandmarks(penguin.isOnRock ? ROCK_OUTLINE : GROUND_SHADOW.outline),
  ]);
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return alignPoint(center, VIEW_CENTER, (VIEW_BOX.height - 2 * MARGIN) / (bottom - top));
}

function getThumbnailCrop(penguin: Penguin): SpeciesIllustration["thumbnailCrop"] {
  const frame = fitToViewBox(penguin);
  const center = transformPoint(transformPoint(PORTRAIT_CENTER, penguin.headPlacement), frame);
  const size = Math.round(PORTRAIT_SIZE * penguin.headPlacement.scale * frame.scale);
  return { left: Math.round(center.x - size / 2), top: Math.round(center.y - size / 2), size };
}

function drawCloseUp(penguin: Penguin): string {
  const center = transformPoint(PORTRAIT_CENTER, penguin.headPlacement);
  const frame = alignPoint(center, CLOSE_UP_CENTER, CLOSE_UP_HEAD_SCALE / penguin.headPlacement.scale);
  const mask = createDefinition("mask", "", drawShape(CLOSE_UP_FADE));
  return `${mask.markup}<g mask="${mask.reference}">${transformDrawing(drawAdult(penguin), frame)}</g>`;
}

export function createStandingView(caption: string, penguin: Penguin): IllustrationView {
  return { caption, draw: () => transformDrawing(drawAdult(penguin), fitToViewBox(penguin)) };
}

export function createCloseUpView(penguin: Penguin): IllustrationView {
  return { caption: "Head", draw: () => drawCloseUp(penguin) };
}

export function createIllustration(
  speciesId: string,
  adult: Penguin,
  secondView?: IllustrationView,
): SpeciesIllustration {
  return {
    speciesId,
    mainView: createStandingView("Adult", adult),
    secondView,
    thumbnailCrop: getThumbnailCrop(adult),
  };
}

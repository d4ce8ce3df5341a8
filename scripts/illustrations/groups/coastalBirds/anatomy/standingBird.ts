import { getBounds, interpolatePoint, parseLandmarks, type Point } from "../../../drawing/geometry";
import type { Drawing } from "../../../drawing/svg";
import type { IllustrationView, SpeciesIllustration } from "../../../types";
import { buildBodyGeometry, drawBody, drawFace, type BodyPlumage, type BodyShape, type Head } from "./body";
import { drawFeather, placeFeathers, type FeatherFan, type FeatherStyle } from "./feather";
import {
  drawFarWing,
  drawFoldedWing,
  drawWingShadow,
  type FoldedWingShape,
  type WingPlumage,
} from "./foldedWing";
import { createFlowField } from "./flowField";
import { GROUNDS } from "./ground";
import { drawLeg, getFootPosition, type Legs } from "./leg";
import { drawMarks, type Mark } from "./marks";
import { fitToViewBox, placeDrawing, placeLandmarks, type Placement } from "./placement";

export interface StandingShape extends BodyShape {
  wing: FoldedWingShape;
  tail: FeatherFan;
  legs: Legs;
}

export interface Figure {
  head: Head;
  shape: StandingShape;
  body: BodyPlumage;
  wing: WingPlumage;
  tail: FeatherStyle;
  legColor: string;
  /** Drawn over the wing without clipping. */
  overlays?: readonly Mark[];
  ground?: keyof typeof GROUNDS;
}

export interface StandingBird extends Figure {
  speciesId: string;
  caption: string;
  /** The other sex of a dimorphic species, drawn behind the main figure. Its head is the thumbnail. */
  mate?: { figure: Figure; placement: Placement };
  secondView?: IllustrationView;
}

/** Side of the thumbnail crop as a multiple of the size of the head and bill. */
const THUMBNAIL_SCALE = 1.32;

function buildThumbnailCrop(headExtent: readonly Point[]): SpeciesIllustration["thumbnailCrop"] {
  const { left, top, right, bottom } = getBounds(headExtent);
  const size = Math.round(Math.max(right - left, bottom - top) * THUMBNAIL_SCALE);
  return {
    left: Math.round((left + right) / 2 - size * 0.48),
    top: Math.round((top + bottom) / 2 - size * 0.42),
    size,
  };
}

function getGround({ shape: { legs }, ground = "shadow" }: Figure) {
  const origin = interpolatePoint(getFootPosition(legs.near), getFootPosition(legs.far), 0.5);
  return { ...GROUNDS[ground], placement: { origin, scale: 1 } };
}

function getExtent(figure: Figure): Point[] {
  const { head, shape } = figure;
  const { outline, headExtent } = buildBodyGeometry(head, shape);
  const ground = getGround(figure);
  return [
    outline,
    headExtent,
    shape.tail.tips,
    shape.wing.primaryTips,
    placeLandmarks(ground.extent, ground.placement),
  ].flatMap(parseLandmarks);
}

function drawFigure(figure: Figure): Drawing {
  const { head, shape, body, wing, tail, legColor } = figure;
  const ground = getGround(figure);
  return [
    placeDrawing(ground.draw(), ground.placement),
    drawLeg(shape.legs, "far", legColor),
    drawLeg(shape.legs, "near", legColor),
    drawFarWing(shape.wing, wing),
    placeFeathers(shape.tail, tail).map(drawFeather),
    drawBody(head, shape, body, drawWingShadow(shape.wing)),
    drawFoldedWing(shape.wing, wing),
    drawMarks(figure.overlays, createFlowField(buildBodyGeometry(head, shape).edges)),
    drawFace(head, shape.head),
  ];
}

/** Builds the plate of a bird standing in profile, scaled to fill the view box. */
export function createIllustration(bird: StandingBird): SpeciesIllustration {
  const { speciesId, caption, mate, secondView } = bird;
  const mateExtent = mate ? placeLandmarks(getExtent(mate.figure), mate.placement) : [];
  const framing = fitToViewBox([...getExtent(bird), ...mateExtent]);
  const drawPlate = () =>
    placeDrawing(
      [mate ? placeDrawing(drawFigure(mate.figure), mate.placement) : [], drawFigure(bird)],
      framing,
    );
  const { head, shape } = mate?.figure ?? bird;
  const { headExtent } = buildBodyGeometry(head, shape);
  const thumbnailExtent = mate ? placeLandmarks(headExtent, mate.placement) : headExtent;
  return {
    speciesId,
    mainView: { caption, draw: drawPlate },
    secondView,
    thumbnailCrop: buildThumbnailCrop(placeLandmarks(thumbnailExtent, framing)),
  };
}

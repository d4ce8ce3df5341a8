// Body coordinates: x runs from the base of the bill (-228) to the tail coverts (228), y downwards.
import { drawEye } from "../../../drawing/eye";
import { interpolatePoint, mapLandmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import { drawBill } from "./bill";
import { rotatePoint } from "./compositing";
import {
  adjustLightness,
  BODY_LIGHTING,
  computeSmoothstep,
  createColorSampler,
  drawPatches,
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
} from "./pigment";
import { drawLine, drawTracts, type Tract } from "./tract";
import type { Anatomy, Plumage, Projection } from "./types";

export interface BodyForm {
  outline: string;
  tracts: readonly Tract[];
  /** Returns the direction of the contour feathers at a point, in degrees. */
  getFeatherAngle: (point: Point) => number;
}

const NECK_PIVOT = { x: -130, y: 0 };
const HEAD_BLEND = { startX: -40, endX: -180 };
const FACE_BLEND = { startX: -196, endX: -228, billDepth: 26 };
const EYE_CENTER = { x: -190, y: -18 };
const IRIS_COLOR = "#24160f";
const BARB_COUNT = 3600;
const FACE_MODELLING = [
  { path: "-212,-16 -192,-19 -172,-16 -152,-8", fill: SHADOW_COLOR, width: 11, opacity: 0.2, blur: 3.5 },
  { path: "-214,-29 -194,-34 -166,-31", fill: HIGHLIGHT_COLOR, width: 9, opacity: 0.1, blur: 3 },
  { path: "-206,-3 -184,1 -156,2", fill: HIGHLIGHT_COLOR, width: 14, opacity: 0.08, blur: 4 },
  { path: "-218,0 -210,0 -201,1.5", fill: SHADOW_COLOR, width: 1.5, opacity: 0.35, blur: 0.6 },
  { path: "-176,32 -146,22 -130,-4", fill: SHADOW_COLOR, width: 14, opacity: 0.08, blur: 6 },
];

/** Applies the proportions of `anatomy` and lowers the bill by `headAngle` degrees. */
export function createBodyProjection(anatomy: Anatomy, headAngle: number): Projection {
  const { headScale, girthScale, neckExtension } = anatomy;
  return ({ x, y }) => {
    const headPoint = { x: NECK_PIVOT.x + (x - NECK_PIVOT.x) * headScale - neckExtension, y: y * headScale };
    return interpolatePoint(
      { x, y: y * girthScale },
      rotatePoint(headPoint, -headAngle, NECK_PIVOT),
      computeSmoothstep(HEAD_BLEND.startX, HEAD_BLEND.endX, x),
    );
  };
}

/** Narrows the front of the face so that it meets a bill of `billDepth`. */
function taperFace(outline: string, billDepth: number): Point[] {
  return mapLandmarks(outline, ({ x, y }) => {
    const weight =
      Math.abs(y) < FACE_BLEND.billDepth ? computeSmoothstep(FACE_BLEND.startX, FACE_BLEND.endX, x) : 0;
    return { x, y: y * (1 + weight * (billDepth / FACE_BLEND.billDepth - 1)) };
  });
}

/** Draws short strokes in the local colour, which feather the boundaries between patches. */
function drawBarbs(form: BodyForm, plumage: Plumage, project: Projection): string {
  const getColor = createColorSampler(plumage);
  return scatterElements(form.outline, BARB_COUNT, (start, getRandom) => {
    const length =
      getRandom(3, 6) * (2.6 - 1.8 * computeSmoothstep(HEAD_BLEND.startX, FACE_BLEND.startX, start.x));
    const end = rotatePoint(
      { x: start.x + length, y: start.y },
      form.getFeatherAngle(start) + getRandom(-9, 9),
      start,
    );
    const color = adjustLightness(getColor(interpolatePoint(start, end, 0.5)), getRandom(-0.07, 0.08));
    return drawLine([start, end].map(project), color, getRandom(0.8, 1.7), 0.6);
  });
}

export function drawBody(form: BodyForm, anatomy: Anatomy, plumage: Plumage, project: Projection): Drawing {
  return [
    drawPart({
      outline: mapLandmarks(taperFace(form.outline, anatomy.bill.depth), project),
      fill: plumage.color,
      ...BODY_LIGHTING,
      edgeOpacity: 0.22,
      markings: [
        drawPatches(plumage, project),
        drawBarbs(form, plumage, project),
        drawTracts(form.tracts, plumage, project),
      ],
      details: FACE_MODELLING.map((stroke) =>
        drawStroke({ ...stroke, path: mapLandmarks(stroke.path, project) }),
      ),
    }),
    drawBill(anatomy.bill, project),
    drawEye({
      center: project(EYE_CENTER),
      radius: anatomy.eyeRadius,
      irisColor: IRIS_COLOR,
      ringColor: adjustLightness(createColorSampler(plumage)(EYE_CENTER), 0.16),
      angle: -8,
    }),
  ];
}

import { drawEye, type Eye } from "../../../drawing/eye";
import { getElement, interpolatePoint, parseLandmarks, type Landmarks } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { transformGroup, type Drawing, type Paint } from "../../../drawing/svg";
import { joinEdges, placeDrawing, placeLandmarks, type Placement } from "./placement";
import { createFlowField } from "./flowField";
import { drawMarks, type Mark } from "./marks";
import { drawTexture, type Texture } from "./texture";

export interface Bill {
  upperMandible: string;
  lowerMandible: string;
  nostril?: string;
  /** A horny plate over the base of the upper mandible. */
  sheath?: { outline: string; fill: Paint };
  fill: Paint;
  marks?: readonly Mark[];
}

/** Head coordinates have the eye at the origin. */
export interface Head {
  /** From the base of the culmen to the nape. */
  crown: Landmarks;
  /** From the chin to the foreneck. */
  throat: Landmarks;
  bill: Bill;
  eye: Omit<Eye, "center">;
  /** Clipped to the body. */
  marks?: readonly Mark[];
  /** Crests and bare skin, drawn over the bill without clipping. */
  ornaments?: readonly Mark[];
}

export interface BodyShape {
  head: Placement;
  /** From the hindneck to the base of the tail. */
  back: Landmarks;
  /** From the foreneck to the base of the tail. */
  belly: Landmarks;
}

export interface BodyPlumage {
  fill: Paint;
  texture: Texture;
  shade?: number;
  edgeOpacity?: number;
  marks?: readonly Mark[];
}

const FACE_SHADING: readonly Mark[] = [
  { path: "-26,3 0,-1 40,10", fill: "#141822", width: 17, opacity: 0.16, blur: 5 },
  { path: "-24,-12 2,-18 32,-11", fill: "#fff", width: 9, opacity: 0.12, blur: 4 },
  { path: "-4,46 34,52 66,26", fill: "#141822", width: 13, opacity: 0.09, blur: 7 },
];
const BILL_OVERLAP = 14;
/** Fractions of the body length between which the body blends into the tail. */
const TAIL_FADE_FRACTIONS = [0.995, 0.96];
const ROUND_EYE_TRANSFORM = "scale(.82 1)";

export function buildBodyGeometry(head: Head, shape: BodyShape) {
  const upperEdge = [...placeLandmarks(head.crown, shape.head), ...parseLandmarks(shape.back)];
  const lowerEdge = [...placeLandmarks(head.throat, shape.head), ...parseLandmarks(shape.belly)];
  const faceCenter = interpolatePoint(
    getElement(parseLandmarks(head.crown), 0),
    getElement(parseLandmarks(head.throat), 0),
    0.4,
  );
  const billRoot = placeLandmarks([{ x: faceCenter.x - BILL_OVERLAP, y: faceCenter.y }], shape.head);
  const outline = [...billRoot, ...joinEdges(upperEdge, lowerEdge)];
  const tailFadeAxis = TAIL_FADE_FRACTIONS.map((fraction) =>
    interpolatePoint(createCurve(upperEdge)(fraction), createCurve(lowerEdge)(fraction), 0.5),
  );
  const crest = (head.ornaments ?? []).flatMap((mark) => ("path" in mark ? [mark.path] : []));
  const headExtent = [head.crown, head.throat, head.bill.upperMandible, ...crest].flatMap((landmarks) =>
    placeLandmarks(landmarks, shape.head),
  );
  return { edges: [upperEdge, lowerEdge], outline, headExtent, tailFadeAxis };
}

/** Draws the head, neck and trunk as one part, with `shadows` cast on it by the wing. */
export function drawBody(head: Head, shape: BodyShape, plumage: BodyPlumage, shadows: Drawing = []): Drawing {
  const { edges, outline, tailFadeAxis } = buildBodyGeometry(head, shape);
  const getAngle = createFlowField(edges);
  const headMarks = drawMarks(
    [...(head.marks ?? []), ...FACE_SHADING],
    createFlowField([head.crown, head.throat]),
  );
  return drawPart({
    outline,
    fill: plumage.fill,
    shade: plumage.shade ?? 0.36,
    light: 0.08,
    grain: 0.02,
    edgeOpacity: plumage.edgeOpacity,
    fadeAxis: tailFadeAxis,
    markings: [
      drawMarks(plumage.marks, getAngle),
      placeDrawing(headMarks, shape.head),
      drawTexture(outline, plumage.texture, getAngle),
    ],
    details: shadows,
  });
}

export function drawFace({ bill, eye, ornaments }: Head, placement: Placement): Drawing {
  const mandibles = [bill.lowerMandible, bill.upperMandible].map((outline) =>
    drawPart({
      outline,
      fill: bill.fill,
      markings: drawMarks(bill.marks),
      shade: 0.36,
      gloss: 0.22,
      grain: 0.06,
      edgeOpacity: 0.45,
    }),
  );
  return placeDrawing(
    [
      mandibles,
      bill.nostril ? drawStroke({ path: bill.nostril, fill: "#1a100c", width: 3.6, opacity: 0.8 }) : [],
      bill.sheath ? drawPart({ ...bill.sheath, gloss: 0.2, grain: 0.12 }) : [],
      drawMarks(ornaments),
      transformGroup(ROUND_EYE_TRANSFORM, drawEye({ ...eye, center: { x: 0, y: 0 } })),
    ],
    placement,
  );
}

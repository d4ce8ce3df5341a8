import { drawEye } from "../../../drawing/eye";
import { getBounds, parseLandmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawEllipse, drawStroke } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import { drawMarks } from "./marks";
import { scaleLandmarks } from "./placement";
import type { Bill, BillPlate, Tubenose } from "./types";

const PLATE_PAINTING_ORDER: readonly BillPlate[] = [
  "mandible",
  "mandibleTip",
  "side",
  "ridge",
  "nail",
  "tube",
];
const DARK_IRIS_COLOR = "#2c1b12";

function drawBillPlate({ shape, color, plateColors }: Bill, plate: BillPlate): string {
  const outline = parseLandmarks(shape.plates[plate]);
  const { left, right } = getBounds(outline);
  const colors = plateColors?.[plate];
  const buildAxis = (endX: number) => [
    { x: right, y: 0 },
    { x: endX, y: 0 },
  ];
  return drawPart({
    outline,
    fill: colors ? { axis: buildAxis(left), colors } : color,
    shade: 0.3,
    light: 0.1,
    gloss: 0.2,
    grain: 0.04,
    edgeOpacity: 0.35,
    fadeAxis: plate === "tube" && shape.hasRecessedTube ? buildAxis((left + right) / 2) : undefined,
  });
}

function drawBill(bill: Bill): string {
  return transformGroup(`scale(${bill.lengthScale} ${bill.depthScale})`, [
    PLATE_PAINTING_ORDER.map((plate) => drawBillPlate(bill, plate)),
    drawStroke({ path: bill.shape.cuttingEdge, fill: "#2a1a16", width: 4, opacity: 0.55 }),
    drawEllipse({ ...bill.shape.nostril, fill: "#1d1412", opacity: 0.88 }),
    drawMarks(bill.marks),
  ]);
}

/** Returns the outline from the throat, across the base of the bill, to the nape. */
export function buildHeadOutline({ body: { head }, bill }: Tubenose): Point[] {
  return [
    ...parseLandmarks(head.throat),
    ...scaleLandmarks(bill.shape.base, bill.lengthScale, bill.depthScale),
    ...parseLandmarks(head.crown),
  ];
}

export function buildBillTipOutline({ shape, lengthScale, depthScale }: Bill): Point[] {
  return scaleLandmarks(shape.plates.nail, lengthScale, depthScale);
}

export function drawHeadPlumage({ body, headMarks }: Tubenose): Drawing {
  return drawMarks([...headMarks, ...body.head.relief]);
}

export function drawEyeAndBill({ body, bill, irisColor = DARK_IRIS_COLOR }: Tubenose): Drawing {
  return [drawEye({ ...body.head.eye, irisColor, ringColor: "#45434a" }), drawBill(bill)];
}

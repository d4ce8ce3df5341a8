import { formatPoint, mapLandmarks, parsePoint, type Landmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawEllipse, drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { Head } from "./types";

const CREASE_COLOR = "#15110f";

// Coordinates of an eye with radius 20.
const SOCKET = { outline: "-27,0 0,-22 27,0 0,26", fill: CREASE_COLOR, opacity: 0.4, blur: 3 };
const EYEBALL = { center: "0,0", radiusX: 21.5, radiusY: 20.5, fill: "#1d1916" };
const IRIS_OUTLINE = "-19,0 -13.4,-13 0,-18.4 13.4,-13 19,0 13.4,13 0,18.4 -13.4,13";
const IRIS_AXIS = "0,-20 0,22";
const LENS_LAYERS = [
  { center: "-0.5,0", radiusX: 12.6, radiusY: 11.8, fill: "#f3e6b8", opacity: 0.45 },
  { center: "-0.5,0", radiusX: 11.7, radiusY: 10.9, fill: "#06080c" },
  { center: "-5,-6", radiusX: 3.6, radiusY: 1.7, fill: "#fff", opacity: 0.6, angle: -30 },
];
const ORBIT_RIM = { path: "-24,9 -12,22 10,23 24,9", fill: "#fff", width: 2.6, opacity: 0.3, blur: 0.7 };

export function translateLandmarks(landmarks: Landmarks, offsetX: number, offsetY: number): Point[] {
  return mapLandmarks(landmarks, ({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
}

function drawBoneEdge(path: string, strength: number): Drawing {
  return [
    drawStroke({
      path: translateLandmarks(path, 7, 3),
      fill: CREASE_COLOR,
      width: 15,
      opacity: 0.4 * strength,
      blur: 5,
    }),
    drawStroke({
      path: translateLandmarks(path, -7, -2),
      fill: "#fff",
      width: 11,
      opacity: 0.3 * strength,
      blur: 3.5,
    }),
    drawStroke({ path, fill: CREASE_COLOR, width: 2.8, opacity: 0.7 * strength, blur: 0.4 }),
  ];
}

function drawMouth({ gape, lips, teeth }: Head): Drawing {
  const getGapePoint = createCurve(gape);
  const getLipPoint = (fraction: number, offset: number) => {
    const { x, y } = getGapePoint(fraction);
    return { x: x - offset * 0.35, y: y + offset };
  };
  const drawLip = (thickness: number) => {
    const inner = [0, 0.25, 0.5, 0.75, 1].map((fraction) => getLipPoint(fraction, 0));
    const outer = [0.98, 0.75, 0.5, 0.25, 0].map((fraction) =>
      getLipPoint(fraction, thickness * (0.7 + 0.4 * fraction)),
    );
    const front = translateLandmarks([getLipPoint(0, thickness / 2)], -lips.width, 0);
    return drawPart({
      outline: [...inner, ...outer, ...front],
      fill: lips.color,
      shade: 0.35,
      gloss: 0.1,
      grain: 0.2,
    });
  };
  const drawTooth = (fraction: number, index: number) => {
    const position = 0.05 + fraction * 0.6;
    const length = (teeth?.length ?? 0) * (index % 2 ? 0.65 : 1) * (1 - fraction / 2);
    const outline = [
      getLipPoint(position - 0.008, -1),
      { ...getLipPoint(position + 0.02, length), isCorner: true },
      getLipPoint(position + 0.008, -1),
    ];
    return drawShape({ outline, fill: "#e6e0d0", opacity: 0.85 });
  };
  return [
    `<g opacity=".8">${drawLip(lips.width * 0.7)}${drawLip(-lips.width)}</g>`,
    drawStroke({ path: gape, fill: CREASE_COLOR, width: 4, opacity: 0.9 }),
    repeatElement(teeth?.count ?? 0, drawTooth),
  ];
}

/** Draws the features that the body outline clips. */
export function drawHeadSurface(head: Head): Drawing {
  return [
    drawBoneEdge(head.preoperculum, 0.42),
    drawBoneEdge(head.operculum, 1),
    drawMouth(head),
    drawEllipse({
      center: head.nostril,
      radiusX: 4,
      radiusY: 2.8,
      fill: CREASE_COLOR,
      opacity: 0.7,
      angle: -25,
    }),
  ];
}

/** Draws the eye and the spines, which may project beyond the body outline. */
export function drawHeadProjections({ eye, spines = [], lips }: Head): Drawing {
  return [
    transformGroup(`translate(${formatPoint(parsePoint(eye.center))}) scale(${eye.radius / 20})`, [
      drawShape(SOCKET),
      drawStroke(ORBIT_RIM),
      drawEllipse(EYEBALL),
      drawShape({ outline: IRIS_OUTLINE, fill: { axis: IRIS_AXIS, colors: [EYEBALL.fill, eye.irisColor] } }),
      LENS_LAYERS.map(drawEllipse),
    ]),
    spines.map((outline) => {
      const getEdgePoint = createCurve(outline);
      return drawPart({
        outline,
        fill: lips.color,
        edgeOpacity: 0.7,
        fadeAxis: [getEdgePoint(0.02), getEdgePoint(0.2)],
      });
    }),
  ];
}

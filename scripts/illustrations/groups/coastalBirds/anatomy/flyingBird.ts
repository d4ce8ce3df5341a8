import {
  interpolatePoint,
  mapLandmarks,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShading } from "../../../drawing/shading";
import { drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import type { IllustrationView } from "../../../types";
import { buildBodyGeometry, drawBody, drawFace, type BodyPlumage, type BodyShape, type Head } from "./body";
import {
  buildVane,
  drawFeather,
  placeFeathers,
  type FeatherFan,
  type FeatherStyle,
  type PlacedFeather,
} from "./feather";
import { getTractStyle, type WingPlumage } from "./foldedWing";
import { applyMask, fitToViewBox, placeDrawing, placeLandmarks } from "./placement";
import { drawMarks } from "./marks";

/** The near wing, spread along the positive y axis from the spine at y = 0. */
interface SpreadWingShape {
  leadingEdge: string;
  /** Continues `leadingEdge` back to the root and encloses the marginal coverts. */
  covertEdge: string;
  primaries: FeatherFan;
  secondaries: FeatherFan;
}

export interface FlyingShape extends BodyShape {
  wing: SpreadWingShape;
  tails: readonly FeatherFan[];
  /** Rotation of the whole bird, in degrees clockwise. */
  bankAngle: number;
}

interface FlyingBird {
  head: Head;
  shape: FlyingShape;
  body: BodyPlumage;
  wing: WingPlumage;
  leadingEdgeColor: string;
  tail: FeatherStyle;
}

/** Foreshortening of the span, and sweep towards the tail per unit of span. */
interface Projection {
  spanScale: number;
  sweep: number;
}

const FAR_WING: Projection = { spanScale: -0.82, sweep: 0.1 };
const NEAR_WING: Projection = { spanScale: 0.86, sweep: -0.1 };
/** Length of each row of coverts as a fraction of the flight feathers under it. */
const PRIMARY_COVERT_LENGTHS = [0.42, 0.25];
const SECONDARY_COVERT_LENGTHS = [0.68, 0.48, 0.35, 0.24];
const MANTLE = "-92,0 -72,-34 10,-44 90,-38 132,-22 128,4 132,30 84,48 0,52 -72,36";
const ROOT_FADE = {
  outline: "-400,-12! 700,-12! 700,1100! -400,1100!",
  fill: { axis: "0,-12 0,0", colors: ["#000", "#fff"] },
};

function placeCoverts(fan: FeatherFan, lengths: readonly number[], style: FeatherStyle): PlacedFeather[] {
  return lengths.flatMap((length, rowIndex) =>
    placeFeathers({ ...fan, count: fan.count + rowIndex * 2 }, style).map((feather) => ({
      ...feather,
      tip: interpolatePoint(feather.base, feather.tip, length),
      width: feather.width * (0.45 + length * 0.6),
    })),
  );
}

function drawSpreadWing({ shape, wing: plumage, leadingEdgeColor }: FlyingBird): Drawing {
  const { leadingEdge, covertEdge, primaries, secondaries } = shape.wing;
  const { fill } = plumage.base;
  const feathers = [
    ...placeFeathers(primaries, getTractStyle(plumage, "primaries")),
    ...placeFeathers(secondaries, getTractStyle(plumage, "secondaries")),
    ...placeCoverts(primaries, PRIMARY_COVERT_LENGTHS, plumage.base),
    ...placeCoverts(secondaries, SECONDARY_COVERT_LENGTHS, plumage.base),
  ];
  const marginalCoverts = `${leadingEdge} ${covertEdge}`;
  const volume = [
    leadingEdge,
    [...parseLandmarks(primaries.tips)].reverse(),
    [...parseLandmarks(secondaries.tips)].reverse(),
  ].flatMap(parseLandmarks);
  const silhouette = [marginalCoverts, ...feathers.map((feather) => buildVane(feather))].map((outline) =>
    drawShape({ outline, fill: "#fff" }),
  );
  const surface = [
    drawShape({ outline: marginalCoverts, fill }),
    feathers.map(drawFeather),
    drawMarking({ outline: marginalCoverts, fill, roughness: 12, frequency: ".06 .3", blur: 1.5 }),
    drawHatching({
      region: marginalCoverts,
      count: 500,
      angle: 15,
      length: 9,
      colors: ["#fff", "#000"],
      opacity: 0.1,
    }),
    drawStroke({ path: leadingEdge, fill: leadingEdgeColor, width: 8, blur: 1.5 }),
    drawShading(volume, { shade: 0, light: 0.08, gloss: 0 }),
  ];
  return applyMask(applyMask(surface, silhouette), drawShape(ROOT_FADE));
}

function projectLandmarks(landmarks: Landmarks, { spanScale, sweep }: Projection): Point[] {
  return mapLandmarks(landmarks, (point) => ({ x: point.x + point.y * sweep, y: point.y * spanScale }));
}

/** Drops the nape and foreneck landmarks, which curve down into an upright neck. */
export function extendNeck(head: Head): Head {
  return {
    ...head,
    crown: parseLandmarks(head.crown).slice(0, -2),
    throat: parseLandmarks(head.throat).slice(0, -1),
  };
}

function drawMantle({ base }: WingPlumage): Drawing {
  const mantle = drawPart({
    outline: MANTLE,
    fill: base.fill,
    markings: drawMarks([{ region: MANTLE, feather: base, lengthRange: [30, 62] }]),
    shade: 0.55 * (base.relief ?? 0.6),
    edgeOpacity: 0,
  });
  return applyMask(mantle, drawMarking({ outline: MANTLE, fill: "#fff", blur: 4 }));
}

function drawFlyingBird(bird: FlyingBird): Drawing {
  const { shape } = bird;
  const head = extendNeck(bird.head);
  const { outline, headExtent } = buildBodyGeometry(head, shape);
  const bank = { origin: { x: 0, y: 0 }, scale: 1, angle: shape.bankAngle };
  const projections = [FAR_WING, NEAR_WING];
  const wingExtent = [shape.wing.leadingEdge, shape.wing.primaries.tips].flatMap(parseLandmarks);
  const extent = [
    ...outline,
    ...headExtent,
    ...shape.tails.flatMap((fan) => parseLandmarks(fan.tips)),
    ...projections.flatMap((projection) => projectLandmarks(wingExtent, projection)),
  ];
  const wing = drawSpreadWing(bird);
  const drawing = [
    shape.tails.map((fan) => placeFeathers(fan, bird.tail).map(drawFeather)),
    drawBody(head, shape, bird.body),
    projections.map(({ spanScale, sweep }) => transformGroup(`matrix(1 0 ${sweep} ${spanScale} 0 0)`, wing)),
    drawMantle(bird.wing),
    drawFace(head, shape.head),
  ];
  return placeDrawing(placeDrawing(drawing, bank), fitToViewBox(placeLandmarks(extent, bank)));
}

/** Builds the view of a banking bird that shows the upper side of both wings. */
export function createFlightView(bird: FlyingBird): IllustrationView {
  return { caption: "In flight", draw: () => drawFlyingBird(bird) };
}

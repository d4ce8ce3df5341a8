import { getElement, interpolatePoint, mapLandmarks, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawMarking, drawShape, drawStroke, type Marking, type Stroke } from "../../../drawing/shapes";
import { createDefinition, type Drawing } from "../../../drawing/svg";
import { scaleByLightness, SHADOW_COLOR } from "./colors";
import { drawCoverts } from "./coverts";
import type { WingBuild, WingPattern, WingShape } from "./types";
import { createWingProjection, type WingProjection } from "./wingSurface";

/** The line between two flight feathers, in wing coordinates. */
interface FeatherBoundary {
  base: Point;
  tipSpan: number;
}

interface FlightFeather {
  innerEdge: Point[];
  tip: Point[];
  outerEdge: Point[];
  axis: Point[];
}

interface Wing {
  shape: WingShape;
  pattern: WingPattern;
  build: WingBuild;
  isNear: boolean;
}

const SECONDARY_END_SPAN = 54;
const PRIMARY_TIP_SPANS = [SECONDARY_END_SPAN, 58, 62, 66.5, 71.5, 76.5, 82, 87, 92, 96.5, 100];
const INNER_PRIMARY_BASE = { x: 50, y: 40 };
const OUTER_PRIMARY_BASE = { x: 62, y: -8 };
const LONG_PRIMARY_SPAN = 30;
const PALE_SHAFT_COUNT = 5;
const EDGE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const LEADING_EDGE_SPANS = Array.from({ length: 34 }, (_, index) => 99 - index * 3);
const TIP_BULGE = { primary: 3.6, secondary: 1.2 };
const MASK_EXTENT = "-900,-900! 900,-900! 900,900! -900,900!";
const ROOT_COVER: Marking = {
  outline: "0,-25! 1.6,0 2.6,25 4.2,55 4,80 1.6,102 0,125! -10,125! -10,-25!",
  fill: "#000",
  roughness: 13,
  frequency: ".035 .2",
  blur: 2.4,
};
// Continues into the body so that the root receives no shadow.
const WING_VOLUME =
  "-14,0! 0,0 17,0 33,0 50,0 67,0 83,0 100,0! 100,100! 83,104 67,104 50,102 33,102 17,102 0,102 -14,102!";
const WING_RELIEF: readonly Stroke[] = [
  { path: "2,20 17,18 34,16 50,16 62,18 76,20", fill: "#fff8ee", width: 26, opacity: 0.1, blur: 8 },
  { path: "0,62 17,60 34,58 50,58 66,56", fill: SHADOW_COLOR, width: 34, opacity: 0.09, blur: 12 },
  { path: "15,5 17,45 16,95", fill: SHADOW_COLOR, width: 40, opacity: 0.07, blur: 14 },
];
const BODY_SHADOW: Stroke = {
  path: "5,-30 6,50 5,130",
  fill: SHADOW_COLOR,
  width: 80,
  opacity: 0.3,
  blur: 20,
};

function projectBoundary(project: WingProjection, { base, tipSpan }: FeatherBoundary): Point[] {
  const tip = { x: tipSpan, y: tipSpan === 100 ? base.y : 100 };
  // The chord narrows towards the wing tip; the exponent keeps the long primaries straight.
  const exponent = 1 + ((tipSpan - base.x) / LONG_PRIMARY_SPAN) ** 2;
  return EDGE_FRACTIONS.map((fraction) =>
    project({
      x: interpolatePoint(base, tip, fraction).x,
      y: interpolatePoint(base, tip, fraction ** exponent).y,
    }),
  );
}

function buildFlightFeathers(
  project: WingProjection,
  boundaries: FeatherBoundary[],
  bulge: number,
): FlightFeather[] {
  return boundaries.flatMap((inner, index) => {
    const outer = boundaries[index + 1];
    if (!outer) return [];
    const apexSpan = inner.tipSpan + (outer.tipSpan - inner.tipSpan) * 0.72;
    const apex = project({ x: apexSpan, y: 100 + bulge });
    return {
      innerEdge: projectBoundary(project, inner),
      tip: [apex, { ...project({ x: outer.tipSpan, y: 100 }), isCorner: outer.tipSpan < 100 }],
      outerEdge: projectBoundary(project, outer).reverse(),
      axis: [project(inner.base), apex],
    };
  });
}

function drawFlightFeather(
  { innerEdge, tip, outerEdge, axis }: FlightFeather,
  colors: readonly string[],
): Drawing {
  const paleEdge = mapLandmarks(innerEdge, ({ x, y }) => ({ x: x - 0.8, y: y - 1.8 }));
  return [
    drawShape({ outline: [...innerEdge, ...tip, ...outerEdge], fill: { axis, colors } }),
    drawStroke({
      path: innerEdge,
      fill: "#0b0d12",
      width: 2.2,
      opacity: scaleByLightness(getElement(colors, 0), 0.55, 0.17),
    }),
    drawStroke({ path: paleEdge, fill: "#f0e8de", width: 2, opacity: 0.16 }),
  ];
}

/** Hides the root of `wing` behind a ragged edge, as the feathers of the body do. */
function maskWingRoot(wing: string, project: WingProjection): string {
  const mask = createDefinition(
    "mask",
    "",
    drawShape({ outline: MASK_EXTENT, fill: "#fff" }) +
      drawMarking({ ...ROOT_COVER, outline: mapLandmarks(ROOT_COVER.outline, project) }),
  );
  return `${mask.markup}<g mask="${mask.reference}">${wing}</g>`;
}

export function drawWing({ shape, pattern, build, isNear }: Wing): string {
  const { secondaryCount } = build;
  const { shaftColor } = pattern;
  const project = createWingProjection(shape);
  const secondaryBoundaries = Array.from({ length: secondaryCount + 1 }, (_, index) => ({
    base: { x: (INNER_PRIMARY_BASE.x * index) / secondaryCount, y: INNER_PRIMARY_BASE.y },
    tipSpan: (SECONDARY_END_SPAN * index) / secondaryCount,
  }));
  const primaryBoundaries = PRIMARY_TIP_SPANS.map((tipSpan, index) => ({
    base: interpolatePoint(INNER_PRIMARY_BASE, OUTER_PRIMARY_BASE, index / (PRIMARY_TIP_SPANS.length - 1)),
    tipSpan,
  }));
  const secondaries = buildFlightFeathers(project, secondaryBoundaries, TIP_BULGE.secondary);
  const primaries = buildFlightFeathers(project, primaryBoundaries, TIP_BULGE.primary);
  const relief = isNear ? WING_RELIEF : [...WING_RELIEF, BODY_SHADOW];
  const wing = drawPart({
    outline: [
      { ...project({ x: 0, y: 100 }), isCorner: true },
      ...[...secondaries, ...primaries].flatMap((feather) => feather.tip),
      ...LEADING_EDGE_SPANS.map((span) => ({ ...project({ x: span, y: 0 }), isCorner: span === 0 })),
    ],
    fill: pattern.covertColor,
    markings: [
      primaries.map((feather) => drawFlightFeather(feather, pattern.primaryColors)),
      secondaries.map((feather) => drawFlightFeather(feather, pattern.secondaryColors)),
      shaftColor
        ? primaries
            .slice(-PALE_SHAFT_COUNT)
            .map(({ innerEdge }) => drawStroke({ path: innerEdge, fill: shaftColor, width: 2, opacity: 0.8 }))
        : [],
      drawCoverts(project, pattern, build),
      relief.map((stroke) => drawStroke({ ...stroke, path: mapLandmarks(stroke.path, project) })),
    ],
    shade: isNear ? 0.16 : 0.3,
    light: isNear ? 0.06 : 0.02,
    edgeOpacity: 0.25,
    volume: mapLandmarks(WING_VOLUME, project),
  });
  return isNear ? maskWingRoot(wing, project) : wing;
}

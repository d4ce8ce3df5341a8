import { mapLandmarks, parsePoint } from "../../../drawing/geometry";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { drawContour, maskToOutlines } from "./compositing";
import { drawPatches, HIGHLIGHT_COLOR, SHADOW_COLOR } from "./pigment";
import { drawLine, drawTracts, listVaneOutlines } from "./tract";
import type { Plumage, Projection, Surface, WingShape } from "./types";
import { FLIGHT_FEATHERS, WING_TRACTS } from "./wingTracts";

/** The attitude of one wing, as "x,y" vectors in body coordinates. */
export interface WingPose {
  root: string;
  /** Displacement per unit of span. A length below 1 foreshortens the wing. */
  spanAxis: string;
  /** Additional displacement of the tip, which bows the wing. */
  bow: string;
  /** Chord scale at the tip. A value below 1 twists the hand away from the viewer. */
  twist: number;
}

const WRIST_X = 200;
const TIP_X = 584;
const LEADING_EDGE = "-30,-80 30,-68 100,-75 170,-95 220,-104 275,-98 340,-78 400,-53";
const WING_OUTLINE = `${LEADING_EDGE} 470,-18 535,22 582,57! 540,69 468,72 388,68 313,61 260,56 160,62 70,74 -30,94! -32,-78!`;
export const WING_EXTREMITIES = `${LEADING_EDGE} 586,56 570,70 506,78`;

const WRIST_CREASE = {
  path: "206,-84 226,-20 262,70",
  fill: SHADOW_COLOR,
  width: 26,
  opacity: 0.1,
  blur: 10,
};
const ROOT_SHADOW = { path: "8,-110 14,10 8,140", fill: SHADOW_COLOR, width: 56, opacity: 0.2, blur: 14 };
const CAMBER_STROKES = {
  dorsal: [
    {
      path: "20,-44 110,-54 215,-82 310,-68 420,-24",
      fill: HIGHLIGHT_COLOR,
      width: 32,
      opacity: 0.17,
      blur: 9,
    },
    { path: "-40,96 120,70 280,62 460,80", fill: SHADOW_COLOR, width: 56, opacity: 0.13, blur: 16 },
    WRIST_CREASE,
    ROOT_SHADOW,
  ],
  ventral: [
    {
      path: "20,-60 110,-70 215,-95 310,-82 400,-48",
      fill: HIGHLIGHT_COLOR,
      width: 13,
      opacity: 0.14,
      blur: 4,
    },
    { path: "-40,10 100,-8 215,-40 380,-20", fill: SHADOW_COLOR, width: 48, opacity: 0.13, blur: 15 },
    ROOT_SHADOW,
  ],
};

export function createWingProjection(shape: WingShape, pose: WingPose): Projection {
  const root = parsePoint(pose.root);
  const spanAxis = parsePoint(pose.spanAxis);
  const bow = parsePoint(pose.bow);
  return ({ x, y }) => {
    const handFraction = Math.max(0, (x - WRIST_X) / (TIP_X - WRIST_X));
    const chordScale = shape.chordScale * (1 + (shape.tipScale * pose.twist - 1) * handFraction);
    const chord = y * chordScale + shape.sweep * handFraction ** 1.3;
    const span = x * shape.spanScale;
    const bowFraction = (x / TIP_X) ** 2;
    return {
      x: root.x + spanAxis.x * span + bow.x * bowFraction + chord,
      y: root.y + spanAxis.y * span + bow.y * bowFraction,
    };
  };
}

export function drawWing(surface: Surface, plumage: Plumage, project: Projection): string {
  const outlines = [WING_OUTLINE, ...FLIGHT_FEATHERS.flatMap(listVaneOutlines)].map((outline) =>
    mapLandmarks(outline, project),
  );
  return (
    drawContour(outlines) +
    maskToOutlines(outlines, [
      drawShape({ outline: mapLandmarks(WING_OUTLINE, project), fill: plumage.color }),
      drawPatches(plumage, project),
      drawTracts(WING_TRACTS[surface], plumage, project),
      CAMBER_STROKES[surface].map((stroke) =>
        drawStroke({ ...stroke, path: mapLandmarks(stroke.path, project) }),
      ),
      drawLine(mapLandmarks(LEADING_EDGE, project), SHADOW_COLOR, 5, 0.08),
    ])
  );
}

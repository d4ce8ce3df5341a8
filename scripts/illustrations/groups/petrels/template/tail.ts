// Tail coordinates: x runs from the base (0) to the tip (100) of every feather, y from -40 to 40.
import { mapLandmarks } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import type { Drawing } from "../../../drawing/svg";
import { SHADOW_COLOR } from "./pigment";
import { drawLine, drawShadedTracts, type Tract } from "./tract";
import type { Feet, Plumage, Projection, TailShape } from "./types";

const REFERENCE_SIZE = { length: 100, halfWidth: 40 };
const BASE = { x: 160, y: 2 };
const RECTRICES = { kind: "secondary", count: 6, width: 16, relief: 0.9, curvature: 0 } as const;
const TAIL_TRACTS: Tract[] = [
  { ...RECTRICES, bases: "0,-25 0,-2", tips: "100,-36 100,-4" },
  { ...RECTRICES, bases: "0,27 0,1", tips: "100,36 100,2" },
];
const TAIL_VOLUME = "-60,-42! 170,-54! 170,52! -60,40!";
export const TAIL_EXTREMITIES = "100,-40 100,0 100,40";

// Foot coordinates have their origin at the toe tips.
const FOOT = {
  outline: "-96,-3! -58,-3 -46,-5 -20,-7 -2,-6! -6,-2 2,1! -6,3 -4,7! -24,6 -48,4 -58,3 -96,5!",
  toes: ["-52,-1 -26,-3 -5,-3", "-52,1 -26,2 -6,4"],
  fadeAxis: "-84,0 -62,0",
};
const FOOT_OFFSETS = [
  { x: -4, y: 16 },
  { x: 0, y: 5 },
];
const FOOT_SLOPE = -0.1;

export function createTailProjection(shape: TailShape, projectBody: Projection): Projection {
  return ({ x, y }) => {
    const lengthFraction = x / REFERENCE_SIZE.length;
    const widthFraction = y / REFERENCE_SIZE.halfWidth;
    const halfWidth =
      REFERENCE_SIZE.halfWidth + (shape.halfWidth - REFERENCE_SIZE.halfWidth) * lengthFraction;
    return projectBody({
      x: BASE.x + lengthFraction * (shape.length - shape.graduation * Math.abs(widthFraction) ** 1.35),
      y: BASE.y + widthFraction * halfWidth,
    });
  };
}

export function drawTail(plumage: Plumage, projectTail: Projection): Drawing {
  return drawShadedTracts(TAIL_TRACTS, plumage, projectTail, TAIL_VOLUME);
}

/** Draws both feet, folded against the undertail coverts. */
export function drawFeet({ color, toeX }: Feet, projectBody: Projection): Drawing {
  return FOOT_OFFSETS.map((offset) => {
    const projectFoot = (landmarks: string) =>
      mapLandmarks(landmarks, ({ x, y }) =>
        projectBody({ x: toeX + offset.x + x, y: offset.y + y + x * FOOT_SLOPE }),
      );
    return drawPart({
      outline: projectFoot(FOOT.outline),
      fill: color,
      shade: 0.3,
      fadeAxis: projectFoot(FOOT.fadeAxis),
      details: FOOT.toes.map((toe) => drawLine(projectFoot(toe), SHADOW_COLOR, 1, 0.4)),
    });
  });
}

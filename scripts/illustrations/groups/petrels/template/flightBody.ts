import type { Point } from "../../../drawing/geometry";
import type { BodyForm } from "./body";
import { computeSmoothstep } from "./pigment";
import { interpolateTracts, type Tract } from "./tract";
import type { Surface } from "./types";

const OUTLINE =
  "-230,-15! -219,-28 -202,-41 -174,-49 -140,-49 -105,-50 -60,-60 0,-63 60,-57 120,-43 170,-31 232,-23! 232,27! 170,37 110,55 40,70 -30,75 -90,68 -135,54 -170,39 -202,24 -227,12!";

const TAIL_COVERTS: Tract = {
  kind: "covert",
  bases: "170,-22 176,2 170,26",
  tips: "212,-22 232,2 212,26",
  count: 5,
  width: 17,
  relief: 0.55,
  curvature: 0,
};
const LOWER_BACK: Tract = {
  kind: "covert",
  bases: "40,-56 52,4 40,64",
  tips: "74,-52 88,4 74,60",
  count: 9,
  width: 19,
  relief: 0.45,
};
const MID_BACK: Tract = {
  kind: "covert",
  bases: "22,-58 34,4 22,66",
  tips: "56,-55 70,4 56,63",
  count: 9,
  width: 20,
  relief: 0.55,
};
const HINDNECK: Tract = {
  kind: "covert",
  bases: "-112,-46 -100,-4 -112,40",
  tips: "-94,-49 -80,-4 -94,44",
  count: 11,
  width: 12,
  relief: 0.12,
};
const BELLY: Tract = { ...LOWER_BACK, relief: 0.28 };
const BREAST: Tract = {
  kind: "covert",
  bases: "-60,-54 -48,6 -60,68",
  tips: "-40,-56 -26,6 -40,70",
  count: 13,
  width: 13,
  relief: 0.14,
};

const NEAR_SCAPULARS = {
  rear: {
    kind: "covert",
    bases: "36,50 50,24",
    tips: "92,47 114,24",
    count: 3,
    width: 20,
    relief: 0.9,
    curvature: -0.04,
  },
  front: {
    kind: "covert",
    bases: "-104,34 -100,12",
    tips: "-76,44 -74,16",
    count: 4,
    width: 14,
    relief: 0.25,
  },
} as const;
const FAR_SCAPULARS = {
  rear: { kind: "covert", bases: "44,-53 50,-38", tips: "100,-43 108,-28", count: 2, width: 17, relief: 0.9 },
  front: {
    kind: "covert",
    bases: "-84,-46 -84,-32",
    tips: "-58,-52 -58,-36",
    count: 3,
    width: 12,
    relief: 0.25,
  },
} as const;

/** The tracts that cover the wing roots in a dorsal view. */
export const SCAPULARS = [FAR_SCAPULARS, NEAR_SCAPULARS].flatMap(({ rear, front }) =>
  interpolateTracts(rear, front, 8),
);

/** Feathers diverge from the bill and converge on the tail. */
function getFeatherAngle({ x, y }: Point): number {
  const faceDivergence = 1.2 - computeSmoothstep(-230, -160, x);
  const tailConvergence = 0.5 * computeSmoothstep(-120, 140, x);
  return y * (faceDivergence - tailConvergence);
}

export const FLIGHT_BODY_FORMS: Record<Surface, BodyForm> = {
  dorsal: {
    outline: OUTLINE,
    tracts: [...interpolateTracts(TAIL_COVERTS, LOWER_BACK, 7), ...interpolateTracts(MID_BACK, HINDNECK, 9)],
    getFeatherAngle,
  },
  ventral: {
    outline: OUTLINE,
    tracts: [
      ...interpolateTracts({ ...TAIL_COVERTS, relief: 0.4 }, BELLY, 7),
      ...interpolateTracts(BELLY, BREAST, 8),
    ],
    getFeatherAngle,
  },
};

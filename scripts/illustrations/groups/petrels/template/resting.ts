// The head keeps its flight coordinates, so head patches apply to both. The folded wing uses body coordinates.
import { parseLandmarks, type Point } from "../../../drawing/geometry";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import type { IllustrationView } from "../../../types";
import { createBodyProjection, drawBody, type BodyForm } from "./body";
import { fadeDrawing, fitToViewBox } from "./compositing";
import { HABITATS } from "./habitat";
import { computeSmoothstep } from "./pigment";
import { createTailProjection, drawTail } from "./tail";
import { drawShadedTracts, interpolateTracts, type Tract } from "./tract";
import type { Anatomy, Plumage, Projection, ViewPlumage } from "./types";

interface RestingBird extends ViewPlumage {
  anatomy: Anatomy;
  habitat: keyof typeof HABITATS;
}

export const RESTING_REGIONS = {
  underparts: "-240,-4! -204,-4 -170,4 -150,20 -148,60 -120,96 0,110 150,90 280,66! 280,220! -240,220!",
  back: "-100,0! 280,20! 280,64! 120,100 -60,110 -118,76",
  primaries: "192,20! 360,0! 360,70! 130,130! 110,108! 184,78!",
  carpalBar: "-110,84 -40,82 40,72 130,50 170,58 120,78 40,100 -60,118",
};

const EXTREMITIES = "-305,-60 340,240";
const HEAD_ANGLE = 3;
const TAIL_PLACEMENT = { offsetX: 22, centerY: 68, widthScale: 0.34 };
const WING_FADE_AXIS = "-112,0 -40,0";
const WING_VOLUME = "-140,84 -84,22 30,20 190,40 340,24 230,96 60,150 -80,146";

const PRIMARIES: Tract = {
  kind: "primary",
  bases: "60,116 80,96 90,76",
  tips: "338,32 286,40 200,54",
  count: 8,
  width: 21,
  relief: 1,
  curvature: -0.04,
};
const SECONDARIES: Tract = {
  kind: "secondary",
  bases: "30,122 60,90 70,58",
  tips: "128,108 176,82 196,58",
  count: 8,
  width: 19,
  relief: 0.9,
  curvature: -0.03,
};
const GREATER_COVERTS: Tract = {
  kind: "covert",
  bases: "0,126 40,96 60,62",
  tips: "68,126 112,98 140,68",
  count: 8,
  width: 17,
  relief: 0.9,
  curvature: -0.04,
};
const MEDIAN_COVERTS: Tract = {
  ...GREATER_COVERTS,
  bases: "-20,124 14,94 40,60",
  tips: "26,131 64,100 92,68",
  count: 7,
  relief: 0.7,
};
const LESSER_COVERTS: Tract = {
  ...GREATER_COVERTS,
  bases: "-108,100 -118,82 -108,60",
  tips: "-88,112 -96,90 -86,66",
  count: 6,
  width: 11,
  relief: 0.3,
};
const REAR_SCAPULARS: Tract = {
  kind: "covert",
  bases: "56,60 60,42",
  tips: "118,72 142,61",
  count: 3,
  width: 20,
  relief: 0.9,
};
const FRONT_SCAPULARS: Tract = {
  kind: "covert",
  bases: "-104,56 -80,26",
  tips: "-78,68 -52,26",
  count: 5,
  width: 13,
  relief: 0.35,
};
const FOLDED_WING = [
  PRIMARIES,
  SECONDARIES,
  GREATER_COVERTS,
  ...interpolateTracts(MEDIAN_COVERTS, LESSER_COVERTS, 9),
  ...interpolateTracts(REAR_SCAPULARS, FRONT_SCAPULARS, 8),
];

const FEATHER_ANGLES = { neck: 70, vent: -20 };

/** Feathers run down the neck and turn towards the tail on the body. */
function getFeatherAngle({ x, y }: Point): number {
  const belowCrownWeight = computeSmoothstep(-50, 50, y);
  const neckWeight = belowCrownWeight * computeSmoothstep(-50, -190, x) * computeSmoothstep(-232, -196, x);
  const ventWeight = computeSmoothstep(40, 200, x);
  return FEATHER_ANGLES.neck * neckWeight + FEATHER_ANGLES.vent * ventWeight;
}

const BODY_FORM: BodyForm = {
  outline:
    "-230,-15! -219,-28 -202,-41 -174,-49 -144,-45 -117,-27 -98,0 -76,19 -36,22 30,27 110,45 190,58 262,60! 262,77! 200,112 140,160 60,190 -60,194 -144,178 -188,140 -199,100 -194,62 -197,36 -210,22 -227,12!",
  tracts: interpolateTracts(
    {
      kind: "covert",
      bases: "150,84 110,160",
      tips: "206,76 160,138",
      count: 5,
      width: 20,
      relief: 0.4,
      curvature: -0.05,
    },
    {
      kind: "covert",
      bases: "-120,100 -160,156",
      tips: "-98,114 -138,172",
      count: 6,
      width: 15,
      relief: 0.15,
    },
    11,
  ),
  getFeatherAngle,
};

function drawFoldedWing(plumage: Plumage, project: Projection): string {
  return fadeDrawing(WING_FADE_AXIS, drawShadedTracts(FOLDED_WING, plumage, project, WING_VOLUME));
}

function drawRestingBird({ anatomy, habitat, body, wing, tail }: RestingBird): Drawing {
  const projectBody = createBodyProjection({ ...anatomy, girthScale: 1, neckExtension: 0 }, HEAD_ANGLE);
  const projectTail = createTailProjection(anatomy.tail, ({ x, y }) => ({
    x: x + TAIL_PLACEMENT.offsetX,
    y: TAIL_PLACEMENT.centerY + y * TAIL_PLACEMENT.widthScale,
  }));
  const bird = [
    drawTail(tail, projectTail),
    drawBody(BODY_FORM, anatomy, body, projectBody),
    drawFoldedWing(wing, projectBody),
  ];
  return transformGroup(
    fitToViewBox(parseLandmarks(EXTREMITIES)).transform,
    HABITATS[habitat].drawScene(bird),
  );
}

export function createRestingView(bird: RestingBird): IllustrationView {
  return { caption: HABITATS[bird.habitat].caption, draw: () => drawRestingBird(bird) };
}

import type { Landmarks } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawStroke } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { addMirrorImage, drawLimbSet, translateDrawing, type LimbSet } from "../template/appendages";
import { buildEllipse, drawCompoundEye } from "../template/surfaces";
import { createTubeSurface, drawSegments, type Tube } from "../template/tube";

const COLORS = ["#e2c08c", "#ad7f4a", "#5a3a20"] as const;
const ARMOUR = { fill: "#a37444", grain: 0.18, gloss: 0.16, shade: 0.5 };
const TRUNK: Tube = { axis: "260,450 860,450", radii: [92, 138, 158, 152, 126, 96] };
const THORAX_BOUNDARIES = [0, 0.11, 0.22, 0.34, 0.46, 0.58, 0.69, 0.8];
const ABDOMEN_BOUNDARIES = [0.78, 0.86, 0.91, 0.96, 1];
const HEAD = "196,450 200,404 230,372 280,376 312,410 318,450 312,490 280,524 230,528 200,496";
const TAIL_PLATE = "840,358! 930,360 1020,394 1090,432 1148,450! 1090,468 1020,506 930,540 840,542!";
const TAIL_KEEL = "860,450 1000,450 1140,450";
/** Relative to the edge of a thoracic segment. */
const SIDE_PLATE = "-36,22! -34,-10 0,-32 58,-42! 40,-8 34,26!";
const EYE_CENTER = "240,394";
const HEAD_RIDGE = "222,430 256,422 296,428";
const LIMB_SETS: LimbSet[] = [
  {
    limbs: ["210,416 170,380 130,330 92,300 54,226", "204,436 150,424 96,398"],
    rootWidth: 20,
    tipWidth: 4,
    colors: COLORS,
  },
  {
    limbs: [
      "310,370 276,306 224,290 196,318",
      "370,350 340,266 280,238 244,262",
      "430,330 410,236 352,194 312,210",
    ],
    rootWidth: 28,
    tipWidth: 14,
    colors: COLORS,
  },
  {
    limbs: [
      "720,340 800,262 890,222 970,214 1060,236 1116,272",
      "650,320 706,220 780,156 856,126 944,120 1000,138",
      "576,310 600,204 640,126 700,90 776,72 826,78",
      "504,310 496,210 482,140 500,98 556,74 600,70",
    ],
    rootWidth: 38,
    tipWidth: 5,
    colors: COLORS,
    setae: { color: COLORS[2], width: 2, count: 26, length: 26, angles: [-50, 50] },
  },
];

function drawKeel(path: Landmarks): Drawing {
  return [
    transformGroup("translate(3 8)", drawStroke({ path, fill: "#3d2512", width: 18, opacity: 0.7, blur: 3 })),
    drawStroke({ path, fill: COLORS[0], width: 13, opacity: 0.55, blur: 2 }),
  ];
}

function drawIsopod(): Drawing {
  const surface = createTubeSurface(TRUNK);
  const segmentCenters = THORAX_BOUNDARIES.slice(1).map((end) => end - 0.05);
  const sidePlate = drawPart({ ...ARMOUR, outline: SIDE_PLATE, fill: "#b98b54" });
  return [
    addMirrorImage([
      LIMB_SETS.map(drawLimbSet),
      segmentCenters
        .map((along) =>
          translateDrawing(surface(along, -0.96), transformGroup(`rotate(${along * 70 - 28})`, sidePlate)),
        )
        .reverse(),
    ]),
    drawPart({ ...ARMOUR, outline: TAIL_PLATE, details: drawKeel(TAIL_KEEL) }),
    drawSegments(surface, ABDOMEN_BOUNDARIES, ARMOUR),
    drawSegments(surface, THORAX_BOUNDARIES, ARMOUR),
    segmentCenters.map((along) =>
      [-0.55, 0, 0.55].map((across) =>
        drawKeel([surface(along - 0.035, across * 0.88), surface(along + 0.05, across)]),
      ),
    ),
    drawPart({ ...ARMOUR, outline: HEAD }),
    addMirrorImage([drawKeel(HEAD_RIDGE), drawCompoundEye(buildEllipse(EYE_CENTER, 12, 9), "#150e0e")]),
  ];
}

export const giantAntarcticIsopod: SpeciesIllustration = {
  speciesId: "giant-antarctic-isopod",
  mainView: { caption: "Adult, from above", draw: drawIsopod },
};

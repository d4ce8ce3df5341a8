import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLimbSet, type LimbSet } from "../template/appendages";
import { drawCompoundEye, drawGranules } from "../template/surfaces";
import {
  buildLengthwiseLine,
  buildTubeOutline,
  createTubeSurface,
  drawSegments,
  type Tube,
} from "../template/tube";

const BODY: Tube = {
  axis: "290,300 430,244 590,226 750,262 870,350 940,480",
  radii: [84, 104, 104, 94, 84, 58, 26],
};
const SEGMENT_BOUNDARIES = [0, 0.08, 0.15, 0.22, 0.29, 0.36, 0.43, 0.5, 0.62, 0.74, 0.85, 0.93, 1];
const DORSAL_SPINE_POSITIONS = [0.43, 0.5, 0.62, 0.74];
const HEAD = "304,212 230,214 166,262 142,340 170,406 232,434 262,446 306,410 340,320";
const EYE = "300,214 230,214 166,262 143,336 164,388 226,396 288,368 322,292";
const EYE_FILL = { axis: "210,210 250,400", colors: ["#a8786a", "#59302f", "#24121a", "#4a2828"] };
const EYE_DIVISION = { path: "160,330 230,336 310,306", fill: "#b98a7e", width: 5, opacity: 0.22, blur: 3 };
const COLORS = ["#f0dccd", "#cfab9b", "#83504f"] as const;
const FAR_COLORS = ["#d8c4c0", "#b99c9b", "#7b5a62"] as const;
const SPINES = { color: "#6f4143", width: 1.5, count: 34, length: 24, angles: [70] };
const LIMB_SETS: LimbSet[] = [
  { limbs: ["170,300 120,282 56,300", "170,370 116,384 60,440"], rootWidth: 18, tipWidth: 3, colors: COLORS },
  {
    limbs: ["420,320 430,440 350,520 262,520 232,490", "540,300 540,450 490,520 420,660 250,770 220,770"],
    rootWidth: 32,
    tipWidth: 4,
    colors: FAR_COLORS,
  },
  {
    limbs: ["700,320 716,400 706,490", "770,350 776,430 756,516", "836,400 826,470 800,546"],
    rootWidth: 30,
    tipWidth: 5,
    colors: FAR_COLORS,
    setae: { ...SPINES, width: 1, count: 20, angles: [-40, 40] },
  },
  {
    limbs: [
      "900,440 930,560 926,680",
      "926,460 986,560 1020,670",
      "936,466 1030,520 1136,590",
      "936,466 1030,520 1092,628",
    ],
    rootWidth: 32,
    tipWidth: 3,
    colors: ["#e6c4c0", "#a9727e", "#5f3346"],
  },
  {
    limbs: [
      "600,300 640,440 630,500 680,610 740,710 764,722",
      "650,300 690,430 700,490 770,580 836,650 858,654",
    ],
    rootWidth: 32,
    tipWidth: 4,
    colors: COLORS,
  },
  {
    limbs: ["550,300 586,450 556,526 530,690 376,826 340,836"],
    rootWidth: 44,
    tipWidth: 5,
    colors: COLORS,
    setae: { ...SPINES, count: 56 },
  },
  {
    limbs: [
      "486,320 500,450 466,506 392,600 326,584 310,560",
      "430,320 430,430 396,476 322,548 270,528 260,504",
    ],
    rootWidth: 40,
    tipWidth: 6,
    colors: COLORS,
    setae: SPINES,
  },
  {
    limbs: ["384,340 370,430 316,474 272,468", "340,350 326,424 284,450 246,446"],
    rootWidth: 26,
    tipWidth: 6,
    colors: COLORS,
  },
];

function drawAmphipod(): Drawing {
  const surface = createTubeSurface(BODY);
  const markings = [
    drawStroke({
      path: buildLengthwiseLine(surface, -0.6),
      fill: "#6d3550",
      width: 90,
      opacity: 0.75,
      blur: 18,
    }),
    drawStroke({
      path: buildLengthwiseLine(surface, 0.1, 0, 0.7),
      fill: "#93481f",
      width: 50,
      opacity: 0.6,
      blur: 10,
    }),
    drawGranules({
      region: buildTubeOutline(surface),
      count: 420,
      radius: 2,
      color: "#6d3550",
      shadowColor: "#a9727e",
    }),
  ];
  return [
    LIMB_SETS.map(drawLimbSet),
    DORSAL_SPINE_POSITIONS.map((along) =>
      drawShape({
        outline: [
          surface(along - 0.06, -0.96),
          { ...surface(along + 0.03, -1.24), isCorner: true },
          surface(along, -0.9),
        ],
        fill: "#74465a",
      }),
    ),
    drawSegments(surface, SEGMENT_BOUNDARIES, { fill: "#e8cfbd", markings, shade: 0.28, gloss: 0.4 }),
    drawPart({ outline: HEAD, fill: "#d3ac9c", shade: 0.35 }),
    drawCompoundEye(EYE, EYE_FILL),
    drawStroke(EYE_DIVISION),
  ];
}

export const themistoAmphipod: SpeciesIllustration = {
  speciesId: "themisto-amphipod",
  mainView: { caption: "Adult", draw: drawAmphipod },
};

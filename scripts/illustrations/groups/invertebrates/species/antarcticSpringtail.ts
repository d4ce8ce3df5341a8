import type { Landmarks } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawEllipse, drawShape } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import type { SpeciesIllustration } from "../../../types";
import { drawLimbSet, drawSetae, type LimbSet } from "../template/appendages";
import { drawMoss } from "../template/moss";
import {
  buildLengthwiseLine,
  buildTubeOutline,
  createTubeSurface,
  drawSegments,
  type Tube,
} from "../template/tube";

const COLORS = ["#8492b4", "#39435f", "#161a2a"] as const;
const CUTICLE = { fill: "#2c3450", gloss: 0.16, grain: 0.12, light: 0.18 };
const BRISTLES = { color: "#3a425c", width: 1.4, count: 14, length: 36, angles: [-58, 58] };
const TRUNK: Tube = {
  axis: "360,410 520,378 700,372 880,398 1010,446 1084,504",
  radii: [72, 100, 112, 118, 114, 94, 40],
};
const SEGMENT_BOUNDARIES = [0, 0.05, 0.19, 0.33, 0.44, 0.56, 0.68, 0.83, 1];
const HEAD = "384,366 330,336 262,350 210,404 198,466 232,506 300,510 370,484 398,426";
const EYE_PATCH = { outline: "258,408 280,392 310,390 304,412 274,424", fill: "#07080e", blur: 4 };
const OCELLI = ["270,410", "279,402", "290,399", "300,398", "283,413", "294,408"];
const FAR_LIMBS: LimbSet = {
  limbs: [
    "250,380 226,334 198,290 166,254 122,220",
    "390,460 370,530 330,574 312,626 296,636",
    "490,460 500,530 480,580 484,626 470,638",
    "600,460 650,520 690,566 716,620 734,630",
  ],
  rootWidth: 38,
  tipWidth: 16,
  colors: ["#4d5876", "#262d42", "#11141f"],
};
const NEAR_LIMBS: LimbSet[] = [
  {
    limbs: [
      "400,460 410,536 376,596 366,664 346,684",
      "486,450 520,532 536,600 530,672 514,694",
      "590,450 620,530 650,596 652,672 672,692",
    ],
    rootWidth: 54,
    tipWidth: 7,
    colors: COLORS,
  },
  { limbs: ["940,510 880,548 810,552"], rootWidth: 34, tipWidth: 10, colors: COLORS },
];
const ANTENNA: LimbSet = {
  limbs: ["236,416 200,392 160,366 120,350 72,346"],
  rootWidth: 40,
  tipWidth: 28,
  colors: COLORS,
  setae: { ...BRISTLES, length: 30 },
};
const MOSS_LEVEL = 668;

function drawSpringtail(): Drawing {
  const surface = createTubeSurface(TRUNK);
  const drawHairs = (region: Landmarks, count: number) =>
    drawHatching({ region, count, angle: -16, length: 15, colors: ["#b7c2dd"], opacity: 0.45 });
  return [
    drawMoss(MOSS_LEVEL),
    [FAR_LIMBS, ...NEAR_LIMBS].map(drawLimbSet),
    drawSetae(buildLengthwiseLine(surface, -0.94), { ...BRISTLES, count: 56, angles: [-56] }),
    drawSegments(surface, SEGMENT_BOUNDARIES, {
      ...CUTICLE,
      details: drawHairs(buildTubeOutline(surface), 520),
    }),
    drawPart({ ...CUTICLE, outline: HEAD, details: [drawHairs(HEAD, 70), drawShape(EYE_PATCH)] }),
    OCELLI.map((center) => drawEllipse({ center, radiusX: 3.2, fill: "#3a425c" })),
    drawLimbSet(ANTENNA),
  ];
}

export const antarcticSpringtail: SpeciesIllustration = {
  speciesId: "antarctic-springtail",
  mainView: { caption: "Adult, magnified", draw: drawSpringtail },
};

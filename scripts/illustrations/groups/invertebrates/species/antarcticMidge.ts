import { drawPart } from "../../../drawing/part";
import { drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLimbSet, drawSetae, type LimbSet } from "../template/appendages";
import { drawMoss } from "../template/moss";
import { buildEllipse, drawCompoundEye } from "../template/surfaces";
import { buildLengthwiseLine, createTubeSurface, drawSegments, type Tube } from "../template/tube";

const COLORS = ["#8b7462", "#3d2f29", "#17110f"] as const;
const CUTICLE = { fill: "#322724", gloss: 0.3, grain: 0.08, light: 0.14 };
const HAIRS = { color: "#2a201c", width: 1, count: 60, length: 17, angles: [-40, 40] };
const ABDOMEN: Tube = { axis: "500,338 640,330 790,350 920,396 1000,440", radii: [46, 62, 66, 58, 44, 26] };
const ABDOMEN_BOUNDARIES = [0, 0.13, 0.27, 0.41, 0.55, 0.68, 0.8, 0.91, 1];
const THORAX = "300,316 326,262 390,238 464,256 524,304 528,366 490,414 420,428 350,410 316,370";
const THORAX_SUTURES = ["330,320 400,318 470,290", "400,318 410,370 392,420", "470,290 474,350 456,420"];
const WING_STUMP = "440,300! 476,286 516,298 500,316 466,316";
const HEAD = "312,330 276,312 236,326 218,366 224,410 240,436 266,420 304,398 320,364";
const EYE_CENTER = "258,360";
const FAR_LIMBS: LimbSet[] = [
  {
    limbs: [
      "350,390 340,430 290,470 270,580 226,630 200,644 178,650",
      "420,400 440,440 520,440 566,570 600,626 624,640 646,646",
      "480,390 520,410 720,420 860,560 950,620 990,636 1020,642",
    ],
    rootWidth: 22,
    tipWidth: 6,
    colors: ["#5d5048", "#2d2523", "#17110f"],
  },
  {
    limbs: [
      "240,334 222,312 208,296 194,282 178,270 152,256",
      "232,346 208,334 188,326 168,320 148,317 116,318",
      "240,420 222,448 226,476",
    ],
    rootWidth: 17,
    tipWidth: 10,
    colors: COLORS,
    setae: { ...HAIRS, count: 9, length: 24 },
  },
  {
    limbs: ["990,430 1040,440 1062,474", "984,446 1014,482 1046,490"],
    rootWidth: 28,
    tipWidth: 8,
    colors: COLORS,
  },
];
const NEAR_LEGS: LimbSet = {
  limbs: [
    "356,388 340,440 208,486 186,610 150,666 124,680 100,684",
    "424,396 428,448 470,520 424,640 434,696 448,716 468,726",
    "486,386 514,432 680,470 742,620 820,690 858,706 892,712",
  ],
  rootWidth: 24,
  tipWidth: 6,
  colors: COLORS,
  setae: HAIRS,
};
const MOSS_LEVEL = 684;

function drawMidge(): Drawing {
  const surface = createTubeSurface(ABDOMEN);
  return [
    drawMoss(MOSS_LEVEL),
    FAR_LIMBS.map(drawLimbSet),
    drawSetae(buildLengthwiseLine(surface, -0.96), { ...HAIRS, angles: [-44] }),
    drawSegments(surface, ABDOMEN_BOUNDARIES, { ...CUTICLE, fill: "#3b302f" }),
    drawPart({ ...CUTICLE, outline: HEAD }),
    drawPart({
      ...CUTICLE,
      outline: THORAX,
      fill: "#432f25",
      details: THORAX_SUTURES.map((path) => drawStroke({ path, fill: COLORS[2], width: 4, opacity: 0.7 })),
    }),
    drawPart({ ...CUTICLE, outline: WING_STUMP, fill: "#5a473a" }),
    drawCompoundEye(buildEllipse(EYE_CENTER, 19, 25), "#0c0909"),
    drawLimbSet(NEAR_LEGS),
  ];
}

export const antarcticMidge: SpeciesIllustration = {
  speciesId: "antarctic-midge",
  mainView: { caption: "Adult male, magnified", draw: drawMidge },
};

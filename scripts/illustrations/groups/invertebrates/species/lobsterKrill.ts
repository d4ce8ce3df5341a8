import { drawPart } from "../../../drawing/part";
import { buildDisplacementPrimitives, drawShape, drawStroke } from "../../../drawing/shapes";
import { applyFilter, repeatElement, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { addMirrorImage, drawLimbSet, drawLine, drawSetae, type LimbSet } from "../template/appendages";
import { buildEllipse, drawCompoundEye } from "../template/surfaces";
import { buildRing, buildTubeOutline, createTubeSurface, drawSegments, type Tube } from "../template/tube";

const COLORS = ["#f7a070", "#d9452a", "#842016"] as const;
const SHELL = { fill: "#d5432a", gloss: 0.3, grain: 0.16, shade: 0.42 };
const SPINES = { color: "#9c2a1a", width: 3, count: 24, length: 30, angles: [-42, 42] };
const CARAPACE =
  "600,450 612,410 622,384! 680,356 750,334 830,330 892,356 908,404 904,450 908,496 892,544 830,570 750,566 680,544 622,516! 612,490";
const CARAPACE_RIDGES: Tube = { axis: "630,450 900,450", radii: [100, 120, 120] };
const CERVICAL_GROOVE = {
  path: "690,338 730,390 764,420 768,450 764,480 730,510 690,562",
  fill: "#6a160f",
  width: 8,
  opacity: 0.7,
  blur: 1.5,
};
const ABDOMEN: Tube = { axis: "884,450 1060,450", radii: [104, 112, 108, 96, 66] };
const ABDOMEN_BOUNDARIES = [0, 0.26, 0.5, 0.72, 0.88, 1];

// Paired structures of the animal's right side.
const LIMB_SETS: LimbSet[] = [
  { limbs: ["880,366 936,306 992,290 968,326"], rootWidth: 15, tipWidth: 7, colors: COLORS },
  {
    limbs: [
      "840,360 872,300 968,190 1010,170 1090,190 1136,226",
      "780,356 796,290 832,146 858,108 950,74 1010,80",
      "724,360 716,296 690,164 664,124 576,82 516,84",
    ],
    rootWidth: 32,
    tipWidth: 4,
    colors: COLORS,
    setae: { ...SPINES, width: 1.4, length: 22, count: 34 },
  },
  {
    limbs: ["670,384 612,326 432,244 356,246"],
    rootWidth: 42,
    tipWidth: 36,
    colors: COLORS,
    setae: { ...SPINES, count: 20, length: 46 },
  },
  { limbs: ["226,266 140,266 62,306", "226,288 150,312 66,320"], rootWidth: 24, tipWidth: 5, colors: COLORS },
  {
    limbs: ["356,246 218,278"],
    rootWidth: 40,
    tipWidth: 46,
    colors: COLORS,
    setae: { ...SPINES, count: 8, length: 46 },
  },
  { limbs: ["630,384 590,366 556,360", "620,420 572,408"], rootWidth: 20, tipWidth: 10, colors: COLORS },
];
const ANTENNA = "558,360 460,346 340,366 200,414";
const EYE_CENTER = "564,404";
const FRONTAL_SPINES = ["630,438! 480,450! 630,456!", "630,418! 540,430! 630,438!"];
const LATERAL_MARGIN = "850,338 750,338 680,360 628,386";

function drawRidges(tube: Tube, count: number): Drawing {
  const surface = createTubeSurface(tube);
  const ridges = repeatElement(count, (along) => [
    drawStroke({ path: buildRing(surface, along, 0.04), fill: COLORS[2], width: 3, opacity: 0.5 }),
    drawStroke({ path: buildRing(surface, along + 0.014, 0.04), fill: COLORS[0], width: 3, opacity: 0.6 }),
  ]);
  return applyFilter(ridges, buildTubeOutline(surface), 0, buildDisplacementPrimitives(".04", 14, 0.5));
}

function drawLobsterKrill(): Drawing {
  return [
    addMirrorImage([
      drawLine(ANTENNA, { color: "#b83822", width: 3 }),
      LIMB_SETS.map(drawLimbSet),
      FRONTAL_SPINES.map((outline) => drawShape({ outline, fill: "#bb3520" })),
      drawSetae(LATERAL_MARGIN, { ...SPINES, width: 4, count: 8, angles: [40] }),
    ]),
    addMirrorImage(drawCompoundEye(buildEllipse(EYE_CENTER, 18), "#150e0e")),
    drawSegments(createTubeSurface(ABDOMEN), ABDOMEN_BOUNDARIES, {
      ...SHELL,
      markings: drawRidges(ABDOMEN, 9),
    }),
    drawPart({
      ...SHELL,
      outline: CARAPACE,
      markings: [drawRidges(CARAPACE_RIDGES, 15), drawStroke(CERVICAL_GROOVE)],
    }),
  ];
}

export const lobsterKrill: SpeciesIllustration = {
  speciesId: "lobster-krill",
  mainView: { caption: "Adult, from above", draw: drawLobsterKrill },
};

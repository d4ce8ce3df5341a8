import { drawPart } from "../../../drawing/part";
import { drawEllipse } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLimbSet, type LimbSet } from "../template/appendages";
import { buildEllipse } from "../template/surfaces";

const COLORS = ["#f3ba72", "#df8438", "#94431a"] as const;
const LIMB_SETS: LimbSet[] = [
  {
    limbs: ["566,440 520,404 440,392 396,404 366,398", "566,460 520,496 440,508 396,496 366,502"],
    rootWidth: 9,
    tipWidth: 5,
    colors: COLORS,
  },
  {
    limbs: [
      "590,446 574,414 556,390 534,370 396,262 226,236 120,290 80,338 58,384",
      "624,446 620,410 612,382 600,354 540,186 410,80 280,66 218,86 174,116",
      "658,446 664,410 674,382 688,354 750,186 872,76 996,62 1056,82 1098,112",
      "690,446 710,418 732,398 758,380 896,284 1036,262 1114,314 1138,364 1146,410",
      "590,454 574,486 556,510 534,530 386,622 220,662 116,626 76,582 56,538",
      "624,454 620,490 612,518 600,546 520,704 420,822 292,840 230,826 184,800",
      "658,454 664,490 674,518 688,546 770,706 860,828 986,840 1046,820 1086,788",
      "690,454 710,482 732,502 758,520 906,596 1030,664 1112,622 1138,574 1146,528",
    ],
    rootWidth: 21,
    tipWidth: 3,
    colors: COLORS,
  },
  { limbs: ["700,450 764,450"], rootWidth: 15, tipWidth: 11, colors: COLORS },
];
const PROBOSCIS = "566,438 500,436 440,428 390,432 342,433 328,450 342,467 390,468 440,472 500,464 566,462";
const TRUNK = "546,450 556,428 600,426 650,425 698,430 714,450 698,470 650,475 600,474 556,472";
const EYE_TUBERCLE = "576,450";
const EYES = ["571,446", "571,454", "577,443", "577,457"];

function drawSeaSpider(): Drawing {
  return [
    LIMB_SETS.map(drawLimbSet),
    [PROBOSCIS, TRUNK, buildEllipse(EYE_TUBERCLE, 10)].map((outline) =>
      drawPart({ outline, fill: "#df7a30", gloss: 0.35, grain: 0.08, shade: 0.4 }),
    ),
    EYES.map((center) => drawEllipse({ center, radiusX: 2, fill: "#5a2a12" })),
  ];
}

export const giantAntarcticSeaSpider: SpeciesIllustration = {
  speciesId: "giant-antarctic-sea-spider",
  mainView: { caption: "Adult, from above", draw: drawSeaSpider },
  thumbnailCrop: { left: 250, top: 90, size: 720 },
};

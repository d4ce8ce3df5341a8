import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour:
    "200,146 146,100 88,74 52,62 38,44! 18,34 3,18 -6,-4 6,-23 34,-25 70,-27 112,-40 150,-62 200,-80 262,-80 322,-54",
  patches: [{ outline: "18,20 56,-4 116,6 140,48 110,76 54,56", fill: "#b7a488", opacity: 0.75, blur: 10 }],
  hollows: ["90,-8 124,10 146,44", "136,88 206,86 252,44"],
  ridges: ["50,-16 110,-28 164,-54 224,-64", "152,16 192,14 228,-6"],
  eyes: [{ center: "150,-16", radiusX: 18, radiusY: 16, angle: -4 }],
  nosePad: "-9,-4 4,-24 30,-27 41,-12 30,8 12,21 -2,15",
  nostrils: ["0,8 14,-1 32,-7"],
  lips: ["24,38 60,48 104,49 144,56"],
  whiskers: [
    { topRow: "44,14 88,11", bottomRow: "44,37 98,40", angles: [24, 64], length: 200, color: "#f6efdc" },
  ],
  earFlap: { transform: "translate(244 4) rotate(28) scale(1.1)", fill: "#806c55" },
};

const MALE: Seal = {
  head: HEAD,
  headPose: { nose: "70,176", angle: 10, scale: 0.7 },
  trunk:
    "360,240 430,330 530,410 660,460 790,516 890,590 944,660 930,712 830,730 690,736 540,728 400,700 286,634 218,530 196,430 198,360",
  spine: "70,180 210,210 280,320 320,490 540,590 780,620 930,690",
  coat: "#61564a",
  gloss: 0.08,
  patches: [
    {
      outline: "180,300 270,310 330,470 440,610 740,680 800,760 340,740 170,520",
      fill: "#8b7358",
      opacity: 0.8,
      blur: 22,
    },
  ],
  manes: [
    {
      region: "270,164 360,240 510,400 430,520 290,600 204,470 200,320 270,270",
      tuftCount: 1000,
      hairLength: 24,
      colors: ["#3a322b", "#4d4339", "#b0a592"],
    },
  ],
  hollows: ["540,440 520,520 480,570", "530,560 550,640 526,720", "830,590 770,646 776,724"],
  ridges: ["580,470 700,516 820,580"],
  creases: [
    "200,370 270,380 350,300",
    "206,460 300,466 410,370",
    "590,600 598,664 582,724",
    "646,610 652,670 638,728",
  ],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(296 722) scale(-.82 .7) rotate(-6)",
      colors: ["#43372b", "#1f1b1a"],
    },
    {
      kind: "earedHind",
      transform: "translate(920 680) rotate(-2) scale(.86 .6)",
      colors: ["#43372b", "#1f1b1a"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(420 746) scale(1 .86)", colors: ["#6a5843", "#282322"] },
    {
      kind: "earedHind",
      transform: "translate(906 708) rotate(10) scale(.94 .74)",
      colors: ["#584b3e", "#282322"],
    },
  ],
  ground: { surface: "shingle", level: 746, contactLine: "270,728 600,740 980,722" },
};

export const newZealandFurSeal: SpeciesIllustration = {
  speciesId: "new-zealand-fur-seal",
  mainView: createSealView("Adult male", MALE),
  thumbnailCrop: { left: 5, top: 35, size: 410 },
};

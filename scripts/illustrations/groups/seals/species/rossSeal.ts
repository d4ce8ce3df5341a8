import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour: "130,196 78,122 42,78 23,60 17,44! 3,33 -3,10 3,-12 26,-32 58,-62 110,-94 180,-110 260,-108",
  patches: [
    { outline: "-20,-10 40,-80 180,-140 320,-120 300,10 170,24 70,20 0,24", fill: "#4c4845", blur: 13 },
    { outline: "16,46 80,46 110,80 60,100", fill: "#65554a", opacity: 0.7, blur: 9 },
  ],
  hollows: ["44,-8 66,14 80,40"],
  ridges: ["30,-26 70,-58 130,-80", "100,22 150,16 190,-10", "14,22 36,16 60,26"],
  eyes: [{ center: "100,-22", radiusX: 25, radiusY: 24, angle: -14 }],
  nosePad: "-4,6 2,-12 18,-26 30,-22 24,-4 6,14",
  nostrils: ["3,4 11,-8 24,-18"],
  lips: ["8,38 36,48 64,48 88,52"],
  whiskers: [
    { topRow: "24,16 50,14", bottomRow: "24,36 56,38", angles: [10, 46], length: 40, color: "#d9d3c4" },
  ],
};

const ADULT: Seal = {
  head: HEAD,
  headPose: { nose: "132,176", angle: 34, scale: 0.7 },
  trunk:
    "384,300 450,370 570,400 700,440 820,506 910,562 970,580 970,634 890,654 760,674 590,682 420,676 280,640 176,560 126,450",
  spine: "150,180 230,290 290,480 620,560 970,606",
  coat: "#d8d5ca",
  gloss: 0.16,
  patches: [
    {
      outline: "260,150! 256,290 330,410 450,500 640,546 820,590 1020,630! 1020,300!",
      fill: "#4c4845",
      blur: 15,
    },
  ],
  streaks: {
    paths: [
      "138,240 134,330 136,430 166,520",
      "152,240 162,320 164,400 184,490",
      "172,244 182,330 212,430 232,490 274,550",
      "194,254 220,330 244,400 290,470",
      "220,270 250,346 296,424 370,500",
    ],
    fill: "#44342a",
    width: 17,
    opacity: 0.8,
    blur: 4,
  },
  scratches: [
    {
      region: "380,460 620,510 900,590 760,620 460,570",
      count: 380,
      angle: 28,
      length: 26,
      colors: ["#4c4845", "#d8d5ca"],
      opacity: 0.36,
      width: 3,
    },
  ],
  creases: ["350,286 330,340 290,376", "400,340 380,396 340,430", "900,562 908,604 896,648"],
  tail: {
    outline: "930,568! 978,570 1014,580 982,592 930,592!",
    fill: "#4c4845",
    fadeAxis: "934,580 970,580",
  },
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(956 592) rotate(-15) scale(.94 .7)",
      colors: ["#413d3b", "#292726"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(966 608) rotate(4) scale(.94 .84)",
      colors: ["#5c5854", "#33302e"],
    },
    {
      kind: "trueFore",
      transform: "translate(396 604) rotate(27) scale(1.04 .78)",
      colors: ["#8b8781", "#373432"],
    },
  ],
  ground: { surface: "ice", level: 678, contactLine: "220,630 420,678 700,680 920,654 1130,660" },
};

export const rossSeal: SpeciesIllustration = {
  speciesId: "ross-seal",
  mainView: createSealView("Adult, head raised", ADULT),
  thumbnailCrop: { left: 10, top: 70, size: 400 },
};

import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const MALE_HEAD: SealHead = {
  contour:
    "140,156 106,108 64,82 34,68 23,48! 8,37 0,16 -2,-4 10,-18 44,-28 78,-43 110,-72 160,-96 226,-100 290,-74",
  patches: [
    { outline: "0,-10 70,-40 160,-50 200,20 150,80 40,70", fill: "#3d322a", opacity: 0.75, blur: 16 },
    { outline: "14,22 44,2 88,14 96,42 50,46", fill: "#a08a6c", opacity: 0.7, blur: 8 },
  ],
  hollows: ["62,-8 96,10 118,46", "100,92 170,92 220,48"],
  ridges: ["36,-20 80,-34 130,-66 190,-78", "120,16 160,14 196,-6", "36,62 70,70 100,78"],
  eyes: [{ center: "116,-20", radiusX: 16, radiusY: 15, angle: -6 }],
  nosePad: "-4,-4 8,-19 28,-23 33,-10 22,6 8,19 -1,14",
  nostrils: ["2,6 12,-2 27,-8"],
  lips: ["14,42 44,52 84,54 118,62"],
  whiskers: [
    { topRow: "32,16 70,12", bottomRow: "30,40 80,43", angles: [22, 58], length: 250, color: "#f6efdc" },
  ],
  earFlap: { transform: "translate(212 2) rotate(26)", fill: "#6d5a47" },
};

const MALE: Seal = {
  head: MALE_HEAD,
  headPose: { nose: "190,104", angle: 14, scale: 0.76 },
  trunk:
    "474,164 530,250 600,334 700,410 810,478 910,566 972,656 984,726 936,768 800,776 660,768 520,750 400,714 308,640 254,530 238,420 250,322",
  spine: "190,110 310,130 370,230 370,400 440,560 660,600 850,650 950,760",
  coat: "#4b4037",
  gloss: 0.05,
  patches: [
    {
      outline: "330,70 430,110 540,290 560,420 460,560 320,600 230,480 260,290 370,220",
      fill: "#7d7264",
      opacity: 0.8,
      blur: 22,
    },
    { outline: "330,640 560,640 800,690 900,790 400,780", fill: "#573a27", opacity: 0.8, blur: 24 },
  ],
  manes: [
    {
      region: "320,70 420,100 540,260 640,380 560,500 420,620 310,630 240,480 256,280 350,226 376,140",
      tuftCount: 1300,
      hairLength: 26,
      colors: ["#2a231e", "#3a312a", "#8d8272", "#a79d8c"],
    },
    {
      region: "390,110 480,200 520,340 400,480 280,500 256,330 370,250",
      tuftCount: 420,
      hairLength: 20,
      colors: ["#bfb6a4", "#a79d8c"],
    },
  ],
  fringes: [
    {
      region: "350,68! 416,100 474,162 530,248 598,330! 520,252 462,166 410,108",
      tuftCount: 160,
      hairLength: 22,
      colors: ["#4b4037", "#6b6155"],
    },
  ],
  hollows: [
    "620,400 600,500 540,580",
    "600,560 620,660 590,750",
    "850,590 780,660 780,760",
    "280,270 350,290 430,240",
  ],
  ridges: ["650,430 760,500 860,580", "890,630 840,670 830,730", "480,500 440,560 430,640"],
  creases: ["256,350 330,390 440,370", "650,620 660,690 640,750", "700,640 706,700 690,756"],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(340 756) scale(-.86 .8) rotate(-4)",
      colors: ["#33291f", "#1b1818"],
    },
    {
      kind: "earedHind",
      transform: "translate(940 738) rotate(6) scale(.8 .62)",
      colors: ["#33291f", "#1b1818"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(456 778) scale(.94 1)", colors: ["#4d3b2d", "#221e1e"] },
    {
      kind: "earedHind",
      transform: "translate(934 752) scale(-.8 .8) rotate(13)",
      colors: ["#46372b", "#252020"],
    },
  ],
  ground: { surface: "shingle", level: 786, contactLine: "300,770 600,778 1000,766" },
};

const FEMALE_HEAD: SealHead = {
  ...MALE_HEAD,
  contour:
    "160,140 116,96 66,74 36,62 24,46! 9,35 1,16 -2,-3 10,-16 42,-26 74,-42 108,-70 160,-88 222,-84 280,-50",
  patches: [
    { outline: "10,24 50,0 110,20 180,10 240,70 200,170 40,90", fill: "#d9c7a6", opacity: 0.85, blur: 12 },
  ],
  eyes: [{ center: "112,-16", radiusX: 20, radiusY: 20, angle: -6 }],
  lips: ["14,40 44,49 80,50 108,55"],
  whiskers: [
    { topRow: "32,16 66,12", bottomRow: "30,38 74,40", angles: [18, 60], length: 160, color: "#fffaf0" },
  ],
};

const FEMALE: Seal = {
  head: FEMALE_HEAD,
  headPose: { nose: "420,140", angle: 8, scale: 0.66 },
  trunk:
    "646,200 682,288 736,374 820,450 930,526 1010,616 1040,696 1000,742 880,750 760,740 640,712 548,640 500,530 488,420 502,320",
  spine: "420,140 530,160 580,260 590,440 700,580 900,630 1010,730",
  coat: "#777068",
  gloss: 0.1,
  patches: [
    {
      outline: "480,220 570,220 600,340 620,480 660,600 820,680 900,770 560,760 440,520",
      fill: "#dfcdab",
      blur: 20,
    },
    { outline: "580,660 720,620 900,700 900,770 620,760", fill: "#96704a", opacity: 0.75, blur: 20 },
  ],
  hollows: ["750,520 776,620 756,720", "940,590 876,650 876,740"],
  ridges: ["700,420 820,490 920,560"],
  creases: ["560,310 610,304 652,268", "806,620 814,680 800,730"],
  farFlippers: [
    { kind: "earedFarFore", transform: "translate(566 730) scale(-.66 .7)", colors: ["#5a4938", "#211d1c"] },
    {
      kind: "earedHind",
      transform: "translate(1000 716) rotate(8) scale(.58 .5)",
      colors: ["#4a3d32", "#211d1c"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(660 756) scale(.68 .9)", colors: ["#7f6a52", "#282322"] },
    {
      kind: "earedHind",
      transform: "translate(1004 730) scale(-.58 .64) rotate(16)",
      colors: ["#665645", "#282322"],
    },
  ],
  ground: { surface: "shingle", level: 764, contactLine: "160,780 420,776 700,748 1050,740" },
};

const PUP: Seal = {
  head: {
    ...FEMALE_HEAD,
    contour:
      "150,140 110,102 64,78 36,64 24,46! 9,35 1,16 -2,-3 10,-18 36,-30 60,-56 96,-98 160,-122 232,-110 290,-60",
    patches: [
      { outline: "10,24 50,-10 120,-60 170,-10 150,70 40,80", fill: "#85786a", opacity: 0.65, blur: 14 },
    ],
    eyes: [{ center: "106,-22", radiusX: 23, radiusY: 24 }],
    whiskers: [
      { topRow: "32,16 62,12", bottomRow: "30,38 70,40", angles: [18, 60], length: 80, color: "#d8d0c0" },
    ],
  },
  headPose: { nose: "96,520", angle: 8, scale: 0.48 },
  trunk: "266,562 320,606 396,650 446,712 440,764 370,778 280,772 200,748 156,696 148,636",
  spine: "96,520 180,530 210,620 280,690 430,740",
  coat: "#2b2624",
  manes: [
    {
      region: "170,476 236,510 320,606 440,720 370,776 190,740 154,610 200,560",
      tuftCount: 520,
      hairLength: 15,
      colors: ["#141111", "#5d544c"],
    },
  ],
  creases: ["156,620 200,630 250,596"],
  farFlippers: [
    { kind: "earedFarFore", transform: "translate(186 772) scale(-.42 .4)", colors: ["#211d1c", "#181616"] },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(246 790) scale(.46 .48)", colors: ["#2f2a27", "#1b1818"] },
    {
      kind: "earedHind",
      transform: "translate(424 764) rotate(16) scale(.44)",
      colors: ["#2b2624", "#1b1818"],
    },
  ],
};

export const antarcticFurSeal: SpeciesIllustration = {
  speciesId: "antarctic-fur-seal",
  mainView: createSealView("Adult male", MALE),
  secondView: createSealView("Female and pup", FEMALE, PUP),
  thumbnailCrop: { left: 120, top: -10, size: 440 },
};

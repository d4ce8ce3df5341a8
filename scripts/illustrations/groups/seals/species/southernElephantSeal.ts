import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const MALE_HEAD: SealHead = {
  contour:
    "124,280 98,222 62,196 42,172 52,152! 102,134 148,102 168,72! 112,70 60,62 30,20 50,-40 104,-100 140,-102 186,-88 246,-86 310,-62",
  patches: [{ outline: "60,-40 200,-70 260,20 200,110 60,60", fill: "#54473c", opacity: 0.6, blur: 20 }],
  hollows: ["130,200 230,160 284,60"],
  ridges: ["180,24 230,16 270,-14", "180,-66 240,-70 290,-50"],
  creases: ["172,44 196,76 176,124", "206,50 226,96 196,160"],
  eyes: [{ center: "188,-22", radiusX: 18, radiusY: 18 }],
  nostrils: ["-34,72 -24,88 -8,92"],
  lips: ["46,58 112,69 172,68", "46,154 102,135 148,103 170,68"],
  whiskers: [
    { topRow: "78,36 116,30", bottomRow: "74,56 124,58", angles: [6, 40], length: 60, color: "#231c18" },
  ],
  proboscis: {
    outline:
      "180,-80! 136,-101 92,-106 62,-90! 22,-86 -20,-58 -44,-8 -50,48 -38,90 -10,104 18,90 32,60 62,38 120,24 180,10!",
    fill: { axis: "120,-60 -30,80", colors: ["#6b5d50", "#7d6b5c", "#62524a"] },
    fadeAxis: "160,-10 96,-42",
    grain: 0.16,
    shade: 0.55,
    hollows: ["60,-92 76,-40 70,24"],
    creases: [
      "60,-92 74,-44 70,14",
      "-2,-74 30,-34 40,30",
      "-38,-22 0,0 26,48",
      "-48,30 -14,40 18,72",
      "112,-104 126,-70 122,-30",
    ],
  },
  gape: {
    cavity: "40,50! 180,50! 170,120! 58,162! 54,144 66,116 58,84",
    depthAxis: "30,120 190,80",
    tongue: "74,142 92,116 130,98 166,84 150,116 104,142",
    gums: ["50,152 102,133 150,100"],
    toothRows: [
      { crown: "canine", gumLine: "66,148 68,147", count: 1, angle: -20, scale: -0.85 },
      { crown: "canine", gumLine: "72,64 74,64", count: 1, angle: 4, scale: 0.7 },
    ],
  },
};

const CHEST_SHIELD = "190,370 300,330 390,350 400,470 330,600 200,620 150,500";

const MALE: Seal = {
  head: MALE_HEAD,
  headPose: { nose: "130,160", angle: 12, scale: 0.76 },
  trunk:
    "424,232 476,326 560,410 680,462 800,524 900,600 966,650 1016,668 1016,720 930,738 780,752 580,758 400,752 260,722 176,640 148,540 156,460",
  spine: "130,170 280,230 300,420 420,600 740,630 1010,694",
  coat: { axis: "620,380 540,760", colors: ["#5a4f45", "#706152", "#857260"] },
  gloss: 0.08,
  patches: [
    { outline: CHEST_SHIELD, fill: "#b79c88", opacity: 0.75, roughness: 60, blur: 12 },
    {
      outline: "560,600 700,560 860,640 800,720 600,720",
      fill: "#977d5c",
      opacity: 0.45,
      roughness: 60,
      blur: 6,
    },
  ],
  spots: [
    { region: CHEST_SHIELD, count: 170, radius: 7, fill: "#dcc2b0", opacity: 0.5, angle: 20 },
    { region: CHEST_SHIELD, count: 170, radius: 5, fill: "#54423a", opacity: 0.5, angle: 20 },
    {
      region: "440,340 700,490 950,670 700,740 420,720",
      count: 150,
      radius: 8,
      fill: "#40372f",
      opacity: 0.25,
      angle: 25,
    },
  ],
  scratches: [
    {
      region: "220,340 370,220 480,400 420,560 190,580",
      count: 90,
      angle: ({ x, y }) => x * y,
      length: 22,
      colors: ["#e0cdbd", "#3d302a"],
      opacity: 0.5,
      width: 2,
    },
  ],
  hollows: ["500,400 500,520 440,610"],
  ridges: ["560,460 700,520 840,600"],
  creases: [
    "176,376 250,384 330,350 384,270",
    "160,446 220,462 300,446",
    "270,430 370,390 430,306",
    "190,530 280,532 380,490 450,400",
    "170,606 240,626 320,610",
    "560,430 580,500 566,570",
    "880,600 892,670 874,736",
    "936,640 946,686 934,730",
  ],
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(1002 680) rotate(-19) scale(.7 .66)",
      colors: ["#4a4037", "#2c2622"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(1012 695) rotate(4) scale(.7 .82)",
      colors: ["#66584b", "#362f29"],
    },
    {
      kind: "trueFore",
      transform: "translate(450 682) scale(-1 1) rotate(27) scale(.86 .98)",
      colors: ["#756555", "#3a322b"],
    },
  ],
  ground: { surface: "shingle", level: 750, contactLine: "210,722 400,754 700,756 960,736 1130,740" },
};

const FEMALE: Seal = {
  head: {
    contour: "-36,170 -50,110 -60,74 -74,40 -72,0 -70,-40 -62,-88 -30,-130 30,-154 110,-156 196,-128",
    patches: [
      { outline: "-66,20 -30,-34 40,-36 100,24 80,66 -40,66", fill: "#86745f", opacity: 0.8, blur: 10 },
      { outline: "-44,78 10,72 90,78 60,112 -14,112", fill: "#cdbda2", opacity: 0.7, blur: 8 },
    ],
    hollows: ["52,-50 64,-14 108,14", "-40,116 30,132 130,104 190,30"],
    ridges: ["10,-60 16,-96 34,-134", "110,0 150,-8 180,-40", "30,34 60,26 90,36"],
    creases: ["-34,-30 0,-44 44,-32", "-24,-50 6,-60 40,-50", "-36,156 60,180 170,136 236,30"],
    eyes: [
      { center: "100,-58", radiusX: 29, radiusY: 32, angle: 10 },
      { center: "-40,-68", radiusX: -16, radiusY: 28 },
    ],
    nosePad: "-44,-8 -26,-22 0,-24 30,-21 44,-4 30,18 0,28 -32,16",
    nostrils: ["-36,-8 -22,0 -13,16", "34,-8 20,0 10,16"],
    lips: ["-60,64 -32,66 -2,60 34,70 78,72 112,74"],
    whiskers: [
      { topRow: "40,28 80,22", bottomRow: "30,56 86,56", angles: [-6, 36], length: 90, color: "#2b231d" },
      {
        topRow: "-34,28 -58,22",
        bottomRow: "-24,54 -58,52",
        angles: [186, 146],
        length: 70,
        color: "#2b231d",
      },
    ],
  },
  headPose: { nose: "130,320", angle: 3, scale: 0.64 },
  trunk:
    "330,290 420,330 540,340 670,368 790,428 890,496 950,526 1004,536 1004,588 920,610 790,632 620,642 440,638 290,610 180,548 122,480",
  spine: "120,300 240,380 440,480 760,520 1000,562",
  coat: { axis: "560,300 520,640", colors: ["#7f705e", "#9c8b73", "#bfae92"] },
  gloss: 0.12,
  patches: [
    {
      outline: "200,190! 270,330 480,410 740,470 1020,560! 1020,300!",
      fill: "#62554a",
      opacity: 0.7,
      blur: 26,
    },
  ],
  creases: [
    "326,300 326,420 230,540",
    "376,326 378,430 320,520",
    "880,500 892,556 876,612",
    "930,524 938,566 928,602",
  ],
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(990 548) rotate(-19) scale(.74 .66)",
      colors: ["#66594a", "#3a322b"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(1000 563) rotate(3) scale(.75 .82)",
      colors: ["#968670", "#463c33"],
    },
    {
      kind: "trueFore",
      transform: "translate(410 556) rotate(34) scale(.8 .84)",
      colors: ["#a08f77", "#463c33"],
    },
  ],
  ground: { surface: "shingle", level: 634, contactLine: "220,600 420,640 700,640 940,614 1130,616" },
};

export const southernElephantSeal: SpeciesIllustration = {
  speciesId: "southern-elephant-seal",
  mainView: createSealView("Adult male", MALE),
  secondView: createSealView("Adult female", FEMALE),
  thumbnailCrop: { left: 10, top: 0, size: 460 },
};

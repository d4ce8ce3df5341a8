import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const SKULL_CONTOUR = "4,38 -3,14 -1,-10 16,-25 56,-28 96,-38 134,-64 190,-86 260,-88 330,-66";

const HEAD: SealHead = {
  contour: `244,160 172,116 102,90 52,79 28,66 20,50! ${SKULL_CONTOUR}`,
  patches: [
    {
      outline: "-10,-20 90,-50 200,-100 320,-80 270,-30 170,6 70,8 0,20",
      fill: "#8d7d66",
      opacity: 0.62,
      blur: 15,
    },
    { outline: "14,46 80,44 140,52 110,72 40,72", fill: "#a87a62", opacity: 0.3, blur: 7 },
  ],
  hollows: ["76,-10 104,8 116,40", "150,92 220,80 262,24"],
  ridges: ["40,-20 90,-28 140,-56 200,-70", "140,18 190,14 236,-4", "18,24 50,16 86,26"],
  eyes: [{ center: "140,-20", radiusX: 17, radiusY: 15 }],
  nosePad: "-4,6 -1,-11 16,-25 38,-26 37,-10 22,4 5,17",
  nostrils: ["4,6 15,-8 34,-17"],
  lips: ["10,44 48,55 100,54 144,54"],
  whiskers: [
    { topRow: "30,16 70,12", bottomRow: "28,41 78,43", angles: [10, 50], length: 74, color: "#f8f3e6" },
  ],
};

const ADULT: Seal = {
  head: HEAD,
  headPose: { nose: "60,350", angle: 7, scale: 0.54 },
  trunk:
    "300,362 370,378 460,378 580,388 700,420 820,470 920,510 1000,520 1002,566 920,584 790,610 620,618 460,614 350,596 274,556 222,498",
  spine: "60,354 200,390 340,480 680,510 1000,546",
  coat: "#e2d8c0",
  gloss: 0.2,
  patches: [
    {
      outline: "200,280! 230,380 340,436 540,460 760,500 900,546 1040,560! 1040,300!",
      fill: "#b3a489",
      blur: 22,
    },
  ],
  spots: [
    {
      region: "300,470 400,450 500,520 480,596 360,580",
      count: 70,
      radius: 8,
      fill: "#7f6a50",
      opacity: 0.5,
      angle: 25,
    },
    {
      region: "820,490 990,526 980,570 800,596",
      count: 60,
      radius: 7,
      fill: "#7f6a50",
      opacity: 0.5,
      angle: 10,
    },
    {
      region: "300,360 600,404 860,500 600,480 360,440",
      count: 110,
      radius: 6,
      fill: "#efe8d6",
      opacity: 0.4,
      angle: 12,
    },
  ],
  streaks: {
    paths: [
      "528,436 566,480 612,508 650,540 690,552",
      "560,438 596,474 640,500 676,528 724,540",
      "738,480 752,510 754,544 746,574",
      "762,496 774,524 772,556",
    ],
    fill: "#66523f",
    width: 5,
    opacity: 0.62,
    blur: 0.9,
  },
  creases: ["274,364 272,430 230,490", "926,516 934,550 924,584"],
  tail: {
    outline: "960,514! 1010,510 1044,514 1016,528 960,536!",
    fill: "#9a8a70",
    fadeAxis: "964,524 1000,522",
  },
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(988 532) rotate(-23) scale(.78 .6)",
      colors: ["#85745d", "#4b3f33"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(994 544) rotate(-2) scale(.76 .76)",
      colors: ["#a99a80", "#594b3c"],
    },
    {
      kind: "trueFore",
      transform: "translate(400 542) rotate(32) scale(.96 .8)",
      colors: ["#b3a489", "#594b3c"],
    },
  ],
  ground: { surface: "ice", level: 618, contactLine: "280,576 440,614 700,616 920,596 1100,590" },
};

const GAPING_HEAD: Seal = {
  head: {
    ...HEAD,
    contour: `270,178 196,156 130,156 76,164 48,156 42,134! 90,116 134,88 162,52! 104,54 50,55 20,50 ${SKULL_CONTOUR}`,
    hollows: ["76,-10 104,8 116,40", "140,140 220,110 266,24"],
    creases: ["162,30 180,54 168,92"],
    lips: ["6,42 48,54 104,53 168,50", "38,136 90,117 134,89 164,48"],
    gape: {
      cavity: "22,44! 180,30! 170,100! 48,144! 46,128 70,106 78,88 62,74 40,64",
      depthAxis: "30,100 160,66",
      tongue: "72,118 90,98 124,82 160,66 150,96 104,120",
      gums: ["14,49 50,56 104,55 156,53", "40,134 90,115 134,87 156,60"],
      toothRows: [
        { crown: "canine", gumLine: "20,50 22,50", count: 1, angle: 0, scale: 0.36 },
        { crown: "canine", gumLine: "33,54 35,54", count: 1, angle: 2, scale: 0.66 },
        { crown: "lobed", gumLine: "56,58 94,58 130,56", count: 5, angle: 0, scale: 0.72 },
        { crown: "canine", gumLine: "52,131 54,130", count: 1, angle: -24, scale: -0.62 },
        { crown: "lobed", gumLine: "72,121 98,108 122,93", count: 4, angle: -28, scale: -0.72 },
      ],
    },
  },
  headPose: { nose: "90,270", angle: 5, scale: 2.3 },
  trunk: "980,250 1100,330 1300,430 1300,850 1020,840 820,800",
  spine: "90,290 600,380 1200,620",
  coat: ADULT.coat,
  gloss: 0.16,
  fadeAxis: "1150,500 940,500",
  patches: [{ outline: "700,80! 740,300 940,440 1300,600! 1300,200!", fill: "#b3a489", blur: 36 }],
  spots: [
    {
      region: "760,420 1100,440 1120,800 820,740",
      count: 60,
      radius: 12,
      fill: "#8f7b60",
      opacity: 0.3,
      angle: 25,
    },
  ],
  creases: ["850,280 860,500 760,720"],
};

export const crabeaterSeal: SpeciesIllustration = {
  speciesId: "crabeater-seal",
  mainView: createSealView("Adult", ADULT),
  secondView: createSealView("Head and lobed teeth", GAPING_HEAD),
  thumbnailCrop: { left: 15, top: 210, size: 315 },
};

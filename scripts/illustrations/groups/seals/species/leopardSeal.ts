import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const SKULL_CONTOUR = "4,44 -3,18 1,-8 22,-27 70,-41 130,-58 182,-78 250,-90 330,-86 400,-66";
const WHISKERS = {
  topRow: "30,18 80,14",
  bottomRow: "28,46 88,48",
  angles: [8, 44],
  length: 54,
  color: "#d9d5c8",
} as const;

const HEAD: SealHead = {
  contour: `320,184 244,148 154,124 80,106 36,88 20,58! ${SKULL_CONTOUR}`,
  patches: [
    {
      outline: "-30,-40! -14,36 70,34 160,26 250,20 340,44 440,60 440,-120! 100,-120!",
      fill: "#7b8289",
      blur: 10,
    },
    {
      outline: "-30,-40! -10,6 70,-4 150,0 240,-8 340,4 450,20 450,-120! 100,-120!",
      fill: "#434a53",
      blur: 11,
    },
    { outline: "128,-44 160,-60 196,-56 164,-48", fill: "#cfd3d2", opacity: 0.55, blur: 4 },
    { outline: "14,58 90,62 170,62 90,80 34,88", fill: "#55585c", opacity: 0.55, blur: 7 },
  ],
  hollows: ["84,-14 116,4 130,40", "190,112 280,104 330,40", "214,-34 260,-30 300,-40"],
  ridges: ["50,-28 110,-42 150,-56", "160,14 220,2 290,14", "200,-66 270,-74 340,-62", "20,26 56,18 100,28"],
  creases: ["232,18 248,34 244,58"],
  eyes: [{ center: "168,-24", radiusX: 17, radiusY: 14, angle: 2 }],
  nosePad: "-3,8 2,-9 22,-27 48,-33 48,-18 26,-2 8,16",
  nostrils: ["6,4 20,-12 44,-23"],
  lips: ["10,52 56,64 124,62 186,58 222,48 240,34"],
  whiskers: [WHISKERS],
};

const DARK_SPOTS = { fill: "#2c3037", opacity: 0.85, angle: 20 };

const ADULT: Seal = {
  head: HEAD,
  headPose: { nose: "58,306", angle: 4, scale: 0.59 },
  trunk:
    "346,318 400,346 474,356 560,374 670,408 780,456 880,504 950,528 1000,538 1000,584 920,596 800,608 640,614 490,612 400,592 334,548 282,476",
  spine: "58,300 240,330 400,470 700,520 1000,562",
  coat: "#d9d7cd",
  gloss: 0.16,
  patches: [
    {
      outline: "230,250! 250,340 330,420 420,480 540,506 700,530 880,566 1050,590! 1050,380!",
      fill: "#858b91",
      blur: 14,
    },
    {
      outline: "230,230! 256,316 340,384 440,430 580,456 720,494 860,540 1050,574! 1050,380!",
      fill: "#434a53",
      blur: 7,
    },
  ],
  spots: [
    {
      region: "270,300 420,366 700,430 960,540 700,510 400,440",
      count: 260,
      radius: 3.8,
      fill: "#c5c8c6",
      opacity: 0.45,
      angle: 20,
    },
    {
      ...DARK_SPOTS,
      region: "230,390 300,386 400,460 700,505 970,560 800,600 420,590 330,520 280,440",
      count: 330,
      radius: 6,
    },
    { ...DARK_SPOTS, region: "130,370 230,350 280,440 196,396", count: 40, radius: 2.8 },
  ],
  hollows: ["300,310 304,374 270,424"],
  ridges: ["400,390 520,404 660,440"],
  creases: ["330,330 330,400 296,466", "930,530 938,560 928,590"],
  tail: {
    outline: "960,530! 1010,530 1046,538 1016,550 960,552!",
    fill: "#434a53",
    fadeAxis: "964,540 1000,540",
  },
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(986 548) rotate(-14) scale(.8 .62)",
      colors: ["#3b4149", "#24282e"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(996 563) rotate(4) scale(.78 .74)",
      colors: ["#5c6269", "#31353c"],
    },
    {
      kind: "longTrueFore",
      transform: "translate(446 536) rotate(16) scale(.98 .9)",
      colors: ["#666d74", "#2b3037"],
    },
  ],
  ground: { surface: "ice", level: 616, contactLine: "350,590 500,612 760,610 960,598 1130,606" },
};

const GAPING_HEAD: Seal = {
  head: {
    ...HEAD,
    contour: `372,222 290,204 206,208 130,226 80,230 54,212 56,188! 110,166 170,130 218,92 238,54! 190,55 130,60 60,63 22,57 ${SKULL_CONTOUR}`,
    patches: HEAD.patches.slice(0, 3),
    hollows: ["84,-14 116,4 130,40", "170,190 280,150 336,50", "214,-34 260,-30 300,-40"],
    creases: ["236,26 258,52 246,96", "262,24 282,60 268,110"],
    lips: ["6,48 56,62 130,59 190,54 244,50", "50,192 110,167 170,131 220,92 240,46"],
    gape: {
      cavity: "24,50! 250,30! 250,110! 62,200! 60,180 100,150 134,118 134,98 100,86 56,76",
      depthAxis: "60,130 230,76",
      tongue: "90,164 112,136 160,106 226,76 220,110 140,160",
      gums: ["16,56 60,64 130,61 220,55", "54,188 110,165 170,129 222,86"],
      toothRows: [
        { crown: "canine", gumLine: "19,56 29,59", count: 2, angle: 0, scale: 0.5 },
        { crown: "canine", gumLine: "46,62 48,62", count: 1, angle: 2, scale: 1.15 },
        { crown: "threeCusped", gumLine: "80,65 130,62 180,58", count: 5, angle: -3, scale: 0.95 },
        { crown: "canine", gumLine: "60,188 62,187", count: 1, angle: -34, scale: -0.5 },
        { crown: "canine", gumLine: "76,181 78,180", count: 1, angle: -26, scale: -1.1 },
        { crown: "threeCusped", gumLine: "106,166 150,141 190,113", count: 5, angle: -32, scale: -0.95 },
      ],
    },
  },
  headPose: { nose: "90,220", angle: 6, scale: 1.9 },
  trunk: "980,240 1100,310 1300,400 1300,840 1050,830 880,780",
  spine: "90,260 600,360 1200,600",
  coat: ADULT.coat,
  gloss: 0.14,
  fadeAxis: "1150,500 940,500",
  patches: [
    { outline: "760,100! 760,380 940,500 1300,680! 1300,200!", fill: "#7b8289", blur: 26 },
    { outline: "760,80! 780,300 960,390 1300,540! 1300,200!", fill: "#434a53", blur: 20 },
  ],
  spots: [
    {
      ...DARK_SPOTS,
      region: "640,420 800,420 1150,600 1100,810 740,690 420,640 560,540",
      count: 150,
      radius: 11,
    },
    {
      region: "640,170 900,230 1140,380 1100,520 720,340",
      count: 110,
      radius: 7,
      fill: "#c5c8c6",
      opacity: 0.4,
      angle: 20,
    },
  ],
  creases: ["860,300 870,500 790,700"],
};

export const leopardSeal: SpeciesIllustration = {
  speciesId: "leopard-seal",
  mainView: createSealView("Adult", ADULT),
  secondView: createSealView("Head and gape", GAPING_HEAD),
  thumbnailCrop: { left: 10, top: 140, size: 380 },
};

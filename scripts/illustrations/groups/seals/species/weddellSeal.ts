import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const MUZZLE_PATCHES = [
  { outline: "0,24 -26,2 -56,8 -68,36 -50,58 -18,56", fill: "#d6d2c6", opacity: 0.9, blur: 6 },
  { outline: "2,24 30,0 70,4 96,32 80,58 36,62 8,50", fill: "#dcd8cc", opacity: 0.9, blur: 7 },
  { outline: "-44,66 10,60 84,68 60,102 -14,102", fill: "#cfcbc0", opacity: 0.85, blur: 8 },
  { outline: "46,-84 72,-106 112,-96 84,-86", fill: "#dcd8cc", opacity: 0.65, blur: 6 },
  { outline: "-60,-88 -40,-106 -18,-88 -38,-88", fill: "#dcd8cc", opacity: 0.65, blur: 6 },
];

const HEAD: SealHead = {
  contour: "-44,160 -54,100 -60,66 -73,36 -72,4 -79,-36 -72,-84 -42,-130 20,-160 100,-166 186,-146",
  patches: [
    { outline: "-90,-40 -50,-150 100,-190 220,-120 200,10 110,10 0,-10", fill: "#565c65", blur: 18 },
    ...MUZZLE_PATCHES,
  ],
  hollows: ["44,-50 54,-16 98,4", "-26,-52 -36,-18 -62,-2", "-40,104 30,122 120,96 180,30"],
  ridges: ["2,-28 6,-70 20,-130", "100,-10 140,-14 170,-44"],
  creases: ["-44,140 50,166 160,126 224,30"],
  eyes: [
    { center: "86,-54", radiusX: 25, radiusY: 25, angle: 10 },
    { center: "-47,-58", radiusX: -17, radiusY: 24, angle: -6 },
  ],
  nosePad: "-29,-16 -2,-23 30,-16 26,4 1,25! -23,4",
  nostrils: ["-22,-13 -11,-2 -4,16", "23,-13 12,-2 5,16"],
  lips: ["1,18 1,34 1,50", "3,42 -20,58 -56,56", "-1,42 30,62 72,61 106,42"],
  whiskers: [
    { topRow: "30,18 70,14", bottomRow: "24,48 76,48", angles: [-6, 36], length: 90, color: "#efe9da" },
    { topRow: "-24,18 -52,14", bottomRow: "-18,46 -54,46", angles: [186, 146], length: 74, color: "#8b867c" },
  ],
};

const ADULT: Seal = {
  head: HEAD,
  headPose: { nose: "122,384", angle: -6, scale: 0.54 },
  trunk:
    "280,308 370,300 490,286 620,300 750,356 860,440 940,498 1004,520 1004,572 930,592 800,618 620,630 440,626 290,602 186,556 130,508",
  spine: "110,370 240,420 480,450 760,490 1000,546",
  coat: "#8f9291",
  gloss: 0.13,
  patches: [
    {
      outline: "190,250! 220,400 340,450 520,470 720,500 880,540 1040,570! 1040,250!",
      fill: "#484f59",
      blur: 22,
    },
    { outline: "130,480 260,540 520,580 820,590 600,660 200,620", fill: "#bdbbb0", opacity: 0.8, blur: 14 },
  ],
  spots: [
    {
      region: "170,490 290,420 520,400 760,450 950,550 780,606 440,614 260,580",
      count: 230,
      radius: 12,
      fill: "#dedbcf",
      opacity: 0.55,
      angle: 8,
    },
    {
      region: "260,340 500,310 720,370 940,520 700,500 280,460",
      count: 170,
      radius: 7,
      fill: "#c6c8c2",
      opacity: 0.45,
      angle: 12,
    },
    {
      region: "140,480 300,470 600,480 940,560 760,612 320,600",
      count: 170,
      radius: 9,
      fill: "#4a5058",
      opacity: 0.6,
      angle: 8,
    },
  ],
  scratches: [
    {
      region: "260,420 520,380 780,450 900,550 600,590 280,560",
      count: 150,
      angle: 8,
      length: 26,
      colors: ["#d3d1c6", "#484f59"],
      opacity: 0.32,
      width: 7,
    },
  ],
  ridges: ["340,340 500,326 680,366"],
  creases: ["272,320 282,420 210,520", "920,496 930,540 916,588"],
  tail: {
    outline: "964,508! 1012,510 1048,520 1016,532 964,532!",
    fill: "#484f59",
    fadeAxis: "968,520 1004,520",
  },
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(990 532) rotate(-17) scale(.74 .64)",
      colors: ["#3d434c", "#272b31"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(1000 547) rotate(6) scale(.75 .82)",
      colors: ["#535a62", "#30343b"],
    },
    {
      kind: "trueFore",
      transform: "translate(350 520) rotate(36) scale(.76 .78)",
      colors: ["#70767b", "#363b43"],
    },
  ],
  ground: { surface: "ice", level: 622, contactLine: "170,570 320,612 600,630 900,604 1130,596" },
};

const PUP: Seal = {
  head: { ...HEAD, patches: MUZZLE_PATCHES },
  headPose: { nose: "180,370", angle: 7, scale: 0.98 },
  trunk: "450,312 540,350 660,376 790,440 890,506 950,530 950,590 860,610 700,630 520,636 340,626 200,590",
  spine: "170,340 330,420 540,490 760,520 950,560",
  coat: { axis: "560,330 520,640", colors: ["#8d8474", "#b0a692", "#d2cab6"] },
  manes: [
    {
      region: "360,250 520,346 780,440 930,560 700,628 300,616 170,540 340,480",
      tuftCount: 1500,
      hairLength: 18,
      colors: ["#6f675a", "#e2dac6", "#b8ae99"],
    },
  ],
  creases: ["462,334 466,450 390,560", "790,476 798,536 782,600"],
  farFlippers: [
    {
      kind: "trueHind",
      transform: "translate(936 544) rotate(-17) scale(1 .8)",
      colors: ["#7b7365", "#4f4a44"],
    },
  ],
  nearFlippers: [
    {
      kind: "trueHind",
      transform: "translate(946 561) rotate(4) scale(1 .96)",
      colors: ["#9b927f", "#5b554d"],
    },
    { kind: "trueFore", transform: "translate(450 554) rotate(28) scale(1)", colors: ["#b0a692", "#665f55"] },
  ],
  ground: { surface: "ice", level: 630, contactLine: "170,592 340,628 600,636 900,610 1130,614" },
};

export const weddellSeal: SpeciesIllustration = {
  speciesId: "weddell-seal",
  mainView: createSealView("Adult", ADULT),
  secondView: createSealView("Pup", PUP),
  thumbnailCrop: { left: 20, top: 230, size: 320 },
};

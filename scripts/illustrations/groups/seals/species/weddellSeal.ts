import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const MUZZLE_PATCHES = [
  { outline: "-6,22 -26,6 -48,14 -48,44 -22,54", fill: "#c2bfb5", opacity: 0.7, blur: 7 },
  { outline: "0,24 32,4 78,8 112,32 84,56 30,58 4,46", fill: "#cbc8bd", opacity: 0.75, blur: 11 },
  { outline: "-26,64 30,66 116,58 170,110 110,160 0,108", fill: "#bdbbb0", opacity: 0.7, blur: 14 },
  { outline: "62,-68 86,-88 124,-82 96,-72", fill: "#dcd8cc", opacity: 0.4, blur: 7 },
];

const HEAD: SealHead = {
  contour:
    "96,176 50,126 4,100 -18,78 -22,60! -40,46 -44,18 -32,-12 -16,-36 -10,-68 14,-104 64,-132 136,-142 210,-128 268,-104",
  patches: [
    { outline: "-40,-20 -20,-140 130,-190 320,-130 300,30 160,10 40,-8", fill: "#4d545e", blur: 18 },
    ...MUZZLE_PATCHES,
  ],
  hollows: ["60,-42 70,-12 120,8", "10,104 100,116 190,84 236,20"],
  ridges: ["6,-28 32,-62 66,-108", "124,0 166,-6 200,-34"],
  eyes: [
    { center: "104,-44", radiusX: 26, radiusY: 22, angle: 4 },
    { center: "0,-56", radiusX: -9, radiusY: 18, angle: 14 },
  ],
  nosePad: "-27,-10 -4,-18 26,-13 19,4 -6,19! -23,5",
  nostrils: ["-23,-9 -15,0 -10,13", "19,-10 7,-1 -1,13"],
  lips: ["-6,16 -7,32 -6,48", "-5,44 -18,56 -34,53", "-7,44 24,59 70,60 106,52 124,41"],
  whiskers: [
    { topRow: "28,18 76,16", bottomRow: "20,46 82,48", angles: [4, 44], length: 76, color: "#ddd7c8" },
    { topRow: "-22,20 -38,16", bottomRow: "-18,44 -34,44", angles: [176, 136], length: 54, color: "#8b867c" },
  ],
};

const ADULT: Seal = {
  head: HEAD,
  headPose: { nose: "72,392", angle: 0, scale: 0.52 },
  trunk:
    "272,332 366,304 490,284 620,298 750,356 860,440 940,498 1004,520 1004,572 930,592 800,618 620,630 440,626 300,608 206,572 152,526",
  spine: "70,384 240,420 480,450 760,490 1000,546",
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
    {
      region: "130,460 200,400 220,350 290,350 280,480 180,520",
      count: 70,
      radius: 4.5,
      fill: "#d3d1c6",
      opacity: 0.4,
      angle: 30,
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
  creases: ["244,340 254,430 190,530", "920,496 930,540 916,588"],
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
  headPose: { nose: "130,380", angle: 4, scale: 0.9 },
  trunk: "446,336 540,352 660,376 790,440 890,506 950,530 950,590 860,610 700,630 520,636 350,626 246,594",
  spine: "130,360 330,420 540,490 760,520 950,560",
  coat: { axis: "560,330 520,640", colors: ["#8d8474", "#b0a692", "#d2cab6"] },
  manes: [
    {
      region: "340,290 520,352 780,440 930,560 700,628 300,616 220,540 340,480",
      tuftCount: 1500,
      hairLength: 18,
      colors: ["#6f675a", "#e2dac6", "#b8ae99"],
    },
  ],
  creases: ["420,336 426,450 350,560", "790,476 798,536 782,600"],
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
  ground: { surface: "ice", level: 630, contactLine: "230,596 340,628 600,636 900,610 1130,614" },
};

export const weddellSeal: SpeciesIllustration = {
  speciesId: "weddell-seal",
  mainView: createSealView("Adult", ADULT),
  secondView: createSealView("Pup", PUP),
  thumbnailCrop: { left: 10, top: 250, size: 310 },
};

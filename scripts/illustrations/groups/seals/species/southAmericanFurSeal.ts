import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour:
    "186,160 132,106 76,76 40,62 28,44! 11,33 1,14 -4,-6 8,-20 50,-25 92,-38 126,-66 176,-90 240,-98 304,-88",
  patches: [
    { outline: "0,-10 80,-36 170,-50 210,20 160,80 40,64", fill: "#3b3531", opacity: 0.7, blur: 16 },
    { outline: "16,20 50,2 98,12 106,40 54,44", fill: "#9b8468", opacity: 0.7, blur: 8 },
  ],
  hollows: ["74,-8 108,10 130,44", "120,90 190,90 236,46"],
  ridges: ["40,-16 92,-28 144,-60 204,-74", "134,16 174,14 210,-6"],
  eyes: [{ center: "130,-18", radiusX: 17, radiusY: 14, angle: -12 }],
  nosePad: "-6,-6 6,-21 28,-23 34,-10 22,5 8,17 -1,11",
  nostrils: ["1,4 12,-4 28,-9"],
  lips: ["17,38 50,48 92,50 128,57"],
  whiskers: [
    { topRow: "36,14 76,11", bottomRow: "36,37 86,40", angles: [20, 54], length: 140, color: "#e9dfc8" },
  ],
  earFlap: { transform: "translate(226 2) rotate(18) scale(1.1)", fill: "#75634f" },
};

const MALE: Seal = {
  head: HEAD,
  headPose: { nose: "290,66", angle: 42, scale: 0.72 },
  trunk:
    "536,250 584,346 670,430 790,500 890,580 944,664 948,730 900,770 780,778 650,772 520,756 410,716 326,636 284,526 284,420 302,326",
  spine: "290,66 380,160 410,290 410,440 480,580 680,620 840,660 920,760",
  coat: "#45403c",
  gloss: 0.09,
  patches: [
    {
      outline: "440,130 540,260 580,400 480,520 330,540 280,400 320,270 410,240",
      fill: "#615a52",
      opacity: 0.8,
      blur: 22,
    },
    { outline: "300,560 460,600 760,680 860,790 380,780", fill: "#6c4a30", opacity: 0.8, blur: 24 },
  ],
  manes: [
    {
      region: "460,130 540,260 620,390 520,520 340,600 286,500 304,290 420,240",
      tuftCount: 1100,
      hairLength: 28,
      colors: ["#272321", "#37322e", "#8e8373"],
    },
  ],
  hollows: ["630,430 606,520 556,586", "610,580 626,670 596,756", "830,600 766,668 770,764"],
  ridges: ["670,470 770,530 850,596", "330,380 320,470 346,560"],
  creases: ["420,270 480,262 520,226", "400,340 490,330 550,286", "660,630 668,696 650,760"],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(366 758) scale(-.94 .8) rotate(-3)",
      colors: ["#3a2c21", "#1b1818"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(490 780) scale(1.04 .98)", colors: ["#54412f", "#221e1e"] },
    {
      kind: "earedHind",
      transform: "translate(904 736) rotate(4) scale(.84 .6)",
      colors: ["#38312b", "#1b1818"],
    },
    {
      kind: "earedHind",
      transform: "translate(866 756) rotate(14) scale(.9 .76)",
      colors: ["#4a3b2e", "#252020"],
    },
  ],
  ground: { surface: "shingle", level: 786, contactLine: "320,770 600,780 980,768" },
};

export const southAmericanFurSeal: SpeciesIllustration = {
  speciesId: "south-american-fur-seal",
  mainView: createSealView("Adult male", MALE),
  thumbnailCrop: { left: 180, top: 0, size: 420 },
};

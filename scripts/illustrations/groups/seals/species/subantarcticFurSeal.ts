import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour:
    "124,160 94,110 58,82 32,68 22,48! 8,37 0,16 -2,-4 10,-18 38,-28 66,-44 94,-78 140,-110 210,-112 280,-78",
  patches: [
    { outline: "-20,-10 60,-54 116,-58 166,-30 188,30 210,130 150,220 0,120", fill: "#dcbd86", blur: 12 },
    { outline: "0,-10 50,-26 74,10 60,44 10,40", fill: "#a87b48", opacity: 0.55, blur: 9 },
  ],
  hollows: ["100,96 156,90 196,52"],
  ridges: ["110,18 146,16 176,0"],
  eyes: [{ center: "102,-18", radiusX: 18, radiusY: 17, angle: -4 }],
  nosePad: "-4,-4 8,-18 25,-22 30,-10 20,5 8,17 -1,13",
  nostrils: ["2,6 11,-2 24,-8"],
  lips: ["14,42 42,52 76,53 106,60"],
  whiskers: [
    { topRow: "30,16 62,13", bottomRow: "28,40 72,43", angles: [18, 62], length: 210, color: "#fffdf4" },
  ],
  earFlap: { transform: "translate(204 0) rotate(36) scale(.9)", fill: "#2b2421" },
};

const MALE: Seal = {
  head: HEAD,
  headPose: { nose: "214,166", angle: 2, scale: 0.78 },
  trunk:
    "490,180 536,270 606,356 706,424 806,496 886,584 926,670 922,734 872,770 760,778 640,772 520,756 410,720 326,646 280,546 274,450 292,366",
  spine: "214,166 340,160 400,260 390,420 460,570 660,610 820,660 900,760",
  coat: "#3b3532",
  gloss: 0.06,
  patches: [
    { outline: "260,260 370,240 430,350 460,480 420,620 300,680 220,500", fill: "#b47a3c", blur: 18 },
    { outline: "260,240 360,240 404,350 416,460 360,560 230,560", fill: "#e9c98e", blur: 13 },
    { outline: "380,660 560,660 780,700 820,790 400,780", fill: "#5d3d26", opacity: 0.8, blur: 22 },
  ],
  manes: [
    {
      region: "306,290 370,270 420,400 410,540 330,610 278,500",
      tuftCount: 420,
      hairLength: 22,
      colors: ["#f6e2b4", "#c08c4a"],
    },
    {
      region: "350,86 440,116 530,270 620,380 520,470 450,380 400,220",
      tuftCount: 600,
      hairLength: 24,
      colors: ["#1f1b19", "#756c63"],
    },
  ],
  crest: {
    region: "292,114 316,90 346,84 384,92 330,106",
    tuftCount: 220,
    hairLength: 24,
    colors: ["#241f1d", "#3b3532", "#3b3532", "#a59a8a"],
  },
  hollows: ["600,570 620,670 592,756", "810,600 750,668 756,764"],
  ridges: ["640,430 750,504 836,590"],
  creases: ["654,630 662,696 644,760"],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(366 760) scale(-.72 .76) rotate(-3)",
      colors: ["#33271e", "#1b1818"],
    },
    {
      kind: "earedHind",
      transform: "translate(890 740) rotate(6) scale(.7 .62)",
      colors: ["#2c2623", "#1b1818"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(480 780) scale(.76 1)", colors: ["#43352b", "#201d1d"] },
    {
      kind: "earedHind",
      transform: "translate(880 756) scale(-.66 .8) rotate(16)",
      colors: ["#3d322a", "#221e1e"],
    },
  ],
  ground: { surface: "shingle", level: 786, contactLine: "320,772 600,780 950,768" },
};

export const subantarcticFurSeal: SpeciesIllustration = {
  speciesId: "subantarctic-fur-seal",
  mainView: createSealView("Adult male", MALE),
  thumbnailCrop: { left: 140, top: 20, size: 430 },
};

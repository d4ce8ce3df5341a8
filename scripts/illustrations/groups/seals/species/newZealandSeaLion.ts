import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour:
    "180,170 122,122 66,98 32,84 20,58! 4,45 -4,18 -3,-8 12,-25 52,-33 94,-44 130,-70 180,-94 246,-102 316,-88",
  patches: [
    { outline: "8,26 44,0 96,10 110,48 50,56", fill: "#7e6c5a", opacity: 0.7, blur: 9 },
    { outline: "100,-40 150,-56 180,-16 140,10", fill: "#63544a", opacity: 0.7, blur: 10 },
  ],
  hollows: ["72,-10 108,10 128,52", "120,108 196,100 244,50"],
  ridges: ["40,-24 94,-34 144,-64 210,-80", "136,20 176,16 210,-4", "34,76 70,84 110,90"],
  eyes: [{ center: "134,-22", radiusX: 15, radiusY: 14 }],
  nosePad: "-5,-6 10,-25 34,-29 39,-14 24,4 6,18 -4,12",
  nostrils: ["2,4 14,-6 31,-13"],
  lips: ["10,51 44,62 92,62 134,70"],
  whiskers: [
    { topRow: "30,20 74,16", bottomRow: "28,48 84,51", angles: [24, 60], length: 120, color: "#e4dac4" },
  ],
  earFlap: { transform: "translate(230 0) rotate(30) scale(.7)", fill: "#54473d" },
};

const MALE: Seal = {
  head: HEAD,
  headPose: { nose: "74,204", angle: 0, scale: 0.72 },
  trunk:
    "384,184 470,256 570,318 700,366 830,432 936,524 992,620 994,696 940,722 850,690 720,690 560,690 420,664 306,590 240,490 218,400",
  spine: "74,204 220,220 310,330 400,480 640,520 860,570 970,700",
  coat: "#342c28",
  gloss: 0.08,
  patches: [
    { outline: "260,130 400,180 560,320 500,460 340,560 220,470 220,320 280,260", fill: "#4a3b31", blur: 20 },
  ],
  manes: [
    {
      region: "260,136 384,184 570,324 520,460 350,580 244,490 216,330 280,260",
      tuftCount: 1200,
      hairLength: 28,
      colors: ["#1a1513", "#281f1b", "#6d5a49"],
    },
  ],
  fringes: [
    {
      region: "290,134! 384,180 470,252 560,310! 464,260 378,190",
      tuftCount: 160,
      hairLength: 22,
      colors: ["#3c312a", "#54463b"],
    },
  ],
  hollows: ["590,360 570,460 510,530", "590,520 606,600 580,680", "880,520 826,590 850,684"],
  ridges: ["620,380 760,436 870,510", "920,570 890,620 900,680"],
  creases: [
    "222,390 310,400 400,300",
    "250,490 360,490 470,370",
    "650,540 660,620 640,680",
    "710,560 716,620 700,680",
  ],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(330 716) scale(-.92 .9) rotate(-8)",
      colors: ["#26201d", "#191616"],
    },
    {
      kind: "earedHind",
      transform: "translate(966 700) rotate(10) scale(.72 .62)",
      colors: ["#26201d", "#191616"],
    },
  ],
  nearFlippers: [
    {
      kind: "earedFore",
      transform: "translate(466 738) scale(.98 1.04) rotate(-4)",
      colors: ["#372e29", "#1f1c1c"],
    },
    {
      kind: "earedHind",
      transform: "translate(950 718) scale(-.76 .82) rotate(11)",
      colors: ["#302824", "#1f1c1c"],
    },
  ],
  ground: { surface: "shingle", level: 742, contactLine: "300,726 620,728 1010,724" },
};

export const newZealandSeaLion: SpeciesIllustration = {
  speciesId: "new-zealand-sea-lion",
  mainView: createSealView("Adult male", MALE),
  thumbnailCrop: { left: 10, top: 30, size: 420 },
};

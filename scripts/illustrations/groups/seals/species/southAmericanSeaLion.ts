import type { SpeciesIllustration } from "../../../types";
import type { SealHead } from "../template/head";
import { createSealView, type Seal } from "../template/seal";

const HEAD: SealHead = {
  contour:
    "110,200 84,144 46,116 20,96 14,66! 0,50 -7,18 -6,-14 8,-34 44,-34 80,-38 114,-66 160,-108 230,-128 310,-108",
  patches: [
    { outline: "-20,-30 80,-44 150,-50 180,30 130,110 10,110", fill: "#46311f", opacity: 0.9, blur: 16 },
    { outline: "6,30 40,4 86,16 96,52 40,60", fill: "#94744e", opacity: 0.7, blur: 8 },
  ],
  hollows: ["62,-14 98,10 118,56", "90,130 170,120 220,60"],
  ridges: ["40,-24 84,-28 130,-60", "124,20 160,16 190,-4", "26,86 60,96 100,100"],
  eyes: [{ center: "118,-18", radiusX: 14, radiusY: 13, angle: -10 }],
  nosePad: "-8,-10 6,-34 32,-35 38,-20 22,0 4,14 -7,8",
  nostrils: ["0,0 12,-12 30,-20"],
  lips: ["6,58 40,70 88,70 128,80"],
  whiskers: [
    { topRow: "26,22 68,18", bottomRow: "24,54 80,57", angles: [26, 60], length: 130, color: "#e6d5b0" },
  ],
  earFlap: { transform: "translate(204 10) rotate(26) scale(.66)", fill: "#4d3622" },
};

const MALE: Seal = {
  head: HEAD,
  headPose: { nose: "190,104", angle: 22, scale: 0.88 },
  trunk:
    "560,196 626,290 690,384 770,450 860,516 940,596 986,676 988,734 936,770 800,778 660,772 520,756 380,720 272,640 208,530 190,410",
  spine: "190,110 330,150 380,270 380,420 450,570 680,610 860,660 960,760",
  coat: "#4a3424",
  gloss: 0.06,
  patches: [
    {
      outline: "340,40 500,90 680,360 620,480 480,590 300,650 170,520 190,290 330,240",
      fill: "#86592e",
      blur: 30,
    },
  ],
  manes: [
    {
      region: "350,70 480,116 620,280 680,390 600,490 460,590 290,630 196,500 208,300 330,264 380,180",
      tuftCount: 1900,
      hairLength: 34,
      colors: ["#4f3219", "#6f4620", "#a2743f", "#b98e56"],
    },
    {
      region: "640,320 730,420 640,540 480,650 300,690 240,590 440,560 580,460",
      tuftCount: 700,
      hairLength: 30,
      colors: ["#3d2a1b", "#4f3219", "#77502a"],
    },
    {
      region: "320,80 380,70 410,180 360,280 230,320 230,280 330,240 360,160",
      tuftCount: 380,
      hairLength: 16,
      colors: ["#46311f", "#5f4023", "#86592e"],
    },
  ],
  fringes: [
    {
      region: "370,66! 480,114 560,192 626,286 680,370! 612,290 548,200 470,126",
      tuftCount: 260,
      hairLength: 32,
      colors: ["#7d5226", "#a06e35"],
    },
    {
      region: "212,290! 188,410 204,530 262,630! 218,526 202,410",
      tuftCount: 170,
      hairLength: 34,
      colors: ["#5d3c1d", "#8a5c2b"],
    },
  ],
  hollows: [
    "696,420 630,530 510,610",
    "620,590 636,680 606,756",
    "870,600 800,670 800,764",
    "220,330 340,350 470,260",
    "220,470 370,500 550,390",
  ],
  ridges: ["720,470 800,524 880,596", "230,400 360,424 510,320"],
  creases: ["680,620 690,690 670,756", "730,640 736,700 720,760"],
  farFlippers: [
    {
      kind: "earedFarFore",
      transform: "translate(326 756) scale(-.92 .8) rotate(-4)",
      colors: ["#38271a", "#211a16"],
    },
    {
      kind: "earedHind",
      transform: "translate(950 740) rotate(6) scale(.74 .64)",
      colors: ["#38271a", "#211a16"],
    },
  ],
  nearFlippers: [
    { kind: "earedFore", transform: "translate(450 782) scale(1.02 .92)", colors: ["#4f3824", "#2a211b"] },
    {
      kind: "earedHind",
      transform: "translate(944 754) scale(-.74 .82) rotate(14)",
      colors: ["#453020", "#2a211b"],
    },
  ],
  ground: { surface: "shingle", level: 786, contactLine: "280,770 600,780 1000,768" },
};

export const southAmericanSeaLion: SpeciesIllustration = {
  speciesId: "south-american-sea-lion",
  mainView: createSealView("Adult male", MALE),
  thumbnailCrop: { left: 90, top: -20, size: 500 },
};

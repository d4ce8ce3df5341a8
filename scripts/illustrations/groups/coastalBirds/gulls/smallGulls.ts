import { WHITE_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";
import { WHITE_BODY, WHITE_FEATHER } from "../anatomy/whitePlumage";

export const dolphinGull: StandingBird = {
  speciesId: "dolphin-gull",
  caption: "Breeding adult",
  head: {
    crown: "-52,2! -36,-16 -6,-33 34,-38 74,-23 102,12 118,58",
    throat: "-50,47! -34,62 -30,88",
    bill: {
      upperMandible: "-50,0! -76,6 -100,10 -120,24 -127,48! -116,39 -92,34 -54,31 -22,32! -46,23 -56,12",
      lowerMandible: "-22,32! -54,29 -92,32 -121,40! -113,50 -100,55! -82,48 -48,48! -47,39",
      nostril: "-72,19 -82,20 -93,23",
      fill: { axis: "-40,20 -126,40", colors: ["#b01c24", "#d32b28"] },
    },
    eye: { radius: 9, irisColor: "#f1ecc8", ringColor: "#d02a28" },
  },
  shape: {
    head: { origin: "270,196", scale: 1.1, angle: 3 },
    back: "424,304 480,326 580,346 720,394 850,456 930,486",
    belly: "218,352 226,424 268,504 340,566 440,606 540,614 660,592 790,552 930,518",
    wing: {
      upperEdge: "420,300 490,318 590,336 720,378 820,420 884,452",
      lowerEdge: "345,460 410,516 520,544 650,540 780,512 880,480",
      primaryTips: "910,450 990,456 1072,462",
    },
    tail: { bases: "830,474 830,520", tips: "996,494 988,524", count: 4, width: 28 },
    legs: {
      near: "540,590 562,646 556,756",
      far: "460,580 456,640 422,742",
      width: 20,
      foot: "webbed",
      footScale: 0.98,
    },
  },
  body: {
    fill: { axis: "300,160 760,640", colors: ["#c3c7cd", "#b9bec6", "#dddfe2"] },
    texture: WHITE_TEXTURE,
  },
  wing: {
    base: { fill: "#383d47", fringe: { color: "#484e59", width: 1.6 } },
    frontBlur: 2,
    secondaries: { tip: { color: "#ffffff", length: 44 } },
    tertials: { tip: { color: "#ffffff", length: 26 } },
    patches: [{ region: "78,4! 91,14 98,44 99,74 88,96 62,100! 82,84 88,58 85,28", style: WHITE_FEATHER }],
    primaries: { fill: "#17181c", tip: { color: "#ffffff", length: 13 } },
  },
  tail: WHITE_FEATHER,
  legColor: "#d03228",
};

export const brownHoodedGull: StandingBird = {
  speciesId: "brown-hooded-gull",
  caption: "Breeding adult",
  head: {
    crown: "-52,8! -38,-14 -10,-33 28,-38 66,-24 91,10 102,60",
    throat: "-50,37! -30,54 -20,88",
    bill: {
      upperMandible: "-50,6! -80,14 -108,20 -127,30 -136,44! -112,35 -60,28 -24,28! -48,21 -56,14",
      lowerMandible: "-24,28! -60,26 -112,33 -132,42! -108,46! -84,41 -48,39! -48,33",
      nostril: "-72,21 -83,22 -95,26",
      fill: "#9c1c26",
    },
    eye: { radius: 9, irisColor: "#2e1a12", ringColor: "#8c2622" },
    marks: [
      {
        outline: "-70,0! -30,-60! 48,-50! 56,-6 42,42 10,76 -26,92! -70,60!",
        fill: { axis: "-50,0 56,30", colors: ["#654636", "#503629", "#2d1e19"] },
        roughness: 4,
      },
      { path: "-3,-12 7,-12 14,-3", fill: "#fff", width: 5 },
      { path: "-2,12 8,11 14,3", fill: "#fff", width: 4.5 },
    ],
  },
  shape: {
    head: { origin: "280,140", scale: 1.06, angle: -3 },
    back: "396,264 446,312 560,342 700,386 830,436 920,462",
    belly: "252,296 240,366 262,444 330,514 430,556 530,566 650,548 790,516 920,492",
    wing: {
      upperEdge: "412,284 470,314 570,334 700,370 800,404 870,430",
      lowerEdge: "345,430 410,482 520,506 650,502 770,480 866,456",
      primaryTips: "905,426 1010,424 1116,420",
    },
    tail: { bases: "820,450 820,492", tips: "990,468 984,496", count: 4, width: 26 },
    legs: {
      near: "520,540 538,614 528,730",
      far: "466,540 474,606 452,716",
      width: 15,
      foot: "webbed",
      footScale: 0.88,
    },
  },
  body: {
    ...WHITE_BODY,
    marks: [
      { outline: "240,340 330,360 460,500 640,540 420,580 250,480", fill: "#f7d5d0", opacity: 0.6, blur: 26 },
    ],
  },
  wing: {
    base: { fill: "#c1c9d2", fringe: { color: "#d0d6dd", width: 2 }, relief: 0.3 },
    frontBlur: 4,
    tertials: { tip: { color: "#eef1f4", length: 9 } },
    primaries: {
      fill: ["#c9d0d8", "#c9d0d8", "#dfe3e8", "#f4f5f6", "#fff"],
      tip: { color: "#3a3b40", length: 5 },
      relief: 0.7,
    },
  },
  tail: WHITE_FEATHER,
  legColor: "#a8282a",
};

import type { Bill } from "../anatomy/body";
import { BROWN_TEXTURE, type Texture } from "../anatomy/texture";
import type { Figure, StandingBird } from "../anatomy/standingBird";
import { WHITE_FEATHER } from "../anatomy/whitePlumage";

const GREY_TEXTURE: Texture = { colors: ["#e4e4e2", "#5f5c5a"], opacity: 0.2 };

const BILL: Bill = {
  upperMandible: "-54,-2! -84,20 -120,40 -150,49 -158,68! -138,66 -90,60 -36,54! -46,28",
  lowerMandible: "-36,53! -90,57 -148,65! -136,73 -88,71 -42,70!",
  nostril: "-80,31 -88,33 -98,40",
  fill: { axis: "-40,20 -150,60", colors: ["#ee9420", "#f2a82c"] },
  marks: [{ center: "-153,58", radiusX: 13, radiusY: 9, angle: 50, fill: "#22201f" }],
};

const FALKLAND_FLANK = "180,380! 300,376 420,330! 940,400! 930,510 780,586 560,622 330,620 190,560";

const FALKLAND_MALE: Figure = {
  head: {
    crown: "-56,0! -34,-23 2,-37 48,-34 88,-8 108,36 114,90",
    throat: "-44,68! -14,78 2,96 -2,124",
    bill: BILL,
    eye: { radius: 9, irisColor: "#2c1a10", ringColor: "#fff" },
    marks: [
      { outline: "-44,14 0,8 56,30 40,66 -30,66", fill: "#a8988a", opacity: 0.6, blur: 11 },
      { outline: "-40,-16 10,-44 76,-26 50,-12", fill: "#a9a9ac", opacity: 0.7, blur: 7 },
      { path: "6,0 44,6 80,40", fill: "#fff", width: 10, blur: 1.5 },
    ],
  },
  shape: {
    head: { origin: "270,176", scale: 0.98, angle: 4 },
    back: "388,326 440,356 540,350 670,366 800,420 900,470 980,482",
    belly: "226,358 206,440 232,536 320,622 450,672 590,684 730,656 860,596 986,524",
    wing: {
      upperEdge: "430,350 530,342 640,352 740,384 820,432",
      lowerEdge: "390,456 470,500 590,516 720,504 814,470",
      primaryTips: "826,444 850,448 876,452",
    },
    tail: { bases: "900,490 910,530", tips: "1050,428 1046,466 1016,506", count: 6, width: 26 },
    legs: {
      near: "630,650 646,706 630,776",
      far: "530,650 534,698 508,762",
      width: 29,
      foot: "webbed",
      footScale: 1.3,
    },
  },
  body: {
    fill: "#e7e5e0",
    texture: GREY_TEXTURE,
    marks: [
      {
        outline: "180,370! 300,366 420,320! 1000,380! 980,500 800,560 560,610 330,620 190,560",
        fill: "#7b7572",
        blur: 12,
      },
      {
        region: FALKLAND_FLANK,
        feather: { fill: ["#77767b", "#8a8a90", "#9c9da3", "#98979b", "#735e52"], relief: 0.25 },
        lengthRange: [42, 104],
      },
    ],
  },
  wing: {
    base: { fill: "#838288", fringe: { color: "#6e625c", width: 3 } },
    secondaries: { ...WHITE_FEATHER, fringe: undefined },
    primaries: { fill: "#47423f" },
    patches: [{ region: "50,98! 66,85 79,66! 88,84! 72,99", style: WHITE_FEATHER }],
  },
  tail: { fill: "#66625f", vane: "attenuated" },
  legColor: "#efa628",
};

const FALKLAND_FEMALE: Figure = {
  ...FALKLAND_MALE,
  head: {
    ...FALKLAND_MALE.head,
    bill: { ...BILL, fill: { axis: "-40,20 -150,60", colors: ["#96964a", "#666e48"] } },
    marks: [
      { center: "0,0", radiusX: 13, fill: "#f4f0e8" },
      { path: "6,0 46,8 80,48", fill: "#f4f0e8", width: 8, blur: 1 },
    ],
  },
  shape: { ...FALKLAND_MALE.shape, head: { origin: "258,200", scale: 0.96, angle: -4 } },
  body: {
    fill: "#58402f",
    texture: BROWN_TEXTURE,
    marks: [
      { outline: "340,630 700,560 1000,510 960,680 500,740", fill: "#eeeae2", blur: 10 },
      {
        region: FALKLAND_FLANK,
        feather: { fill: ["#6c6462", "#7c7674", "#8b8584", "#6c4630"], relief: 0.25 },
        lengthRange: [42, 104],
      },
    ],
  },
  wing: { ...FALKLAND_MALE.wing, base: { fill: "#756f70", fringe: { color: "#64493a", width: 4 } } },
};

export const falklandSteamerDuck: StandingBird = {
  ...FALKLAND_MALE,
  speciesId: "falkland-steamer-duck",
  caption: "Male (front) and female",
  mate: { figure: FALKLAND_FEMALE, placement: { origin: "620,-230", scale: 0.78 } },
};

export const fuegianSteamerDuck: StandingBird = {
  speciesId: "fuegian-steamer-duck",
  caption: "Adult male",
  head: {
    crown: "-54,-8! -30,-26 6,-36 54,-33 98,-6 122,38 132,88",
    throat: "-44,68! -20,80 -8,98 -14,122",
    bill: {
      ...BILL,
      upperMandible: "-52,-10! -84,11 -118,35 -148,46 -158,68! -138,66 -90,60 -34,54! -44,24",
      fill: "#f08a1c",
    },
    eye: { radius: 8.5, irisColor: "#2c1a10", ringColor: "#eee" },
    marks: [
      { outline: "-50,-10 10,-46 90,-20 40,-6", fill: "#e4e5e6", opacity: 0.7, blur: 9 },
      { path: "6,0 40,6 72,32", fill: "#f4f4f4", width: 8, opacity: 0.8, blur: 2 },
      { outline: "-40,66 0,70 10,100 -30,100", fill: "#a98a72", opacity: 0.6, blur: 7 },
    ],
  },
  shape: {
    head: { origin: "262,200", scale: 1.06, angle: 0 },
    back: "420,332 470,340 570,328 700,350 820,416 910,482 984,508",
    belly: "214,390 198,472 230,570 322,654 450,702 600,712 740,682 870,618 986,550",
    wing: {
      upperEdge: "450,338 540,322 630,326 710,348 780,394",
      lowerEdge: "416,440 484,478 584,490 690,474 772,432",
      primaryTips: "780,408 800,414 822,422",
    },
    tail: { bases: "904,510 910,554", tips: "1044,456 1042,494 1014,532", count: 6, width: 26 },
    legs: {
      near: "640,680 660,730 652,792",
      far: "530,680 528,722 494,780",
      width: 33,
      foot: "webbed",
      footScale: 1.4,
    },
  },
  body: {
    fill: "#bcbfc3",
    texture: GREY_TEXTURE,
    marks: [
      { outline: "340,640 700,560 1000,520 960,680 500,760", fill: "#f8f7f3", blur: 10 },
      {
        region: "170,410! 300,390 440,310! 800,330 1030,490! 950,545 780,610 560,650 330,650 180,580",
        feather: { fill: ["#80858d", "#8d929a", "#9da2aa", "#a2a7af", "#7c8087"], relief: 0.25 },
        lengthRange: [44, 112],
      },
    ],
  },
  wing: {
    base: { fill: "#898e96", fringe: { color: "#6d7178", width: 2.5 } },
    secondaries: { ...WHITE_FEATHER, fringe: undefined },
    primaries: { fill: "#53565c" },
    patches: [{ region: "50,98! 66,85 79,66! 88,84! 72,99", style: WHITE_FEATHER }],
  },
  tail: { fill: "#6e7279", vane: "attenuated" },
  legColor: "#f0a020",
};

import type { Bill } from "../anatomy/body";
import { buildCrest } from "../anatomy/crest";
import type { FeatherStyle } from "../anatomy/feather";
import { BROWN_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";

const BILL: Bill = {
  upperMandible: "-52,4! -80,28 -116,50 -146,61 -152,74! -130,74 -88,62 -40,52! -43,28",
  lowerMandible: "-40,51! -88,59 -142,73! -126,79 -86,70 -44,64!",
  nostril: "-72,33 -79,36 -87,43",
  fill: "#2f3136",
};

const PINTAIL_FEATHER = {
  fill: "#46321f",
  fringe: { color: "#a07e52", width: 3.2 },
  vane: "pointed",
} satisfies FeatherStyle;

export const southGeorgiaPintail: StandingBird = {
  speciesId: "south-georgia-pintail",
  caption: "Adult",
  head: {
    crown: "-54,6! -36,-22 -2,-41 42,-40 80,-14 98,30 100,84",
    throat: "-46,62! -14,70 6,88 4,118",
    bill: {
      ...BILL,
      fill: { axis: "-112,50 -138,66", colors: ["#f2cc30", "#9fb0b0"] },
      marks: [
        { path: "-42,-4 -82,28 -120,50 -156,66", fill: "#1f1d1c", width: 13 },
        { center: "-150,68", radiusX: 9, fill: "#1f1d1c" },
      ],
    },
    eye: { radius: 9, irisColor: "#2e1a0e", ringColor: "#bfa37c" },
    marks: [
      { outline: "-50,-4 -10,-52 76,-36 86,4 20,-10", fill: "#6c4426", opacity: 0.85, blur: 9 },
      {
        pattern: "streaks",
        region: "-50,4 0,-42 80,-20 104,120 10,130 10,70 -36,50",
        fill: "#33220f",
        size: 10,
        spacing: 5.5,
        opacity: 0.75,
      },
    ],
  },
  shape: {
    head: { origin: "280,180", scale: 1, angle: 7 },
    back: "374,330 424,366 530,360 660,374 790,422 890,466 970,482",
    belly: "236,356 216,436 242,524 324,596 440,636 570,644 710,620 850,570 972,520",
    wing: {
      upperEdge: "416,360 520,352 650,364 770,402 880,462",
      lowerEdge: "390,452 470,492 600,510 750,510 872,488",
      primaryTips: "880,458 916,458 954,456",
    },
    tail: { bases: "890,478 890,526", tips: "1110,470 1064,496 1020,518", count: 6, width: 26 },
    legs: {
      near: "590,620 608,672 594,748",
      far: "510,610 514,664 490,734",
      width: 20,
      foot: "webbed",
      footScale: 1.05,
    },
  },
  body: {
    fill: "#9d7c54",
    texture: BROWN_TEXTURE,
    shade: 0.5,
    marks: [
      {
        pattern: "spots",
        region: "240,330 400,330 430,480 440,640 280,590 200,450",
        fill: "#3e2916",
        size: 16,
        spacing: 14,
      },
      {
        region: "370,370 700,380 990,460! 990,540! 700,650 420,650 350,520",
        feather: { ...PINTAIL_FEATHER, fill: "#573e27", relief: 0.3 },
        lengthRange: [52, 104],
      },
    ],
  },
  wing: {
    base: PINTAIL_FEATHER,
    secondaries: { fill: "#161a18", fringe: undefined, tip: { color: "#e8d8b4", length: 9 } },
    primaries: { fill: "#3b2e23", fringe: { color: "#6d5840", width: 1 } },
  },
  tail: { ...PINTAIL_FEATHER, fringe: { color: "#b08d5e", width: 2 }, vane: "attenuated" },
  overlays: [{ path: "630,510 730,513 820,499", fill: "#e8d8b4", width: 6 }],
  legColor: "#767a68",
  ground: "grass",
};

export const crestedDuck: StandingBird = {
  speciesId: "crested-duck",
  caption: "Adult",
  head: {
    crown: "-54,6! -36,-21 -2,-38 44,-37 84,-12 102,30 102,84",
    throat: "-46,62! -14,70 8,88 8,118",
    bill: BILL,
    eye: { radius: 9.5, irisColor: "#dc3820", ringColor: "#3a2c24" },
    marks: [
      { outline: "-44,-4 -14,-50 70,-44 108,14 70,12 26,24 -14,20", fill: "#4a3a30", opacity: 0.95, blur: 7 },
    ],
    ornaments: [
      ...buildCrest("44,-32 66,-16 80,10", "140,22 142,52 116,70", "#6d5c4c"),
      ...buildCrest("40,-32 60,-20 72,0", "130,10 146,42 124,60", "#4a3a30"),
    ],
  },
  shape: {
    head: { origin: "240,196", scale: 0.92, angle: 6 },
    back: "332,338 384,374 490,368 630,380 770,424 880,466 964,484",
    belly: "206,362 186,440 212,522 294,588 410,624 550,632 690,610 836,566 964,522",
    wing: {
      upperEdge: "376,368 486,360 620,370 750,406 866,464",
      lowerEdge: "350,456 436,496 570,514 730,514 858,492",
      primaryTips: "872,460 916,460 960,458",
    },
    tail: { bases: "884,480 884,528", tips: "1150,486 1090,508 1030,526", count: 6, width: 28 },
    legs: {
      near: "560,610 582,660 578,738",
      far: "480,600 478,652 446,724",
      width: 20,
      foot: "webbed",
      footScale: 1.05,
    },
  },
  body: {
    fill: { axis: "260,290 290,400", colors: ["#cbc1b0", "#a08c74"] },
    texture: BROWN_TEXTURE,
    marks: [
      {
        pattern: "spots",
        region: "200,380 360,370 400,620 260,580 176,460",
        fill: "#7a5638",
        size: 18,
        spacing: 15,
        opacity: 0.45,
      },
      {
        region: "340,390 700,390 900,450 880,570 680,640 400,640 330,520",
        feather: { fill: ["#6c5a49", "#75634f", "#806d59", "#ad9b82"], relief: 0.12, vane: "pointed" },
        lengthRange: [60, 112],
      },
      { outline: "850,520 990,480 990,550 830,600", fill: "#28231f", blur: 12 },
    ],
  },
  wing: {
    base: { fill: "#5e4e40", fringe: { color: "#94826b", width: 3 }, vane: "pointed" },
    secondaries: { fill: "#1c1a1c", fringe: undefined, tip: { color: "#f4f0e8", length: 7 } },
    primaries: { fill: "#382f29", fringe: { color: "#5d5044", width: 1 } },
    patches: [{ region: "52,95! 64,85 76,74! 78,86! 66,94", style: { fill: "#86504a", relief: 0.3 } }],
  },
  tail: { fill: "#2b2623", fringe: { color: "#4a423b", width: 1 }, vane: "attenuated" },
  legColor: "#47484c",
};

export const campbellTeal: StandingBird = {
  speciesId: "campbell-teal",
  caption: "Breeding male",
  head: {
    crown: "-54,6! -38,-23 -4,-43 40,-43 80,-17 102,28 108,78",
    throat: "-46,62! -18,70 -4,86 -8,108",
    bill: {
      ...BILL,
      upperMandible: "-52,4! -76,27 -106,47 -130,57 -136,70! -118,70 -84,61 -40,52! -43,28",
      lowerMandible: "-40,51! -84,58 -128,69! -114,75 -82,69 -44,64!",
      fill: "#383e46",
    },
    eye: { radius: 9, irisColor: "#24160e", ringColor: "#fff" },
    marks: [
      { outline: "-60,0 -10,-56 90,-36 116,80 20,100 -50,66", fill: "#33281f", blur: 9 },
      { outline: "14,-14 60,-30 100,20 100,76 56,40", fill: "#234a3a", opacity: 0.7, blur: 10 },
      { center: "0,0", radiusX: 12.5, radiusY: 11.5, fill: "#f6f3ea" },
    ],
  },
  shape: {
    head: { origin: "300,196", scale: 1.14, angle: 4 },
    back: "430,336 480,356 570,356 680,384 780,444 860,504 930,536",
    belly: "252,374 238,456 268,546 346,618 450,660 570,670 700,650 820,612 926,576",
    wing: {
      upperEdge: "464,348 560,346 650,364 730,402 794,460",
      lowerEdge: "430,450 496,494 596,514 700,512 784,492",
      primaryTips: "794,472 814,480 836,490",
    },
    tail: { bases: "856,526 850,576", tips: "1030,556 1010,580 976,596", count: 6, width: 24 },
    legs: {
      near: "590,640 610,698 598,772",
      far: "506,640 506,690 478,758",
      width: 22,
      foot: "webbed",
      footScale: 1.12,
    },
  },
  body: {
    fill: { axis: "300,440 560,520", colors: ["#653d26", "#54402e"] },
    texture: BROWN_TEXTURE,
    shade: 0.5,
    marks: [
      {
        pattern: "spots",
        region: "260,360 420,350 440,640 300,600 226,470",
        fill: "#26180f",
        size: 15,
        spacing: 17,
        opacity: 0.75,
      },
      {
        region: "420,400 700,390 880,510 800,630 600,690 420,660 390,530",
        feather: { fill: "#4a3828", fringe: { color: "#6c533a", width: 3 }, relief: 0.3 },
        lengthRange: [54, 92],
      },
      {
        pattern: "bars",
        region: "450,500 790,510 760,620 500,640",
        fill: "#9a8060",
        size: 14,
        spacing: 7,
        opacity: 0.4,
      },
      { outline: "800,550 830,540 836,590 800,606", fill: "#cdbb9c", opacity: 0.6, blur: 7 },
      { outline: "846,520 950,520 950,600 846,614", fill: "#211a15", blur: 7 },
    ],
  },
  wing: {
    base: { fill: "#352d22", fringe: { color: "#5f4b34", width: 2.4 } },
    primaries: { fill: "#2a221b" },
  },
  tail: { fill: "#30261d", fringe: { color: "#54432f", width: 1.2 }, vane: "attenuated" },
  legColor: "#5a524c",
  ground: "grass",
};

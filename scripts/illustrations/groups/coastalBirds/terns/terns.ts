import type { Head } from "../anatomy/body";
import { createFlightView, type FlyingShape } from "../anatomy/flyingBird";
import type { StandingBird } from "../anatomy/standingBird";
import { WHITE_BODY } from "../anatomy/whitePlumage";
import { buildBill, buildWingPlumage, CAP_COLOR, TERN_EYE, TERN_TAIL } from "./ternAnatomy";

const ANTARCTIC_HEAD: Head = {
  crown: "-54,7! -36,-13 -6,-31 34,-36 74,-22 102,12 120,56",
  throat: "-50,37! -30,56 -24,88",
  bill: buildBill(150, 30, "#cf2424"),
  eye: TERN_EYE,
  marks: [
    { path: "-56,22 20,22 120,52", fill: "#fff", width: 34, blur: 4 },
    {
      outline: "-66,14! -50,-50! 130,-50! 146,50 130,64 102,52 62,26 20,13 -14,10 -40,12",
      fill: CAP_COLOR,
      roughness: 3,
    },
  ],
};
const ANTARCTIC_WING = buildWingPlumage("#a9b2bd", "#7b8490");
const ANTARCTIC_FLYING_BODY = { ...WHITE_BODY, fill: { axis: "60,0 130,0", colors: ["#bfc5cd", "#fff"] } };
const ANTARCTIC_FLYING_SHAPE: FlyingShape = {
  bankAngle: 24,
  head: { origin: "-172,6", scale: 0.62, angle: -26 },
  back: "-70,-36 20,-42 120,-28 230,-10",
  belly: "-120,62 -60,76 20,78 120,54 230,30",
  tails: [
    { bases: "150,6 150,-10", tips: "276,10 306,-16 356,-38 440,-62", count: 6, width: 17 },
    { bases: "150,14 150,30", tips: "276,14 306,38 356,60 440,82", count: 6, width: 17 },
  ],
  wing: {
    leadingEdge: "-66,-14! -72,60 -104,150 -132,230 -116,320 -74,410 -20,500!",
    covertEdge: "-60,390 -86,260 -62,160 -34,70 -28,-14!",
    primaries: {
      bases: "-96,244 -100,310 -74,386",
      tips: "46,312 74,410 104,530 136,650 164,770",
      count: 10,
      width: 36,
    },
    secondaries: {
      bases: "-54,-10 -68,100 -108,240",
      tips: "108,0 100,80 68,190 46,292",
      count: 16,
      width: 30,
    },
  },
};

export const antarcticTern: StandingBird = {
  speciesId: "antarctic-tern",
  caption: "Breeding adult",
  head: ANTARCTIC_HEAD,
  shape: {
    head: { origin: "230,250", scale: 1 },
    back: "378,344 430,366 520,384 640,420 760,466 860,490",
    belly: "202,390 222,460 280,526 370,570 470,582 580,568 720,536 860,516",
    wing: {
      upperEdge: "372,340 436,360 520,374 630,404 710,432 770,456",
      lowerEdge: "300,462 356,508 450,530 560,526 670,506 766,482",
      primaryTips: "810,452 940,452 1070,444",
    },
    tail: { bases: "770,506 770,488", tips: "910,516 990,504 1090,486", count: 5, width: 17 },
    legs: {
      near: "450,560 460,596 448,652",
      far: "396,550 400,588 384,640",
      width: 14,
      foot: "webbed",
      footScale: 0.66,
    },
  },
  body: { ...WHITE_BODY, fill: { axis: "560,500 720,530", colors: ["#c1c7cf", "#fff"] } },
  wing: ANTARCTIC_WING,
  tail: TERN_TAIL,
  legColor: "#d2302a",
  ground: "rock",
  secondView: createFlightView({
    head: ANTARCTIC_HEAD,
    shape: ANTARCTIC_FLYING_SHAPE,
    body: ANTARCTIC_FLYING_BODY,
    wing: { ...ANTARCTIC_WING, primaries: { ...ANTARCTIC_WING.primaries, vane: "pointed" } },
    leadingEdgeColor: "#e8ebef",
    tail: TERN_TAIL,
  }),
};

export const southAmericanTern: StandingBird = {
  speciesId: "south-american-tern",
  caption: "Breeding adult",
  head: {
    crown: "-54,6! -34,-12 -4,-27 38,-32 80,-20 106,14 118,62",
    throat: "-50,38! -28,56 -18,90",
    bill: buildBill(176, 32, "#dc2c20"),
    eye: TERN_EYE,
    marks: [
      {
        outline: "-66,14! -50,-50! 130,-50! 140,86! 106,68 66,32 20,15 -14,11 -40,12",
        fill: CAP_COLOR,
        roughness: 3,
      },
    ],
  },
  shape: {
    head: { origin: "236,214", scale: 0.97, angle: -4 },
    back: "376,322 430,354 520,378 640,418 760,468 860,498",
    belly: "216,362 228,440 282,512 370,560 470,576 580,566 720,540 860,524",
    wing: {
      upperEdge: "378,324 438,350 520,368 630,402 716,436 780,464",
      lowerEdge: "306,448 360,498 452,524 564,524 676,510 776,490",
      primaryTips: "820,464 950,470 1076,470",
    },
    tail: { bases: "770,512 770,494", tips: "920,528 1020,522 1150,510", count: 5, width: 16 },
    legs: {
      near: "452,556 464,602 454,674",
      far: "398,546 400,594 380,662",
      width: 14,
      foot: "webbed",
      footScale: 0.68,
    },
  },
  body: {
    ...WHITE_BODY,
    marks: [{ outline: "230,400 360,370 640,520 440,590 270,520", fill: "#dde1e6", blur: 22 }],
  },
  wing: buildWingPlumage("#c4cbd4", "#a3abb6"),
  tail: TERN_TAIL,
  legColor: "#dc3626",
  ground: "rock",
};

export const arcticTern: StandingBird = {
  speciesId: "arctic-tern",
  caption: "Non-breeding adult",
  head: {
    crown: "-52,10! -39,-14 -10,-36 28,-42 68,-28 96,6 114,50",
    throat: "-48,35! -31,54 -26,84",
    bill: buildBill(130, 25, "#272226"),
    eye: TERN_EYE,
    marks: [
      {
        pattern: "streaks",
        region: "0,-36 50,-44 56,-12 14,-14",
        fill: CAP_COLOR,
        size: 15,
        spacing: 6,
        opacity: 0.8,
      },
      {
        outline: "-18,0 -6,-11 22,-12 42,-26 56,-50! 130,-30! 126,52! 92,44 54,26 16,14 -8,11",
        fill: CAP_COLOR,
        roughness: 9,
      },
    ],
  },
  shape: {
    head: { origin: "246,278", scale: 0.96, angle: 2 },
    back: "384,360 436,376 520,390 630,420 740,460 840,478",
    belly: "218,408 240,472 294,530 376,568 470,578 574,562 706,526 840,504",
    wing: {
      upperEdge: "378,356 440,370 520,381 620,405 700,428 756,446",
      lowerEdge: "310,470 364,512 452,530 556,522 660,498 752,472",
      primaryTips: "796,440 930,432 1064,416",
    },
    tail: { bases: "750,496 750,478", tips: "890,502 956,488 1030,468", count: 5, width: 17 },
    legs: {
      near: "452,550 458,582 450,620",
      far: "400,544 402,574 390,608",
      width: 13,
      foot: "webbed",
      footScale: 0.58,
    },
  },
  body: WHITE_BODY,
  wing: {
    ...buildWingPlumage("#b6bec8", "#6f7783"),
    patches: [{ region: "0,50 14,44 34,46 30,58 12,70 0,76", style: { fill: "#8a929e", relief: 0.26 } }],
  },
  tail: TERN_TAIL,
  legColor: "#5e2426",
  ground: "rock",
};

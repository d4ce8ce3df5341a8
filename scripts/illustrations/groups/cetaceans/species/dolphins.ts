import { BLACK, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const COMMERSONS_DOLPHIN: Cetacean = {
  speciesId: "commersons-dolphin",
  caption: "Adult",
  color: BLACK,
  pose: { arch: 26, pitchDegrees: 6, verticalScale: 0.92 },
  profile: {
    forebody: "50,474 58,458 86,434 128,398 196,362 286,334 390,319 480,316",
    dorsalFin: "514,304 556,264 610,232 660,226 684,248 678,290 690,334",
    tailStock: "750,357 840,388 925,419 992,438",
    underside: "995,487 920,510 840,539 760,565 660,588 540,600 420,598 300,582 190,551 110,517 62,491",
  },
  flipper: { outline: "256,534! 272,584 314,634 366,660 394,648 388,606 360,564 342,524!" },
  flukes: { shape: "curved", notch: "1130,462", halfSpan: 140 },
  face: { mouth: "51,476 88,482 126,484 154,478", eye: "178,452", eyeRadius: 5.9, blowhole: "192,371" },
  markings: {
    whiteCape: {
      outline:
        "222,320! 238,390 262,460 304,502 362,532 404,574 420,630! 700,630! 900,540! 896,490 840,452 740,418 630,386 530,352 462,322 450,280!",
      fill: WHITE,
    },
    throatPatch: { outline: "124,522! 160,514 204,526 240,562! 180,570", fill: WHITE },
    genitalPatch: { outline: "660,594 690,568 750,552 790,558 740,600", fill: BLACK },
  },
};

export const LONG_FINNED_PILOT_WHALE: Cetacean = {
  speciesId: "long-finned-pilot-whale",
  caption: "Adult male",
  color: "#1a1c22",
  pose: { arch: 20, pitchDegrees: 5, verticalScale: 0.92 },
  profile: {
    forebody: "60,484 62,474! 50,448 52,412 78,378 128,359 200,351 280,344 326,339",
    dorsalFin: "364,324 416,282 480,254 540,251 580,272 590,298! 562,294 544,310 552,336 590,353",
    tailStock: "680,363 790,378 890,398 970,424 1012,438",
    underside: "1002,484 950,506 870,526 770,534 660,547 540,560 420,564 300,558 200,542 120,519 74,499",
  },
  flipper: {
    outline: "206,506! 232,562 290,614 362,646 430,684 474,700! 436,664 384,612 322,572 288,536 274,498!",
  },
  flukes: { shape: "curved", notch: "1130,459", halfSpan: 128 },
  face: { mouth: "60,483 94,484 130,476 156,464", eye: "174,450", eyeRadius: 4.9, blowhole: "176,360" },
  markings: {
    eyeBlaze: { path: "186,436 230,408 290,386 340,378", fill: "#d0d5da", width: 17, opacity: 0.85, blur: 4 },
    saddle: {
      outline: "548,362 600,350 690,358 750,376 680,394 600,398",
      fill: "#b4bbc3",
      opacity: 0.9,
      roughness: 8,
      blur: 7,
    },
    throatAnchor: {
      outline: "116,522 150,506 196,512 230,538 330,546 520,548 660,534 700,548 500,590 200,580",
      fill: "#b9bfc6",
      blur: 4,
    },
    scars: { region: "300,420 700,420 860,470 400,510", count: 10, length: 50, opacity: 0.18 },
  },
  relief: {
    melonHighlight: { path: "68,424 90,390 140,372", fill: "#e5eef8", width: 11, opacity: 0.3, blur: 5 },
  },
};

export const SOUTHERN_RIGHT_WHALE_DOLPHIN: Cetacean = {
  speciesId: "southern-right-whale-dolphin",
  caption: "Adult",
  color: BLACK,
  pose: { arch: 52, pitchDegrees: 9 },
  profile: {
    forebody: "50,468 58,460 86,452! 108,430 150,408 210,390 300,375 400,369 520,373 640,386",
    tailStock: "760,404 870,424 970,438",
    underside: "970,471 870,484 760,503 640,521 520,533 400,536 300,530 200,514 120,494 64,478",
  },
  flipper: {
    outline: "268,494! 290,532 334,568 390,588! 366,558 344,524 324,488!",
    color: WHITE,
    markings: { darkTrailingEdge: { path: "336,510 362,554 390,588", fill: BLACK, width: 13, blur: 2 } },
  },
  flukes: { shape: "curved", notch: "1130,455", halfSpan: 100, color: "#3c444e", tipColor: "#a3abb4" },
  face: { mouth: "51,469 92,471 130,472 156,468", eye: "180,449", eyeRadius: 5, blowhole: "190,401" },
  markings: {
    faceAndBelly: {
      outline:
        "30,400! 150,396! 146,428 158,456 196,472 250,480 310,470 390,452 500,448 640,454 780,458 920,456 1070,456! 1000,540! 400,600! 30,540!",
      fill: WHITE,
    },
  },
};

export const COMMON_BOTTLENOSE_DOLPHIN: Cetacean = {
  speciesId: "common-bottlenose-dolphin",
  caption: "Adult",
  color: "#4d5865",
  pose: { arch: 44, pitchDegrees: 8, verticalScale: 0.92 },
  profile: {
    forebody: "48,478 56,467 84,459 108,452! 116,424 146,394 204,369 290,349 390,339 470,338",
    dorsalFin: "504,326 546,278 598,240 650,224 676,228! 648,248 632,284 638,324 672,357",
    tailStock: "750,373 840,395 925,420 992,437",
    underside:
      "995,484 925,503 840,524 760,541 660,559 540,570 420,569 310,556 210,531 140,508 90,498 56,490",
  },
  flipper: { outline: "272,514! 296,562 348,608 410,634 438,632! 404,604 376,560 352,504!" },
  flukes: { shape: "curved", notch: "1130,460", halfSpan: 134 },
  face: {
    mouth: "50,479 90,479 132,481 162,477 178,468",
    eye: "198,455",
    eyeRadius: 5.6,
    blowhole: "208,374",
  },
  markings: {
    flank: {
      outline: "110,462 200,428 320,420 460,436 600,440 740,424 900,440 1000,464 860,560 400,620 130,540",
      fill: "#98a3ae",
      blur: 12,
    },
    belly: {
      outline: "40,484! 130,485 210,488 320,510 460,518 620,518 780,526! 640,630 240,620 40,530!",
      fill: "#f1eeea",
      blur: 9,
    },
    flipperStripe: { path: "202,460 250,488 298,520", fill: "#5a6673", width: 14, opacity: 0.5, blur: 4 },
    bridle: { path: "108,453 150,452 196,455", fill: "#39434e", width: 5, opacity: 0.55, blur: 1.6 },
    scars: { region: "320,390 640,380 820,440 420,470", count: 12, length: 44, opacity: 0.35 },
  },
};

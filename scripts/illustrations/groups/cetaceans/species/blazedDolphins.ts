import { BLACK, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const HOURGLASS_DOLPHIN: Cetacean = {
  speciesId: "hourglass-dolphin",
  caption: "Adult male",
  color: BLACK,
  pose: { arch: 34, pitchDegrees: 7, verticalScale: 0.9 },
  profile: {
    forebody: "50,476 57,465 78,457! 94,430 134,398 200,369 290,346 380,334 436,330",
    dorsalFin: "470,316 506,264 556,222 610,205 650,212 668,230! 634,234 613,260 613,302 642,339",
    tailStock: "720,354 820,376 920,406 990,433",
    underside: "992,492 940,517 860,540 770,552 660,570 540,581 420,580 300,565 190,538 110,509 62,489",
  },
  flipper: { outline: "252,520! 280,570 336,620 404,648 436,648! 400,618 364,568 336,510!" },
  flukes: { shape: "curved", notch: "1130,462", halfSpan: 142 },
  face: { mouth: "51,477 90,481 130,484 158,480", eye: "178,459", eyeRadius: 5.9, blowhole: "196,377" },
  markings: {
    frontBlaze: {
      outline:
        "104,448! 140,424 210,403 300,393 400,405 480,430 570,443! 480,452 400,474 310,482 244,468 208,444 174,434 140,440",
      fill: WHITE,
      blur: 1.2,
    },
    rearBlaze: {
      outline: "530,444! 630,428 720,400 810,400 900,424 1004,458! 900,470 810,488 720,484 630,458",
      fill: WHITE,
      blur: 1.2,
    },
    belly: {
      outline:
        "84,502! 140,499 200,502 250,520 330,540 430,534 560,536 680,534 770,538 820,552! 700,630 300,630 100,560",
      fill: WHITE,
      blur: 1.2,
    },
  },
};

export const PEALES_DOLPHIN: Cetacean = {
  speciesId: "peales-dolphin",
  caption: "Adult",
  color: "#20252d",
  pose: { arch: 30, pitchDegrees: 6, verticalScale: 0.9 },
  profile: {
    forebody: "50,478 56,467 72,459! 90,432 130,398 196,366 286,341 380,328 446,325",
    dorsalFin: "480,312 520,258 572,214 626,194 652,196! 628,222 616,264 622,306 654,339",
    tailStock: "730,357 830,386 920,417 990,437",
    underside: "995,486 920,507 840,532 760,555 660,576 540,589 420,588 300,573 190,545 110,514 62,492",
  },
  flipper: { outline: "256,528! 282,576 334,620 396,644 420,642! 392,614 364,570 338,520!" },
  flukes: { shape: "curved", notch: "1130,462", halfSpan: 136 },
  face: { mouth: "51,479 88,484 126,487 154,483", eye: "174,459", eyeRadius: 5.9, blowhole: "196,373" },
  markings: {
    chestPatch: {
      outline: "200,470 206,428 260,404 350,404 450,432 540,480 620,534! 520,534 400,524 300,508 236,500",
      fill: "#b2bac1",
      blur: 5,
    },
    flankPatch: {
      outline:
        "380,358! 500,372 620,404 720,416 830,420 920,440 1010,462! 920,482 830,502 750,500 680,464 600,420 500,386",
      fill: "#d5dadd",
      blur: 4,
    },
    belly: {
      outline: "196,552! 216,530 256,530 330,540 420,542 540,550 660,552 750,560! 640,640 300,640",
      fill: WHITE,
      blur: 1.4,
    },
    armpit: { outline: "322,526 352,514 392,524 404,546 360,562", fill: WHITE, blur: 2 },
    finTrailingEdge: {
      path: "642,202 614,246 612,290 636,330",
      fill: "#9aa4ad",
      width: 22,
      opacity: 0.45,
      blur: 5,
    },
  },
};

export const DUSKY_DOLPHIN: Cetacean = {
  speciesId: "dusky-dolphin",
  caption: "Adult",
  color: "#1f2630",
  pose: { arch: 48, pitchDegrees: 9, verticalScale: 0.92 },
  profile: {
    forebody: "50,474 57,464 78,453 104,430 148,403 210,377 296,355 384,344 446,341",
    dorsalFin: "478,328 514,274 560,226 606,202 628,202! 610,230 602,274 610,318 642,352",
    tailStock: "730,370 830,396 920,422 990,438",
    underside: "995,481 920,498 840,520 760,540 660,558 540,569 420,568 300,555 190,530 110,504 62,486",
  },
  flipper: {
    outline: "262,514! 288,562 342,608 408,636 436,636! 400,606 364,558 336,506!",
    color: "#87929d",
    markings: { darkRim: { path: "344,522 370,570 404,610 434,636", fill: "#1f2630", width: 18, blur: 4 } },
  },
  flukes: { shape: "curved", notch: "1130,460", halfSpan: 132 },
  face: { mouth: "51,475 92,478 132,480 160,476", eye: "182,455", eyeRadius: 5.9, blowhole: "204,386" },
  markings: {
    faceAndChest: {
      outline:
        "96,458! 130,432 200,412 290,410 380,432 470,474 560,514 660,536 760,546! 600,630 240,610 90,520!",
      fill: "#d3d8db",
      blur: 3.5,
    },
    belly: {
      outline: "92,490! 160,488 240,494 340,498 450,508 560,526 680,534 790,536! 640,630 240,610 90,530!",
      fill: WHITE,
      blur: 4,
    },
    forkedBlaze: {
      outline:
        "430,374! 560,388 680,414 770,428! 680,392 620,368! 720,386 830,416 920,438 1010,460! 920,476 830,494 750,486 660,444 550,402",
      fill: "#e2e6e8",
      blur: 3,
    },
    finTrailingEdge: {
      path: "616,212 592,256 588,298 610,338",
      fill: "#b4bdc5",
      width: 38,
      opacity: 0.85,
      blur: 7,
    },
    flipperStripe: { path: "186,460 236,490 290,522", fill: "#7c8792", width: 14, opacity: 0.6, blur: 4 },
    eyePatch: { outline: "164,456 180,443 200,452 186,468", fill: "#39424d", blur: 3 },
    darkLips: { path: "44,474 96,478 160,477", fill: "#1f2630", width: 14, blur: 1.5 },
  },
};

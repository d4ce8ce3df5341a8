import { WHITE } from "../colors";
import type { Cetacean } from "../types";

export const ANTARCTIC_MINKE_WHALE: Cetacean = {
  speciesId: "antarctic-minke-whale",
  caption: "Adult",
  color: "#333c47",
  pose: { arch: 22, pitchDegrees: 7 },
  profile: {
    forebody: "50,444 66,433 120,415 180,398 204,388 226,387 290,372 390,359 500,356 620,364 716,377",
    dorsalFin: "746,374 770,349 800,331 824,329! 810,346 806,372 822,394",
    tailStock: "880,406 960,424 1012,432",
    underside: "1002,473 940,487 850,505 760,521 640,541 520,551 400,549 290,535 190,509 110,481 62,458",
  },
  flipper: {
    outline: "326,484! 350,520 400,562 462,590! 440,556 408,514 374,478!",
    color: "#8793a0",
    markings: {
      paleLeadingEdge: {
        path: "330,492 354,522 402,561 460,588",
        fill: WHITE,
        width: 9,
        opacity: 0.8,
        blur: 2,
      },
    },
  },
  flukes: { shape: "slender", notch: "1130,451", halfSpan: 140 },
  face: {
    mouth: "51,444 100,440 160,441 208,449 236,461 262,464",
    eye: "246,447",
    eyeRadius: 4.1,
    blowhole: "212,393",
  },
  markings: {
    flankWaves: {
      outline:
        "330,500 372,446 420,402 462,396 510,432 570,462 630,440 700,410 780,418 860,444 950,450 1040,456 960,530 600,580",
      fill: "#8794a1",
      roughness: 18,
      blur: 11,
    },
    belly: {
      outline:
        "50,462! 120,470 220,484 320,496 420,496 500,496 580,508 670,490 770,484 880,482 1020,468! 960,560 500,610 120,550",
      fill: WHITE,
      roughness: 10,
      blur: 5,
    },
    chevron: { path: "392,440 372,404 384,378 420,358", fill: "#aab6c1", width: 12, opacity: 0.5, blur: 4 },
    blowholeStreak: { path: "220,396 262,394 320,380", fill: "#aab6c1", width: 8, opacity: 0.55, blur: 2.5 },
    diatomFilm: {
      region: "440,490 800,470 780,510 480,535",
      count: 50,
      radius: 9,
      fill: "#c9b26a",
      opacity: 0.1,
    },
  },
  relief: {
    pleats: {
      upperCurve: "74,457 200,476 330,494 500,506",
      lowerCurve: "70,462 190,507 340,541 530,548",
      count: 10,
    },
    rostralRidge: { path: "62,437 130,417 200,396", fill: "#b9c5d1", width: 4, opacity: 0.45, blur: 1.2 },
    lowerLip: { path: "58,450 140,450 226,466", fill: "#9daab8", width: 10, opacity: 0.35, blur: 3 },
  },
};

export const DWARF_MINKE_WHALE: Cetacean = {
  speciesId: "dwarf-minke-whale",
  caption: "Adult",
  color: "#272e38",
  pose: { arch: 30, pitchDegrees: 6 },
  profile: {
    forebody: "50,446 66,436 124,418 186,402 212,393 234,393 300,379 400,367 500,365 600,371 686,381",
    dorsalFin: "714,378 738,350 768,331 794,328! 779,346 774,374 792,397",
    tailStock: "860,409 950,427 1008,433",
    underside: "998,472 930,483 840,499 750,515 640,533 520,543 400,543 296,532 196,508 112,481 62,459",
  },
  flipper: {
    outline: "340,482! 360,518 404,556 462,580! 446,548 420,510 392,476!",
    color: WHITE,
    markings: {
      darkTip: {
        outline: "396,566! 410,540 418,518 412,494! 490,540! 470,600!",
        fill: "#2f3741",
        roughness: 6,
        blur: 1.5,
      },
    },
  },
  flukes: { shape: "slender", notch: "1130,451", halfSpan: 146 },
  face: {
    mouth: "51,446 104,443 166,444 216,451 244,462 268,465",
    eye: "254,448",
    eyeRadius: 4.3,
    blowhole: "220,398",
  },
  markings: {
    rostralSaddle: {
      outline: "56,440 130,410 200,396 230,412 180,432 110,438",
      fill: "#76828f",
      opacity: 0.7,
      blur: 6,
    },
    flankPatch: {
      outline: "610,520 650,452 710,420 780,428 830,462 880,448 980,452 960,520",
      fill: "#8996a3",
      roughness: 14,
      blur: 5,
    },
    thoraxBlaze: {
      outline: "330,480 352,430 350,386! 410,408 480,440 540,480 560,540 400,540",
      fill: "#9ba7b3",
      roughness: 10,
      blur: 4,
    },
    belly: {
      outline:
        "46,452! 130,460 200,474 236,506 262,550! 350,550! 390,506 480,500 560,520 620,518 690,488 780,484 830,490 1020,466! 940,560 500,610 100,550",
      fill: WHITE,
      roughness: 8,
      blur: 2.5,
    },
    shoulderPatch: {
      outline: "332,486 350,462 388,454 436,466 466,496 440,524 370,520",
      fill: WHITE,
      roughness: 8,
      blur: 2,
    },
    flipperOval: { outline: "404,484 422,480 444,496 438,508 416,502", fill: "#66717d", blur: 3 },
    napeStreak: { path: "228,402 280,404 330,388 366,370", fill: "#aab6c1", width: 7, opacity: 0.5, blur: 2 },
  },
  relief: {
    pleats: {
      upperCurve: "76,459 200,478 330,500 490,512",
      lowerCurve: "70,463 196,506 340,536 510,541",
      count: 9,
    },
  },
};

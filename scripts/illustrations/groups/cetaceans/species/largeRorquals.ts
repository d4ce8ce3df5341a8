import { WHITE } from "../colors";
import type { Cetacean } from "../types";

const LIP_SHEEN = { fill: "#b4c0cc", width: 10, opacity: 0.3, blur: 3 };

export const FIN_WHALE: Cetacean = {
  speciesId: "fin-whale",
  caption: "Adult, left side",
  color: "#3d4249",
  pose: { arch: 26, pitchDegrees: 8 },
  profile: {
    forebody: "50,450 64,440 120,426 180,412 204,403 226,403 300,391 400,382 520,380 650,387 790,402",
    dorsalFin: "820,402 852,389 882,378 900,378! 887,389 883,404 896,415",
    tailStock: "940,422 992,428",
    underside: "997,475 940,485 860,496 770,506 650,522 520,533 400,535 290,527 190,508 110,485 62,464",
  },
  flipper: {
    outline: "336,478! 362,510 408,543 456,560! 436,532 408,500 378,472!",
    markings: {
      paleEdge: { path: "346,494 404,542 456,560", fill: WHITE, width: 6, opacity: 0.7, blur: 1.5 },
    },
  },
  flukes: { shape: "slender", notch: "1130,451", halfSpan: 120 },
  face: {
    mouth: "51,449 110,447 180,448 228,454 254,465 278,467",
    eye: "262,452",
    eyeRadius: 3.6,
    blowhole: "212,408",
  },
  markings: {
    flank: {
      outline: "380,480 520,452 720,452 980,458 900,520 500,550",
      fill: "#798189",
      opacity: 0.8,
      blur: 12,
    },
    belly: {
      outline:
        "120,498! 220,496 320,494 420,488 510,492 580,484 680,488 780,482 900,478 1040,462! 960,540 500,590 200,560",
      fill: WHITE,
      roughness: 14,
      blur: 3,
    },
    frontChevron: {
      path: "316,388 344,404 384,420 404,448 392,470",
      fill: "#b7bfc6",
      width: 11,
      opacity: 0.6,
      blur: 3,
    },
    rearChevron: {
      path: "362,384 400,398 442,422 462,456",
      fill: "#b7bfc6",
      width: 9,
      opacity: 0.42,
      blur: 3.5,
    },
    eyeStripe: { path: "266,448 304,428 350,416", fill: "#1d2127", width: 7, opacity: 0.6, blur: 2 },
    earBlaze: { path: "284,454 322,440 366,438", fill: "#b7bfc6", width: 10, opacity: 0.35, blur: 3 },
  },
  relief: {
    pleats: {
      upperCurve: "76,462 200,478 360,488 590,500",
      lowerCurve: "70,467 190,506 380,532 610,524",
      count: 10,
    },
    lowerLip: { ...LIP_SHEEN, path: "58,455 150,457 244,470" },
  },
};

/** The pigmentation of the right side, for a mirrored view. */
export const FIN_WHALE_RIGHT_SIDE: Cetacean = {
  ...FIN_WHALE,
  markings: {
    blaze: {
      outline: "190,436 240,412 310,398 350,414 290,432 250,446",
      fill: "#b7bfc6",
      opacity: 0.7,
      blur: 6,
    },
    ...FIN_WHALE.markings,
    whiteJaw: {
      outline: "40,449! 110,447 180,448 228,454 254,465 300,476 340,500 300,560! 40,520!",
      fill: WHITE,
    },
  },
};

export const SEI_WHALE: Cetacean = {
  speciesId: "sei-whale",
  caption: "Adult",
  color: "#343e4b",
  pose: { arch: 14, pitchDegrees: 8 },
  profile: {
    forebody: "50,460 58,446 90,428 140,412 186,402 208,395 230,396 300,384 400,374 520,372 620,378 684,385",
    dorsalFin: "710,380 726,351 743,325 770,312 788,314! 771,330 763,358 768,385 788,399",
    tailStock: "860,410 950,426 1002,432",
    underside: "997,476 935,488 850,500 760,511 650,526 520,537 400,538 290,529 190,511 110,490 62,472",
  },
  flipper: { outline: "338,482! 360,512 398,542 440,558! 424,530 402,500 378,476!" },
  flukes: { shape: "slender", notch: "1130,452", halfSpan: 118 },
  face: {
    mouth: "51,461 84,447 140,440 200,445 240,462 270,468",
    eye: "256,451",
    eyeRadius: 3.8,
    blowhole: "216,400",
  },
  markings: {
    flank: { outline: "300,490 420,452 600,456 800,462 960,468 860,530 480,570", fill: "#748191", blur: 14 },
    throat: {
      outline: "130,504! 230,500 340,504 450,504 540,516 600,540! 360,580",
      fill: "#e8ebea",
      roughness: 14,
      blur: 5,
    },
    brushMark: {
      path: "330,450 366,414 420,392 470,388",
      fill: "#93a1b0",
      width: 20,
      opacity: 0.35,
      blur: 7,
    },
    biteScars: {
      region: "420,420 700,410 990,448 820,488 500,490",
      count: 90,
      radius: 3,
      fill: "#c3ccd4",
      opacity: 0.42,
    },
  },
  relief: {
    pleats: {
      upperCurve: "78,468 200,480 330,494 470,506",
      lowerCurve: "72,475 190,509 340,532 490,535",
      count: 9,
    },
    rostralRidge: { path: "62,446 120,422 202,403", fill: "#b9c5d1", width: 4, opacity: 0.45, blur: 1.2 },
    lowerLip: { ...LIP_SHEEN, path: "60,465 140,451 232,468" },
  },
};

const BLUE_WHALE_FLANK = "280,400 520,376 800,402 1030,446 900,494 560,530 300,500";

export const BLUE_WHALE: Cetacean = {
  speciesId: "blue-whale",
  caption: "Adult",
  color: "#5f7a93",
  pose: { arch: 22, pitchDegrees: 8 },
  profile: {
    forebody:
      "50,448 58,437 100,427 160,417 190,409 212,397 230,394 250,396 310,386 410,377 530,376 660,385 780,399 836,405",
    dorsalFin: "858,403 874,395 886,395! 883,405 893,413",
    tailStock: "945,421 997,428",
    underside: "1000,478 945,490 860,502 770,511 650,526 520,539 400,543 290,537 190,520 110,496 62,470",
  },
  flipper: {
    outline: "350,480! 378,518 432,560 500,586! 470,550 432,508 396,474!",
    markings: {
      paleEdge: { path: "364,502 428,558 500,586", fill: WHITE, width: 7, opacity: 0.8, blur: 1.5 },
    },
  },
  flukes: { shape: "triangular", notch: "1130,452", halfSpan: 122 },
  face: {
    mouth: "51,446 110,441 190,442 240,450 266,463 290,466",
    eye: "274,449",
    eyeRadius: 3.4,
    blowhole: "240,400",
  },
  markings: {
    diatomFilm: {
      outline: "300,520 480,496 720,492 860,500 640,560",
      fill: "#b3b48d",
      opacity: 0.4,
      blur: 14,
    },
    paleMottling: { region: BLUE_WHALE_FLANK, count: 1100, radius: 4.6, fill: "#b6cad9", opacity: 0.36 },
    darkMottling: { region: BLUE_WHALE_FLANK, count: 600, radius: 3.6, fill: "#415c78", opacity: 0.45 },
  },
  relief: {
    pleats: {
      upperCurve: "70,460 200,476 380,490 620,502",
      lowerCurve: "66,471 190,518 390,540 640,525",
      count: 12,
    },
    lowerLip: { ...LIP_SHEEN, path: "58,453 160,452 256,468" },
    splashGuard: { path: "176,418 206,406 236,406", fill: "#2c4157", width: 5, opacity: 0.35, blur: 2 },
  },
};

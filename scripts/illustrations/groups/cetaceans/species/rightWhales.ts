import { IVORY, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const SOUTHERN_RIGHT_WHALE: Cetacean = {
  speciesId: "southern-right-whale",
  caption: "Adult",
  color: "#22262d",
  pose: { arch: 20, pitchDegrees: 4 },
  profile: {
    forebody: "57,432 66,408 100,380 150,354 205,336 245,328 275,332 310,332 380,319 470,312 570,320 680,344",
    tailStock: "790,378 890,410 980,432",
    underside:
      "980,482 890,511 780,556 660,592 530,608 400,604 280,588 180,562 105,526 62,486 50,456 56,443!",
  },
  flipper: {
    outline: "346,520! 352,580 384,648 422,690 438,692 476,672 512,646 514,630 486,590 450,548 432,510!",
    markings: {
      fingerRidge: { path: "384,552 408,616 438,674", fill: "#77828f", width: 12, opacity: 0.3, blur: 5 },
    },
  },
  flukes: { shape: "slender", notch: "1134,455", halfSpan: 190 },
  face: {
    mouth: "55,444 78,438 102,408 144,384 196,378 244,396 276,440 294,482 324,492",
    eye: "316,464",
    eyeRadius: 4.5,
    blowhole: "262,336",
  },
  markings: {
    mottling: {
      region: "340,350 640,350 960,450 700,560 160,520",
      count: 200,
      radius: 11,
      fill: "#616a75",
      opacity: 0.15,
    },
    bellyBlaze: {
      outline: "540,620 556,570 600,548 636,562 680,540 716,560 700,620",
      fill: WHITE,
      roughness: 30,
    },
  },
  relief: {
    gape: { path: "62,440 100,402 144,379 196,373 246,392 278,438", fill: "#050608", width: 11 },
    lowerLip: {
      path: "84,448 116,414 160,394 208,394 248,420 276,474",
      fill: "#8794a3",
      width: 20,
      opacity: 0.4,
      blur: 6,
    },
    jawFold: { path: "96,506 180,526 270,520 316,502", fill: "#050608", width: 14, opacity: 0.35, blur: 7 },
  },
  outgrowths: {
    bonnet: { callosity: "56,420 64,398 90,378 114,370 114,386 90,402 74,422" },
    frontIsland: { callosity: "126,364 140,354 150,360 136,372" },
    middleIsland: { callosity: "162,350 178,342 188,351 170,360" },
    coaming: { callosity: "204,336 224,324 246,325 240,340 216,346" },
    lipPatch: { callosity: "138,396 166,385 204,386 218,397 176,396" },
    chin: { callosity: "52,458 72,452 88,474 88,502 68,492" },
    eyebrow: { callosity: "294,440 306,424 330,426 338,442 316,446" },
    frontJawIsland: { callosity: "108,484 122,480 128,494 114,498" },
    middleJawIsland: { callosity: "146,494 160,492 162,504 148,505" },
    rearJawIsland: { callosity: "184,500 195,499 196,509 185,509" },
  },
};

export const PYGMY_RIGHT_WHALE: Cetacean = {
  speciesId: "pygmy-right-whale",
  caption: "Adult",
  color: "#444f5c",
  pose: { arch: 20, pitchDegrees: 6 },
  profile: {
    forebody: "52,460 60,444 92,420 140,399 196,386 236,383 300,370 400,356 510,353 620,362 730,381",
    dorsalFin: "760,381 784,362 810,350 828,351! 816,364 813,385 828,402",
    tailStock: "890,415 960,430 1012,435",
    underside:
      "997,473 930,485 840,508 740,531 630,549 510,556 400,552 290,540 190,524 110,502 62,480 50,468",
  },
  flipper: { outline: "318,492! 338,524 376,556 412,570 416,558 390,522 356,486!", color: "#2f3843" },
  flukes: { shape: "curved", notch: "1130,452", halfSpan: 132 },
  face: {
    mouth: "52,464 80,447 124,428 170,425 208,444 232,472 254,480",
    eye: "246,456",
    eyeRadius: 4.5,
    blowhole: "206,390",
  },
  markings: {
    flank: { outline: "270,480 400,450 600,452 820,456 1000,462 860,550 420,590", fill: "#96a2ae", blur: 14 },
    lowerJaw: {
      outline: "44,466! 80,448 124,429 170,426 208,445 232,474 250,540! 60,530!",
      fill: "#8d99a5",
      blur: 2,
    },
    belly: {
      outline: "46,480! 130,476 220,494 340,506 500,502 680,498 860,488 960,482! 800,590 400,620 100,560",
      fill: WHITE,
      blur: 9,
    },
    frontChevron: {
      path: "320,368 356,400 372,444 356,492",
      fill: "#c6cfd7",
      width: 20,
      opacity: 0.5,
      blur: 7,
    },
    rearChevron: { path: "396,360 432,398 446,460", fill: "#c6cfd7", width: 14, opacity: 0.4, blur: 6 },
    baleenGum: { path: "62,455 122,425 170,421 208,440", fill: IVORY, width: 7 },
    biteScars: {
      region: "460,400 760,410 900,450 520,480",
      count: 26,
      radius: 3.4,
      fill: "#d3dae0",
      opacity: 0.5,
    },
  },
  relief: {
    throatCreases: { upperCurve: "130,496 200,511 280,522", lowerCurve: "130,503 200,520 280,532", count: 2 },
  },
};

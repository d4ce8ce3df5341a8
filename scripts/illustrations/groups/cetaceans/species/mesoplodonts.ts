import { IVORY, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const STRAP_TOOTHED_BEAKED_WHALE: Cetacean = {
  speciesId: "strap-toothed-beaked-whale",
  caption: "Adult male",
  color: "#1e2127",
  pose: { arch: 22, pitchDegrees: 7 },
  profile: {
    forebody: "49,472 58,465 100,457 140,446 164,424 196,405 240,395 320,370 430,351 550,348 670,362",
    dorsalFin: "708,364 738,348 766,336 786,336! 777,349 776,369 794,386",
    tailStock: "860,401 950,423 1010,433",
    underside: "997,479 930,496 830,521 710,545 580,559 450,558 340,543 250,519 180,497 120,486 62,480",
  },
  flipper: { outline: "314,504! 334,534 368,560 406,570! 392,544 374,520 354,496!" },
  flukes: { shape: "unnotched", notch: "1130,453", halfSpan: 128, tipColor: "#a9aeb2" },
  face: { mouth: "50,472 100,470 150,466 200,470", eye: "232,456", eyeRadius: 4.5, blowhole: "236,401" },
  markings: {
    cape: {
      outline: "240,370! 252,414 276,452 268,484 296,490 340,460 420,436 510,404 570,360 570,320! 380,310!",
      fill: "#c6c9c9",
      roughness: 6,
      blur: 5,
    },
    beakAndThroat: {
      outline: "36,450! 128,440! 146,462 196,476 244,482 280,468 304,486 300,520 330,560! 36,520!",
      fill: WHITE,
      blur: 2.5,
    },
    genitalPatch: { outline: "670,560 690,524 750,506 806,512 810,550", fill: WHITE, roughness: 6, blur: 2 },
    scars: { region: "420,450 620,390 860,440 640,510", count: 20, length: 70, opacity: 0.42 },
  },
  outgrowths: {
    tuskShadow: { path: "136,478 150,456 166,434", fill: "#2b2518", width: 13, opacity: 0.5, blur: 1.5 },
    tusk: { outline: "122,476! 134,452 150,432 164,426 165,433 152,452 141,477!", fill: "#c4b48e" },
    tuskHighlight: { path: "128,472 140,450 158,430", fill: IVORY, width: 4 },
  },
};

export const GRAYS_BEAKED_WHALE: Cetacean = {
  speciesId: "grays-beaked-whale",
  caption: "Adult male",
  color: "#48515b",
  pose: { arch: 14, pitchDegrees: 10 },
  profile: {
    forebody: "44,468 54,462 104,457 152,449 180,431 212,414 254,404 330,382 440,363 550,359 660,369",
    dorsalFin: "690,367 720,344 750,328 772,326! 761,344 760,370 780,390",
    tailStock: "860,406 950,426 1010,434",
    underside: "997,475 930,488 830,512 710,535 580,548 460,546 350,531 264,509 196,489 130,480 56,475",
  },
  flipper: { outline: "326,496! 346,524 380,548 416,556 410,540 390,514 366,488!", color: "#363e47" },
  flukes: { shape: "unnotched", notch: "1130,453", halfSpan: 122 },
  face: { mouth: "45,468 110,468 170,467 216,468", eye: "246,454", eyeRadius: 4.3, blowhole: "250,410" },
  markings: {
    belly: { outline: "260,500 420,488 640,492 880,490 700,590 340,580", fill: "#9ba3aa", blur: 16 },
    whiteBeak: {
      outline: "10,430! 160,416! 184,446 220,472 256,496 250,540! 10,520!",
      fill: WHITE,
      roughness: 14,
      blur: 9,
    },
    eyePatch: { path: "226,454 246,452 272,456", fill: "#1f252c", width: 24, opacity: 0.7, blur: 5 },
    genitalPatch: { path: "680,538 740,526 800,518", fill: WHITE, width: 20, opacity: 0.8, blur: 4 },
    scars: { region: "340,410 600,380 860,440 600,490", count: 20, length: 90, opacity: 0.5 },
    biteScars: {
      region: "340,440 640,420 920,456 680,520 400,510",
      count: 44,
      radius: 3.8,
      fill: WHITE,
      opacity: 0.55,
    },
  },
  outgrowths: { tooth: { outline: "136,470! 145,456! 154,470!", fill: "#b3a27a" } },
};

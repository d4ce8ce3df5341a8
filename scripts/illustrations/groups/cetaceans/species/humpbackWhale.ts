import { WHITE } from "../colors";
import { serrateEdge } from "../serration";
import type { Cetacean } from "../types";

const SKIN_COLOR = "#2b323b";
const FLIPPER_LEADING_EDGE = "354,474 374,540 418,612 474,672 540,730 600,766";
const FLIPPER_TRAILING_EDGE = "614,762 596,730 552,672 508,600 470,530 436,482 420,445!";

export const HUMPBACK_WHALE: Cetacean = {
  speciesId: "humpback-whale",
  caption: "Adult",
  color: SKIN_COLOR,
  pose: { arch: 34, pitchDegrees: 5, verticalScale: 0.9 },
  profile: {
    forebody: "46,380 62,364 120,346 200,326 250,314 276,303 304,304 380,292 480,286 580,291 660,299",
    dorsalFin: "700,297 730,291 752,280 772,278! 769,296 780,322",
    tailStock: "810,338 836,344 852,352 876,356 892,365 914,368 930,377 956,382 1002,388",
    underside:
      "992,442 930,456 860,482 815,492 740,518 620,552 490,570 370,564 260,538 160,494 92,448 62,424 46,402",
  },
  flipper: {
    outline: `352,446! ${serrateEdge(FLIPPER_LEADING_EDGE, 10, { x: -6, y: 4 })} ${FLIPPER_TRAILING_EDGE}`,
    color: WHITE,
    markings: {
      darkBase: {
        outline: "330,420! 450,420! 500,540 540,650 490,610 440,570 385,545 340,530",
        fill: SKIN_COLOR,
        roughness: 44,
        blur: 2,
      },
      freckles: {
        region: "385,530 470,540 570,710 490,670",
        count: 70,
        radius: 3.6,
        fill: SKIN_COLOR,
        angle: 50,
      },
      knobs: { row: FLIPPER_LEADING_EDGE, count: 11, size: 4.5 },
    },
  },
  flukes: { shape: "serrated", notch: "1126,412", halfSpan: 178 },
  face: {
    mouth: "44,384 110,373 190,374 245,390 285,416 322,424",
    eye: "310,403",
    eyeRadius: 5,
    blowhole: "282,311",
  },
  markings: {
    belly: {
      outline: "70,440 150,456 250,480 350,498 470,512 600,514 700,520 640,590 350,620 120,530",
      fill: "#e9ebe8",
      roughness: 38,
      blur: 1.2,
    },
    freckles: {
      region: "130,440 400,480 760,485 700,530 300,520",
      count: 190,
      radius: 3,
      fill: "#d5dad9",
      opacity: 0.55,
    },
    mottling: {
      region: "330,320 700,320 1000,410 700,490 400,450",
      count: 220,
      radius: 8,
      fill: "#6b7683",
      opacity: 0.18,
    },
    scars: { region: "420,330 800,350 900,430 500,460", count: 16, length: 40, opacity: 0.3 },
  },
  relief: {
    pleats: {
      upperCurve: "62,408 180,432 330,466 560,488",
      lowerCurve: "66,426 170,496 320,552 490,566 640,542",
      count: 11,
    },
    lowerLip: {
      path: "52,392 120,384 200,388 262,410 300,432",
      fill: "#8996a5",
      width: 16,
      opacity: 0.35,
      blur: 5,
    },
  },
  outgrowths: {
    crownTubercles: { row: "68,362 130,343 240,317", count: 7, size: 5 },
    upperLipTubercles: { row: "92,364 160,356 240,362", count: 6, size: 4.6 },
    jawTubercles: { row: "66,396 130,394 215,404", count: 7, size: 4.8 },
    chinBarnacles: {
      region: "58,406 80,412 108,446 76,428",
      count: 34,
      radius: 3.2,
      fill: "#b9b5a7",
      opacity: 0.8,
    },
  },
};

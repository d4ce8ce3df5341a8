import { BLACK, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const SPECTACLED_PORPOISE: Cetacean = {
  speciesId: "spectacled-porpoise",
  caption: "Adult male",
  color: BLACK,
  pose: { arch: 20, pitchDegrees: 5, verticalScale: 0.92 },
  profile: {
    forebody: "50,466 56,444 80,416 126,388 196,363 286,344 370,335 410,331",
    dorsalFin: "438,314 470,254 520,202 582,184 634,206 660,260 668,318 694,353",
    tailStock: "760,371 845,396 925,421 992,437",
    underside: "995,481 920,500 840,526 760,549 660,569 540,580 420,578 300,564 190,540 110,512 64,488",
  },
  flipper: {
    outline: "228,510! 246,550 284,584 324,596 336,580 318,544 290,502!",
    color: "#e4e7e8",
    markings: { greyEdge: { path: "232,520 250,554 286,584 328,594", fill: "#77818b", width: 9, blur: 2.5 } },
  },
  flukes: { shape: "triangular", notch: "1130,459", halfSpan: 120, color: "#343b45" },
  face: { mouth: "51,470 80,476 108,476 126,472", eye: "152,446", eyeRadius: 5.4, blowhole: "168,378" },
  markings: {
    saddle: { outline: "400,350 540,346 720,366 660,398 460,392", fill: "#56606c", opacity: 0.5, blur: 14 },
    underparts: {
      outline:
        "30,456! 90,452 130,440 190,438 300,440 460,442 620,442 760,440 870,430 950,434 1020,456 1070,476! 1000,540! 500,650! 30,560!",
      fill: WHITE,
    },
    spectacleRim: { outline: "134,446 141,433 157,430 172,439 170,458 148,462", fill: WHITE },
    eyePatch: { outline: "137,447 144,436 157,434 169,443 162,455 148,456", fill: BLACK },
    blackLips: { path: "40,466 80,476 130,472", fill: BLACK, width: 12, blur: 0.8 },
    flipperStripe: { path: "122,478 180,498 244,516", fill: "#8e98a2", width: 7, opacity: 0.6, blur: 2 },
  },
};

export const BURMEISTERS_PORPOISE: Cetacean = {
  speciesId: "burmeisters-porpoise",
  caption: "Adult",
  color: "#34363b",
  pose: { arch: 24, pitchDegrees: 6, verticalScale: 0.94 },
  profile: {
    forebody: "50,464 57,447 84,424 130,395 200,368 290,347 400,337 500,339 570,343",
    dorsalFin: "620,336 690,313 756,292 780,290 776,306 756,338 758,368",
    tailStock: "800,385 860,401 930,421 994,436",
    underside: "995,483 920,504 840,527 760,546 660,565 540,577 420,576 300,562 190,535 110,505 64,482",
  },
  flipper: { outline: "222,510! 244,562 298,612 366,640 392,634 374,598 340,550 312,498!", color: "#26282d" },
  flukes: { shape: "curved", notch: "1130,459", halfSpan: 134 },
  face: { mouth: "51,466 80,471 110,470 130,463", eye: "156,442", eyeRadius: 5.4, blowhole: "172,384" },
  markings: {
    paleFace: { outline: "100,450 150,416 206,430 210,480 130,500", fill: "#686b70", opacity: 0.7, blur: 12 },
    belly: {
      outline: "80,496 170,490 280,520 420,516 600,520 760,536 600,620 220,600",
      fill: "#a5a7a8",
      blur: 14,
    },
    eyePatch: { outline: "138,442 154,428 174,438 166,456 148,456", fill: BLACK, opacity: 0.6, blur: 4 },
    darkLips: { path: "42,464 82,471 132,464", fill: BLACK, width: 14, blur: 2 },
    flipperStripe: { path: "92,484 170,496 260,520", fill: "#222429", width: 14, opacity: 0.7, blur: 4 },
  },
  outgrowths: { finTubercles: { row: "664,325 710,308 762,293", count: 14, size: 2.2 } },
};

import { WHITE } from "../colors";
import type { Cetacean } from "../types";

const WRINKLED_FLANK = "410,370 640,370 860,412 980,450 820,500 600,540 420,520";

export const SPERM_WHALE: Cetacean = {
  speciesId: "sperm-whale",
  caption: "Adult male",
  color: "#4b4847",
  pose: { arch: 12, pitchDegrees: 5 },
  profile: {
    forebody: "48,410 51,370 66,347 100,340 200,341 300,345 362,353 430,347 540,347 640,355",
    dorsalFin: "686,354 722,340 746,339 764,358 786,375",
    tailStock: "812,376 830,388 854,389 872,401 894,403 912,414 934,417 960,428 1002,434",
    underside:
      "992,482 930,504 870,522 820,522 740,537 630,553 520,559 420,552 340,541 260,533 180,528 112,526 101,520 112,514 190,511 262,505! 180,498 110,491 72,478 54,450",
  },
  flipper: { outline: "388,500! 398,540 430,578 468,592 478,572 462,534 436,494!" },
  flukes: { shape: "triangular", notch: "1134,455", halfSpan: 152 },
  face: { mouth: "230,504 270,505 316,503", eye: "334,466", eyeRadius: 4.3, blowhole: "80,351" },
  markings: {
    upperLip: {
      outline: "92,486 170,487 260,494 312,502 270,514 180,517 96,521",
      fill: WHITE,
      opacity: 0.72,
      roughness: 12,
      blur: 1.6,
    },
    bellyPatch: {
      outline: "590,560 630,534 700,526 740,540 680,580",
      fill: "#cfcdc7",
      opacity: 0.8,
      roughness: 26,
      blur: 2,
    },
    headScars: { region: "76,372 240,366 280,440 96,460", count: 24, length: 50, opacity: 0.3 },
    snoutMottling: {
      region: "50,380 100,370 110,470 60,460",
      count: 50,
      radius: 6,
      fill: "#a5a29d",
      opacity: 0.22,
    },
  },
  relief: {
    wrinkles: { region: WRINKLED_FLANK, count: 260, wavelength: 20 },
    skullRidge: {
      path: "84,452 200,440 300,412 356,366",
      fill: "#15161a",
      width: 18,
      opacity: 0.25,
      blur: 9,
    },
    spermacetiCase: { path: "66,396 180,384 320,380", fill: "#c2c4c8", width: 30, opacity: 0.16, blur: 11 },
  },
  outgrowths: { teeth: { gumLine: "114,515 180,512 232,509", count: 13, height: 8 } },
};

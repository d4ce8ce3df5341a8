import { BLACK, WHITE } from "../colors";
import type { Cetacean } from "../types";

const DIATOM_YELLOW = "#ece6c8";
const BELLY_OUTLINE =
  "40,494! 80,498 130,503 172,503 200,512 232,530 262,540 300,556 380,566 480,566 550,552 595,518 640,486 " +
  "700,468 760,468 790,484 770,504 720,520 688,542 704,554 760,551 815,549! 800,620! 300,640! 40,560!";
const SADDLE_OUTLINE = "584,356 620,350 680,362 716,384 676,402 636,420 586,428 520,416! 566,404 586,382";

export const KILLER_WHALE: Cetacean = {
  speciesId: "killer-whale",
  caption: "Adult male, type A",
  color: BLACK,
  pose: { arch: 14, pitchDegrees: 4, verticalScale: 0.96 },
  profile: {
    forebody: "54,494 58,480 70,466 90,434 146,401 230,376 330,358 420,351",
    dorsalFin: "448,338 474,280 500,205 524,144 535,134 542,152 550,236 567,312 592,352",
    tailStock: "630,366 720,384 830,414 930,444 1002,455",
    underside: "992,505 920,518 820,545 700,574 560,592 420,594 300,582 190,560 110,534 66,512",
  },
  flipper: { outline: "262,517! 272,570 298,635 345,690 398,710 428,690 426,642 394,588 350,545 335,510!" },
  flukes: { shape: "curved", notch: "1128,478", halfSpan: 142 },
  face: { mouth: "54,494 90,499 135,503 178,503", eye: "168,479", eyeRadius: 5, blowhole: "222,384" },
  markings: {
    saddle: { outline: SADDLE_OUTLINE, fill: "#949ba3", roughness: 5, blur: 4 },
    belly: { outline: BELLY_OUTLINE, fill: WHITE },
    eyePatch: {
      outline: "182,462 204,445 248,432 288,428 302,438 282,456 240,467 202,469",
      fill: WHITE,
      roughness: 2,
    },
    scars: { region: "360,420 680,380 700,450 400,510", count: 8, length: 50, opacity: 0.14 },
  },
  relief: {
    finHighlight: { path: "466,345 494,264 528,152", fill: "#8b9bb0", width: 14, opacity: 0.28, blur: 6 },
    melonHighlight: { path: "86,458 116,430 170,404", fill: "#e5eef8", width: 8, opacity: 0.35, blur: 3 },
  },
};

export const TYPE_B_MALE: Cetacean = {
  ...KILLER_WHALE,
  color: "#51585a",
  markings: {
    cape: {
      outline: "30,470! 110,450 180,428 300,402 400,440 480,440 560,410 640,380 660,100! 30,100!",
      fill: "#1f252a",
      blur: 2,
    },
    saddle: { outline: SADDLE_OUTLINE, fill: "#bdbda9", roughness: 5, blur: 4 },
    belly: { outline: BELLY_OUTLINE, fill: DIATOM_YELLOW },
    eyePatch: {
      outline: "178,458 200,430 260,410 330,402 362,418 340,448 270,467 204,471",
      fill: DIATOM_YELLOW,
      roughness: 3,
    },
  },
};

export const TYPE_B_FEMALE: Cetacean = {
  ...TYPE_B_MALE,
  profile: {
    ...KILLER_WHALE.profile,
    dorsalFin: "452,342 484,296 526,254 570,234 586,236! 570,262 564,310 588,352",
  },
};

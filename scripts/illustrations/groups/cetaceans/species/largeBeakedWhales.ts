import { IVORY, WHITE } from "../colors";
import type { Cetacean } from "../types";

export const SOUTHERN_BOTTLENOSE_WHALE: Cetacean = {
  speciesId: "southern-bottlenose-whale",
  caption: "Adult male",
  color: "#8a7861",
  pose: { arch: 22, pitchDegrees: 6 },
  profile: {
    forebody:
      "50,480 58,469 84,462 106,456! 99,430 104,396 132,368 180,357 240,358 330,346 440,338 560,342 664,355",
    dorsalFin: "702,355 734,332 768,313 796,310! 783,328 781,356 800,381",
    tailStock: "870,399 960,425 1012,434",
    underside: "997,479 930,495 830,522 710,549 580,564 450,566 330,554 230,533 160,511 110,499 66,492",
  },
  flipper: { outline: "290,510! 312,544 352,574 392,584 390,568 366,534 336,502!", color: "#625443" },
  flukes: { shape: "unnotched", notch: "1130,454", halfSpan: 140, tipColor: "#625443" },
  face: {
    mouth: "51,481 90,481 130,478 160,479 180,486",
    eye: "212,458",
    eyeRadius: 4.7,
    blowhole: "222,363",
  },
  markings: {
    back: {
      outline: "250,330! 290,384 460,396 700,404 900,430 1030,440! 840,250! 600,270!",
      fill: "#625443",
      blur: 16,
    },
    belly: { outline: "160,510 360,506 600,510 860,500 700,600 300,600", fill: "#c4b8a2", blur: 18 },
    paleMelon: {
      outline: "30,500 70,400 130,340 208,346 206,410 184,460 190,530",
      fill: "#e3d9c3",
      blur: 11,
    },
    eyeShadow: { path: "190,460 214,456 244,460", fill: "#4c4134", width: 24, opacity: 0.55, blur: 6 },
    scars: { region: "280,390 600,370 880,440 640,520 320,490", count: 44, length: 80, opacity: 0.48 },
    biteScars: { region: "340,460 880,450 700,530 400,540", count: 40, radius: 4, fill: IVORY, opacity: 0.6 },
  },
};

export const ARNOUXS_BEAKED_WHALE: Cetacean = {
  speciesId: "arnouxs-beaked-whale",
  caption: "Adult",
  color: "#41403f",
  pose: { arch: 24, pitchDegrees: 7 },
  profile: {
    forebody:
      "48,474 54,468 66,467! 72,460 100,453 122,446! 130,422 152,399 190,387 226,386 300,371 420,361 560,362 680,372 750,382",
    dorsalFin: "778,381 804,366 828,357 837,362 834,381 850,401",
    tailStock: "900,411 970,426 1016,434",
    underside: "1000,478 940,493 840,518 720,538 580,548 440,547 320,536 230,518 170,499 120,489 62,483",
  },
  flipper: { outline: "276,496! 294,532 330,564 366,576 378,562 360,526 324,488!" },
  flukes: { shape: "unnotched", notch: "1130,453", halfSpan: 134 },
  face: { mouth: "62,468 104,469 144,467 176,472", eye: "206,454", eyeRadius: 4.1, blowhole: "216,391" },
  markings: {
    paleMelon: {
      outline: "60,470 130,400 190,380 196,420 160,470 110,500",
      fill: "#918c84",
      opacity: 0.8,
      blur: 11,
    },
    belly: { outline: "240,520 420,506 700,506 840,510 600,580", fill: "#85827d", blur: 14 },
    bellyBlotches: {
      region: "220,506 500,524 740,516 500,548",
      count: 50,
      radius: 7,
      fill: WHITE,
      opacity: 0.4,
    },
    backScars: {
      region: "230,400 500,366 820,404 940,446 640,490 280,470",
      count: 170,
      length: 72,
      opacity: 0.38,
    },
  },
  outgrowths: { tooth: { outline: "53,469! 58,456! 65,468!", fill: IVORY } },
};

export const CUVIERS_BEAKED_WHALE: Cetacean = {
  speciesId: "cuviers-beaked-whale",
  caption: "Adult male",
  color: "#6f5a4c",
  pose: { arch: 24, pitchDegrees: 6 },
  profile: {
    forebody:
      "49,470 54,463 62,462! 72,453 92,441 114,414 152,392 200,381 280,358 390,338 510,332 620,341 696,355",
    dorsalFin: "730,356 758,337 788,322 812,321! 800,337 798,362 816,385",
    tailStock: "880,403 960,426 1012,434",
    underside: "997,480 930,498 830,528 710,556 580,572 450,573 330,559 230,536 150,512 96,496 60,483",
  },
  flipper: { outline: "278,512! 300,544 340,572 380,582! 362,552 344,528 320,504!", color: "#54423a" },
  flukes: { shape: "unnotched", notch: "1130,454", halfSpan: 146, tipColor: "#54423a" },
  face: {
    mouth: "58,464 84,468 110,465 130,456 148,458",
    eye: "186,452",
    eyeRadius: 4.7,
    blowhole: "190,388",
  },
  markings: {
    diatomFilm: {
      region: "380,400 700,380 920,450 660,540 380,520",
      count: 110,
      radius: 14,
      fill: "#a97c45",
      opacity: 0.2,
    },
    paleHead: {
      outline: "20,480 90,380 280,320 500,310 520,346 400,378 300,420 246,480 200,550 90,540",
      fill: "#e2d8c7",
      roughness: 40,
      blur: 18,
    },
    eyePatch: { outline: "166,452 182,436 206,440 210,460 186,468", fill: "#54423a", opacity: 0.7, blur: 7 },
    eyeCrescent: { path: "206,416 226,440 220,474", fill: "#775b49", width: 12, opacity: 0.3, blur: 5 },
    scars: { region: "300,400 560,356 840,420 700,500 340,490", count: 44, length: 100, opacity: 0.5 },
    biteScars: {
      region: "300,470 600,440 930,456 720,540 400,550",
      count: 80,
      radius: 3.6,
      fill: IVORY,
      opacity: 0.6,
    },
  },
  relief: { throatGroove: { path: "110,492 156,502 204,520", fill: "#2c231e", width: 2.4, opacity: 0.4 } },
  outgrowths: { tooth: { outline: "51,466! 51,453! 60,463!", fill: "#d9caa4" } },
};

export const SHEPHERDS_BEAKED_WHALE: Cetacean = {
  speciesId: "shepherds-beaked-whale",
  caption: "Adult",
  color: "#3b3835",
  pose: { arch: 22, pitchDegrees: 6 },
  profile: {
    forebody: "49,474 58,466 92,457 122,447! 136,422 162,399 200,387 240,381 320,364 430,351 550,351 660,363",
    dorsalFin: "692,360 722,334 754,317 778,315! 765,334 763,362 782,386",
    tailStock: "860,403 950,425 1010,434",
    underside: "997,477 930,491 830,517 710,542 580,556 450,557 330,545 236,523 170,501 116,489 62,482",
  },
  flipper: { outline: "296,502! 316,534 352,562 392,574! 376,546 358,520 336,494!" },
  flukes: { shape: "unnotched", notch: "1130,453", halfSpan: 128 },
  face: { mouth: "50,474 100,472 150,470 182,472", eye: "212,452", eyeRadius: 4.5, blowhole: "222,388" },
  markings: {
    paleTailStock: {
      outline: "690,480 716,420 780,390 860,370 1030,420 1030,480 820,550",
      fill: "#8a857a",
      blur: 12,
    },
    paleMelon: { outline: "122,446 130,400 196,370 210,398 184,430 156,448", fill: "#d2cbbb", blur: 5 },
    belly: {
      outline:
        "110,492! 190,484 256,490 286,520 340,528 356,486 346,446 372,424 408,446 440,490 490,498 550,466 630,452 710,468 790,498 880,508! 700,610 300,610",
      fill: "#efebdd",
      roughness: 6,
      blur: 3.5,
    },
    scars: { region: "300,390 620,376 640,440 440,440", count: 12, length: 64, opacity: 0.35 },
  },
};

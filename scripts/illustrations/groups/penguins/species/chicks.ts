import type { Chick } from "../template/chick";

const KING_OUTLINE =
  "506,84! 534,60 578,52 622,72 646,122 664,186 716,256 762,360 790,490 794,620 768,730 716,786 650,808 590,802 530,798 468,750 422,650 406,530 420,410 462,304 516,226 530,168 508,124!";
const KING_DOWN = ["#a87a4e", "#54351e", "#8a5d38", "#bd9364"];
const ADELIE_OUTLINE =
  "450,132! 480,90 534,64 598,70 646,116 668,190 706,262 756,360 786,480 796,610 790,704 794,764 730,790 650,808 590,802 526,798 456,756 404,664 388,550 406,432 452,330 486,262 484,214 452,176!";
const ADELIE_DOWN = ["#8b837e", "#3b3634", "#6e6662"];

export const GENTOO_CHICK: Chick = {
  body: {
    outline:
      "452,122! 486,86 538,62 598,68 642,112 662,184 696,258 746,356 778,478 788,606 786,700 796,760 730,788 650,808 590,802 528,798 462,754 414,662 398,548 414,430 456,328 494,256 490,204 454,164!",
    fill: "#f7f6f1",
  },
  flipper: {
    outline: "606,290! 592,370 590,460 612,560 648,630 668,618 674,540 668,450 682,370 690,296!",
    fill: "#5b5d65",
    fadeAxis: "646,296 644,360",
  },
  pattern: {
    washes: [{ outline: "460,690 620,660 700,770 540,810", fill: "#c3a98a", opacity: 0.3, blur: 24 }],
    patches: [
      {
        outline:
          "420,30! 430,150! 500,154 550,166 588,204 598,270 618,350 676,450 706,560 706,680 730,810! 880,810! 820,200! 680,30!",
        fill: { axis: "540,80 720,480", colors: ["#4b4c53", "#74767d", "#6a6c74"] },
        roughness: 14,
        blur: 3,
      },
    ],
    lines: [{ path: "486,256 540,274 596,258", fill: "#6b7686", width: 18, opacity: 0.2, blur: 8 }],
  },
  down: [
    {
      region: "462,118 538,60 596,70 636,114 654,188! 596,200 550,156",
      count: 1700,
      length: 9,
      colors: ["#85878e", "#3a3b41"],
    },
    {
      region: "596,200 656,190! 690,262 740,358 772,480 780,606 784,756 728,780 706,560 676,450 616,340",
      count: 4200,
      length: 15,
      colors: ["#9a9ca3", "#4a4c53", "#74767d"],
    },
    {
      region: "480,180 560,184 604,350 690,520 704,770 590,800 462,750 398,548 462,330 500,256",
      count: 6000,
      length: 15,
      colors: ["#fff", "#fff", "#c9c8c4"],
    },
  ],
  flipperDownColors: ["#8f9198", "#43454b"],
  face: {
    bill: {
      upper: {
        outline: "-204,40! -192,22 -156,8 -104,-6! -94,14 -62,33! -130,35 -176,34",
        fill: "#ec9050",
        plates: [{ outline: "-210,36! -170,22 -90,12! -90,-20! -210,0!", fill: "#2c2828", blur: 2 }],
      },
      lower: { outline: "-196,38! -150,33 -66,32! -88,46 -108,56! -160,51", fill: "#eb9a5e" },
      gapeLine: "-198,38 -160,35 -100,35 -48,38",
    },
    eye: { radius: 12, irisColor: "#33221a", ringColor: "#a9a9ad" },
  },
  headPlacement: { origin: "528,122", scale: 0.68 },
  footColor: "#eeb184",
};

export const ADELIE_CHICK: Chick = {
  body: {
    outline: ADELIE_OUTLINE,
    fill: { axis: "560,90 560,620", colors: ["#383435", "#625b58", "#726a65"] },
  },
  flipper: {
    outline: "620,300! 620,380 644,470 696,560 752,612 768,594 750,520 720,440 712,366 704,296!",
    fill: "#3f3a3a",
    fadeAxis: "660,302 668,366",
  },
  pattern: {
    lines: [
      { path: "484,250 570,274 674,232", fill: "#1e1b1b", width: 22, opacity: 0.35, blur: 9 },
      { path: "490,360 446,520 480,680", fill: "#a79d95", width: 70, opacity: 0.35, blur: 22 },
    ],
  },
  down: [
    { region: ADELIE_OUTLINE, count: 12000, length: 14, colors: ADELIE_DOWN },
    {
      region: "456,130 534,62 600,68 648,120 640,200 500,200",
      count: 1500,
      length: 8,
      colors: ["#2a2728", "#4d4746"],
    },
  ],
  flipperDownColors: ["#5c5552", "#282425"],
  face: {
    bill: {
      upper: { outline: "-176,40! -167,20 -140,6 -104,-4! -96,16 -70,33! -120,35 -156,34", fill: "#242124" },
      lower: { outline: "-169,38! -130,33 -74,32! -92,46 -108,56! -144,51", fill: "#352e2f" },
      gapeLine: "-170,38 -140,35 -96,35 -52,39",
    },
    eye: { radius: 12, irisColor: "#2b1d17", ringColor: "#8d8886" },
  },
  headPlacement: { origin: "526,134", scale: 0.7 },
  footColor: "#c9a09a",
};

export const KING_CHICK: Chick = {
  body: {
    outline: KING_OUTLINE,
    fill: { axis: "560,70 560,560", colors: ["#5e412b", "#835834", "#7d5331"] },
  },
  flipper: {
    outline: "626,290! 610,380 610,480 634,590 668,664 688,650 694,560 690,460 704,370 712,296!",
    fill: "#5a3a22",
    fadeAxis: "666,296 664,370",
  },
  pattern: {
    washes: [{ outline: "500,84 560,76 584,108 540,132 500,126", fill: "#332a26", opacity: 0.8, blur: 8 }],
    lines: [
      { path: "516,220 590,240 676,206", fill: "#2e1c10", width: 22, opacity: 0.4, blur: 9 },
      { path: "510,310 460,480 486,660", fill: "#c79a66", width: 70, opacity: 0.4, blur: 22 },
    ],
  },
  down: [
    { region: KING_OUTLINE, count: 7000, length: 10, colors: KING_DOWN },
    {
      region: "528,222! 656,192! 708,260 752,360 782,610 710,770 530,780 432,646 416,526 470,306",
      count: 8000,
      length: 22,
      colors: KING_DOWN,
    },
  ],
  flipperDownColors: ["#80583a", "#3f2716"],
  face: {
    bill: {
      upper: {
        outline: "-262,54! -236,28 -184,6 -130,-8 -88,-22! -72,4 -34,24! -110,24 -196,33 -236,42",
        fill: "#1d1b1d",
      },
      lower: { outline: "-256,52! -196,31 -110,21 -36,23! -60,42 -96,50 -160,45 -214,46", fill: "#2d2829" },
      gapeLine: "-256,51 -196,33 -110,23 -16,27",
    },
    eye: { radius: 11, irisColor: "#35221a", ringColor: "#5d534e" },
  },
  headPlacement: { origin: "558,96", scale: 0.56 },
  footColor: "#353133",
};

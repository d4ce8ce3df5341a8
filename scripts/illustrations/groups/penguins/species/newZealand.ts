import type { Penguin } from "../template/types";

export const YELLOW_EYED: Penguin = {
  head: {
    profile: "-56,176 -64,118 -88,78 -118,58! -108,-10! -76,-38 -24,-64 42,-72 108,-54 158,-2 182,80",
    hood: "-200,90! -80,84 0,100 70,124 104,184",
    pattern: {
      washes: [
        { outline: "-130,-20 -20,-90 130,-70 150,20 104,120 30,152 -90,130", fill: "#7f7150", blur: 11 },
        { outline: "-100,10 -20,-20 70,14 50,76 -30,90 -96,70", fill: "#c2ad62", opacity: 0.6, blur: 13 },
      ],
      patches: [
        {
          outline: "-62,32! -40,-4 -10,-22 40,-28 100,-36 160,-40! 180,-4! 110,-4 56,8 14,22 -24,26",
          fill: "#f9e56e",
          roughness: 9,
          frequency: ".08 .3",
        },
      ],
      streaks: [
        {
          region: "-104,-12 -30,-68 60,-78 120,-52 30,-36 -40,-22",
          count: 330,
          angle: -10,
          length: 15,
          colors: ["#1e1c1a", "#1e1c1a", "#ecd770"],
          opacity: 0.85,
          width: 1.9,
        },
        {
          region: "-70,56 20,32 130,10 100,110 -50,116",
          count: 280,
          angle: 42,
          length: 12,
          colors: ["#4b4230", "#e6d58c"],
          opacity: 0.5,
          width: 1.7,
        },
      ],
    },
    bill: {
      upper: {
        outline: "-240,42! -232,20 -196,6 -146,-3 -100,-15! -88,8 -54,32! -130,34 -206,32",
        fill: "#e4bfa8",
        plates: [{ outline: "-250,50! -204,34 -170,16 -90,2! -90,-30! -250,0!", fill: "#a8483a", blur: 4 }],
      },
      lower: {
        outline: "-231,38! -170,32 -58,31! -86,48 -112,61! -166,54 -204,53",
        fill: { axis: "-230,40 -110,40", colors: ["#a8483a", "#e6c3ad", "#eab5a6"] },
      },
      gapeLine: "-233,38 -190,33 -110,34 -38,37",
      grooves: ["-96,0 -150,11 -204,26"],
    },
    eye: { radius: 12, irisColor: "#ecd060", ringColor: "#c98b78" },
  },
  headPlacement: { origin: "514,108", scale: 0.52, angle: -3 },
  back: "632,206 678,276 720,368 746,478 754,590 752,672 760,730 790,784!",
  front: "492,716 462,630 442,524 438,418 456,328 480,256",
  flank: "580,256 596,308 648,384 682,470 692,560 688,642 696,720 728,798!",
  flipper: { origin: "630,268", scale: 1.02, angle: -11, trailingEdgeWidth: 7, leadingEdgeWidth: 4 },
  tail: { length: 58, angle: 38 },
  colors: { hood: "#383a3f", back: "#3f4856", sheen: "#a2b1c6", feet: "#e9aaa0" },
  footScale: 1.04,
};

export const LITTLE: Penguin = {
  head: {
    profile: "-36,164 -56,108 -80,70 -108,48! -102,-2! -76,-36 -26,-66 40,-74 108,-56 160,-12 196,48",
    hood: "-200,40! -90,36 -30,42 30,54 86,88 128,146",
    pattern: {
      washes: [
        { outline: "-70,36 0,20 66,20 112,76 120,140 60,96 -10,66", fill: "#8d9dab", opacity: 0.9, blur: 11 },
      ],
      streaks: [
        {
          region: "-60,40 60,30 126,140 50,100",
          count: 300,
          angle: 38,
          length: 11,
          colors: ["#4e6a85", "#fff"],
          opacity: 0.45,
          width: 1.5,
        },
      ],
    },
    bill: {
      upper: {
        outline: "-204,42! -202,22 -180,11 -138,4 -96,-8! -86,12 -56,29! -120,31 -186,31",
        fill: "#24272e",
      },
      lower: {
        outline: "-194,33! -140,29 -60,28! -84,42 -104,51! -150,46 -180,46",
        fill: { axis: "-190,36 -90,44", colors: ["#30333a", "#9a9498"] },
      },
      gapeLine: "-195,34 -160,31 -100,31 -42,33",
      grooves: ["-94,6 -134,13 -178,22"],
    },
    eye: { radius: 10.5, irisColor: "#909ca2", ringColor: "#2b3948" },
  },
  headPlacement: { origin: "440,244", scale: 0.62, angle: 2 },
  back: "602,324 666,390 722,476 756,570 768,656 772,726 784,784!",
  front: "478,728 432,660 402,574 394,490 406,412",
  flank: "506,400 540,452 630,516 680,590 698,660 708,724 742,796!",
  flipper: { origin: "564,408", scale: 0.8, angle: -13, trailingEdgeWidth: 7 },
  tail: { length: 32, angle: 54 },
  colors: { hood: "#2b425c", back: "#3a5878", sheen: "#a4c8ea", feet: "#efcfc6" },
  footScale: 0.98,
};

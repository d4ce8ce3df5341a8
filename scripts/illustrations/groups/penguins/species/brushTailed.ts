import type { Penguin } from "../template/types";

export const GENTOO: Penguin = {
  head: {
    profile: "-54,170 -64,112 -94,72 -130,52! -124,-2! -84,-30 -30,-60 36,-72 104,-56 158,-6 188,76",
    hood: "-200,170! -56,166 0,168 56,156 96,184",
    pattern: {
      patches: [
        {
          outline: "-17,-5! -15,-30 -4,-56 0,-80! 18,-82! 28,-54 62,-34 86,4! 50,3 16,-5",
          fill: "#fbfaf6",
          roughness: 7,
          frequency: ".14 .24",
        },
      ],
      spots: [
        {
          region: "40,-56 110,-36 146,60 80,64",
          count: 60,
          radius: 2.4,
          fill: "#fff",
          opacity: 0.85,
          angle: 50,
        },
        { region: "-30,20 60,14 80,60 0,56", count: 14, radius: 1.8, fill: "#fff", opacity: 0.6, angle: 30 },
      ],
    },
    bill: {
      upper: {
        outline: "-256,38! -243,21 -198,9 -156,2 -116,-9! -104,12 -58,31! -140,33 -212,32",
        fill: "#f0562a",
        plates: [
          { outline: "-240,22! -196,18 -146,14 -96,12! -96,-30! -230,-10!", fill: "#1a1718", blur: 1.2 },
          { outline: "-270,16 -234,14 -234,46 -270,46", fill: "#e5b574", opacity: 0.8, blur: 5 },
        ],
      },
      lower: {
        outline: "-247,36! -180,30 -62,29! -92,44 -124,56! -182,51 -218,47",
        fill: "#f26b2a",
        plates: [
          { outline: "-220,48! -160,48 -96,46! -120,66 -200,60", fill: "#1a1718", opacity: 0.85, blur: 1.2 },
        ],
      },
      gapeLine: "-250,36 -200,32 -110,32 -40,35",
    },
    eye: { radius: 10.5, irisColor: "#472614", ringColor: "#e8e4de" },
  },
  headPlacement: { origin: "492,116", scale: 0.52, angle: 7 },
  back: "606,222 656,286 708,374 742,480 756,590 762,664 780,718 818,762!",
  front: "484,718 444,634 416,530 408,424 424,334 448,262",
  flank: "548,268 566,322 626,400 672,484 688,566 688,642 700,718 742,795!",
  flipper: { origin: "590,290", scale: 1.02, angle: -37, farAngle: -54, trailingEdgeWidth: 7 },
  tail: { length: 96, angle: 28 },
  colors: { hood: "#19181a", back: "#262931", sheen: "#8f9bad", feet: "#f3983a" },
  footScale: 1,
};

export const CHINSTRAP: Penguin = {
  head: {
    profile: "-56,170 -64,114 -88,76 -116,51! -106,-8! -80,-42 -28,-70 38,-80 104,-62 154,-10 180,76",
    hood: "-200,14! -92,12 -62,-14 -24,-33 20,-37 64,-20 98,22 116,92 112,176",
    pattern: {
      washes: [{ outline: "-30,2 4,-16 40,6 4,16", fill: "#6f6b70", opacity: 0.3, blur: 6 }],
      patches: [
        {
          outline: "82,-14! 72,34 40,76 -12,100 -90,102! -90,107! -10,105.5 44,81 78,37 94,-14!",
          fill: "#15161a",
          roughness: 4,
          frequency: ".25",
        },
      ],
    },
    bill: {
      upper: {
        outline: "-208,36! -197,20 -164,7 -128,0 -100,-13! -88,6 -56,27! -128,31 -180,30",
        fill: "#1d1d22",
      },
      lower: { outline: "-203,34! -146,28 -60,26! -90,43 -112,54! -160,48", fill: "#2a282d" },
      gapeLine: "-204,34 -150,30 -80,28 -36,33",
      grooves: ["-96,0 -136,8 -176,20"],
    },
    eye: { radius: 10.5, irisColor: "#80401c", ringColor: "#17161a", ringWidth: 2.8 },
  },
  headPlacement: { origin: "556,116", scale: 0.55, angle: 13 },
  back: "654,232 688,300 720,388 738,490 742,590 744,668 758,726 796,778!",
  front: "494,714 464,630 442,526 438,424 458,336 490,262",
  flank: "588,272 600,322 648,394 676,476 682,562 678,642 688,720 726,795!",
  flipper: { origin: "638,282", scale: 0.96, angle: 5, trailingEdgeWidth: 4 },
  tail: { length: 86, angle: 30 },
  colors: { hood: "#14151a", back: "#222834", sheen: "#8799b6", feet: "#eab0a0" },
  footScale: 1,
};

export const ADELIE: Penguin = {
  head: {
    profile: "-72,168 -76,116 -98,76 -132,50! -128,4! -94,-24 -52,-60 10,-80 80,-84 128,-66 160,-6 182,78",
    hood: "-200,190! -76,180! -24,156 30,150 72,186",
    bill: {
      upper: {
        outline: "-192,37! -183,19 -156,8 -122,0! -118,18 -92,32! -140,33 -170,32",
        fill: { axis: "-190,30 -104,20", colors: ["#2a2022", "#85402f", "#1b181b"] },
      },
      lower: {
        outline: "-186,36! -146,31 -98,31! -116,42 -130,52! -162,48",
        fill: { axis: "-186,40 -104,40", colors: ["#392625", "#9a5039", "#1b181b"] },
      },
      gapeLine: "-187,36 -150,33 -90,33 -44,38",
    },
    eye: { radius: 10.5, irisColor: "#2b1b16", ringColor: "#fdfdfb", ringWidth: 5.5 },
  },
  headPlacement: { origin: "538,150", scale: 0.58, angle: -2 },
  back: "668,250 710,316 746,400 768,500 772,596 770,670 784,726 822,776!",
  front: "482,722 446,644 426,544 428,444 452,360 486,296",
  flank: "592,300 608,346 664,420 698,500 706,580 700,652 706,724 744,795!",
  flipper: { origin: "642,312", scale: 0.92, angle: -5, trailingEdgeWidth: 5 },
  tail: { length: 100, angle: 24 },
  colors: { hood: "#111217", back: "#1b202b", sheen: "#7c92b8", feet: "#ecbcb2" },
  footScale: 1,
};

import type { Penguin } from "../template/types";

export const MAGELLANIC: Penguin = {
  head: {
    profile: "-58,176 -64,120 -84,82 -110,62! -98,-16! -70,-46 -18,-70 46,-74 110,-52 156,2 180,84",
    hood: "-200,250! -60,246 10,252 76,244",
    pattern: {
      patches: [
        {
          outline:
            "-76,-26! -36,-46 20,-50 80,-30 120,20 126,86 94,146 24,180 -80,186! -80,134! 0,134 58,112 86,66 80,16 50,-18 6,-30 -36,-30",
          fill: "#fcfbf6",
          roughness: 5,
          frequency: ".2",
        },
      ],
    },
    bill: {
      upper: {
        outline: "-214,46! -214,20 -192,2 -146,-8 -92,-20! -80,4 -52,30! -120,32 -176,30 -200,32",
        fill: "#26252a",
        plates: [
          { outline: "-180,-10! -164,-10! -160,40! -176,40!", fill: "#a39d98", opacity: 0.45, blur: 3 },
        ],
      },
      lower: {
        outline: "-203,33! -150,29 -56,29! -80,50 -104,65! -150,57 -180,58 -200,48!",
        fill: "#2c2a2e",
        plates: [{ outline: "-176,26! -160,26! -158,66! -174,66!", fill: "#a39d98", opacity: 0.45, blur: 3 }],
      },
      gapeLine: "-204,35 -170,31 -100,31 -34,35",
      grooves: ["-88,-6 -136,4 -186,16", "-82,8 -116,13 -150,18"],
      bareSkin: {
        outline: "-94,-18! -54,-21 -10,-21 14,-12 12,0 -18,-2 -50,-8 -84,-2!",
        fill: { axis: "-90,0 10,-16", colors: ["#8d6564", "#e79f9c", "#eaa9a4"] },
      },
    },
    eye: { radius: 11, irisColor: "#63281b", ringColor: "#dd9994" },
  },
  headPlacement: { origin: "526,124", scale: 0.56, angle: 3 },
  back: "644,236 686,304 724,392 746,494 752,594 748,676 752,736 776,790!",
  front: "490,718 458,638 438,538 436,440 454,354 480,280",
  flank: "590,276 606,330 662,410 692,490 700,570 694,650 696,724 722,800!",
  pattern: {
    patches: [
      {
        outline:
          "440,318! 500,304 548,302 574,330 596,400 634,490 654,580 656,670 672,768! 646,700 634,590 608,504 568,420 546,356 520,338 480,342 430,362!",
        fill: "#201e20",
      },
    ],
    spots: [{ region: "470,400 540,400 590,620 490,620", count: 9, radius: 3.6, fill: "#201e20", angle: 85 }],
  },
  flipper: { origin: "640,298", scale: 0.94, angle: -23, trailingEdgeWidth: 4 },
  tail: { length: 32, angle: 48 },
  colors: { hood: "#1a181a", back: "#2c2a2c", sheen: "#9a948f", feet: "#4a3d3f" },
  footScale: 1,
};

export const MAGELLANIC_JUVENILE: Penguin = {
  ...MAGELLANIC,
  head: {
    ...MAGELLANIC.head,
    hood: "-200,70! -100,66 -40,48 20,30 84,40 116,110 100,200",
    pattern: {
      washes: [
        {
          outline: "-110,60 -30,26 60,10 104,50 60,96 -20,112 -90,112",
          fill: "#a3a3a4",
          opacity: 0.9,
          blur: 13,
        },
        {
          outline: "-100,186 20,190 130,160 120,240 10,256 -100,250",
          fill: "#6d6d72",
          opacity: 0.85,
          blur: 13,
        },
      ],
      streaks: [
        {
          region: "-70,70 110,30 110,260 -70,270",
          count: 600,
          angle: 75,
          length: 10,
          colors: ["#55555a", "#fff"],
          opacity: 0.4,
          width: 2,
        },
      ],
    },
    bill: { ...MAGELLANIC.head.bill, bareSkin: undefined },
    eye: { radius: 11, irisColor: "#3a2a24", ringColor: "#77757a" },
  },
  headPlacement: { origin: "520,134", scale: 0.55, angle: -7 },
  front: "496,718 468,638 450,538 448,440 464,354 490,286",
  pattern: {
    spots: [
      {
        region: "570,330 610,350 686,560 680,700 650,560",
        count: 70,
        radius: 2.4,
        fill: "#6d6d72",
        opacity: 0.6,
        angle: 80,
      },
    ],
  },
  flipper: { origin: "644,298", scale: 0.92, angle: 2, trailingEdgeWidth: 4 },
  colors: { hood: "#3f4046", back: "#484c56", sheen: "#a5adba", feet: "#7b6a6a" },
};

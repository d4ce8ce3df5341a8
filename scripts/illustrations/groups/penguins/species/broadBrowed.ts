import type { Penguin } from "../template/types";
import { BLACK_PLUMES, YELLOW_PLUMES } from "./crestColors";

const BROW_STYLE = { fill: "#f8e05a", roughness: 4, frequency: ".1 .3" };
const CHEEK_STRIPES = [
  "-18,34! 12,33 44,46! 12,40",
  "-30,48! 2,49 34,66! 0,56",
  "-40,62! -10,66 18,84! -12,72",
  "-46,77! -24,82 -2,98! -26,88",
];

export const SNARES: Penguin = {
  head: {
    profile: "-62,176 -68,126 -88,92 -110,69! -94,-13! -64,-44 -12,-64 52,-68 116,-46 162,8 186,86",
    hood: "-200,172! -64,168 -8,164 46,156 84,182",
    pattern: {
      patches: [{ ...BROW_STYLE, outline: "-76,-8! -40,-28 10,-36 80,-34! 80,-20! 10,-22 -36,-18" }],
    },
    bill: {
      upper: {
        outline:
          "-208,42! -206,24 -184,7 -148,-8 -112,-18 -82,-17! -86,-2! -72,12 -54,36! -108,39 -160,34 -190,35",
        fill: { axis: "-210,20 -70,10", colors: ["#d48047", "#bb5a2f", "#a2482a"] },
      },
      lower: { outline: "-200,39! -160,33 -108,37 -60,36! -82,56 -104,70! -142,62 -175,55", fill: "#b65a32" },
      gapeLine: "-201,39 -161,35 -108,39 -60,38 -30,41",
      grooves: ["-84,-2 -125,3 -163,18 -186,33"],
      bareSkin: { outline: "-82,-4! -56,20 -26,41! -62,56 -100,78! -115,65! -90,36", fill: "#f2c6c4" },
    },
    eye: { radius: 11, irisColor: "#96301f", ringColor: "#3b3438" },
    crest: [
      {
        guides: ["40,-52 110,-60 176,-38", "50,-36 124,-24 186,22"],
        count: 30,
        width: 5,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["10,-32 100,-48 168,-26 206,18", "14,-25 80,-18 124,16 142,78"],
        count: 52,
        width: 3.8,
        colors: YELLOW_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "516,176", scale: 0.62, angle: 2 },
  back: "656,290 700,352 736,432 756,522 760,608 758,678 768,732 800,776!",
  front: "486,724 450,652 430,562 428,474 446,398 466,336",
  flank: "574,340 596,388 654,454 688,526 696,596 692,660 700,726 734,796!",
  flipper: { origin: "630,346", scale: 0.87, angle: -12, trailingEdgeWidth: 4 },
  tail: { length: 60, angle: 30 },
  colors: { hood: "#121216", back: "#1f2530", sheen: "#8194b4", feet: "#ebb4ac" },
  footScale: 1.06,
  isOnRock: true,
};

export const FIORDLAND: Penguin = {
  head: {
    profile: "-58,172 -66,122 -84,86 -106,63! -92,-9! -64,-44 -12,-66 52,-70 116,-48 162,6 188,80",
    hood: "-200,164! -62,160 -6,160 48,152 88,178",
    pattern: {
      patches: [{ ...BROW_STYLE, outline: "-78,-6! -46,-32 6,-42 56,-30 92,6! 68,16! 42,-10 4,-20 -36,-15" }],
      streaks: CHEEK_STRIPES.map((region) => ({
        region,
        count: 46,
        angle: 24,
        length: 8,
        colors: ["#eceae6"],
        width: 1.6,
        opacity: 0.8,
      })),
    },
    bill: {
      upper: {
        outline:
          "-194,41! -192,24 -173,9 -138,-5 -108,-13 -82,-14! -85,0! -72,12 -54,34! -104,38 -152,33 -179,34",
        fill: { axis: "-198,20 -70,10", colors: ["#dc8a4c", "#c96432", "#ad4f2b"] },
      },
      lower: { outline: "-186,38! -152,32 -104,36 -58,34! -80,52 -102,65! -136,58 -165,52", fill: "#c26234" },
      gapeLine: "-187,38 -152,34 -104,38 -32,39",
      grooves: ["-83,0 -119,5 -154,18 -175,33"],
    },
    eye: { radius: 11, irisColor: "#7f2e1e", ringColor: "#3b3438" },
    crest: [
      {
        guides: ["6,-40 76,-22 120,38 138,124", "20,-20 58,4 80,54 84,122"],
        count: 84,
        width: 4,
        colors: YELLOW_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "474,190", scale: 0.62, angle: -8 },
  back: "632,280 686,344 728,428 752,520 758,608 758,678 768,732 800,782!",
  front: "486,724 450,654 426,566 422,480 434,406 448,346",
  flank: "558,336 584,386 646,454 684,526 694,596 690,660 698,726 732,796!",
  flipper: { origin: "616,338", scale: 0.88, angle: 7, trailingEdgeWidth: 3 },
  tail: { length: 62, angle: 32 },
  colors: { hood: "#1a1b21", back: "#293342", sheen: "#8ea5c6", feet: "#eebfb6" },
  footScale: 1.05,
};

export const ERECT_CRESTED: Penguin = {
  head: {
    profile: "-62,182 -76,130 -100,94 -118,59! -98,-7! -72,-46 -20,-74 48,-78 114,-52 160,6 182,88",
    hood: "-200,180! -64,176 -8,172 46,162 84,190",
    pattern: {
      patches: [{ ...BROW_STYLE, outline: "-62,16! -46,-18 -10,-44 40,-62! 52,-36! 4,-24 -30,-10" }],
    },
    bill: {
      upper: {
        outline:
          "-213,40! -208,26 -186,14 -146,2 -113,-7 -88,-12! -90,2! -76,14 -58,34! -110,37 -163,33 -196,34",
        fill: { axis: "-218,20 -70,10", colors: ["#c9804e", "#ad5a34", "#94472d"] },
      },
      lower: { outline: "-206,38! -163,33 -110,35 -62,34! -86,50 -112,60! -148,53 -181,49", fill: "#ab5a36" },
      gapeLine: "-207,38 -165,34 -110,37 -34,39",
      grooves: ["-88,2 -129,9 -167,21 -190,33"],
      bareSkin: { outline: "-80,9! -58,25 -34,38! -68,53 -108,68! -121,56! -90,36", fill: "#e3e2ee" },
    },
    eye: { radius: 11, irisColor: "#6f2d1d", ringColor: "#3b3438" },
    crest: [
      {
        guides: ["-40,-60 -22,-104 -14,-152", "0,-68 28,-106 44,-152"],
        count: 34,
        width: 4,
        colors: ["#d4b432", "#e6cb52"],
      },
      {
        guides: ["-18,-60 12,-98 28,-146", "60,-54 96,-84 118,-124"],
        count: 56,
        width: 5,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["-30,-24 22,-80 50,-166", "20,-30 92,-64 140,-136"],
        count: 90,
        width: 4,
        colors: YELLOW_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "548,150", scale: 0.58, angle: 6 },
  back: "664,266 698,330 728,412 744,506 748,600 746,674 756,730 790,782!",
  front: "494,718 466,640 448,546 448,452 466,372 492,308",
  flank: "594,314 608,360 656,428 682,504 688,580 684,652 690,724 724,796!",
  flipper: { origin: "642,318", scale: 0.98, angle: -18, trailingEdgeWidth: 6 },
  tail: { length: 69, angle: 32 },
  colors: { hood: "#0f0f13", back: "#1c2029", sheen: "#7c8ca8", feet: "#e8b0aa" },
  footScale: 1.02,
};

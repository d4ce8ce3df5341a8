import type { Bill, Penguin } from "../template/types";
import { BLACK_PLUMES, GOLDEN_PLUMES } from "./crestColors";

const MACARONI_BILL: Bill = {
  upper: {
    outline:
      "-217,42! -214,26 -192,10 -154,-3 -115,-13 -86,-16! -90,-2! -72,11 -54,36! -110,39 -165,34 -198,35",
    fill: { axis: "-220,20 -70,10", colors: ["#cf7a45", "#b9522c", "#9a3f26"] },
  },
  lower: { outline: "-208,38! -165,33 -110,37 -60,36! -84,54 -110,67! -146,58 -179,54", fill: "#b4532f" },
  gapeLine: "-209,39 -167,35 -110,39 -60,38 -26,43",
  grooves: ["-88,-2 -129,5 -169,19 -194,33"],
  bareSkin: { outline: "-84,0! -56,21 -18,43! -54,52 -104,67! -90,36", fill: "#e9a0a6" },
};

export const MACARONI: Penguin = {
  head: {
    profile: "-62,180 -70,126 -90,90 -114,65! -98,-11! -66,-42 -14,-62 50,-66 116,-44 164,10 188,90",
    hood: "-200,200! -66,196! -20,168 36,156 80,184",
    pattern: { lines: [{ path: "-78,-34 -30,-44 50,-40", fill: "#ee9a14", width: 20, blur: 1.5 }] },
    bill: MACARONI_BILL,
    eye: { radius: 11, irisColor: "#962c1c", ringColor: "#3b3438" },
    crest: [
      {
        guides: ["-66,-42 0,-82 90,-102 180,-84", "-60,-42 10,-66 100,-70 190,-40"],
        count: 18,
        width: 2.4,
        colors: GOLDEN_PLUMES,
      },
      {
        guides: ["-20,-58 60,-80 160,-70", "0,-46 90,-48 186,-6"],
        count: 50,
        width: 5,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["-76,-38 10,-66 120,-62 226,0", "-66,-30 20,-30 100,-2 146,92"],
        count: 74,
        width: 2.4,
        colors: GOLDEN_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "530,146", scale: 0.6, angle: 4 },
  back: "662,262 704,326 740,410 760,506 764,600 760,674 770,730 804,780!",
  front: "486,720 452,642 432,546 432,450 452,370 476,304",
  flank: "582,310 602,358 660,428 692,504 700,580 694,652 700,724 736,796!",
  flipper: { origin: "640,318", scale: 0.92, angle: -3, trailingEdgeWidth: 4 },
  tail: { length: 72, angle: 30 },
  colors: { hood: "#141418", back: "#222630", sheen: "#8493ad", feet: "#e9aca6" },
  footScale: 1.05,
};

export const ROYAL: Penguin = {
  head: {
    ...MACARONI.head,
    hood: "-200,-20! -90,-20 -40,-26 20,-24 70,0 98,60 104,130 98,196",
    pattern: {
      ...MACARONI.head.pattern,
      washes: [
        { outline: "-20,0 60,-6 96,70 70,130 20,70", fill: "#9a9ca3", opacity: 0.4, blur: 14 },
        { outline: "-90,-22 -30,-24 -30,10 -66,16", fill: "#f2df8c", opacity: 0.6, blur: 7 },
      ],
    },
    bill: {
      ...MACARONI_BILL,
      upper: {
        ...MACARONI_BILL.upper,
        outline:
          "-225,44! -223,24 -200,6 -158,-8 -117,-18 -84,-18! -90,-2! -72,11 -54,36! -110,39 -165,34 -204,35",
      },
      lower: { outline: "-216,39! -165,33 -110,37 -60,36! -82,56 -108,71! -148,61 -184,56", fill: "#bf5f35" },
    },
    crest: [
      {
        guides: ["-66,-42 -10,-88 70,-116 150,-112", "-60,-42 10,-68 100,-76 180,-52"],
        count: 18,
        width: 2.4,
        colors: GOLDEN_PLUMES,
      },
      {
        guides: ["-24,-58 50,-86 150,-86", "0,-46 90,-48 186,-10"],
        count: 50,
        width: 5,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["-76,-38 10,-70 126,-68 232,16", "-66,-32 30,-36 116,-4 154,112"],
        count: 70,
        width: 2.4,
        colors: GOLDEN_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "512,124", scale: 0.58, angle: 12 },
  back: "628,250 676,314 722,398 752,498 762,596 762,672 774,726 808,772!",
  front: "482,720 442,638 418,538 414,438 430,352 448,284",
  flank: "554,294 576,346 636,420 682,500 696,578 694,650 702,722 738,796!",
  flipper: { origin: "606,312", scale: 0.97, angle: -33, farAngle: -54, trailingEdgeWidth: 5 },
  tail: { length: 71, angle: 30 },
  colors: { hood: "#17171a", back: "#282b33", sheen: "#8c97aa", feet: "#ebb5aa" },
  footScale: 1.06,
};

import type { Penguin } from "../template/types";
import { BLACK_PLUMES, YELLOW_PLUMES } from "./crestColors";

export const WESTERN_ROCKHOPPER: Penguin = {
  head: {
    profile: "-58,168 -64,118 -82,82 -104,59! -92,-5! -64,-40 -14,-62 48,-68 112,-48 158,4 184,80",
    hood: "-200,150! -62,146 -6,150 48,146 86,172",
    pattern: { lines: [{ path: "-62,-16 -20,-23 24,-25 70,-22", fill: "#f8dc45", width: 10 }] },
    bill: {
      upper: {
        outline: "-186,40! -183,24 -163,11 -129,-1 -82,-11! -84,2! -70,14 -52,33! -104,36 -148,32 -171,33",
        fill: { axis: "-190,20 -60,10", colors: ["#dd7f4a", "#c8532f", "#a9422b"] },
      },
      lower: { outline: "-179,37! -144,32 -100,34 -56,33! -78,48 -100,61! -131,54 -158,50", fill: "#c45934" },
      gapeLine: "-180,37 -146,33 -100,36 -32,38",
      grooves: ["-82,2 -115,8 -146,18 -165,32"],
    },
    eye: { radius: 11, irisColor: "#b3261c", ringColor: "#3b3438" },
    crest: [
      {
        guides: ["-10,-54 6,-74 26,-92", "140,-4 176,-14 216,-14"],
        count: 70,
        width: 4,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["20,-56 40,-88 60,-122", "120,-30 156,-56 198,-72"],
        count: 110,
        width: 4,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["16,-26 84,-44 168,-92", "20,-24 100,-22 196,-4"],
        count: 13,
        width: 3.4,
        colors: YELLOW_PLUMES,
      },
      {
        guides: ["20,-25 110,-22 168,24 190,92", "20,-23 74,-10 106,36 112,104"],
        count: 17,
        width: 3.4,
        colors: YELLOW_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "470,212", scale: 0.64, angle: -3 },
  back: "626,310 682,368 728,448 754,536 762,616 764,682 778,730 812,768!",
  front: "482,726 444,660 418,576 412,494 424,424 436,368",
  flank: "548,366 576,414 640,478 682,546 696,610 694,668 704,728 740,796!",
  flipper: { origin: "598,372", scale: 0.86, angle: -39, farAngle: -58, trailingEdgeWidth: 5 },
  tail: { length: 67, angle: 27 },
  colors: { hood: "#16161a", back: "#282e39", sheen: "#8c9db8", feet: "#edb7b0" },
  footScale: 1.05,
  isOnRock: true,
};

export const EASTERN_ROCKHOPPER: Penguin = {
  ...WESTERN_ROCKHOPPER,
  head: {
    ...WESTERN_ROCKHOPPER.head,
    pattern: { lines: [{ path: "-56,-17 -20,-23 24,-25 70,-22", fill: "#f8dc45", width: 7 }] },
    bill: {
      ...WESTERN_ROCKHOPPER.head.bill,
      bareSkin: { outline: "-78,3! -56,21 -28,38! -62,52 -98,69! -112,56! -90,36", fill: "#f3b9bb" },
    },
    crest: [
      { guides: ["-10,-54 14,-76 44,-94", "140,0 176,0 210,12"], count: 70, width: 4, colors: BLACK_PLUMES },
      {
        guides: ["24,-56 54,-84 86,-110", "124,-26 162,-42 204,-48"],
        count: 110,
        width: 4,
        colors: BLACK_PLUMES,
      },
      {
        guides: ["16,-26 90,-40 180,-62", "20,-24 104,-20 196,16"],
        count: 9,
        width: 3,
        colors: YELLOW_PLUMES,
      },
      {
        guides: ["20,-25 104,-18 154,34 168,116", "20,-23 70,-10 98,40 98,122"],
        count: 15,
        width: 3,
        colors: YELLOW_PLUMES,
      },
    ],
  },
  headPlacement: { origin: "540,190", scale: 0.63, angle: 8 },
  back: "668,310 704,372 732,448 748,534 750,614 748,682 758,734 792,778!",
  front: "490,724 460,656 442,572 442,488 458,414 480,350",
  flank: "588,356 606,402 656,466 684,536 690,604 686,666 692,728 726,796!",
  flipper: { origin: "642,362", scale: 0.83, angle: 3, trailingEdgeWidth: 5 },
};

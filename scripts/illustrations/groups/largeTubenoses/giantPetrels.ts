import { ALBATROSS_BODY, HOOD_OUTLINE } from "./albatrossAnatomy";
import { createPortraitView } from "./portrait";
import { BANKING_FROM_BELOW, FLEXED_FROM_BELOW } from "./poses";
import { SHADOW_COLOR } from "./template/colors";
import { createFlightIllustration } from "./template/flight";
import type { BillShape, BodyShape, FlightPose, Tubenose, WingPattern } from "./template/types";

const GIANT_PETREL_BILL: BillShape = {
  plates: {
    mandible: "62,-4! 30,30 4,66! -70,58 -150,50 -210,50 -246,58! -250,4! -110,0",
    mandibleTip: "-218,10! -216,36 -232,62! -272,56 -308,40! -304,10!",
    side: "12,-78! 30,-36 64,-3! 0,6 -80,14 -160,15 -220,10 -256,10! -236,-50! -110,-62",
    ridge: "6,-92! 18,-58! -80,-48 -160,-38 -226,-32! -222,-62! -186,-60 -100,-76",
    nail: "-204,-60! -250,-76 -298,-62 -329,-20 -334,26 -320,64! -308,34 -282,16 -238,11! -222,-24",
    tube: "-4,-116! -60,-107 -126,-97 -164,-92 -181,-77 -190,-56! -100,-58 -30,-62 15,-68! 10,-94",
  },
  base: "2,64! -2,-113!",
  cuttingEdge: "70,-4 0,6 -80,14 -160,15 -224,10 -280,15 -308,36",
  nostril: { center: "-177,-74", radiusX: 4.5, radiusY: 12, angle: 28 },
};

const GIANT_PETREL_BODY: BodyShape = {
  ...ALBATROSS_BODY,
  head: {
    crown: "40,-146 100,-176 180,-188 272,-180",
    throat: "168,130 62,92",
    eye: { center: "136,-86", radius: 16 },
    relief: [
      { path: "54,-4 104,-8 160,6", fill: SHADOW_COLOR, width: 5, opacity: 0.4, blur: 1.5 },
      { path: "70,-76 136,-90 220,-76", fill: SHADOW_COLOR, width: 46, opacity: 0.2, blur: 10 },
      { path: "88,-92 134,-105 190,-100", fill: SHADOW_COLOR, width: 10, opacity: 0.4, blur: 3 },
    ],
  },
  headPlacement: { origin: { x: -256, y: -2 }, scale: 0.35, angle: -12 },
  torso:
    "-124,-78 -56,-92 26,-95 116,-78 195,-53 244,-41 264,-31 261,-25! 277,-17 273,-11! 283,-4 274,3! 277,11 261,17! 260,26 210,47 135,77 40,97 -44,94 -118,66",
};

/** The head hangs below the raised mantle. */
const HUMPBACKED_BODY: BodyShape = {
  ...GIANT_PETREL_BODY,
  headPlacement: { origin: { x: -268, y: 34 }, scale: 0.35, angle: -17 },
  torso:
    "-150,-72 -98,-108 -30,-128 52,-120 136,-84 200,-52 244,-41 264,-31 261,-25! 277,-17 273,-11! 283,-4 274,3! 277,11 261,17! 260,26 210,45 135,70 40,88 -44,90 -124,72",
};

const HUMPBACKED_GLIDE: FlightPose = {
  ...BANKING_FROM_BELOW,
  bankAngle: 3,
  nearWing: {
    leadingEdge: "-56,-16 22,-140 84,-262 166,-370 310,-438 450,-476 594,-484",
    trailingEdge: "160,-10 168,-98 220,-194 284,-282 390,-356 504,-422 594,-484",
  },
};

const NECK_REGION = "200,-170 340,-170 480,-40 560,440 80,420 150,170 260,40";
const BELLY_REGION = "-130,-70 40,-90 250,-30 240,30 40,96 -130,64";

const SOUTHERN: Tubenose = {
  speciesId: "southern-giant-petrel",
  body: HUMPBACKED_BODY,
  girthScale: 1.02,
  wing: { spanScale: 0.9, chordScale: 1.12, secondaryCount: 22 },
  tail: { length: 146, width: 92, graduation: 36, colors: ["#70665e", "#463e39"] },
  legs: { tarsusLength: 42, toeLength: 68, color: "#5b5655" },
  bill: {
    shape: GIANT_PETREL_BILL,
    lengthScale: 1,
    depthScale: 1,
    color: "#e2d0a4",
    plateColors: { nail: ["#d8d2a4", "#b4c69c", "#b3c6a2"], mandibleTip: ["#d8d2a4", "#b4c69c"] },
  },
  bodyColor: "#827971",
  mantleColor: "#6c6259",
  irisColor: "#857a63",
  headMarks: [
    { outline: "-80,-220 220,-320 520,-220 580,60 460,320 160,360 -60,200", fill: "#d9d3c9", blur: 54 },
    { outline: HOOD_OUTLINE, fill: "#f1eee7", opacity: 0.8, blur: 40 },
    {
      region: NECK_REGION,
      spacing: 15,
      fill: "#7d7167",
      opacity: 0.45,
      thickness: 0.7,
      angle: 50,
      blur: 1.8,
    },
  ],
  bodyMarks: [{ region: BELLY_REGION, spacing: 9, fill: "#d3cabd", opacity: 0.4, thickness: 0.5, blur: 0.8 }],
};

const SOUTHERN_UNDERWING: WingPattern = {
  covertColor: "#69615b",
  primaryColors: ["#b5afa8", "#948d86", "#443d39"],
  secondaryColors: ["#a29b94", "#867e77", "#514943"],
  patches: [{ polygon: "-10,-30 -10,24 20,20 46,10 54,-30", color: "#d8d1c6", softness: 9, scatter: 5 }],
};

const NORTHERN: Tubenose = {
  ...SOUTHERN,
  speciesId: "northern-giant-petrel",
  body: GIANT_PETREL_BODY,
  girthScale: 0.98,
  wing: { spanScale: 0.9, chordScale: 1.08, secondaryCount: 22 },
  tail: { length: 140, width: 78, graduation: 38, colors: ["#625851", "#3b3430"] },
  bill: {
    shape: GIANT_PETREL_BILL,
    lengthScale: 1.04,
    depthScale: 0.97,
    color: "#dcb98f",
    plateColors: { nail: ["#cf9f78", "#9a5542", "#94503f"], mandibleTip: ["#bf8564", "#96503e"] },
  },
  bodyColor: "#7f7770",
  irisColor: "#c9c6b4",
  headMarks: [
    { outline: "40,-200 250,-260 520,-190 560,40 380,20 240,-60 110,-104", fill: "#534941", blur: 30 },
    { outline: "-40,-110 50,-100 130,-40 240,0 250,130 130,230 -40,130", fill: "#e3ded4", blur: 34 },
    { region: NECK_REGION, spacing: 15, fill: "#463d37", opacity: 0.4, thickness: 0.7, angle: 50, blur: 1.8 },
    {
      region: "30,-130 180,-186 300,-150 300,90 170,90 190,-110",
      spacing: 11,
      fill: "#cfc8bc",
      opacity: 0.35,
      thickness: 0.4,
      angle: 15,
      blur: 1,
    },
  ],
  bodyMarks: [
    { region: BELLY_REGION, spacing: 10, fill: "#b9b2a9", opacity: 0.35, thickness: 0.5, blur: 0.8 },
  ],
};

const NORTHERN_UNDERWING: WingPattern = {
  covertColor: "#6a615a",
  primaryColors: ["#a59f99", "#857e78", "#3a3431"],
  secondaryColors: ["#938c86", "#78716b", "#463f3b"],
  patches: [{ polygon: "-10,-30 -10,30 60,26 90,10 90,-30", color: "#4a413b", softness: 12, scatter: 4 }],
};

export const giantPetrels = [
  createFlightIllustration(SOUTHERN, HUMPBACKED_GLIDE, SOUTHERN_UNDERWING, createPortraitView(SOUTHERN)),
  createFlightIllustration(NORTHERN, FLEXED_FROM_BELOW, NORTHERN_UNDERWING, createPortraitView(NORTHERN)),
];
